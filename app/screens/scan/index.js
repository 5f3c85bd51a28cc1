export { default as ScanScreen } from './ScanScreen';
export { default as ScanTextScreen } from './ScanTextScreen';
