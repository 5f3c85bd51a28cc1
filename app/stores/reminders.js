// A plan says only whether to remind. Each device derives its notifications from the plans that it holds, so one that
// arrives, moves or goes by sync or import is followed like one edited here.
import { AppState } from 'react-native';
import { create } from 'zustand';
import { draftOf, leaveTime } from '../../core/light';
import {
  cancelReminder,
  notificationPermission,
  requestNotificationPermission,
  scheduleReminder,
  scheduledReminderIds,
} from '../device/notifications';
import { usePlans } from './plans';

const PREFIX = 'leave:';

// iOS keeps 64 pending notifications. Later ones are set as earlier ones pass.
const MOST_PENDING = 60;

export const useReminders = create(() => ({ permission: 'undetermined', failed: false }));

function reminderOf(plan) {
  const at = leaveTime(plan);
  const body = `${plan.title} starts at ${draftOf(plan).time} local time, in ${plan.placeName}.`;
  return { id: `${PREFIX}${plan.id}:${at.getTime()}`, at, title: 'Time to leave', body };
}

async function reconcile() {
  const permission = await notificationPermission();
  useReminders.setState({ permission });
  const { status, list, problems } = usePlans.getState();
  if (status !== 'ready') return;

  const wanted = list.filter(({ remind }) => remind).sort((a, b) => leaveTime(a) - leaveTime(b));
  const now = Date.now();
  const dueCount = wanted.filter((plan) => leaveTime(plan) <= now).length;
  // Those already due stay, since the system may deliver a little late.
  const kept = wanted.slice(0, dueCount + MOST_PENDING).map(reminderOf);
  const keptIds = new Set(kept.map(({ id }) => id));
  const isOfUnreadPlan = (id) => problems.some((problem) => id.startsWith(`${PREFIX}${problem.id}:`));

  for (const id of await scheduledReminderIds()) {
    if (id.startsWith(PREFIX) && !keptIds.has(id) && !isOfUnreadPlan(id)) await cancelReminder(id);
  }
  if (permission === 'granted') for (const reminder of kept.slice(dueCount)) await scheduleReminder(reminder);
}

let lastPass = Promise.resolve();
let isQueued = false;

/** Brings this device's notifications in line with the plans. Calls made while one is waiting share its pass. */
export function refreshReminders() {
  if (isQueued) return lastPass;
  isQueued = true;
  lastPass = lastPass.then(() => {
    isQueued = false;
    return reconcile().then(
      () => useReminders.setState({ failed: false }),
      () => useReminders.setState({ failed: true }),
    );
  });
  return lastPass;
}

/** Resolves to whether reminders may now be shown. */
export async function allowReminders() {
  const permission = await requestNotificationPermission();
  await refreshReminders();
  return permission === 'granted';
}

export function watchReminders() {
  usePlans.subscribe(refreshReminders);
  AppState.addEventListener('change', (state) => state === 'active' && refreshReminders());
  refreshReminders();
}
