// Local notifications only: the app has no push service.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'reminders';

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

// Android 13 reports "denied" before it has ever asked, so what counts is whether it may still ask.
function stateOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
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
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
  });
}

export const cancelReminder = (id) => Notifications.cancelScheduledNotificationAsync(id);

/** What the user should know about delivery here, or null. `open` leads to the setting that helps. */
export const DELIVERY_CAVEAT =
  Platform.OS === 'android' && Platform.Version >= 31
    ? {
        text: 'Android may deliver it late unless “Alarms & reminders” is allowed for this app.',
        open: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
      }
    : null;
