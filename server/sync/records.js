import { MAX_CLOCK_ENTRIES } from '../../core/sync/clocks.js';
import { anyObject, described, integer, object, orNull, text } from '../http/schemas.js';

export const kindName = { ...text, maxLength: 40 };
export const recordKey = { kind: kindName, id: { ...text, maxLength: 1000 } };
export const revision = { ...integer, minimum: 0, maximum: 2 ** 31 - 1 };
export const recordData = described(orNull(anyObject), 'The whole record, or null if it is deleted');
export const clock = {
  type: 'object',
  description: 'For each device that changed the record, a number that grows with each change',
  // Twice the usual, since two clocks are joined after a restore.
  maxProperties: 2 * MAX_CLOCK_ENTRIES,
  propertyNames: { maxLength: 20 },
  additionalProperties: { ...integer, minimum: 0, maximum: Number.MAX_SAFE_INTEGER },
};
export const recordSchema = object({ ...recordKey, revision, data: recordData }, { clock });

export const presentRecord = ({ kind, id, revision, data }) => ({ kind, id, revision, data: JSON.parse(data) });
