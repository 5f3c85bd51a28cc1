import { SETTINGS } from './fields.js';

/**
 * @typedef {object} Reading One recipe, as a text, a picture's lines or a file states it.
 * @property {object} values Only what was stated: settings, name, maker, advice, notes, sourceUrl and tags.
 * @property {string[]} uncertain Fields in doubt. One may have no value: its label was there, but its value was unreadable.
 * @property {string[]} clamped Fields whose stated value was out of range.
 * @property {Object<string, { text: string, reason?: string, alternatives?: any[], original?: number, frame?: object }>} evidence
 * @property {string[]} unread The lines among the settings that look like one and were not understood.
 * @property {{ text: string, frame?: object }[]} unreadLines The same lines, with their places in a picture.
 * @property {('name' | 'maker')[]} guessed Those that were taken from a title or a file's name, and not from a label.
 * @property {boolean} isCutGuessed The recipe may end, or begin, elsewhere than it was cut.
 * @property {'wbShiftR' | 'wbShiftB' | null} missingShift The shift that was not stated, when the other was.
 * @property {string} source The text that it was read from; for a record, its "key: value" lines.
 */

const SHIFTS = ['wbShiftR', 'wbShiftB'];

const SETTING_IDS = SETTINGS.map(({ id }) => id);

/** The camera settings that a reading, if there is one, has values for. */
export const settingsOf = (reading) => (reading ? SETTING_IDS.filter((id) => id in reading.values) : []);

/** @returns {Reading} */
export function makeReading({ values = {}, unreadLines = [], ...rest }) {
  const missingShifts = SHIFTS.filter((id) => !(id in values));
  return {
    values,
    uncertain: [],
    clamped: [],
    evidence: {},
    unread: unreadLines.map(({ text }) => text),
    unreadLines,
    guessed: [],
    isCutGuessed: false,
    missingShift: missingShifts.length === 1 ? missingShifts[0] : null,
    source: '',
    ...rest,
  };
}
