export { default as CreatorScreen } from './CreatorScreen';
export { default as PublishScreen } from './PublishScreen';
export { default as RemovalScreen } from './RemovalScreen';
export { default as ReviewQueueScreen } from './ReviewQueueScreen';
export { default as StandardScreen } from './StandardScreen';
