// Fujifilm maker note tags, checked against ExifTool 13.69.
// Each reader gives undefined when the file does not state its field, `{ value }`, or `{ unknown: the stored code }`.
const FILM_MODE = 0x1401;
const COLOR = 0x1003;
const NO_USER_VALUE = [0x8000, 0xffff];

const FILM_MODES = {
  0: 'provia',
  0x120: 'astia',
  0x200: 'velvia',
  0x400: 'velvia',
  0x500: 'proNegStd',
  0x501: 'proNegHi',
  0x600: 'classicChrome',
  0x700: 'eterna',
  0x800: 'classicNeg',
  0x900: 'eternaBleachBypass',
  0xa00: 'nostalgicNeg',
  0xb00: 'realaAce',
};

// These live in the colour tag, and the film mode tag is then missing.
const FIRST_MONO_MODE = 0x300;
const MONO_MODES = {
  0x300: 'monochrome',
  0x301: 'monochromeR',
  0x302: 'monochromeYe',
  0x303: 'monochromeG',
  0x310: 'sepia',
  0x500: 'acros',
  0x501: 'acrosR',
  0x502: 'acrosYe',
  0x503: 'acrosG',
};

const WHITE_BALANCES = {
  0: 'auto',
  1: 'autoWhite',
  2: 'autoAmbience',
  0x100: 'daylight',
  0x200: 'shade',
  0x300: 'fluorescent1',
  0x301: 'fluorescent2',
  0x302: 'fluorescent3',
  0x400: 'incandescent',
  0x600: 'underwater',
  0xf00: 'custom1',
  0xf01: 'custom2',
  0xf02: 'custom3',
  0xff0: 'kelvin',
};

// Codes, not scales: each list runs from -4 to +4.
const fromMinusFour = (codes) => Object.fromEntries(codes.map((code, index) => [code, index - 4]));
const COLORS = fromMinusFour([0x4e0, 0x4c0, 0x400, 0x180, 0, 0x80, 0x100, 0xc0, 0xe0]);
const SHARPNESSES = fromMinusFour([0, 1, 2, 0x82, 3, 0x84, 4, 5, 6]);
const NOISE_REDUCTIONS = fromMinusFour([0x2e0, 0x2c0, 0x200, 0x280, 0, 0x180, 0x100, 0x1c0, 0x1e0]);
const STRENGTHS = { 0: 'off', 32: 'weak', 64: 'strong' };

function lookUp(table, code) {
  if (code === undefined || NO_USER_VALUE.includes(code)) return undefined;
  return code in table ? { value: table[code] } : { unknown: code };
}

const coded = (tag, table) => (tagValue) => lookUp(table, tagValue(tag));

const scaled = (tag, perStep, index) => (tagValue) => {
  const stored = tagValue(tag, index);
  if (stored === undefined) return undefined;
  return Number.isNaN(stored) ? { unknown: stored } : { value: stored / perStep };
};

/** A mode tag holds 0 for auto, or 1 when one of `fixedTags` holds the value. */
const autoOrFixed = (modeTag, fixedTags, table) => (tagValue) => {
  const mode = tagValue(modeTag);
  if (mode !== 1) return lookUp({ 0: 'auto' }, mode);
  return fixedTags.map((tag) => lookUp(table, tagValue(tag))).find(Boolean) ?? { unknown: NaN };
};

function baseSim(tagValue) {
  const color = tagValue(COLOR);
  if (color in MONO_MODES) return { value: MONO_MODES[color] };
  const mayBeNewMono = color >= FIRST_MONO_MODE && !(color in COLORS);
  return lookUp(FILM_MODES, tagValue(FILM_MODE)) ?? (mayBeNewMono ? lookUp(MONO_MODES, color) : undefined);
}

export const TAG_READERS = {
  baseSim,
  monoWC: scaled(0x1049, 1),
  monoMG: scaled(0x104b, 1),
  grainStrength: coded(0x1047, STRENGTHS),
  grainSize: (tagValue) => lookUp({ 16: 'small', 32: 'large' }, tagValue(0x104c) || undefined),
  colorChromeEffect: coded(0x1048, STRENGTHS),
  colorChromeBlue: coded(0x104e, STRENGTHS),
  wbMode: coded(0x1002, WHITE_BALANCES),
  wbKelvin: scaled(0x1005, 1),
  wbShiftR: scaled(0x100a, 20, 0),
  wbShiftB: scaled(0x100a, 20, 1),
  dynamicRange: autoOrFixed(0x1402, [0x1403], { 100: 'DR100', 200: 'DR200', 400: 'DR400' }),
  dRangePriority: autoOrFixed(0x1443, [0x1444, 0x1445], { 1: 'weak', 2: 'strong' }),
  highlight: scaled(0x1041, -16),
  shadow: scaled(0x1040, -16),
  color: coded(COLOR, COLORS),
  sharpness: coded(0x1001, SHARPNESSES),
  highIsoNR: coded(0x100e, NOISE_REDUCTIONS),
  clarity: scaled(0x100f, 1000),
};
