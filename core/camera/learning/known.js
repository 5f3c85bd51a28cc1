// What published layouts have in common. It names slips and spares the owner work; only the camera's bytes place a setting.
import { CODE_TABLES, SHIFT_ENTRIES } from '../profiles/codes.js';
import { SHIFT_ENTRY_SIZE } from '../profiles/layout.js';
import { u16 } from '../bytes.js';
import { SHIFT_FIELDS } from './rounds.js';

export const SHORT_STRIDE = 256;
export const STRIDES = [SHORT_STRIDE, 1024];
export const NAME_LENGTHS = { 256: 16, 1024: 26 };
export const FILM_TABLES = ['filmXT50', 'filmXT5', 'filmXT3'];

const scale = (limit, toByte) =>
  Object.fromEntries(Array.from({ length: 2 * limit + 1 }, (_, index) => [index - limit, toByte(index - limit)]));

/**
 * @typedef {object} Coding One way in which a setting may be stored, as a layout's field says it
 * @property {string | object} [codes]
 * @property {2} [width]
 * @property {'newer' | 'older' | 'disputed'} [era] `disputed` is what some sources report and others deny
 */
const TONES = [
  { codes: 'halfStepTone', era: 'newer' },
  { codes: 'wholeStepTone', era: 'older' },
];
const TONING = [{ codes: 'toning' }, { codes: scale(18, (value) => value + 18), era: 'disputed' }];

/** @type {Record<string, Coding[]>} */
export const CODINGS = {
  baseSim: FILM_TABLES.map((codes) => ({ codes })),
  monoWC: TONING,
  monoMG: TONING,
  grainStrength: [{ codes: 'grainStrength' }],
  grainSize: [{ codes: 'grainSize' }],
  colorChromeEffect: [{ codes: 'strength' }],
  colorChromeBlue: [{ codes: 'strength' }],
  wbMode: [
    { codes: 'whiteBalance', era: 'newer' },
    { codes: 'whiteBalanceXT3', era: 'older' },
  ],
  wbKelvin: [
    { width: 2, era: 'newer' },
    { codes: 'kelvinPresets', era: 'older' },
  ],
  wbShiftR: [{ codes: 'shift' }],
  wbShiftB: [{ codes: 'shift' }],
  dynamicRange: [{ codes: 'dynamicRange' }],
  dRangePriority: [{ codes: 'dRangePriority' }],
  highlight: TONES,
  shadow: TONES,
  color: [{ codes: 'color' }, { codes: scale(4, (value) => 7 - value), era: 'disputed' }],
  sharpness: [{ codes: 'sharpness' }],
  highIsoNR: [{ codes: 'highIsoNR' }],
  clarity: [{ codes: 'clarity' }],
};

export const tableOf = ({ codes }) => (typeof codes === 'string' ? CODE_TABLES[codes] : codes);

/** The bytes that stand for `value`. One that the table lacks gives `[undefined]`, which no record holds. */
export const bytesOf = (coding, value) => (coding.width === 2 ? [...u16(value)] : [tableOf(coding)[value]]);

/** How far a value lies from its field's place. A shift's place is that of the first white balance mode. */
export const entryOffset = (id, wbMode) =>
  SHIFT_FIELDS.includes(id) ? SHIFT_ENTRY_SIZE * SHIFT_ENTRIES.indexOf(wbMode) : 0;

export const SHIFT_TABLE_SIZE = SHIFT_ENTRY_SIZE * SHIFT_ENTRIES.length;
export const BLUE_AFTER_RED = 2;

/** Whether a body like this one is expected to store a setting in this way. */
export function isExpectedCoding({ era }, { stride, body }) {
  if (era === 'older') return stride === SHORT_STRIDE;
  if (era === 'newer') return stride === 1024 || !body.firstGeneration;
  return era !== 'disputed';
}

/** Settings that keep their distances while their block slides. A list is a distance that varies between bodies. */
// prettier-ignore
export const BLOCKS = {
  1024: [
    {
      monoWC: -7, monoMG: -5, dynamicRange: -3, dRangePriority: -1, color: 0, sharpness: 2, highlight: 4, shadow: 6,
      colorChromeEffect: 8, colorChromeBlue: 9, grainStrength: 10, grainSize: 11,
    },
    { wbMode: -2, wbShiftR: 0, wbShiftB: BLUE_AFTER_RED, highIsoNR: 56, clarity: [59, 61] },
  ],
  256: [
    { wbMode: 0, wbKelvin: 1 },
    { dynamicRange: -5, color: 0, sharpness: 2, highlight: 3, shadow: 4, colorChromeEffect: 5, grainStrength: 6 },
  ],
};

/** No known short record has these. */
export const LONG_RECORD_FIELDS = [
  ...SHIFT_FIELDS,
  'monoWC',
  'monoMG',
  'grainSize',
  'colorChromeBlue',
  'dRangePriority',
  'clarity',
];

/** From the film simulation to the last filter of each family, in 1024-byte records. */
export const VARIANT_DISTANCES = { acros: 3, monochrome: 6 };
/** How far from the film such a byte is suspected when it has not moved. */
export const VARIANT_REACH = 16;

/** Every known record keeps each of these runs in this order. */
export const FIELD_ORDERS = [
  ['wbMode', 'wbShiftR', 'wbShiftB', 'highIsoNR', 'clarity'],
  ['monoWC', 'monoMG'],
  ['color', 'sharpness', 'highlight', 'shadow', 'colorChromeEffect', 'colorChromeBlue', 'grainStrength', 'grainSize'],
];
