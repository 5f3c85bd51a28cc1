// Where a body keeps its slots in its settings file. A layout is plain JSON, built in or learned.
import { FIELD, SETTINGS, applies } from '../../recipe/model.js';
import { CODE_TABLES, SHIFT_ENTRIES, codeOf } from './codes.js';

/**
 * @typedef {object} Layout
 * @property {1} format
 * @property {string} model
 * @property {string | null} firmware The one that it was measured on
 * @property {number} size Of the whole file, which ends in `slotCount` records of `stride` bytes
 * @property {number} slotCount
 * @property {number} stride
 * @property {number} checksum The offset in the file of a 32-bit sum
 * @property {number[]} [counters] Offsets in the file of words that move when the camera saves
 * @property {{ at: number, length: number, tag?: number, whenEqual?: boolean }[]} names Every copy; the first is read.
 *   A rename also clears `tag` bytes after one. A `whenEqual` copy is kept only where it already mirrors the first
 * @property {Record<string, { at: number, codes?: string | object, width?: 2, partial?: boolean }>} fields
 *   `codes` names a table of codes.json, or is one. A `partial` table lacks some of the camera's codes
 * @property {number} [shifts] Where the table of white balance shifts starts
 * @property {{ acros?: number, monochrome?: number }} [variants] The last filter chosen in each family
 * @property {string[]} [inferred] Fields and variants whose offsets were never measured on this body
 * @property {string[]} [disputed] Fields whose sources disagree
 * @property {Record<string, Array>} [doubted] Values whose codes were never measured, or whose sources disagree
 */

export const HEADER_SIZE = 0xa8;
export const SHIFT_ENTRY_SIZE = 4;
const MOST_SLOTS = 7;
const SHIFT_FIELDS = ['wbShiftR', 'wbShiftB'];
const FAMILIES = ['acros', 'monochrome'];

const isCount = (number) => Number.isInteger(number) && number >= 0;
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

function isValidTable(id, codes) {
  const table = typeof codes === 'string' && Object.hasOwn(CODE_TABLES, codes) ? CODE_TABLES[codes] : codes;
  if (!isObject(table)) return false;
  const { options } = FIELD[id];
  const isValue = (text) => (options ? options.some(({ value }) => value === text) : String(Number(text)) === text);
  const bytes = Object.values(table);
  const areDistinctBytes = bytes.every((byte) => isCount(byte) && byte < 256) && new Set(bytes).size === bytes.length;
  return areDistinctBytes && Object.keys(table).every(isValue);
}

function isValidField([id, field]) {
  if (!isObject(field) || SHIFT_FIELDS.includes(id) || !SETTINGS.some((setting) => setting.id === id)) return false;
  if (field.width === undefined) return isValidTable(id, field.codes);
  return id === 'wbKelvin' && field.width === 2 && field.codes === undefined;
}

/** The `[start, length]` of everything that a send may write in a record. */
function writtenRanges({ fields, names, shifts, variants = {} }) {
  return [
    ...Object.values(fields).map(({ at, width = 1 }) => [at, width]),
    ...names.map(({ at, length, tag = 0 }) => [at, length + tag]),
    ...Object.values(variants).map((at) => [at, 1]),
    ...(shifts ? [[shifts, SHIFT_ENTRY_SIZE * SHIFT_ENTRIES.length]] : []),
  ];
}

function rangesFit(layout) {
  const ranges = writtenRanges(layout).sort(([a], [b]) => a - b);
  const limitOf = (index) => ranges[index + 1]?.[0] ?? layout.stride;
  return ranges.every(
    ([start, length], index) => isCount(start) && isCount(length) && start + length <= limitOf(index),
  );
}

function geometryFits({ size, slotCount, stride, checksum, counters = [] }) {
  if (![size, slotCount, stride].every(isCount) || slotCount < 1 || slotCount > MOST_SLOTS) return false;
  const isWordAheadOfSlots = (at) => isCount(at) && at >= HEADER_SIZE && at + 4 <= size - slotCount * stride;
  return Array.isArray(counters) && [checksum, ...counters].every(isWordAheadOfSlots);
}

const hasLists = ({ inferred = [], disputed = [], doubted = {} }) =>
  isObject(doubted) && [inferred, disputed, ...Object.values(doubted)].every(Array.isArray);

const hasVariants = ({ variants = {} }) =>
  isObject(variants) && Object.keys(variants).every((key) => FAMILIES.includes(key));

const RULES = [
  ['it is not a layout of format 1', (layout) => isObject(layout) && layout.format === 1],
  ['it names no model', ({ model }) => typeof model === 'string' && model !== ''],
  ['its slots or checksum lie outside the file', geometryFits],
  ['it has no place for the name', ({ names }) => Array.isArray(names) && names.length > 0 && names.every(isObject)],
  ['it has no place for the film simulation', ({ fields }) => isObject(fields) && isObject(fields.baseSim)],
  [
    'a setting or its codes are not known',
    (layout) => Object.entries(layout.fields).every(isValidField) && hasVariants(layout),
  ],
  ['its settings overlap or lie outside a slot', rangesFit],
  ['its lists of unconfirmed settings are damaged', hasLists],
];

/** Why this JSON is no usable layout, as a clause, or null. It cannot tell whether the offsets are true. */
export const layoutProblem = (layout) => RULES.find(([, isMet]) => !isMet(layout))?.[0] ?? null;

/** The settings that a layout has a place for. A shift is kept for each mode, so it needs the mode. */
export const mappedFields = ({ fields, shifts }) => [
  ...Object.keys(fields),
  ...(shifts && fields.wbMode ? SHIFT_FIELDS : []),
];

/** `{ [fieldId]: reason }` for each setting that it has no place for. */
export function unmappedFields(layout) {
  const mapped = mappedFields(layout);
  const reason = `The app cannot reach this setting in the ${layout.model}’s settings file. Set it by hand.`;
  return Object.fromEntries(SETTINGS.filter(({ id }) => !mapped.includes(id)).map(({ id }) => [id, reason]));
}

/** The first setting of a fitted recipe whose value has no known code, or undefined. */
export const uncodedField = (layout, recipe) =>
  Object.keys(layout.fields).find(
    (id) => recipe[id] !== undefined && applies(id, recipe) && codeOf(layout, id).encode(recipe[id]) === undefined,
  );

/** The settings of a recipe that nobody has confirmed in this body's file. `held` is the slot that it goes to, if known. */
export function unconfirmedFields(layout, recipe, held) {
  const { fields, variants = {}, inferred = [], disputed = [], doubted = {} } = layout;
  const unsure = [...inferred, ...disputed];
  function isUnconfirmed(id, value) {
    // A default that the slot already reads as changes no byte.
    if (unsure.includes(id))
      return value !== undefined && (value !== FIELD[id].default || value !== (held?.[id] ?? value));
    // The remembered filter wins over the simulation byte, so where its place is a guess, so is the whole family.
    const isGuessed = (family) => unsure.includes(family) && value?.startsWith(family);
    return doubted[id]?.includes(value) || (id === 'baseSim' && Object.keys(variants).some(isGuessed));
  }
  return Object.keys(fields).filter((id) => applies(id, recipe) && isUnconfirmed(id, recipe[id]));
}
