import { isSunUp, lightPhases, phaseAt, solarNoon } from './phases.js';
import { DAY, MINUTE, wallClock } from './zones.js';

/**
 * A day's light in words, on the place's clock. `morning` and `evening` are rows of `{ phase, label, text, start }`,
 * where `start` is the `{ date, time }` at which it begins, or null. `note` explains a polar day or night.
 */
export function describeLight(day) {
  const { sunrise, sunset, morning, evening } = lightPhases(day);
  const noon = solarNoon(day);
  const clockAt = (instant) => instant && wallClock(Math.round(instant / MINUTE) * MINUTE, day.timeZone);

  function timeOf(instant) {
    const { date, time } = clockAt(instant);
    if (date === day.date) return time;
    return `${time} ${date > day.date ? 'next day' : 'day before'}`;
  }

  function span(half, phase, label, from, to) {
    const row = (text) => ({ phase, label, text, start: clockAt(from) });
    if (from && to) return row(`${timeOf(from)} – ${timeOf(to)}`);
    if (from || to) return row(from ? `From ${timeOf(from)}` : `Until ${timeOf(to)}`);
    const midway = noon + (half === 'morning' ? -DAY : DAY) / 4;
    return row(phaseAt(midway, day) === phase ? `All ${half}` : 'None');
  }

  const moment = (label, at) => ({ phase: 'sun', label, text: at ? timeOf(at) : 'None', start: clockAt(at) });
  const polar = isSunUp(noon, day) ? 'Polar day: the sun does not set.' : 'Polar night: the sun does not rise.';
  return {
    note: sunrise || sunset ? null : polar,
    morning: [
      span('morning', 'dark', 'Dark', null, morning.darkEnd),
      span('morning', 'blue', 'Blue hour', morning.blueStart, morning.goldenStart),
      span('morning', 'golden', 'Golden hour', morning.goldenStart, morning.goldenEnd),
      moment('Sunrise', sunrise),
    ],
    evening: [
      span('evening', 'golden', 'Golden hour', evening.goldenStart, evening.goldenEnd),
      moment('Sunset', sunset),
      span('evening', 'blue', 'Blue hour', evening.goldenEnd, evening.blueEnd),
      span('evening', 'dark', 'Dark', evening.darkStart, null),
    ],
  };
}
