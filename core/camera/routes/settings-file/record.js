// One slot's record inside the settings file.
import { FIELD, applies, formatValue } from '../../../recipe/index.js';
import { paddedText, readText, readU16, u16 } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { SHIFT, SHIFT_ENTRIES } from './codes.js';

const storedAt = (layout, record, id) =>
  layout.codes[id].wide ? readU16(record, layout.fields[id]) : record[layout.fields[id]];
const readField = (layout, record, id) => layout.codes[id].decode(storedAt(layout, record, id));
const readName = ({ name }, record) => readText(record.subarray(name.at, name.at + name.length));

function shiftOffsets(layout, wbMode) {
  const red = layout.shifts + 4 * SHIFT_ENTRIES.indexOf(wbMode);
  return layout.shifts ? Object.entries({ wbShiftR: red, wbShiftB: red + 2 }) : [];
}

/** The fields, and remembered variants, whose bytes are outside their tables. */
export function undecodable(layout, record) {
  const fields = Object.keys(layout.fields).filter((id) => readField(layout, record, id) === undefined);
  const shifts = SHIFT_ENTRIES.flatMap((mode) => shiftOffsets(layout, mode))
    .filter(([, at]) => SHIFT.decode(record[at]) === undefined)
    .map(([id]) => id);
  const variants = Object.entries(layout.variants)
    .filter(([family, at]) => !layout.codes.baseSim.decode(record[at])?.startsWith(family))
    // A remembered value that is still blank says nothing about the layout, unless its place is itself a guess.
    .filter(([family, at]) => record[at] !== 0 || layout.inferred.includes(family))
    .map(([family]) => family);
  const blankKelvin = storedAt(layout, record, 'wbKelvin') === 0 && readField(layout, record, 'wbMode') !== 'kelvin';
  const name = /^[ -~]*$/.test(readName(layout, record)) ? [] : ['name'];
  return [...fields.filter((id) => id !== 'wbKelvin' || !blankKelvin), ...shifts, ...variants, ...name];
}

/** The slot's name and settings, less the `skipped` fields and those that the layout lacks. */
export function readRecord(layout, record, skipped = []) {
  const ids = Object.keys(layout.fields).filter((id) => !skipped.includes(id));
  const recipe = Object.fromEntries(ids.map((id) => [id, readField(layout, record, id)]));
  for (const [id, at] of shiftOffsets(layout, recipe.wbMode)) recipe[id] = SHIFT.decode(record[at]);
  for (const id of ['wbKelvin', 'monoWC', 'monoMG']) if (!applies(id, recipe)) recipe[id] = null;
  return { name: readName(layout, record), ...recipe };
}

function encode(code, id, value) {
  const stored = code.encode(value);
  if (stored !== undefined) return stored;
  throw new CameraError('blocked', { reason: `This camera cannot hold ${FIELD[id].label} ${formatValue(id, value)}.` });
}

/** A copy of `record` that holds `recipe`. Fields that are absent, `skipped` or do not apply keep their bytes. */
export function writeRecord(layout, record, recipe, skipped = []) {
  const patched = Uint8Array.from(record);
  const isSent = (id) =>
    recipe[id] !== undefined && recipe[id] !== null && applies(id, recipe) && !skipped.includes(id);

  for (const [id, at] of Object.entries(layout.fields).filter(([id]) => isSent(id))) {
    const stored = encode(layout.codes[id], id, recipe[id]);
    patched.set(layout.codes[id].wide ? u16(stored) : [stored], at);
  }
  for (const [id, at] of shiftOffsets(layout, recipe.wbMode))
    if (isSent(id)) patched[at] = encode(SHIFT, id, recipe[id]);
  // The remembered filter wins over the simulation byte, so it has to follow.
  for (const [family, at] of Object.entries(layout.variants))
    if (recipe.baseSim.startsWith(family) && !skipped.includes(family)) patched[at] = patched[layout.fields.baseSim];

  const { at, length, tag = 0 } = layout.name;
  if (recipe.name !== readName(layout, record))
    patched.set(paddedText(recipe.name.slice(0, length - 1), length + tag), at);
  return patched;
}
