// Wall clocks in a named zone, whatever the device's own. Of Intl this needs only DateTimeFormat's `format` with
// `timeZone` and `timeZoneName: 'longOffset'`: Hermes splits offsets wrongly in `formatToParts`.
import { tzOffset } from '@date-fns/tz/tzOffset';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

// Hermes on iOS takes only the names that the system lists, which has these under their former spelling.
const FORMER_NAMES = new Map([
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

/** Minutes ahead of UTC; not a finite number for a zone that the device does not know. */
function offsetAt(instant, timeZone) {
  // Zones at sea are not in that list either, and their sign is the reverse of the offset's.
  const atSea = /^Etc\/GMT([+-]\d\d?)?$/.exec(timeZone);
  if (atSea) return 0 - 60 * Number(atSea[1] ?? 0);
  return tzOffset(FORMER_NAMES.get(timeZone) ?? timeZone, new Date(instant));
}

/** Whether the text has the form of a zone's name. Unlike `isKnownZone`, it gives the same answer on every device. */
export const isZoneName = (name) =>
  typeof name === 'string' && /^(UTC|Etc\/GMT([+-]\d\d?)?|[A-Za-z]{2,20}(\/[A-Za-z_-]{2,30}){1,2})$/.test(name);

export const isKnownZone = (name) => isZoneName(name) && Number.isFinite(offsetAt(0, name));

/** What the calendar and the clock show there, as 'YYYY-MM-DD' and 'HH:mm'. */
export function wallClock(instant, timeZone) {
  const text = new Date(+instant + offsetAt(instant, timeZone) * MINUTE).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function isCalendarDate(date) {
  const midnight = Date.parse(`${date}T00:00:00Z`);
  return !Number.isNaN(midnight) && new Date(midnight).toISOString().slice(0, 10) === date;
}

/** When the clock there shows this. A time that comes twice is the first; one that is skipped lands after the gap. */
export function instantAt({ date, time }, timeZone) {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const [before, after] = [-DAY, DAY].map((shift) => wall - offsetAt(wall + shift, timeZone) * MINUTE);
  const shows = (instant) => instant + offsetAt(instant, timeZone) * MINUTE === wall;
  return new Date(shows(after) && !shows(before) ? after : before);
}

/** Such as 'America/St Johns (UTC−3:30)'. */
export function describeZone(timeZone, instant) {
  const offset = offsetAt(instant, timeZone);
  const minutes = Math.abs(offset) % 60;
  const size = `${Math.floor(Math.abs(offset) / 60)}${minutes ? `:${minutes}` : ''}`;
  const fromUtc = offset === 0 ? 'UTC' : `UTC${offset < 0 ? '−' : '+'}${size}`;
  return /^(Etc\/|UTC)/.test(timeZone) ? fromUtc : `${timeZone.replaceAll('_', ' ')} (${fromUtc})`;
}
