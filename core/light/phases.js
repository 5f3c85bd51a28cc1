import { getPosition, getTimes } from 'suncalc';
import { DAY, MINUTE, instantAt, isCalendarDate, isKnownZone } from './zones.js';

// The phases are defined on the sun's true elevation, but suncalc's altitude adds refraction (Meeus 16.4, held at its
// horizon value for a sun below it) and leaves out parallax. These are the same limits on suncalc's scale.
const PARALLAX = 0.0024;
const below = (degrees) => degrees + 0.4842 + PARALLAX;
const LIMITS = {
  dark: below(-18),
  blue: below(-6),
  golden: below(-4),
  horizon: below(-0.833),
  day: 6 + 0.141 + PARALLAX,
};

const altitudeAt = (instant, { lat, lng }) => getPosition(new Date(instant), lat, lng).altitude;

function phaseOf(altitude) {
  if (altitude < LIMITS.dark) return 'dark';
  if (altitude < LIMITS.blue) return 'twilight';
  if (altitude < LIMITS.golden) return 'blue';
  return altitude < LIMITS.day ? 'golden' : 'day';
}

export const phaseAt = (instant, place) => phaseOf(altitudeAt(instant, place));
export const isSunUp = (instant, place) => altitudeAt(instant, place) >= LIMITS.horizon;

// Each side of noon is searched by itself. `getTimes` decides both from noon's declination, so where a polar day or
// a white night begins it reports a crossing that does not happen, or misses one that does.
function crossing(limit, midnight, noon, place) {
  let [low, high] = [midnight, noon];
  if (altitudeAt(low, place) >= limit || altitudeAt(high, place) < limit) return null;
  while (Math.abs(high - low) > 200) {
    const middle = (low + high) / 2;
    if (altitudeAt(middle, place) < limit) low = middle;
    else high = middle;
  }
  return new Date(Math.round(high));
}

export const isWithin = (degrees, limit) => Number.isFinite(degrees) && Math.abs(degrees) <= limit;

export function solarNoon({ lat, lng, date, timeZone }) {
  if (!isWithin(lat, 90)) throw new RangeError('Latitude must be a number from -90 to 90.');
  if (!isWithin(lng, 180)) throw new RangeError('Longitude must be a number from -180 to 180.');
  if (!isCalendarDate(date)) throw new RangeError('The date must be a real day, written as YYYY-MM-DD.');
  if (!isKnownZone(timeZone)) throw new RangeError('The time zone must be a known name, such as Europe/Oslo.');
  // Noon on the place's own clock: noon UTC is on another day in parts of the Pacific.
  return +getTimes(instantAt({ date, time: '12:00' }, timeZone), lat, lng).solarNoon;
}

/** The sun's crossings around noon of `date` ('YYYY-MM-DD' there). Each is a Date, or null when it does not happen. */
export function lightPhases(day) {
  const noon = solarNoon(day);
  const rises = (limit) => crossing(limit, noon - DAY / 2, noon, day);
  const sets = (limit) => crossing(limit, noon + DAY / 2, noon, day);
  return {
    sunrise: rises(LIMITS.horizon),
    sunset: sets(LIMITS.horizon),
    morning: {
      darkEnd: rises(LIMITS.dark),
      blueStart: rises(LIMITS.blue),
      goldenStart: rises(LIMITS.golden),
      goldenEnd: rises(LIMITS.day),
    },
    evening: {
      goldenStart: sets(LIMITS.day),
      goldenEnd: sets(LIMITS.golden),
      blueEnd: sets(LIMITS.blue),
      darkStart: sets(LIMITS.dark),
    },
  };
}

const SAMPLE_STEP = 4 * MINUTE;

/**
 * Midnight to midnight, for drawing: `path` is the sun's `{ x, altitude }`, `bands` are `{ phase, from, to }`, and
 * `xOf(instant)` runs from 0 to 1 over a day of 23, 24 or 25 hours.
 */
export function lightAcrossDay(day) {
  const nextDate = new Date(Date.parse(day.date) + DAY).toISOString().slice(0, 10);
  const [start, end] = [day.date, nextDate].map((date) => +instantAt({ date, time: '00:00' }, day.timeZone));
  const xOf = (instant) => (instant - start) / (end - start);
  const path = [];
  const bands = [];
  for (let instant = start; instant < end; instant += SAMPLE_STEP) {
    const altitude = altitudeAt(instant, day);
    const phase = phaseOf(altitude);
    path.push({ x: xOf(instant), altitude });
    if (bands.at(-1)?.phase !== phase) bands.push({ phase, from: xOf(instant) });
    bands.at(-1).to = xOf(Math.min(end, instant + SAMPLE_STEP));
  }
  return { path, bands, xOf };
}
