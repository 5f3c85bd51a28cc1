// A record's name, maker, advice, link and tags. Every other cell that says something is kept in its notes.
import { fitCaptions, isPictureAddress, readLink, splitTags } from '../captions.js';
import { SPACES } from '../text/patterns.js';
import { isWebAddress } from '../validate.js';
import { describeExposureBias } from './formats/profile.js';
import { spaceWords } from './keys.js';

// "true", "2024-03-03T10:00", "#ff8800": of no use without the program that wrote them
const BOOKKEEPING = /^(?:true|false|\d{4}-\d\d-\d\d\S*|#[\da-f]{3,8})$/i;
// "0.33", "+1"
const PLAIN_NUMBER = /^[+-]?\d(?:[.,]\d+)?$/;
// "[Harbour](https://example.com)"
const MARKDOWN_LINK = /\[\**([^[\]*]{1,200})\**\]\(https?:\S{1,2000}\)/;
// "cafe-cream", but neither "r-0091" nor a hash
const SLUG = /^\p{L}{3,}(?:[-_ ][\p{L}\d]+)*$/u;
// "id", "slug"
const SLUG_KEY = /^(?:id|slug|key)$/i;
const HAVE_OWN_FIELD = ['ignored', 'tags', 'isoAdvice', 'exposureAdvice'];
// "TRUE"
const BOOLEAN = /^(?:true|false)$/i;

const remoteness = ({ isInherited, isSecondary }) => (isInherited ? 2 : 0) + (isSecondary ? 1 : 0);

/** The entries with a label, the plainest key first. */
const withLabel = (entries, label) =>
  entries.filter((entry) => entry.label === label && !entry.isBlock).sort((a, b) => remoteness(a) - remoteness(b));

const wordsOf = (entry) => entry && entry.value.replace(MARKDOWN_LINK, '$1');

function describeRange(lowest, highest) {
  if (lowest && highest) return lowest === highest ? lowest : `${lowest} to ${highest}`;
  return (lowest && `from ${lowest}`) || (highest && `up to ${highest}`);
}

function describeAdvice({ key, value }) {
  if (!BOOLEAN.test(value)) return describeExposureBias(value);
  return value.toLowerCase() === 'true' && key.toLowerCase().includes('auto') ? 'Auto' : '';
}

/** Advice may be spread over several cells, such as a mode, a lowest and a highest ISO. */
function joinAdvice(entries) {
  const own = entries.filter(({ isInherited }) => !isInherited === !entries[0].isInherited);
  const valueAt = (bound) => own.find((entry) => entry.bound === bound)?.value;
  const parts = [
    ...own.filter(({ bound }) => !bound).map(describeAdvice),
    describeRange(valueAt('lowest'), valueAt('highest')),
  ];
  return [...new Set(parts)].filter(Boolean).join(', ');
}

function readTags({ value }) {
  try {
    // A tag that holds a comma is exported in a JSON list.
    return value.startsWith('["') ? JSON.parse(value).map(String) : splitTags(value);
  } catch {
    return splitTags(value);
  }
}

function linkOf({ label, key, value }) {
  // Under a bare "url", a picture's address is the recipe's sample.
  if (isPictureAddress(value) && !key.toLowerCase().includes('source')) return undefined;
  const isLink = label === 'sourceUrl' || isWebAddress(value) || MARKDOWN_LINK.test(value);
  return isLink && label !== 'ignored' && label !== 'notes' ? readLink(value) : undefined;
}

function isWorthNoting({ label, isSetting, isUsed, isBlock, isInherited, reading, value }) {
  if (isUsed || isBlock || isInherited || HAVE_OWN_FIELD.includes(label)) return false;
  if (isSetting && (reading?.unread.length === 0 || PLAIN_NUMBER.test(value))) return false;
  return label === 'notes' || !(BOOKKEEPING.test(value) || isPictureAddress(value));
}

/** The record's own notes as they are, then each other cell with its key. */
function gatherNotes(entries) {
  const own = entries.find(({ label, isSecondary }) => label === 'notes' && !isSecondary);
  const withKey = ({ key, value }) => (key ? `${key[0].toUpperCase()}${spaceWords(key).slice(1)}: ${value}` : value);
  return [...(own ? [own.value] : []), ...entries.filter((entry) => entry !== own).map(withKey)];
}

/** `{ values, guessed }`. `title` is what the record is filed under, which stands in for a name. */
export function findRecordCaptions(entries, title) {
  const [name] = withLabel(entries, 'name');
  const [maker] = withLabel(entries, 'maker');
  const sources = withLabel(entries, 'sourceUrl');
  const link = [...sources, ...entries.filter((entry) => entry !== name || MARKDOWN_LINK.test(entry.value))].find(
    linkOf,
  );
  // "Source" may hold a maker's name in place of a link.
  const source = sources.find(({ value }) => !readLink(value));
  const block = entries.find(({ isBlock }) => isBlock)?.reading.values ?? {};
  const slug = entries.find(({ key, value }) => SLUG_KEY.test(key) && SLUG.test(value));
  const isTaken = (entry) => entry === name || entry === maker || (entry === link && entry.value.search(SPACES) < 0);
  const notes = gatherNotes(entries.filter((entry) => !isTaken(entry) && isWorthNoting(entry)));
  const values = fitCaptions({
    name: wordsOf(name) ?? wordsOf(title && { value: title }) ?? block.name ?? slug?.value,
    maker: wordsOf(maker) ?? block.maker ?? wordsOf(source),
    isoAdvice: joinAdvice(withLabel(entries, 'isoAdvice')) || block.isoAdvice,
    exposureAdvice: joinAdvice(withLabel(entries, 'exposureAdvice')) || block.exposureAdvice,
    sourceUrl: link ? linkOf(link) : block.sourceUrl,
    notes: block.notes ? [...notes, block.notes] : notes,
    tags: [...withLabel(entries, 'tags').flatMap(readTags), ...(block.tags ?? [])],
  });
  const isGuess = { name: !name || name.isInherited, maker: !maker };
  return { values, guessed: ['name', 'maker'].filter((field) => values[field] && isGuess[field]) };
}
