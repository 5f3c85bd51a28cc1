import { Image } from 'expo-image';

/** Loads pictures into the disk cache, from which they show offline. It resolves to false if one fails. */
export const prefetchImages = (urls) => Image.prefetch(urls, 'disk');
