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
