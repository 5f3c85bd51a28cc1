// What a reading leaves for the user to settle before it may be saved.
import { FIELD, SETTINGS, applies, formatValue, readLineAs } from '../recipe/index.js';
import { UNREAD_INK } from '../scan/gaps.js';

/**
 * @typedef {object} Answers What the user has said of a reading. They outlive it when a page is added.
 * @property {object} values The fields that were changed or confirmed.
 * @property {Object<string, { field: string | null }>} lines By a line's key: its setting, or null when it is none.
 * @property {boolean} isCutConfirmed
 *
 * @typedef {{ kind: 'line', line: object } | { kind: 'field', id: string } | { kind: 'cut' }} Question
 */

/** @type {Answers} */
export const NO_ANSWERS = { values: {}, lines: {}, isCutConfirmed: false };

const OTHER_SHIFT = { wbShiftR: 'wbShiftB', wbShiftB: 'wbShiftR' };
const MENU_ORDER = Object.keys(FIELD);

const keyOf = ({ text, frame }) => (frame ? `${text} ${frame.page} ${Math.round(frame.top)}` : text);

/** Whether a line has words, and is not just a place in a picture. */
export const hasWords = ({ text }) => text !== UNREAD_INK;

/** What an unread line would give as the setting `id`: `{ values, uncertain, clamped }`. */
export const tryLineAs = (line, id) => readLineAs(hasWords(line) ? line.text : '', id);

/** Why a value taken from an assigned line still needs the user's word, if it does. */
function doubtOfAssigned(id, { values, uncertain, clamped }, { frame }, stated) {
  if (!(id in values)) return 'No value for it could be read from this line. Set it yourself.';
  if (clamped.includes(id)) return 'The line goes past what the camera allows, so this is the nearest value.';
  if (id in stated && stated[id] !== values[id]) return `Another line says ${formatValue(id, stated[id])}.`;
  // A line of a picture that was not understood may have been misread as well.
  return uncertain.includes(id) || frame ? 'This may have been misread.' : undefined;
}

function doubtsOfReader({ values, uncertain, clamped, evidence = {} }) {
  const reasonOf = (id) => {
    const { reason, original } = evidence[id] ?? {};
    if (clamped.includes(id) && original !== undefined)
      return `It says ${formatValue(id, original)}; the nearest allowed value is ${formatValue(id, values[id])}.`;
    return reason ?? (id in values ? 'This may have been misread.' : 'It could not be read. Choose it yourself.');
  };
  return Object.fromEntries([...uncertain, ...clamped].map((id) => [id, reasonOf(id)]));
}

/** Settings for which a default would be a guess, given the rest. */
function doubtsOfOmissions(stated) {
  const doubts = {};
  if (!stated.baseSim) doubts.baseSim = 'No film simulation was found. Choose it yourself.';
  if (!stated.wbKelvin) doubts.wbKelvin = 'No color temperature was found. Set it yourself.';
  for (const [id, other] of Object.entries(OTHER_SHIFT))
    if (other in stated && !(id in stated)) doubts[id] = `${FIELD[other].label} was found without this one.`;
  return doubts;
}

/**
 * A reading as the answers leave it.
 * `stated` is what the source gives, `values` the same with the user's changes, and `doubts` a reason for each doubtful
 * field. `lines` are the unread ones, each with its `answer`. Nothing may be saved while there are `questions`.
 */
export function reviewOf(reading, answers = NO_ANSWERS) {
  const stated = { ...reading.values };
  const evidence = { ...reading.evidence };
  const readerDoubts = doubtsOfReader(reading);
  const unread = new Map((reading.unreadLines ?? []).map((line) => [keyOf(line), line]));
  const lines = [...unread].map(([key, line]) => ({ ...line, key, answer: answers.lines[key] }));

  for (const line of lines.filter(({ answer }) => answer?.field)) {
    const assigned = tryLineAs(line, line.answer.field);
    for (const id of new Set([line.answer.field, ...Object.keys(assigned.values)])) {
      const reason = doubtOfAssigned(id, assigned, line, stated);
      if (reason) readerDoubts[id] = reason;
      else delete readerDoubts[id];
      evidence[id] = { text: hasWords(line) ? line.text : '', frame: line.frame };
      if (id in stated && id in assigned.values && stated[id] !== assigned.values[id])
        evidence[id].alternatives = [stated[id]];
    }
    Object.assign(stated, assigned.values);
  }
  for (const [id, other] of Object.entries(OTHER_SHIFT))
    if (!evidence[id] && evidence[other]) evidence[id] = { text: evidence[other].text, frame: evidence[other].frame };

  const doubts = { ...doubtsOfOmissions(stated), ...readerDoubts };
  const values = { ...stated, ...answers.values };
  const isOpen = (id) => id in doubts && !(id in answers.values) && applies(id, values);
  const questions = [
    ...(reading.isCutGuessed && !answers.isCutConfirmed ? [{ kind: 'cut' }] : []),
    ...lines.filter(({ answer }) => !answer).map((line) => ({ kind: 'line', line })),
    ...MENU_ORDER.filter(isOpen).map((id) => ({ kind: 'field', id })),
  ];
  return { stated, values, evidence, doubts, lines, questions };
}

/** The frames on one page of the evidence and lines of a review, or of the `places` given. */
export const framesOn = (page, { evidence, lines }, places = [...Object.values(evidence), ...lines]) =>
  places.flatMap((place) => (place?.frame && place.frame.page === page ? place.frame : []));

export const withValue = (answers, id, value) => ({ ...answers, values: { ...answers.values, [id]: value } });

/** Gives a line to the setting `field`, dismisses it with null, or opens it again with undefined. */
export function withLineAnswer(answers, line, field) {
  const { [line.key]: before, ...lines } = answers.lines;
  const values = { ...answers.values };
  // What the user said of those settings was said with the line elsewhere.
  for (const id of [before?.field, field].filter(Boolean))
    for (const touched of [id, ...Object.keys(tryLineAs(line, id).values)]) delete values[touched];
  return { ...answers, values, lines: field === undefined ? lines : { ...lines, [line.key]: { field } } };
}

/** The notes to save: a dismissed line is kept in them. */
export function withDismissedLines(notes, lines) {
  const dismissed = lines.filter((line) => line.answer?.field === null && hasWords(line)).map(({ text }) => text);
  // A note that seemed to state a setting is among the notes already.
  const isNote = (text) => notes?.split('\n').some((note) => text.endsWith(`: ${note}`));
  return [notes, ...dismissed.filter((text) => !isNote(text))].filter(Boolean).join('\n');
}

/** How many of the settings that recipes usually give are left to their defaults. */
export const countDefaults = ({ values, doubts }) =>
  SETTINGS.filter(({ id, optional }) => !optional && applies(id, values) && !(id in values) && !(id in doubts)).length;
