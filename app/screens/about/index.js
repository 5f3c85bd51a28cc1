export { default as NotFoundScreen } from './NotFoundScreen';
export { default as PrivacyScreen } from './PrivacyScreen';
export { default as UpdateBar } from './UpdateBar';
