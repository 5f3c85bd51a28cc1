import { create } from 'zustand';
import { keepOfflineCopy } from '../device/offlineCopy';

/** Whether a newer version of the web app is waiting, and has not been waved away. */
export const useIsUpdateOffered = create(() => false);

export const dismissUpdate = () => useIsUpdateOffered.setState(false, true);

export const watchForUpdates = () => keepOfflineCopy(() => useIsUpdateOffered.setState(true, true));
