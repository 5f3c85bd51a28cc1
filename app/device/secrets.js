export {
  deleteItemAsync as deleteSecret,
  getItemAsync as readSecret,
  setItemAsync as writeSecret,
} from 'expo-secure-store';

/** Nothing else writes a phone's keychain while the app runs. */
export const watchSecret = () => {};
