// One record as lines of "Key: value": a spreadsheet's row, or ExifTool's listing.
import { getLexicon, keyOf } from '../../text/vocabulary/index.js';
import { meaningOfKey } from '../keys.js';

const LONGEST_RECORD = 20000;
const FEWEST_KEYS = 4;
const MOST_LEADING_LINES = 2;
// "Shift R: 2", but not "https://example.com"
const KEYED_LINE = /^([\p{L}][^:：\t]{0,79}?) *[:：](?!\/\/) *(.*)$/u;
// What shows a typed label, such as "Highlight / Shadow" or "Toning (WC)"
const TYPED_PUNCTUATION = /[\d/&([]/;

/** A key such as "White Balance Red Shift", which is a column's header and no label of running text. */
function isHeaderOnly(key) {
  const { isSetting, isExact, label } = meaningOfKey(key);
  return (
    isSetting && isExact && label !== 'shared' && !TYPED_PUNCTUATION.test(key) && !getLexicon().terms.has(keyOf(key))
  );
}

/** The record of a text whose lines all have keys, if some of them are such headers; else undefined. */
export function recordOfKeyedLines(text) {
  if (text.length > LONGEST_RECORD) return undefined;
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const matches = lines.map((line) => KEYED_LINE.exec(line));
  const first = matches.findIndex(Boolean);
  const keyed = matches.slice(first);
  if (keyed.length < FEWEST_KEYS || first > MOST_LEADING_LINES || keyed.includes(null)) return undefined;
  const keys = keyed.map(([, key]) => key);
  const settingKeys = keys.filter((key) => meaningOfKey(key).isSetting);
  // A key that repeats starts another recipe, which running text can part.
  if (!keys.some(isHeaderOnly) || settingKeys.length - new Set(settingKeys).size > 1) return undefined;
  const leading = lines.slice(0, first).map((value) => ({ path: [''], value }));
  return {
    cells: [...leading, ...keyed.map(([, key, value]) => ({ path: [key], value }))],
    title: first > 0 ? lines[0] : undefined,
  };
}
