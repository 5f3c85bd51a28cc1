// One slot's record inside the settings file.
import { FIELD, applies, formatValue } from '../../../recipe/model.js';
import { paddedText, readText, readU16, u16 } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { SHIFT, SHIFT_ENTRIES, codeOf } from '../../profiles/codes.js';
import { SHIFT_ENTRY_SIZE } from '../../profiles/layout.js';

// "Street Mono 2"
const PRINTABLE_ASCII = /^[ -~]*$/;

const storedAt = (record, { at, width }) => (width === 2 ? readU16(record, at) : record[at]);
const readField = (layout, record, id) => codeOf(layout, id).decode(storedAt(record, layout.fields[id]));
const readName = (record, { at, length }) => readText(record.subarray(at, at + length));
const variantsOf = (layout) => Object.entries(layout.variants ?? {});

function shiftOffsets(layout, wbMode) {
  if (!layout.shifts || !wbMode) return [];
  const red = layout.shifts + SHIFT_ENTRY_SIZE * SHIFT_ENTRIES.indexOf(wbMode);
  return Object.entries({ wbShiftR: red, wbShiftB: red + 2 });
}

function isBlankKelvin(layout, record) {
  const isInUse = layout.fields.wbMode && readField(layout, record, 'wbMode') === 'kelvin';
  return storedAt(record, layout.fields.wbKelvin) === 0 && !isInUse;
}

/** The fields, and remembered variants, whose bytes are outside their tables. A partial table rules nothing out. */
export function undecodable(layout, record) {
  const fields = Object.keys(layout.fields)
    .filter((id) => !layout.fields[id].partial && readField(layout, record, id) === undefined)
    .filter((id) => id !== 'wbKelvin' || !isBlankKelvin(layout, record));
  const shifts = SHIFT_ENTRIES.flatMap((mode) => shiftOffsets(layout, mode))
    .filter(([, at]) => SHIFT.decode(record[at]) === undefined)
    .map(([id]) => id);
  function isStray([family, at]) {
    const remembered = codeOf(layout, 'baseSim').decode(record[at]);
    if (remembered?.startsWith(family) || (!remembered && layout.fields.baseSim.partial)) return false;
    // A remembered value that is still blank says nothing about the layout, unless its place is itself a guess.
    return record[at] !== 0 || layout.inferred?.includes(family);
  }
  const variants = variantsOf(layout)
    .filter(isStray)
    .map(([family]) => family);
  const name = PRINTABLE_ASCII.test(readName(record, layout.names[0])) ? [] : ['name'];
  return [...fields, ...shifts, ...variants, ...name];
}

/**
 * The slot's name and settings, less the `skipped` fields and those that the layout lacks.
 * A byte that a partial table lacks is given in `unknown`, by field, so that it never passes for a default.
 */
export function readRecord(layout, record, skipped = []) {
  const recipe = {};
  const unknown = {};
  for (const id of Object.keys(layout.fields).filter((id) => !skipped.includes(id))) {
    const value = readField(layout, record, id);
    if (value === undefined && layout.fields[id].partial) unknown[id] = storedAt(record, layout.fields[id]);
    else recipe[id] = value;
  }
  for (const [id, at] of shiftOffsets(layout, recipe.wbMode))
    if (!skipped.includes(id)) recipe[id] = SHIFT.decode(record[at]);
  for (const id of ['wbKelvin', 'monoWC', 'monoMG']) if (!applies(id, recipe)) recipe[id] = null;
  return { name: readName(record, layout.names[0]), ...recipe, ...(Object.keys(unknown).length > 0 && { unknown }) };
}

/** The copies of the name that this file keeps. A `whenEqual` one counts once any slot shows that it mirrors a name. */
export function nameCopies({ names }, records) {
  const mirrors = (copy) => (record) =>
    readName(record, copy) !== '' && readName(record, copy) === readName(record, names[0]);
  return names.filter((copy) => !copy.whenEqual || records.some(mirrors(copy)));
}

function encode(code, id, value) {
  const stored = code.encode(value);
  if (stored !== undefined) return stored;
  throw new CameraError('blocked', { reason: `This camera cannot hold ${FIELD[id].label} ${formatValue(id, value)}.` });
}

/** A copy of `record` that holds `recipe`. Fields that are absent, `skipped` or do not apply keep their bytes. */
export function writeRecord(layout, record, recipe, { skipped = [], names = nameCopies(layout, [record]) } = {}) {
  const patched = Uint8Array.from(record);
  const isSent = (id) =>
    recipe[id] !== undefined && recipe[id] !== null && applies(id, recipe) && !skipped.includes(id);

  for (const [id, { at, width }] of Object.entries(layout.fields).filter(([id]) => isSent(id))) {
    const stored = encode(codeOf(layout, id), id, recipe[id]);
    patched.set(width === 2 ? u16(stored) : [stored], at);
  }
  for (const [id, at] of shiftOffsets(layout, layout.fields.wbMode && recipe.wbMode))
    if (isSent(id)) patched[at] = encode(SHIFT, id, recipe[id]);
  // The remembered filter wins over the simulation byte, so it has to follow.
  for (const [family, at] of variantsOf(layout))
    if (recipe.baseSim?.startsWith(family) && !skipped.includes(family))
      patched[at] = patched[layout.fields.baseSim.at];

  const oldName = readName(record, layout.names[0]);
  const isRewritten = (copy) => recipe.name !== oldName && (!copy.whenEqual || readName(record, copy) === oldName);
  for (const { at, length, tag = 0 } of names.filter(isRewritten))
    patched.set(paddedText(recipe.name.slice(0, length - 1), length + tag), at);
  return patched;
}
