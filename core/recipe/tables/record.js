// One record, from any format, as a reading.
import { fitCaptions, isPictureAddress, readLink, splitTags } from '../captions.js';
import { FIELD } from '../fields.js';
import { makeReading, settingsOf } from '../reading.js';
import { describeExposureBias } from './formats/profile.js';
import { meaningOfPath, isSerialKey, spaceWords } from './keys.js';
import { judgeEntries, readEntries } from './settings.js';

/**
 * @typedef {object} RecipeRecord
 * @property {{ path: string[], value: string, isInherited?: boolean, doubt?: string }[]} cells Each value, with the keys that lead to it.
 * @property {string} [title] What it is filed under, which stands in for a name.
 * @property {string[]} [staleFields] Fields to drop when they do not apply, besides Kelvin and mono colour.
 * @property {string} [doubt] A reason to doubt all of its settings.
 * @property {boolean} [isCutGuessed]
 */

const WILD_SLIDER = 10;
// "true", "17", "2024-03-03T10:00": of no use in notes without the program that wrote them
const BOOKKEEPING = /^(?:true|false|\d{4}-\d\d-\d\d\S*)$/i;
// "https://example.com", and nothing else
const LINK_ALONE = /^https?:\/\/\S+$/i;
// "0.33333", "+1"
const PLAIN_NUMBER = /^[+-]?\d(?:[.,]\d+)?$/;
// "[Harbour](https://example.com)"
const MARKDOWN_LINK = /^\[([^\]]+)\]\((\S+)\)$/;

const entriesOf = (cells) =>
  cells
    .filter(({ path, value }) => value !== '' && !path.some(isSerialKey))
    .map(({ path, value, isInherited, doubt }) => {
      const key = path.filter(Boolean).join(' ');
      return { ...meaningOfPath(path), key, value, isInherited, doubt, line: key ? `${key}: ${value}` : value };
    });

const byPlainness = (a, b) =>
  Boolean(a.isInherited) - Boolean(b.isInherited) || Boolean(a.isSecondary) - Boolean(b.isSecondary);
const withLabel = (entries, label) =>
  entries.filter((entry) => entry.label === label && !entry.isBlock).sort(byPlainness);
const asNote = ({ key, value }) =>
  key ? `${spaceWords(key).replace(/^./, (first) => first.toUpperCase())}: ${value}` : value;

/** Advice that is spread over several cells, such as a mode, a lowest and a highest ISO. */
function joinAdvice(entries) {
  const own = entries.filter((entry) => Boolean(entry.isInherited) === Boolean(entries[0].isInherited));
  const [lowest, highest] = ['lowest', 'highest'].map((bound) => own.find((entry) => entry.bound === bound)?.value);
  const range =
    lowest && highest
      ? [...new Set([lowest, highest])].join(' to ')
      : (lowest && `from ${lowest}`) || (highest && `up to ${highest}`);
  const others = own
    .filter(({ bound }) => !bound)
    .map((entry) =>
      BOOKKEEPING.test(entry.value)
        ? entry.value.toLowerCase() === 'true' && /auto/i.test(entry.key) && 'Auto'
        : describeExposureBias(entry.value),
    );
  return [...new Set([...others, range])].filter(Boolean).join(', ');
}

function readTags({ value }) {
  try {
    // A tag that holds a comma is exported in a JSON list.
    return value.startsWith('["') ? JSON.parse(value).map(String) : splitTags(value);
  } catch {
    return splitTags(value);
  }
}

