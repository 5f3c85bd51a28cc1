// How a record is written down: its key, its format number, and the migrations that bring an old one up to date.
import { KINDS, isValidRecord } from './kinds.js';

export const recordKey = (kind, id) => `record:${kind}:${id}`;
export const ASIDE_PREFIX = 'damaged:';
export const asideKey = (kind, id) => `${ASIDE_PREFIX}${kind}:${id}`;

/** Records of an account that is not the present one wait under this prefix, followed by its id and their own key. */
export const PARKED_PREFIX = 'parked:';

/** The `{ kind, id }` of a record's key, or of one that was set aside. */
export function splitKey(key) {
  const [, kind, ...id] = key.split(':');
  return { kind, id: id.join(':') };
}

const formatOf = (kind) => KINDS[kind].migrations.length + 1;

/** `{ record }` in today's format, or `{ fault }`: newer (from a later release) or damaged. */
export function upgradeRecord(kind, format, data) {
  if (format > formatOf(kind)) return { fault: 'newer' };
  if (!Number.isInteger(format) || format < 1) return { fault: 'damaged' };
  try {
    const record = KINDS[kind].migrations.slice(format - 1).reduce((older, migrate) => migrate(older), data);
    return isValidRecord(kind, record) ? { record } : { fault: 'damaged' };
  } catch {
    return { fault: 'damaged' };
  }
}

export const toStoredText = (kind, record) => JSON.stringify({ format: formatOf(kind), data: record });

export function openStoredText(kind, id, text) {
  try {
    const { format, data } = JSON.parse(text);
    const opened = upgradeRecord(kind, format, data);
    return opened.record && opened.record.id !== id ? { fault: 'damaged' } : opened;
  } catch {
    return { fault: 'damaged' };
  }
}

/** In sync and in archives a record has no envelope, so from format 2 on it carries its own number. */
export const withFormat = (kind, record) => (formatOf(kind) > 1 ? { ...record, recordFormat: formatOf(kind) } : record);

/** The reverse of `withFormat`, with the result of `upgradeRecord`. */
export function openWithFormat(kind, given) {
  const { recordFormat = 1, ...data } = given ?? {};
  return upgradeRecord(kind, recordFormat, data);
}
