import { FIELD, SETTINGS, applies, clampToField } from '../fields.js';
import { openMakerNote } from './maker-note.js';
import { TAG_READERS } from './tags.js';

export { rafPreviewOf, stripMetadata } from './jpeg.js';

/** The settings sit at the start of a file, so nothing after this many bytes is looked at. */
export const PHOTO_HEAD_BYTES = 256 * 1024;

const unknownReason = (code) =>
  Number.isNaN(code)
    ? 'The file’s entry for this cannot be read. Choose it yourself.'
    : `The file holds a value that this app does not know (0x${(code >>> 0).toString(16).toUpperCase()}). Choose it yourself.`;

// Cameras keep a temperature and a mono colour while these are not in use, and the colour tag doubles as the mono simulation.
function isMeaningful(id, values) {
  if (id === 'color') return !values.baseSim || applies(id, values);
  return !FIELD[id].nullable || applies(id, values);
}

function addNumber(result, id, stated) {
  const value = clampToField(id, stated);
  result.values[id] = value;
  if (value === stated) return;
  if (stated < FIELD[id].min || stated > FIELD[id].max) {
    result.clamped.push(id);
    result.evidence[id] = { original: stated };
  } else {
    result.uncertain.push(id);
    result.evidence[id] = { reason: `The file holds ${stated}, which is between two steps.` };
  }
}

/** `{ values, uncertain, clamped, evidence }` from a Fujifilm JPEG or RAF, or null when it states no film simulation. */
export function readRecipeFromPhoto(bytes) {
  const tagValue = openMakerNote(bytes.subarray(0, PHOTO_HEAD_BYTES));
  if (!tagValue || !TAG_READERS.baseSim(tagValue)) return null;

  const result = { values: {}, uncertain: [], clamped: [], evidence: {} };
  for (const { id, kind } of SETTINGS) {
    const reading = isMeaningful(id, result.values) && TAG_READERS[id](tagValue);
    if (!reading) continue;
    if ('unknown' in reading) {
      result.uncertain.push(id);
      result.evidence[id] = { reason: unknownReason(reading.unknown) };
    } else if (kind === 'number') addNumber(result, id, reading.value);
    else result.values[id] = reading.value;
  }
  return result;
}
