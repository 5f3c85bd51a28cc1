export { default as RemoteScreen } from './RemoteScreen';
