// How each setting is stored in a slot record. These are not the USB codes. docs/cameras.md names the sources.
import { KELVIN_PRESETS } from '../../profiles/table.js';

const table = (byteOf, toValue = String) => {
  const valueOf = new Map(Object.entries(byteOf).map(([value, byte]) => [byte, toValue(value)]));
  return { encode: (value) => byteOf[value], decode: (byte) => valueOf.get(byte) };
};

function scale(min, max, toByte, step = 1) {
  const values = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
  return table(Object.fromEntries(values.map((value) => [value, toByte(value)])), Number);
}

const inOrder = (values, toValue) => table(Object.fromEntries(values.map((value, byte) => [value, byte])), toValue);
const STRENGTH = inOrder(['off', 'weak', 'strong']);

const FIXED_LIGHT = ['daylight', 'shade', 'fluorescent1', 'fluorescent2', 'fluorescent3', 'incandescent', 'underwater'];
const AUTO = ['auto', 'autoWhite', 'autoAmbience'];
const CUSTOM = ['custom1', 'custom2', 'custom3'];

/** A record keeps one shift for each white balance mode, in this order, which is not that of the mode bytes. */
export const SHIFT_ENTRIES = [...AUTO, ...CUSTOM, 'kelvin', ...FIXED_LIGHT];
export const SHIFT = scale(-9, 9, (value) => 9 - value);

const SHARED = {
  dynamicRange: inOrder(['auto', 'DR100', 'DR200', 'DR400']),
  // Codes, not a scale: 7 - value is wrong for 0 and below -1. Measured on an X-T50 1.32.
  color: table({ '-4': 10, '-3': 9, '-2': 7, '-1': 8, 0: 0, 1: 6, 2: 5, 3: 4, 4: 3 }, Number),
  sharpness: scale(-4, 4, (value) => 4 - value),
  highIsoNR: scale(-4, 4, (value) => value + 4),
  colorChromeEffect: STRENGTH,
  grainStrength: inOrder(['strong', 'weak', 'off']),
};

// prettier-ignore
const NEWER_SIMULATIONS = {
  provia: 1, astia: 2, velvia: 4, sepia: 6, monochrome: 9, monochromeR: 10, monochromeYe: 11, monochromeG: 12,
  proNegStd: 13, proNegHi: 14, classicChrome: 15, classicNeg: 16, nostalgicNeg: 17,
};

const HALF_STEP_TONE = scale(-2, 4, (value) => 2 * value + 4, 0.5);
// Cameras reach ±18, twice what a recipe may ask for.
const TONING = scale(-18, 18, (value) => 18 - value);
const kelvinInRange = (kelvin) => (kelvin >= 2500 && kelvin <= 10000 ? kelvin : undefined);

// prettier-ignore
export const X_T50_CODES = {
  ...SHARED,
  baseSim: table({
    ...NEWER_SIMULATIONS, realaAce: 18, eterna: 19, eternaBleachBypass: 20, acros: 22, acrosR: 23, acrosYe: 24, acrosG: 25,
  }),
  monoWC: TONING,
  monoMG: TONING,
  grainSize: inOrder(['small', 'large']),
  colorChromeBlue: STRENGTH,
  wbMode: inOrder([...AUTO, ...FIXED_LIGHT, 'kelvin', ...CUSTOM]),
  wbKelvin: { wide: true, encode: kelvinInRange, decode: kelvinInRange },
  dRangePriority: table({ auto: 0, strong: 2, weak: 3, off: 4 }),
  highlight: HALF_STEP_TONE,
  shadow: HALF_STEP_TONE,
  clarity: scale(-5, 5, (value) => value + 6),
};

// prettier-ignore
export const X_T5_CODES = {
  ...X_T50_CODES,
  baseSim: table({
    ...NEWER_SIMULATIONS, eterna: 18, eternaBleachBypass: 19, acros: 21, acrosR: 22, acrosYe: 23, acrosG: 24, realaAce: 25,
  }),
};

const WHOLE_STEP_TONE = scale(-2, 4, (value) => 4 - value);

// prettier-ignore
export const X_T3_CODES = {
  ...SHARED,
  baseSim: table({
    provia: 0, astia: 1, velvia: 3, sepia: 5, monochrome: 7, monochromeR: 8, monochromeYe: 9, monochromeG: 10,
    proNegStd: 11, proNegHi: 12, classicChrome: 13, acros: 14, acrosR: 15, acrosYe: 16, acrosG: 17, eterna: 18,
  }),
  wbMode: inOrder(['auto', ...FIXED_LIGHT, 'kelvin']),
  wbKelvin: inOrder(KELVIN_PRESETS, Number),
  highlight: WHOLE_STEP_TONE,
  shadow: WHOLE_STEP_TONE,
};
