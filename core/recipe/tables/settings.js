// The settings that a record's cells state, once stale cells and second spellings are set aside.
import { SETTINGS, applies } from '../fields.js';
import { settingsOf } from '../reading.js';
import { isMono } from '../simulations.js';
import { DOUBT } from '../text/doubts.js';
import { pairPage } from '../text/index.js';
import { couldFill, missingFields, usedFields } from '../text/judging/unread.js';
import { fieldsOfLabel } from '../text/labels.js';
import { getLexicon, keyOf } from '../text/vocabulary/index.js';
import { inMenuWords, readLooseCell } from './cells.js';
import { NAMES_SIMULATION } from './entries.js';
import { memoise } from './memoise.js';

/** Where two cells disagree, the higher wins without a doubt. */
const WORTH = { inherited: 0, loose: 1, qualified: 2, aside: 3, secondary: 4, general: 5, exact: 6 };
// ExifTool's DynamicRange tag, which says nothing of the menu's setting
const EXIF_RANGE = /^standard$/i;
const LONGEST_VALUE = 80;
const LONGEST_NOTE = 300;
const MAIN_FIELD_FIRST = ['wbMode', 'grain'];
// "TRUE", "no"
const YES_OR_NO = /^(?:true|false|yes|no)$/i;
// "No filter", "STD"
const NO_FILTER = /^(?:none|no|off|std|standard)/i;

function worthOf(entry, field, reading) {
  if (entry.isInherited) return WORTH.inherited;
  if (!entry.isSetting) return WORTH.loose;
  if (!entry.isExact || (field === 'dynamicRange' && EXIF_RANGE.test(entry.value))) return WORTH.qualified;
  const fields = entry.label === 'shared' ? [field] : fieldsOfLabel(entry.label);
  // A temperature alone only implies Kelvin: the cell beside it may name another mode.
  if (!fields.includes(field) || (field === 'wbMode' && 'wbKelvin' in reading.values)) return WORTH.aside;
  if (entry.isSecondary || (field === 'baseSim' && !NAMES_SIMULATION.test(entry.key))) return WORTH.secondary;
  return fields.length > 1 && field !== 'wbMode' ? WORTH.general : WORTH.exact;
}

/** "Acros+R" beside "Acros", or "Auto, white priority" beside "Auto": one cell only says more than the other. */
const refines = ({ value, worth, doubt }, other) =>
  typeof value === 'string' &&
  value !== other.value &&
  value.startsWith(other.value) &&
  worth > WORTH.inherited &&
  !doubt;

function chooseCells(entries) {
  const chosen = new Map();
  for (const entry of entries) {
    for (const field of settingsOf(entry.reading)) {
      const { values, evidence } = entry.reading;
      const doubt = evidence[field].reason ?? (entry.isSetting && !entry.isExact ? DOUBT.qualified : undefined);
      const cell = { value: values[field], worth: worthOf(entry, field, entry.reading), doubt, entry };
      const rival = chosen.get(field);
      if (rival && refines(rival, cell)) continue;
      // A key with an unknown word may name another setting than the plain key that beats it.
      const loser = rival && (cell.worth < rival.worth ? cell : rival);
      if (loser?.entry.isExact === false && !loser.entry.bound && cell.value !== rival.value)
        loser.entry.isRival = true;
      if (!rival || cell.worth > rival.worth || refines(cell, rival)) chosen.set(field, cell);
      else if (cell.worth === rival.worth && cell.value !== rival.value) {
        entry.isRival = entry.key !== rival.entry.key && typeof cell.value === 'number';
        Object.assign(rival, { doubt: DOUBT.conflict, alternatives: [cell.value] });
      }
    }
  }
  return chosen;
}

/** A block of text may disagree with the record's own cells. */
function doubtBlocks(chosen, entries) {
  for (const { reading } of entries.filter(({ isBlock }) => isBlock)) {
    for (const field of settingsOf(reading).filter((id) => !reading.uncertain.includes(id))) {
      const [cell, value] = [chosen.get(field), reading.values[field]];
      if (cell.value !== value && !refines(cell, { value }))
        Object.assign(cell, { doubt: DOUBT.conflict, alternatives: [value] });
    }
  }
}

/** A filter in a cell of its own, beside Acros or Monochrome. */
function addFilter(chosen, entries) {
  const simulation = chosen.get('baseSim');
  const entry = entries.find(({ label }) => label === 'filter');
  const filter = entry && getLexicon().terms.get(keyOf(entry.value))?.means.filter;
  if (!filter || !isMono(simulation?.value + filter)) return;
  simulation.value += filter;
  entry.isUsed = true;
}

