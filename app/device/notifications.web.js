// A browser cannot schedule a notification, so reminders are timers that last while the page is open.
const STATES = { granted: 'granted', denied: 'denied', default: 'undetermined' };

// Timers stand still while a computer sleeps, and overflow after 24 days, so the clock is read at least this often.
const LONGEST_WAIT_MS = 30_000;

const timers = new Map();
const listeners = new Set();

// Android, and a web app on an iOS home screen, grant the permission but refuse `new Notification`. An iPad says it is a Mac.
const isMobile = ({ userAgent, maxTouchPoints }) =>
  /Android|iPhone|iPad/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 1);
const isAvailable = () => 'Notification' in window && !isMobile(navigator);

export const notificationPermission = async () => (isAvailable() ? STATES[Notification.permission] : 'unavailable');

export const requestNotificationPermission = async () =>
  isAvailable() ? STATES[await Notification.requestPermission()] : 'unavailable';

export const scheduledReminderIds = async () => [...timers.keys()];

export async function cancelReminder(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export async function scheduleReminder({ id, at, title, body }) {
  function check() {
    const wait = at - Date.now();
    if (wait > 0) return void timers.set(id, setTimeout(check, Math.min(wait, LONGEST_WAIT_MS)));
    timers.delete(id);
    new Notification(title, { body, tag: id }).onshow = () => listeners.forEach((listener) => listener(id));
  }
  clearTimeout(timers.get(id));
  check();
}

export function onReminderShown(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const DELIVERY_CAVEAT = { text: 'In a browser, it comes only while this page is open.' };
