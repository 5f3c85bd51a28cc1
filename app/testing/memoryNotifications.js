// The part of expo-notifications that the app calls. Tests read and set `system`.
export const system = { scheduled: new Map(), permission: { granted: true, canAskAgain: true } };

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = getPermissionsAsync;
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const scheduleNotificationAsync = async (request) => void system.scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) => void system.scheduled.delete(identifier);
