// What a record's key, or a column's header, stands for.
import { FREE_LABELS, PLAIN_CHROMES } from '../text/labels.js';
import { foldWord, normalise, wordsIn } from '../text/layout/normalise.js';
import { ONE_LETTER } from '../text/patterns.js';
import { completeWord, nearWords, splitWord } from '../text/tokens/spelling.js';
import { createLookUp, getLexicon, headingOf } from '../text/vocabulary/index.js';
import { KEY_PARTS, WHOLE_KEYS } from './keyWords.js';
import { memoise } from './memoise.js';

/**
 * @typedef {object} KeyMeaning
 * @property {string} [label] A label of the vocabulary, or notes, sourceUrl, tags, filter, shared or ignored.
 * @property {boolean} isSetting
 * @property {boolean} isExact Every word of the key was understood.
 * @property {boolean} [isSecondary] It gives way to a plainer key for the same thing.
 * @property {'lowest' | 'highest'} [bound] As in "iso_max".
 */

const LONGEST_KEY = 80;
const MOST_TERM_WORDS = 12;
// "SerialNumber", "camera_serial", "S/N"
const SERIAL = /serial|seriennummer|s[ée]rie\b|シリアル|序列|^s\/?n$/i;
// "C1", "FS2": slots, and neither colour nor film simulation
const SLOT = /^\W*(?:c|fs|custom|slot) ?\d+\b/i;
// What parts the halves of "Highlight / Shadow"
const SLASH = /[/&]/;
const BLUES = ['wbShiftB', 'colorChromeBlue'];
// "en", "zh-CN"
const LANGUAGE_CODE = /^[a-z]{2}(?:[-_][a-z]{2,4})?$/i;
const WHOLE_OF_PARTS = {
  wbShiftR: 'wbShift',
  wbShiftB: 'wbShift',
  highlight: 'tones',
  shadow: 'tones',
  monoWC: 'mono',
  monoMG: 'mono',
  grainSize: 'grain',
};

/** What two labels in one key mean together, whichever comes first. */
const COMBINED = {
  wbMode: { wbShift: 'wbShift', wbShiftR: 'wbShiftR', wbShiftB: 'wbShiftB', color: 'wbMode', priority: 'wbPriority' },
  wbShift: { wbShiftR: 'wbShiftR', wbShiftB: 'wbShiftB', color: 'wbShift' },
  tones: { highlight: 'highlight', shadow: 'shadow' },
  grain: { grainSize: 'grainSize', baseSim: 'grain' },
  dynamicRange: { priority: 'dRangePriority', dRangePriority: 'dRangePriority' },
  colorChromeEffect: {
    wbShiftB: 'colorChromeBlue',
    wbShiftR: 'colorChromeEffect',
    chromeFx: 'chromeFx',
    color: 'colorChromeEffect',
  },
  chromeFx: { wbShiftB: 'colorChromeBlue', wbShiftR: 'colorChromeEffect' },
  colorChromeBlue: { color: 'colorChromeBlue' },
  mono: {
    monoWC: 'monoWC',
    monoMG: 'monoMG',
    color: 'mono',
    tones: 'mono',
    wbShift: 'mono',
    wbMode: 'monoWC',
    filter: 'filter',
    baseSim: 'baseSim',
  },
  monoWC: { color: 'monoWC', tones: 'monoWC', wbShift: 'monoWC' },
  monoMG: { color: 'monoMG', tones: 'monoMG', wbShift: 'monoMG' },
  baseSim: { filter: 'filter' },
  isoAdvice: { highIsoNR: 'highIsoNR' },
};
// The "bS" of "wbShift"
const CAMEL_HUMP = /([a-z])([A-Z])/g;
// The "BShi" of "WBShift"
const END_OF_INITIALS = /([A-Z])([A-Z][a-z]{2})/g;
// The "_" of "wb_shift"
const UNDERSCORES = /_+/g;
const combine = (a, b) => (a === b ? a : (COMBINED[a]?.[b] ?? COMBINED[b]?.[a]));

const wholeKeyOf = createLookUp(WHOLE_KEYS);
const keyPartOf = createLookUp(KEY_PARTS);

export const isSerialKey = (key) => SERIAL.test(key);

/** "wbShiftR" and "WBShift_R" as "wb Shift R". */
export const spaceWords = (text) =>
  text.replace(CAMEL_HUMP, '$1 $2').replace(END_OF_INITIALS, '$1 $2').replace(UNDERSCORES, ' ');

