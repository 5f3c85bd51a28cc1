// The words that travel with a recipe, made to fit their fields. What does not fit goes to the notes whole.
import { FIELD, MAX_TAGS, MAX_TAG_LENGTH, TEXTS } from './fields.js';
import { isWebAddress } from './validate.js';

// "https://example.com/a_(b)" in "see <https://example.com/a_(b)>."
const LINK = /\b(?:https?:\/\/|www\.)(?:[^\s<>"'`|()[\]\\]|\([^\s()]*\))*(?:[^\s<>"'`|()[\]\\.,;:!?*]|\([^\s()]*\))/gi;
// "example.com/harbour", as the whole of a cell
const BARE_ADDRESS = /^[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,}(?:\/\S*)?$/i;
// "https://example.com/harbour.jpg?w=800"
const PICTURE_ADDRESS = /\.(?:jpe?g|png|webp|gif|avif|heic|svg)(?:[?#].*)?$/i;
// All of them but a line break and a tab
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
// "https:"
const SCHEME = /^https?:/i;
// " \n"
const SPACES_OR_CONTROLS = /[\s\p{Cc}]+/gu;
// "\n"
const CONTROL_CHARACTER = /\p{Cc}/u;
// What parts "night, rain #street"
const TAG_SEPARATOR = /[,;|\n、]|(?:^|\s)#/;
// What is around "night" in "['night']"
const QUOTES_AT_ENDS = /^[\s"'[]+|[\s"'\]]+$/g;

const withScheme = (address) => (SCHEME.test(address) ? address : `https://${address}`);
const cut = (text, length) => (text.length <= length ? text : [...text].slice(0, length).join('').trim());
const oneLine = (text) => text.replace(SPACES_OR_CONTROLS, ' ').trim();

export const isPictureAddress = (text) => PICTURE_ADDRESS.test(text);

export const withoutLinks = (text) => text.replace(LINK, '');

/** The addresses of the pages that a text names. */
export const linksIn = (text) =>
  (text.match(LINK) ?? [])
    .map(withScheme)
    .filter((link) => !isPictureAddress(link) && isWebAddress(link) && link.length <= FIELD.sourceUrl.maxLength);

/** The link in a text that is known to be one, which may lack its "https://". */
export function readLink(text) {
  if (isWebAddress(text) && text.length <= FIELD.sourceUrl.maxLength && !CONTROL_CHARACTER.test(text)) return text;
  return linksIn(BARE_ADDRESS.test(text) ? withScheme(text) : text)[0];
}

/** "night, rain" or "#night #rain". */
export const splitTags = (text) =>
  text
    .split(TAG_SEPARATOR)
    .map((tag) => tag.replace(QUOTES_AT_ENDS, ''))
    .filter(Boolean);

/** Valid `values` from `{ name, maker, isoAdvice, exposureAdvice, sourceUrl, notes: string[], tags: string[] }`. */
export function fitCaptions({ notes = [], tags = [], sourceUrl, ...texts }) {
  const values = {};
  const overflow = [];
  for (const { id, label, maxLength } of TEXTS) {
    const words = oneLine(texts[id] ?? '');
    const fitted = cut(words, maxLength);
    if (fitted !== words) overflow.push(`${label}: ${words}`);
    // Half of a piece of advice would mislead.
    if (fitted && (fitted === words || !id.endsWith('Advice'))) values[id] = fitted;
  }
  const distinct = [...new Map(tags.map(oneLine).map((tag) => [tag.toLowerCase(), tag])).values()].filter(Boolean);
  const kept = distinct.filter((tag) => [...tag].length <= MAX_TAG_LENGTH).slice(0, MAX_TAGS);
  const left = distinct.filter((tag) => !kept.includes(tag));
  if (left.length > 0) overflow.push(`Tags: ${left.join(', ')}`);
  const allNotes = [...notes, ...overflow].join('\n').replace(CONTROL_CHARACTERS, '').trim();
  if (allNotes) values.notes = cut(allNotes, FIELD.notes.maxLength);
  if (sourceUrl) values.sourceUrl = sourceUrl;
  if (kept.length > 0) values.tags = kept;
  return values;
}
