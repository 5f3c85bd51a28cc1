import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';

export { deleteItemAsync as deleteSecret, getItemAsync as readSecret } from 'expo-secure-store';

// By default iOS would copy the secret to another phone with a backup, and withhold it while the screen is locked.
export const writeSecret = (name, value) =>
  setItemAsync(name, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });

/** Nothing else writes a phone's keychain while the app runs. */
export const watchSecret = () => {};