function partOf(phrase, wordCount) {
  const means = getLexicon().terms.get(phrase)?.means;
  const heading = headingOf(phrase);
  if (heading && heading !== 'furniture' && heading !== 'fact') return heading;
  const own = keyPartOf(phrase);
  // "Base" and "balance" are labels when they are the whole key, and say nothing beside another.
  if (means?.label && (own !== 'other' || wordCount === 1) && (own !== 'filler' || wordCount === 1)) return means.label;
  return own ?? (means?.mark ? 'filler' : undefined);
}

/** A word that is no part of any term may be cut short, several that ran together, or a slip of the hand. */
function mendWord(word, previous) {
  const { words, terms } = getLexicon();
  if (word.length < 4 || words.has(word) || terms.has(word) || partOf(word)) return [word];
  if (word.endsWith('s') && words.has(word.slice(0, -1))) return [word.slice(0, -1)];
  const whole = completeWord(word, previous);
  if (whole || word.length < 6) return [whole ?? word];
  const parts = splitWord(word, { previous: '', following: '', afterNumber: false, beforeNumber: true });
  return parts ?? [nearWords(word).find((near) => near[0] === word[0] && terms.get(near)?.means.label) ?? word];
}

/** "toneS" is the shadow tone, and not "tones". */
const isFalsePlural = (words) => words.length === 2 && words[1] === 's' && getLexicon().words.has(words.join(''));

/** The meanings of a key's terms, longest first; `undefined` for each word that has none. */
function partsOf(words) {
  const parts = [];
  for (let first = 0; first < words.length;) {
    let end = Math.min(words.length, first + MOST_TERM_WORDS);
    const meaningTo = (last) => partOf(words.slice(first, last).join(''), words.length - (last - first) + 1);
    while (end > first + 1 && (!meaningTo(end) || isFalsePlural(words.slice(first, end)))) end--;
    // A stray letter, as in "q_color", is a program's prefix.
    parts.push(meaningTo(end) ?? (words.length > 1 && ONE_LETTER.test(words[first]) ? 'filler' : undefined));
    first = end;
  }
  return parts;
}

const NOT_SETTINGS = new Set([
  ...FREE_LABELS,
  'notes',
  'topic',
  'sourceUrl',
  'tags',
  'ignored',
  'alias',
  'filler',
  'lowest',
  'highest',
]);
const isSettingPart = (part) => part !== undefined && !NOT_SETTINGS.has(part);

/** The one label of several in a key. "Shift R/B" and "Highlight/Shadow" name both halves of a whole, in the usual order. */
function joinLabels(labels) {
  const [first, second] = labels.slice(-2);
  const isUsualPair = ['wbShiftR wbShiftB', 'highlight shadow', 'monoWC monoMG'].includes(`${first} ${second}`);
  if (isUsualPair) return WHOLE_OF_PARTS[first];
  return labels.reduce((a, b) => combine(a, b) ?? 'shared');
}

const meaning = (label, rest) => ({ label, isSetting: isSettingPart(label), isExact: true, ...rest });

function meaningOfParts(parts) {
  const has = (part) => parts.includes(part);
  const settings = parts.filter(isSettingPart);
  const isExact = !has(undefined);
  const isPlain = parts.filter((part) => part !== 'filler').length === 1;
  if (has('ignored')) return meaning('ignored');
  if (has('topic') && settings.length === 0 && !has('name')) return meaning('notes', { isSecondary: true });
  if (has('notes')) return meaning('notes', { isSecondary: !isPlain });
  if (has('sourceUrl')) return meaning(has('name') ? 'maker' : 'sourceUrl', { isSecondary: !isPlain });
  const isOther = has('other') || has('foreign');
  if (isOther && settings.length === 0) return meaning('other');
  const bound = ['lowest', 'highest'].find(has);
  const advice = ['isoAdvice', 'exposureAdvice'].find(has);
  if (advice && !has('highIsoNR') && settings.length === 0) return meaning(advice, { bound, isSecondary: !isExact });
  if (settings.length > 0) {
    const isQualified = !isExact || isOther || bound || has('tags');
    return meaning(joinLabels(settings), { isExact: !isQualified, isSecondary: has('alias') || has('name'), bound });
  }
  const caption = ['maker', 'tags', 'name'].find(has);
  if (caption) return meaning(caption, { isExact, isSecondary: !isExact || has('alias') });
  if (has('alias')) return meaning('ignored');
  return meaning(undefined, { isExact, bound });
}

