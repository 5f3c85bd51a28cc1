import { isWithin } from './phases.js';

const AXES = {
  lat: { limit: 90, plus: 'N', minus: 'S' },
  lng: { limit: 180, plus: 'E', minus: 'W' },
};

/** Decimal degrees as people type them, such as '-33,87' or '33.87° S'. Null for anything else, or out of range. */
export function readDegrees(axis, text) {
  const { limit, plus, minus } = AXES[axis];
  const plain = text.normalize('NFKC').trim().toUpperCase().replace(/[−–—]/, '-').replace(',', '.');
  const [, sign, digits, side] = /^([+-]?)(\d{1,3}(?:\.\d*)?) ?°? ?([NSEW]?)$/.exec(plain) ?? [];
  if (!digits || (side && (sign || ![plus, minus].includes(side)))) return null;
  const degrees = sign === '-' || side === minus ? 0 - Number(digits) : Number(digits);
  return isWithin(degrees, limit) ? degrees : null;
}

// "45.5231, -122.6765" and "33,87° S 151,21° E". Both need decimals, so that "45,52" stays one number.
const PAIR = /^\(?([^;]*?\d[.,]\d+ ?°? ?[NS]?)(?: ?[,;] ?| )([^\s\d,;]?\d+[.,]\d[^,;)]*)\)?$/i;

/** `{ lat, lng }` from both in one text, as map apps copy them; else null. */
export function readPoint(text) {
  const [, first = '', second = ''] = PAIR.exec(text.trim()) ?? [];
  const point = { lat: readDegrees('lat', first), lng: readDegrees('lng', second) };
  return point.lat === null || point.lng === null ? null : point;
}

/** Such as '33.869° S, 151.209° E'. */
export const describePoint = (point) =>
  Object.entries(AXES)
    .map(([axis, { plus, minus }]) => `${Math.abs(point[axis]).toFixed(3)}° ${point[axis] < 0 ? minus : plus}`)
    .join(', ');

const RADIANS = Math.PI / 180;

/** `[x, y, z]` on a sphere of radius 1, where distances hold across the date line and near the poles. */
export const unitVector = (lat, lng) => [
  Math.cos(lat * RADIANS) * Math.cos(lng * RADIANS),
  Math.cos(lat * RADIANS) * Math.sin(lng * RADIANS),
  Math.sin(lat * RADIANS),
];
