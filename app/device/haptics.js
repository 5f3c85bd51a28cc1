import { selectionAsync } from 'expo-haptics';

/** A phone with no vibration motor rejects, and nothing is lost. */
export const tick = () => void selectionAsync().catch(() => {});
