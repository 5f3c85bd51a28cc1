// Local notifications only: the app has no push service.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'reminders';
// iOS rounds a date down to the second, and throws unless it then lies ahead.
const SOONEST_MS = 2000;

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function openChannel() {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Time to leave', importance });
}

function stateOf({ status, granted, canAskAgain }) {
  // On Android `granted` is only the permission, and stays true while notifications are switched off.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  // Android 13 reports "denied" before it has ever asked, so what counts is whether it may still ask.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Resolves to granted, denied or undetermined; in a browser without notifications, to unavailable. */
export const notificationPermission = async () => stateOf(await Notifications.getPermissionsAsync());

/** Asks the user if the system still allows that, and resolves as `notificationPermission` does. */
export async function requestNotificationPermission() {
  // Android shows its question only once the app has a channel.
  await openChannel();
  return stateOf(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
}

export async function scheduledReminderIds() {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

/** Replaces any reminder with the same `id`. */
export async function scheduleReminder({ id, at, title, body }) {
  await openChannel();
  const date = new Date(Math.max(at, Date.now() + SOONEST_MS));
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });
}

export const cancelReminder = (id) => Notifications.cancelScheduledNotificationAsync(id);

/** Calls `listener(id)` for each reminder that arrives while the app is open. Returns the function that stops it. */
export function onReminderShown(listener) {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) => listener(request.identifier));
  return () => subscription.remove();
}

/** What the user should know about delivery here, or null. `open` leads to the setting that helps. */
export const DELIVERY_CAVEAT =
  Platform.OS === 'android' && Platform.Version >= 31
    ? {
        text: 'Android may deliver it late unless “Alarms & reminders” is allowed for this app.',
        open: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
      }
    : null;
