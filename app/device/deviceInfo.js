import Constants from 'expo-constants';
import { Platform } from 'react-native';

const SYSTEMS = {
  android: () =>
    `Android ${Platform.constants.Release}, ${Platform.constants.Manufacturer} ${Platform.constants.Model}`,
  ios: () => `iOS ${Platform.Version}, ${Platform.isPad ? 'iPad' : 'iPhone'}`,
  web: () => navigator.userAgent,
};

/** The app's version and the kind of device. Never the device's name, which is often its owner's. */
export const describeDevice = () => ({ version: Constants.expoConfig?.version, system: SYSTEMS[Platform.OS]() });
