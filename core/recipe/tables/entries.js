// A record's cells, each with what its key means and what its value states.
import { settingsOf } from '../reading.js';
import { isUnstated, readCell, readLooseCell } from './cells.js';
import { isSerialKey, meaningOfPath } from './keys.js';

/**
 * @typedef {import('./keys.js').KeyMeaning & object} Entry
 * @property {string} key
 * @property {string} value
 * @property {string} line "key: value"
 * @property {object} [reading] What the value states, if it could be read.
 * @property {boolean} isBlock The value is a whole list of settings.
 * @property {boolean} isUsed A setting was taken from it, although its key names none.
 */

const FEWEST_IN_BLOCK = 3;
const LONGEST_LONE_VALUE = 30;
// "5500K", "DR400"
const NAMES_OWN_FIELD = /^(?:\d{4,5} ?k|dr.?\d00)$/i;
// What stands for an empty cell even where words are expected
const NO_WORDS = /^(?:[-–—]|n\/a|null)$/i;
// "film_simulation", as against "film", which may name the stock that the recipe imitates
export const NAMES_SIMULATION = /sim|mode/i;
const WORDED = ['maker', 'notes', 'tags', 'isoAdvice', 'exposureAdvice'];
const NEVER_SETTINGS = ['ignored', 'tags', 'isoAdvice', 'exposureAdvice'];

/** Keys with a second meaning, which holds when another key has taken the first and none has the second. */
const SECOND_MEANINGS = [
  // "Color Chrome FX" beside "Color Chrome Effect"
  { label: 'chromeFx', key: /./, first: 'colorChromeEffect', second: 'colorChromeBlue' },
  // "SH" beside "Shadow"
  { label: 'shadow', key: /(?:^| )sh$/i, first: 'shadow', second: 'sharpness' },
  // "CLR" beside "Color"
  { label: 'color', key: /^clr$/i, first: 'color', second: 'clarity' },
];

function toEntry({ path, value, isInherited = false, doubt }) {
  const { label, isSetting, isExact, isSecondary = false, bound } = meaningOfPath(path);
  const key = path.length === 1 ? path[0] : path.filter(Boolean).join(' ');
  const line = key ? `${key}: ${value}` : value;
  // One shape for all keeps the engines fast.
  const state = { reading: undefined, isBlock: false, isUsed: false, isRival: false };
  return { label, isSetting, isExact, isSecondary, bound, key, value, line, isInherited, doubt, ...state };
}

function settleMeaning(entry, entries) {
  const isTaken = (label) => entries.some((other) => other.label === label && other !== entry);
  const meaning = SECOND_MEANINGS.find(({ label, key }) => entry.label === label && key.test(entry.key));
  if (meaning && isTaken(meaning.first) && !isTaken(meaning.second)) entry.label = meaning.second;
  // Beside "Simulation", and with no other name, "Film" is what the recipe is called.
  const isSimulation = ({ label, key, value }) => label === 'baseSim' && NAMES_SIMULATION.test(key) && value !== '';
  if (entry.label === 'baseSim' && !NAMES_SIMULATION.test(entry.key) && !isTaken('name') && entries.some(isSimulation))
    Object.assign(entry, { label: 'name', isSetting: false });
  // Many things besides grain have a size.
  if (entry.label === 'grainSize' && !isTaken('grain') && !entry.key.toLowerCase().includes('gr'))
    Object.assign(entry, { label: 'other', isSetting: false });
}

function statesNothing({ label, value }) {
  if (value === '' || label === 'name') return value === '';
  return WORDED.includes(label) ? NO_WORDS.test(value) : isUnstated(value);
}

/** A value under a key that names no setting may be a block of settings, or name its own field. */
function readUnlabelled(entry, hasOwnCells) {
  const { label, value } = entry;
  const isShort = value.length <= LONGEST_LONE_VALUE;
  if (NEVER_SETTINGS.includes(label) || value.length < 4 || value.startsWith('http')) return;
  if (label ? hasOwnCells || isShort : hasOwnCells && !isShort && !value.includes('\n')) return;
  const reading = readLooseCell(value);
  const { length } = settingsOf(reading);
  entry.isBlock =
    length >= FEWEST_IN_BLOCK || (length > 0 && !label && (value.includes('\n') || reading.unread.length > 0));
  const isWhollyValue = NAMES_OWN_FIELD.test(value) || (length > 0 && reading.uncertain.length === 0 && !label);
  if (entry.isBlock || isWhollyValue) entry.reading = reading;
}

/** @returns {Entry[]} for the cells that state something. A serial number is dropped here, so nothing later can keep it. */
export function readEntries(cells) {
  const all = cells.filter(({ path }) => !path.some(isSerialKey)).map(toEntry);
  for (const entry of all) settleMeaning(entry, all);
  const entries = all.filter((entry) => !statesNothing(entry));
  const own = entries.filter(({ isSetting, label }) => isSetting && label !== 'filter');
  for (const entry of own) entry.reading = readCell(entry.label, entry.key, entry.value);
  const hasOwnCells = own.filter(({ reading }) => reading).length >= FEWEST_IN_BLOCK;
  for (const entry of entries) if (!entry.isSetting) readUnlabelled(entry, hasOwnCells);
  return entries.filter(({ reading }) => reading !== null);
}

/** The `fields` that some cells state, under keys of their own or in a block of text, and those that are `sure`. */
export function settingsIn(cells) {
  const [fields, sure] = [new Set(), new Set()];
  for (const { isSetting, bound, isBlock, reading } of readEntries(cells)) {
    for (const id of isSetting || isBlock ? settingsOf(reading) : []) {
      fields.add(id);
      if (!bound && !reading.uncertain.includes(id)) sure.add(id);
    }
  }
  return { fields: [...fields], sure: [...sure] };
}
