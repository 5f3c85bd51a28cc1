// The part of expo-notifications that the app calls. Tests read and set `system`.
import { Platform } from 'react-native';

const listeners = new Set();

export const system = {
  scheduled: new Map(),
  permission: { granted: true, canAskAgain: true },
  deliver(identifier) {
    const request = system.scheduled.get(identifier);
    system.scheduled.delete(identifier);
    listeners.forEach((listener) => listener({ request }));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = getPermissionsAsync;
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const cancelScheduledNotificationAsync = async (identifier) => void system.scheduled.delete(identifier);

export async function scheduleNotificationAsync(request) {
  const wholeSeconds = Math.floor(request.trigger.date / 1000) * 1000;
  if (Platform.OS === 'ios' && wholeSeconds <= Date.now()) throw new Error('time interval must be greater than 0');
  system.scheduled.set(request.identifier, request);
}

export function addNotificationReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