function reconcileWhiteBalance(chosen, entries) {
  const [mode, kelvin] = [chosen.get('wbMode'), chosen.get('wbKelvin')];
  if (!kelvin) return;
  const isUnnumberedCustom = mode.value === 'custom1' && mode.doubt === DOUBT.incomplete;
  if (isUnnumberedCustom) Object.assign(mode, { value: 'kelvin', alternatives: ['custom1'] });
  // The temperature may be a stale one, beside a mode that was not understood.
  const isUnreadMode = ({ label, reading }) => label === 'wbMode' && settingsOf(reading).length === 0;
  if (mode.entry === kelvin.entry && entries.some(isUnreadMode)) mode.doubt = DOUBT.conflict;
}

const valuesIn = memoise((value) => pairPage(inMenuWords(undefined, value)).tokens.slice(0, -1));

/** Whether a cell is nothing but values, one of which a `missing` setting could take. */
function fillsAny(value, missing) {
  if (value.length > LONGEST_VALUE || YES_OR_NO.test(value)) return false;
  const tokens = valuesIn(value);
  const isValue = (token) => token.kind === 'value' && couldFill(missing, token);
  return tokens.some(isValue) && tokens.every(({ kind }) => kind !== 'word');
}

/** Whether a note plainly states a `missing` setting, as where a sheet has no column for it. */
function noteStatesAny(note, missing) {
  if (note.length > LONGEST_NOTE) return false;
  const reading = readLooseCell(note);
  return settingsOf(reading).some((id) => missing.includes(id) && !reading.uncertain.includes(id));
}

/** Whether a cell may hold a setting that the recipe is still missing. */
function isUnread(
  { label, isSetting, isExact, isUsed, isInherited, isRival, isSecondary, reading, value },
  values,
  missing,
) {
  // Two keys that were taken for one setting may be two settings.
  if (isRival && isSetting) return valuesIn(value).some((token) => couldFill(missing, token));
  if (label === 'notes' && !isUsed && !isInherited) return noteStatesAny(value, missing);
  if (isUsed || isInherited || (label && !isSetting)) return false;
  if (isSetting && isExact && label !== 'filter') {
    const fields = label === 'shared' ? missing : fieldsOfLabel(label === 'priority' ? 'dRangePriority' : label);
    const isOpen = (id) => missing.includes(id);
    const isOpenChoice = (id) => isOpen(id) && id !== 'wbKelvin';
    if (settingsOf(reading).length > 0)
      return (reading.unread.length > 0 && fields.some(isOpen)) || reading.uncertain.some(isOpenChoice);
    const isItsOwnOpen = (MAIN_FIELD_FIRST.includes(label) ? fields.slice(0, 1) : fields).some(isOpen);
    return isItsOwnOpen || (!isSecondary && fillsAny(value, missing));
  }
  if (label === 'filter') return isMono(`${values.baseSim}R`) && !NO_FILTER.test(value);
  if (YES_OR_NO.test(value)) return isSetting && missing.includes(fieldsOfLabel(label)[0]);
  return !reading && fillsAny(value, missing);
}

/** A sheet gives every recipe every column, so what the camera would ignore is left over from another. */
function dropStale(chosen, staleFields) {
  const values = Object.fromEntries([...chosen].map(([field, { value }]) => [field, value]));
  for (const { id, nullable } of SETTINGS) {
    const isKnown = id === 'wbKelvin' || 'baseSim' in values || (nullable && values[id] === 0);
    if (!(nullable || staleFields.includes(id)) || !isKnown || applies(id, values)) continue;
    chosen.delete(id);
    delete values[id];
  }
  return values;
}

/** `{ values, uncertain, clamped, evidence, unreadEntries }` from a record's entries. */
export function judgeEntries(entries, { staleFields = [], doubt: recordDoubt }) {
  const chosen = chooseCells(entries);
  addFilter(chosen, entries);
  reconcileWhiteBalance(chosen, entries);
  doubtBlocks(chosen, entries);
  const values = dropStale(chosen, staleFields);
  const used = usedFields(values);
  const result = { values, uncertain: [], clamped: [], evidence: {} };
  for (const [field, { entry, doubt = entry.doubt ?? recordDoubt, alternatives }] of chosen) {
    const own = entry.reading.evidence[field];
    entry.isUsed ||= !entry.isSetting;
    result.evidence[field] = Object.assign(
      {},
      own,
      !entry.isBlock && { text: entry.line },
      alternatives && { alternatives },
    );
    if (!used.includes(field) && !field.startsWith('mono')) continue;
    if (entry.reading.clamped.includes(field)) result.clamped.push(field);
    if (!doubt) continue;
    result.uncertain.push(field);
    result.evidence[field].reason = doubt;
  }
  if (values.wbMode === 'kelvin' && !('wbKelvin' in values)) {
    result.uncertain.push('wbKelvin');
    result.evidence.wbKelvin = { text: result.evidence.wbMode.text, reason: DOUBT.unread };
  }
  const missing = missingFields(values);
  return { ...result, unreadEntries: entries.filter((entry) => isUnread(entry, values, missing)) };
}
