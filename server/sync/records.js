import { anyObject, described, integer, object, orNull, text } from '../http/schemas.js';

export const recordKey = {
  kind: { ...text, enum: ['recipe', 'photo', 'palette', 'plan'] },
  id: { ...text, pattern: '^[\\w.:-]{1,100}$' },
};
export const revision = { ...integer, minimum: 0, maximum: 2 ** 31 - 1 };
export const recordData = described(orNull(anyObject), 'The whole record, or null if it is deleted');
export const recordSchema = object({ ...recordKey, revision, data: recordData });

export const presentRecord = (row) => ({ ...row, data: JSON.parse(row.data) });