/** "Color Chrome / FX Blue" and "S/H" each head two values, though their words also spell one label. */
function labelOfHalves(key) {
  const [first, second = []] = key.split(SLASH).map((half) => partsOf(wordsIn(spaceWords(half)).map(foldWord)));
  if (first.some((part) => PLAIN_CHROMES.includes(part)) && BLUES.includes(second.at(-1))) return 'chromes';
  return first.at(-1) === 'shadow' && second[0] === 'highlight' ? 'shared' : undefined;
}

/** @returns {KeyMeaning} */
export const meaningOfKey = memoise((key) => {
  if (isSerialKey(key) || key.startsWith('__')) return meaning('ignored');
  if (key.length > LONGEST_KEY || SLOT.test(key)) return meaning(undefined, { isExact: false });
  const words = wordsIn(spaceWords(normalise(key))).map(foldWord);
  if (words.length === 0) return meaning(key.trim() === '#' ? 'ignored' : undefined);
  const whole = wholeKeyOf(words.join(''));
  if (whole) return meaning(whole, { isSecondary: whole === 'name' || whole === 'maker' });
  const paired = SLASH.test(key) && labelOfHalves(key);
  if (paired) return meaning(paired);
  return meaningOfParts(partsOf(words.flatMap((word, at) => mendWord(word, words[at - 1]))));
});

// Groups whose keys may name settings without stating them, as in "notes: { grain: like pushed film }"
const TALKS_OF_SETTINGS = /note|comment|desc|tip|remark|photos|images|samples|gallery|preview|css/i;
const AXES_OF_GRID = { x: 'wbShiftR', y: 'wbShiftB' };

/** What a key means inside a group, as "blue" does under "color_chrome". */
function nest(group, inner, key, outerKeys) {
  const holdsSetting = inner.isSetting && !group.isSetting && inner.label !== 'grainSize';
  if (holdsSetting && !TALKS_OF_SETTINGS.test(outerKeys)) return inner;
  if (group.label === 'name' && !inner.label && LANGUAGE_CODE.test(key)) return group;
  // A name further in may be a section's.
  if (!group.label || !group.isExact || group.label === 'name')
    return inner.label === 'name' ? { ...inner, isSecondary: true } : inner;
  if (group.label === 'ignored' || inner.label === 'ignored')
    return group.isSetting && meaningOfKey(`sim ${key}`).isSetting
      ? { ...group, isSecondary: true }
      : meaning('ignored');
  if (group.isSetting) {
    if (group.label.startsWith('wb') && AXES_OF_GRID[key.toLowerCase()])
      return meaning(AXES_OF_GRID[key.toLowerCase()]);
    // The "base" or "profile" of a white balance is no film simulation.
    if (inner.label === 'baseSim') return group;
    if (inner.isSetting) return { ...inner, label: combine(group.label, inner.label) ?? inner.label };
    if (inner.label && inner.label !== 'name') return { ...inner, isSecondary: true };
    return { ...group, isExact: inner.isExact && !inner.bound, bound: inner.bound };
  }
  if (group.label === 'maker' || group.label === 'sourceUrl') {
    if (inner.label === 'sourceUrl') return meaning('sourceUrl', { isSecondary: group.label === 'maker' });
    if (inner.label === 'name' || inner.label === 'maker')
      return meaning('maker', { isSecondary: group.label === 'sourceUrl' && inner.label === 'name' });
    return meaning('other');
  }
  if (group.label.endsWith('Advice')) return inner.label ? inner : { ...group, bound: inner.bound };
  return group.label === 'notes' ? { ...group, isSecondary: true } : group;
}

const SEPARATOR = '\u0000';
const meaningOfJoined = memoise((joined) => {
  const [first, ...others] = joined.split(SEPARATOR);
  const nestNext = (group, key, at) => nest(group, meaningOfKey(key), key, [first, ...others.slice(0, at)].join(' '));
  return others.reduce(nestNext, meaningOfKey(first));
});

/** @returns {KeyMeaning} for the keys that lead to a value, outermost first. */
export const meaningOfPath = (path) =>
  path.length === 1 ? meaningOfKey(path[0]) : meaningOfJoined(path.join(SEPARATOR));
