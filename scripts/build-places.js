// Rebuilds the server's list of places and the app's table of time zones. The sources are too large to ship.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { unitVector } from '../core/light/coordinates.js';
import { condense } from './places/condense.js';
import { readTowns, surveyedZoneAt } from './places/towns.js';

// So that a pin a little way from a town gets its clock too.
const TOWN_MARGIN_KM = 5;
const GRID = { south: -56, north: 80, degrees: 0.5 };

// Three decimals are about 100 m, which moves a sunrise by less than a second.
const rounded = (degrees, decimals = 3) => Number(degrees.toFixed(decimals));
const write = (path, content) => writeFileSync(new URL(`../${path}`, import.meta.url), content);

function writePlaces(towns) {
  const lines = towns.map(({ name, country, lat, lng, timeZone, population, region, regionCode, otherNames }) =>
    [name, country, rounded(lat), rounded(lng), timeZone, population, region, regionCode, otherNames].join('\t'),
  );
  write('server/places/places.tsv.gz', gzipSync(lines.join('\n'), { level: 9 }));
  console.log(`Wrote ${lines.length} places.`);
}

/** Evenly spaced points on land, which stand in for towns where there are none. */
function* landPoints() {
  for (let lat = GRID.south; lat < GRID.north; lat += GRID.degrees) {
    const step = GRID.degrees / Math.cos((lat * Math.PI) / 180);
    for (let lng = -180; lng < 180; lng += step) {
      const timeZone = surveyedZoneAt(lat, lng);
      if (!timeZone.startsWith('Etc/')) yield { lat, lng, timeZone };
    }
  }
}

const pointOf = (decimals, marginKm) => (place) => {
  const degrees = [rounded(place.lat, decimals), rounded(place.lng, decimals)];
  return { degrees, vector: unitVector(...degrees), timeZone: place.timeZone, marginKm };
};

function writeZonePoints(towns) {
  const kept = condense([...towns.map(pointOf(3, TOWN_MARGIN_KM)), ...[...landPoints()].map(pointOf(1, 0))]);
  const byZone = {};
  for (const { timeZone, degrees } of kept.sort((a, b) => a.degrees[0] - b.degrees[0]))
    (byZone[timeZone] ??= []).push(...degrees);
  const lines = Object.entries(byZone).map(([timeZone, degrees]) => `"${timeZone}":[${degrees}]`);
  write('core/light/zonePoints.json', `{\n${lines.sort().join(',\n')}\n}\n`);
  console.log(`Wrote ${kept.length} points in ${lines.length} time zones.`);
}

const towns = readTowns();
writePlaces(towns);
writeZonePoints(towns);
