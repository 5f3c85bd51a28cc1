export { default as FromJpegScreen } from './FromJpegScreen';
