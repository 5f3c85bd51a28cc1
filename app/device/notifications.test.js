import { Platform } from 'react-native';
import { system } from '../testing/memoryNotifications';
import { notificationPermission, scheduleReminder, scheduledReminderIds } from './notifications';

test.each([
  ['before Android 13 has asked', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['after a last refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['permitted but switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ['permitted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('the permission %s', async (name, permission, state) => {
  system.permission = permission;
  expect(await notificationPermission()).toBe(state);
});

test(`a reminder that is due this very second is still set on ${Platform.OS}`, async () => {
  await scheduleReminder({ id: 'now', at: new Date(), title: 'Time to leave' });
  expect(await scheduledReminderIds()).toContain('now');
});
