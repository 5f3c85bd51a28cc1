// A cell is read by the parser of running text, as the line "Label: value", so that both share one vocabulary.
import { readRunningText } from '../text/index.js';
import { createLookUp } from '../text/vocabulary/index.js';
import { spaceWords } from './keys.js';
import { memoise } from './memoise.js';

const LONGEST_CELL = 20000;

/** Each label in words that the parser cannot mistake. */
const LABEL_WORDS = {
  baseSim: 'Film Simulation',
  wbMode: 'White Balance',
  wbShift: 'WB Shift',
  wbShiftR: 'WB Shift Red',
  wbShiftB: 'WB Shift Blue',
  dynamicRange: 'Dynamic Range',
  dRangePriority: 'D-Range Priority',
  priority: 'D-Range Priority',
  wbPriority: 'White Balance: Auto',
  tones: 'Tone Curve',
  highlight: 'Highlight',
  shadow: 'Shadow',
  color: 'Color',
  sharpness: 'Sharpness',
  highIsoNR: 'Noise Reduction',
  clarity: 'Clarity',
  grain: 'Grain Effect',
  grainSize: 'Grain Size',
  colorChromeEffect: 'Color Chrome Effect',
  chromeFx: 'Color Chrome Effect',
  colorChromeBlue: 'Color Chrome FX Blue',
  chromes: 'Color Chrome Effect / Color Chrome FX Blue',
  mono: 'Monochromatic Color',
  monoWC: 'Warm/Cool',
  monoMG: 'Magenta/Green',
};

/** Whole values that only programs write, most of them X RAW Studio and ExifTool, with the menu's words for them. */
const PROGRAM_VALUES = {
  baseSim: createLookUp({
    'Classic Chrome': 'classic|chrome',
    'Pro Neg Hi': 'nega hi|neg h|nh|pnh',
    'Pro Neg Std': 'nega std|neg s|ns|pns',
    'Eterna Bleach Bypass': 'eb',
    Monochrome: 'monochromatic',
    'Monochrome R': 'br',
    'Monochrome G': 'bg',
    'Monochrome Ye': 'bye|by',
    Provia: 'f standard provia|f standard',
    Velvia: 'f fujichrome velvia|f velvia',
    Astia: 'f b studio portrait smooth skin tone astia',
  }),
  grain: createLookUp({ 'Weak, Small': 'ws', 'Weak, Large': 'wl', 'Strong, Small': 'ss', 'Strong, Large': 'sl' }),
  dynamicRange: createLookUp({
    Auto: 'a|dr a',
    'DR-P Weak': 'priority weak',
    'DR-P Strong': 'priority strong',
    'DR-P Auto': 'priority auto',
  }),
  color: createLookUp({ Monochrome: 'none b&w', Sepia: 'b&w sepia' }),
  wbMode: createLookUp({
    Daylight: 'day',
    Shade: 'shadow',
    Incandescent: 'incand|bulb',
    Underwater: 'u water',
    'n/a': 'invalid|as shot',
    'Fluorescent 2': 'day white fluorescent',
    'Fluorescent 3': 'white fluorescent',
  }),
};

/** How programs spell values, each with an example. */
const SPELLINGS = [
  // "FilmSimulation.ClassicChrome", "Grain::Weak", ".weak"
  [/(^|, )(?:[A-Z][A-Za-z]{3,}(?:\.|::)(?=[A-Za-z_]\w*(?:$|,)))+|(^|, )[.:](?=[a-z])/g, '$1$2'],
  // "MINUS_1_5", "plus0p5"
  [/^(plus|pos|minus|neg|p|m|n)?_?(\d)(?:_|p|point)5$/i, (_, sign = '', whole) => `${sign}${whole}.5`],
  // "M2", "neg_1"
  [/^(?:m|n|neg)_?(\d(?:\.5)?)$/i, '-$1'],
  // "P2", "pos_1"
  [/^(?:p|pos)_?(\d(?:\.5)?)$/i, '+$1'],
  // "FLight2"
  [/^FLight(\d)$/i, 'Fluorescent $1'],
  // A spreadsheet's "(2)" for -2. A trailing minus is read with a doubt.
  [/^\((\d(?:[.,]\d+)?)\)$/, '$1-'],
  // A spreadsheet's "#NAME?" or "#DIV/0!", in which nothing can be read
  [/^#[A-Z/\d]+[!?]$/, '?'],
  // "5 600", "5'600"
  [/^(\d\d?)[\s'’](\d{3})\b/, '$1$2'],
  // Kotlin's "2.5f"
  [/^(-?\d(?:\.\d+)?)f$/, '$1'],
  // A spreadsheet's ="+2"
  [/^="?([^"]*)"?$/, '$1'],
];
// "CLASSIC_CHROME", "weakLarge", "Kelvin, 5500": names from a program's source, where a space never stands alone
const IDENTIFIERS = /^[\w.+-]+(?:, [\w.+-]+)*$/;
// "", "-", "n/a", "null"
const NOT_STATED =
  /^(?:[\s\-–—−/.x×]*|#?n\/?a|n\.a\.|null|nil|nan|undefined|unknown|unset|not (?:set|applicable|available|used|specified)|~)$/i;
// X RAW Studio's "0K"
const ZERO_KELVIN = /^0 ?k?$/i;
// ExifTool's "Red +40, Blue -100", at 20 to a step
const FINE_TUNE = /^Red ([+-]?\d*[02468]0|[+-]?0), Blue ([+-]?\d*[02468]0|[+-]?0)$/;
// X RAW Studio's "P1"
const PRIORITY_CODE = /^P[12]$/;
// "+2"
const SIGNED_NUMBER = /[+-]\d/;

export const isUnstated = (value) => NOT_STATED.test(value);

/** A value as the camera's menu would word it. */
export function inMenuWords(label, value) {
  if (label === 'wbMode' && ZERO_KELVIN.test(value)) return 'n/a';
  if (label === 'dRangePriority' && PRIORITY_CODE.test(value)) return value === 'P1' ? 'Weak' : 'Strong';
  const [, red, blue] = FINE_TUNE.exec(value) ?? [];
  if (red) return `Red ${red / 20}, Blue ${blue / 20}`;
  const plain = SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), value);
  const known = !SIGNED_NUMBER.test(plain) && PROGRAM_VALUES[label]?.(plain);
  return known || (IDENTIFIERS.test(plain) ? spaceWords(plain) : plain);
}

const readText = memoise((text) => readRunningText(text.slice(0, LONGEST_CELL))[0]);

const readJoined = memoise((joined) => {
  const [label, words, value] = joined.split('\u0000');
  const plain = inMenuWords(label, value);
  return isUnstated(plain) ? null : readText(`${LABEL_WORDS[label] ?? spaceWords(words)}: ${plain}`);
});

/** The reading of a value under a setting's label: null when it states nothing, undefined when it cannot be read. */
export const readCell = (label, key, value) => readJoined([label, LABEL_WORDS[label] ? '' : key, value].join('\u0000'));

/** The reading of a value whose key says nothing: a whole block of settings, or a value that names its own field. */
export const readLooseCell = (value) => readText(inMenuWords(undefined, value));
