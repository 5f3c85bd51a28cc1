// Hart's condensed nearest neighbour rule: of many labelled points, keep only those without which one would be mislabelled.
import { tzOffset } from '@date-fns/tz/tzOffset';

const EARTH_KM = 6371;
const SAMPLE_DATES = ['01', '03', '04', '07', '10', '11'].map((month) => new Date(`2027-${month}-20T12:00:00Z`));

const clocksOf = (timeZone) => SAMPLE_DATES.map((date) => tzOffset(timeZone, date)).join();

function indexesOf(values) {
  const indexes = new Map([...new Set(values)].map((value, index) => [value, index]));
  return Uint16Array.from(values, (value) => indexes.get(value));
}

/**
 * `points` are `{ vector, timeZone, marginKm }`. Each is kept unless the nearest kept point has its zone, and every one
 * whose clocks differ is at least `marginKm` further.
 */
export function condense(points) {
  const clocks = new Map([...new Set(points.map(({ timeZone }) => timeZone))].map((zone) => [zone, clocksOf(zone)]));
  const zoneOf = indexesOf(points.map(({ timeZone }) => timeZone));
  const clockOf = indexesOf(points.map(({ timeZone }) => clocks.get(timeZone)));
  const [xs, ys, zs] = [0, 1, 2].map((axis) => Float64Array.from(points, ({ vector }) => vector[axis]));
  const [toOwn, toOtherName, toOtherClock] = [0, 1, 2].map(() => new Float64Array(points.length).fill(Infinity));
  const kept = new Set();

  function keepPoint(index) {
    kept.add(index);
    const [x, y, z] = points[index].vector;
    for (let other = 0; other < points.length; other++) {
      const squared = (xs[other] - x) ** 2 + (ys[other] - y) ** 2 + (zs[other] - z) ** 2;
      const stranger = clockOf[other] === clockOf[index] ? toOtherName : toOtherClock;
      const nearest = zoneOf[other] === zoneOf[index] ? toOwn : stranger;
      if (squared < nearest[other]) nearest[other] = squared;
    }
  }

  const km = (squared) => Math.sqrt(squared) * EARTH_KM;
  const isCovered = (index) =>
    toOwn[index] < toOtherName[index] && km(toOwn[index]) + points[index].marginKm < km(toOtherClock[index]);

  for (let before = -1; before < kept.size;) {
    before = kept.size;
    for (const index of points.keys()) if (!kept.has(index) && !isCovered(index)) keepPoint(index);
  }
  return [...kept].map((index) => points[index]);
}
