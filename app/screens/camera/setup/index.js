export { default as WirelessSetupScreen } from './WirelessSetupScreen';
