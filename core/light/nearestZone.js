// scripts/build-places.js keeps just enough towns, and points in the wilds, for the nearest to give every listed town
// its own zone. Not in index.js, so that the table loads only with the screens that need it.
import { unitVector } from './coordinates.js';
import ZONE_POINTS from './zonePoints.json' with { type: 'json' };

let points;

// Each zone has one flat list: a latitude, a longitude, a latitude and so on.
const readPoints = () =>
  Object.entries(ZONE_POINTS).flatMap(([timeZone, degrees]) =>
    Array.from({ length: degrees.length / 2 }, (_, index) => ({
      timeZone,
      vector: unitVector(degrees[2 * index], degrees[2 * index + 1]),
    })),
  );

/** The time zone of the towns around a point; at sea, that of the nearest land. */
export function nearestZone({ lat, lng }) {
  points ??= readPoints();
  const [x, y, z] = unitVector(lat, lng);
  let nearest = { cosine: -Infinity };
  for (const { timeZone, vector } of points) {
    const cosine = x * vector[0] + y * vector[1] + z * vector[2];
    if (cosine > nearest.cosine) nearest = { cosine, timeZone };
  }
  return nearest.timeZone;
}
