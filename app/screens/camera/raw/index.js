export { default as BracketScreen } from './BracketScreen';
export { default as RawPreviewScreen } from './RawPreviewScreen';
