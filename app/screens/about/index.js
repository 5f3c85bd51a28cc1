export { default as NotFoundScreen } from './NotFoundScreen';
export { default as PrivacyScreen } from './PrivacyScreen';
