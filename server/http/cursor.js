import { Refusal } from '../errors.js';

export const PAGE_SIZE = 20;
const CURSOR = /^(\d{1,9}):([^\0]*)$/;

export const writeCursor = ({ position, sortName = '' }) =>
  Buffer.from(`${position}:${sortName}`).toString('base64url');

/** Where the page before ended, as `{ position, name }`, or null for the first page. */
export function readCursor(cursor) {
  if (!cursor) return null;
  const match = Buffer.from(cursor, 'base64url').toString().match(CURSOR);
  if (!match) throw new Refusal(400, 'That cursor is not one this server gave. Start from the first page.', 'cursor');
  return { position: Number(match[1]), name: match[2] };
}

/** A page from up to `PAGE_SIZE + 1` rows, each with a `position`. The extra row shows that more follow. */
export function toPage(rows, present) {
  return {
    items: rows.slice(0, PAGE_SIZE).map(present),
    cursor: rows.length > PAGE_SIZE ? writeCursor(rows[PAGE_SIZE - 1]) : null,
  };
}
