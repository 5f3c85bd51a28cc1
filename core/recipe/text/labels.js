// What each label accepts. A reader takes one value token and gives `[field, value]`, or nothing when it does not fit.
import { FIELD } from '../fields.js';

/** Labels that name half of a pair, with the label of the whole. */
export const AXES = { wbShiftR: 'wbShift', wbShiftB: 'wbShift', monoWC: 'mono', monoMG: 'mono' };
export const WHOLE_OF = { ...AXES, highlight: 'tones', shadow: 'tones' };

/** The labels of the Color Chrome effect, as against its blue one. */
export const PLAIN_CHROMES = ['colorChromeEffect', 'chromeFx'];

/** Labels whose values are free text, or belong to no setting. */
export const FREE_LABELS = new Set(['isoAdvice', 'exposureAdvice', 'name', 'maker', 'foreign', 'other']);

const read = (field, value) => (value === undefined ? undefined : [field, value]);
const plainNumber = ({ number, percent }) => (percent || Math.abs(number) > 100 ? undefined : number);
const zeroIfOff = ({ strength }) => (strength === 'off' ? 0 : undefined);
const strengthOf = ({ strength, number }) => strength ?? (number === 0 ? 'off' : undefined);

const amount = (field) => (means) => read(field, plainNumber(means) ?? zeroIfOff(means));
const tone = (field) => (means) => read(field, plainNumber(means) ?? (means.level && Number(means.level)));
const effect = (field) => (means) => read(field, strengthOf(means));
const size = (means) => read('grainSize', means.size);

function whiteBalance({ wb, auto, kelvin, number }) {
  return read('wbKelvin', kelvin ?? (number >= 1000 ? number : undefined)) ?? read('wbMode', wb ?? auto);
}

function dynamicRange({ range, auto, number, level }) {
  const named = [100, 200, 400].includes(number) ? `DR${number}` : undefined;
  return read('dynamicRange', range ?? auto ?? named ?? (level === '0' ? 'DR100' : undefined));
}

const READERS = {
  baseSim: ({ sim, simHint }) => read('baseSim', sim ?? simHint),
  wbMode: whiteBalance,
  wbShiftR: (means) => read('wbShiftR', plainNumber(means)),
  wbShiftB: (means) => read('wbShiftB', plainNumber(means)) ?? read('colorChromeBlue', means.strength),
  dynamicRange,
  dRangePriority: (means) => read('dRangePriority', means.auto ?? strengthOf(means)),
  highlight: tone('highlight'),
  shadow: tone('shadow'),
  color: tone('color'),
  sharpness: tone('sharpness'),
  highIsoNR: tone('highIsoNR'),
  clarity: (means) => tone('clarity')(means) ?? amount('clarity')(means),
  grain: (means) => effect('grainStrength')(means) ?? size(means),
  grainSize: (means) => size(means) ?? read('grainStrength', means.strength),
  colorChromeEffect: effect('colorChromeEffect'),
  chromeFx: effect('colorChromeEffect'),
  colorChromeBlue: effect('colorChromeBlue'),
  monoWC: amount('monoWC'),
  monoMG: amount('monoMG'),
};

const NUMBER_PAIRS = {
  wbMode: ['wbShiftR', 'wbShiftB'],
  wbShift: ['wbShiftR', 'wbShiftB'],
  tones: ['highlight', 'shadow'],
  mono: ['monoWC', 'monoMG'],
};

/** The field that a label is mainly about, if it is about one. */
export const mainFieldOf = (label) => (FIELD[label] ? label : { grain: 'grainStrength' }[label]);

/** Every field that a label of a setting can state, the main one first. */
export const fieldsOfLabel = (label) =>
  ({
    wbMode: ['wbMode', 'wbKelvin', ...NUMBER_PAIRS.wbMode],
    grain: ['grainStrength', 'grainSize'],
    chromeFx: ['colorChromeEffect'],
    chromes: ['colorChromeEffect', 'colorChromeBlue'],
  })[label] ??
  NUMBER_PAIRS[label] ?? [label];

/** The label under which a field is written. */
export const labelOfField = (field) => ({ grainStrength: 'grain', wbKelvin: 'wbMode' })[field] ?? field;

function readNumberPair(label, tokens) {
  const fields = NUMBER_PAIRS[label];
  const [first, second] = tokens;
  const both = (values, sources) => fields.map((field, at) => ({ field, value: values[at], token: sources[at] }));
  if (!fields || tokens.length > 2) return undefined;
  if (second) {
    const values = tokens.map(({ means }) => plainNumber(means));
    return values.includes(undefined) || first.cell.row !== second.cell.row ? undefined : both(values, tokens);
  }
  if (first.means.halves && label !== 'tones') return both(first.means.halves, [first, first]);
  const value = plainNumber(first.means) ?? zeroIfOff(first.means);
  if (label === 'mono' && value !== undefined) return [{ field: 'monoWC', value, token: first }];
  return value === 0 && label !== 'wbMode' ? both([0, 0], [first, first]) : undefined;
}

function readOneLabel(label, tokens) {
  if (AXES[label] && tokens.length > 1) return undefined;
  const readings = [];
  const rest = [];
  for (const token of tokens) {
    const [field, value] = READERS[label]?.(token.means) ?? [];
    if (field && !readings.some((reading) => reading.field === field)) readings.push({ field, value, token });
    // The second word of "Strong, S" can only be the size.
    else if (field === 'grainStrength' && token.means.size && readings.length === 1) {
      readings.push({ field: 'grainSize', value: token.means.size, token });
    } else rest.push(token);
  }
  if (rest.length === 0) return readings;
  if (tokens.length === 1 && tokens[0].means.unstated) return [];
  const pair = readNumberPair(label, rest);
  return pair && [...readings, ...pair];
}

/** Labels that share their values, as in "Highlight / Shadow: +1 / -1" or "Highlight & Shadow: +3". */
function readSharedLabels(labels, tokens) {
  const [first, ...others] = labels;
  if (others.length === 0) return readOneLabel(first, tokens);
  if (tokens.length === 1) {
    const { halves } = tokens[0].means;
    const each = labels.map((label, at) =>
      readOneLabel(label, halves && labels.length === 2 ? [{ ...tokens[0], means: { number: halves[at] } }] : tokens),
    );
    return each[0] && each.flatMap((readings) => readings ?? []);
  }
  for (let count = 1; count <= Math.min(2, tokens.length - others.length); count++) {
    const own = readOneLabel(first, tokens.slice(0, count));
    const theirs = own && readSharedLabels(others, tokens.slice(count));
    if (theirs) return [...own, ...theirs];
  }
  return undefined;
}

/** What the value tokens say under a label token, as `[{ field, value, token }]`; undefined unless all of them fit. */
export const readValues = (label, tokens) => readSharedLabels(label.shared ?? [label.label], tokens);

export const isInRange = ({ field, value }) => !(value < FIELD[field].min || value > FIELD[field].max);
