import TextRecognition from '@react-native-ml-kit/text-recognition';
import { scanFromURLAsync } from 'expo-camera';
import { findShareCode } from '../../core/recipe';
import { linesFromMlKit } from '../../core/scan/mlkit';
import { shrinkPicture } from './pictures';

/** Each of ML Kit's models also reads Latin letters. */
export const SCRIPTS = [
  { value: 'Latin', label: 'Latin' },
  { value: 'Japanese', label: '日本語' },
  { value: 'Chinese', label: '中文' },
  { value: 'Korean', label: '한국어' },
];

/** The models are part of the app. */
export const loadRecogniser = async () => {};

const MOST_PIXELS = 6e6;

/**
 * Reads a picture on this device, as `{ picture, lines, slant, shareCode }`.
 * Frames count the pixels of the `picture` returned, levelled by `slant`.
 */
export async function recognisePicture({ uri, width, height }, { script }) {
  // An upright copy, since ML Kit's frames ignore Exif rotation on iOS.
  const picture = await shrinkPicture(
    uri,
    Math.round(Math.max(width, height) * Math.sqrt(MOST_PIXELS / (width * height))),
  );
  const [text, codes] = await Promise.allSettled([
    TextRecognition.recognize(picture.uri, script),
    scanFromURLAsync(picture.uri, ['qr']),
  ]);
  if (text.status === 'rejected') {
    throw new Error('Text recognition failed on this phone. Try again, or paste the text.', { cause: text.reason });
  }
  // Android phones without Google's services cannot read QR codes, and the words are enough.
  const shareCode = codes.value?.map(({ data }) => findShareCode(data)).find(Boolean) ?? null;
  return { picture, ...linesFromMlKit(text.value, picture), shareCode };
}