function findCaptions(entries, unreadEntries, title) {
  const isText = ({ value }) => !LINK_ALONE.test(value);
  const name = withLabel(entries, 'name').find((entry) => isText(entry) || !entry.isSecondary);
  const linkOf = (entry) =>
    entry.label === 'sourceUrl' || LINK_ALONE.test(entry.value) || MARKDOWN_LINK.test(entry.value)
      ? readLink(entry.value)
      : undefined;
  const link = [
    ...withLabel(entries, 'sourceUrl'),
    ...entries.filter(({ label }) => label !== 'ignored' && label !== 'notes'),
  ].find((entry) => (entry !== name || !LINK_ALONE.test(entry.value) ? linkOf(entry) : false));
  const source = withLabel(entries, 'sourceUrl').find((entry) => !linkOf(entry) && !isPictureAddress(entry.value));
  const maker = withLabel(entries, 'maker')[0];
  const isKept = (entry) =>
    [name, link, maker].includes(entry) || entry.isUsed || entry.isBlock || unreadEntries.includes(entry);
  const isNote = (entry) =>
    !isKept(entry) &&
    !entry.isInherited &&
    !(entry.isSetting && (entry.reading?.unread.length === 0 || PLAIN_NUMBER.test(entry.value))) &&
    !['ignored', 'tags', 'isoAdvice', 'exposureAdvice'].includes(entry.label) &&
    (entry.label === 'notes' || !(BOOKKEEPING.test(entry.value) || isPictureAddress(entry.value)));
  const notes = entries.filter(isNote).sort((a, b) => (b.label === 'notes') - (a.label === 'notes'));
  const block = entries.find(({ isBlock }) => isBlock)?.reading.values ?? {};
  const textOf = (entry) => entry && (MARKDOWN_LINK.exec(entry.value)?.[1] ?? entry.value);
  const values = fitCaptions({
    name: textOf(name) ?? block.name ?? title,
    maker: textOf(maker ?? source) ?? block.maker,
    isoAdvice: joinAdvice(withLabel(entries, 'isoAdvice')) || block.isoAdvice,
    exposureAdvice: joinAdvice(withLabel(entries, 'exposureAdvice')) || block.exposureAdvice,
    sourceUrl: link ? linkOf(link) : block.sourceUrl,
    notes: [
      ...notes.map((entry, at) =>
        at === 0 && entry.label === 'notes' && !entry.isSecondary ? entry.value : asNote(entry),
      ),
      block.notes,
    ].filter(Boolean),
    tags: [...withLabel(entries, 'tags').flatMap(readTags), ...(block.tags ?? [])],
  });
  const isGuess = { name: !name || name.isInherited, maker: !maker };
  return { values, guessed: ['name', 'maker'].filter((field) => values[field] && isGuess[field]) };
}

/** A desktop editor's preset has sliders that run to 100, and no film simulation. */
function isDesktopPreset({ values, evidence, clamped }) {
  const wild = clamped.filter((id) => FIELD[id].max < WILD_SLIDER && Math.abs(evidence[id].original) >= WILD_SLIDER);
  return !values.baseSim && wild.length >= 2;
}

/** The `fields` that some cells state, under keys of their own or in a block of text, and those that are `sure`. */
export function settingsIn(cells) {
  const [fields, sure] = [new Set(), new Set()];
  for (const { isSetting, isExact, isBlock, reading } of readEntries(entriesOf(cells))) {
    for (const id of isSetting || isBlock ? settingsOf(reading) : []) {
      fields.add(id);
      if ((isExact || isBlock) && !reading.uncertain.includes(id)) sure.add(id);
    }
  }
  return { fields: [...fields], sure: [...sure] };
}

/** The reading of a {@link RecipeRecord}, or undefined when it is no recipe. */
export function readRecord({ cells, title, isCutGuessed = false, ...rules }) {
  const all = entriesOf(cells);
  const entries = readEntries(all);
  const { unreadEntries, ...judged } = judgeEntries(entries, rules);
  const isEmpty =
    Object.keys(judged.values).length === 0 && unreadEntries.filter(({ isSetting }) => isSetting).length < 2;
  if (isEmpty || isDesktopPreset(judged)) return undefined;
  // A name may be "X", or "N/A", which elsewhere means that nothing is stated.
  const names = all.filter((entry) => entry.label === 'name' && !entries.some(({ line }) => line === entry.line));
  const captions = findCaptions([...entries, ...names], unreadEntries, title);
  const unread = [
    ...unreadEntries.map(({ line }) => line),
    ...entries.flatMap((entry) => (entry.isBlock ? entry.reading.unread : [])),
  ];
  return makeReading({
    ...judged,
    values: { ...judged.values, ...captions.values },
    unreadLines: unread.map((text) => ({ text })),
    guessed: captions.guessed,
    isCutGuessed,
    source: all.map(({ line }) => line).join('\n'),
  });
}
