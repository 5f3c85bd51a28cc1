export { default as SelfCheckScreen } from './SelfCheckScreen';
