// Data that is nearly JSON: a piece cut out of a file, a record in an app's source code, JSON Lines, TOML or INI.
// No library reads all of these, and all that matters here is their keys, values and brackets.
import { meaningOfKey } from '../keys.js';

// "Astia" in any of the quotation marks that programs and word processors use
const STRING = /"""[^]*?"""|'''[^]*?'''|"(?:[^"\\\n]|\\.)*"|“[^”\n]*”|(?<![\p{L}\d])'(?:[^'\\\n]|\\.)*'|`[^`]*`/u;
// "// was -1", "/* was -1 */", "# was -1"
const COMMENT = /(?<![^\s,{[(])(?:\/\/.*|\/\*[^]*?(?:\*\/|$(?![^]))|#[ #].*)/u;
const TOKEN = new RegExp(
  `(${STRING.source})|${COMMENT.source}|([{[(])|([}\\])])|([,;\\n])|(=>|=|:(?![:/]))|((?:::|:/|[^\\s{}[\\](),;:="])+|\\S)`,
  'gu',
);
const TOKENS_PER_STEP = 2000;
const DEEPEST = 24;
// ".kelvin" and "WhiteBalance.Kelvin" name a value; "listOf" and "Shift" only wrap one.
const ENUM_CASE = /[.:](\w+)$/;
// What opens a string of several lines in Python or TOML
const TRIPLE_QUOTES = /^("""|''')/;
// "\n", "\u2212"
const ESCAPE = /\\(u[\da-f]{4}|.)/gi;
// "null"
const NO_VALUE = /^(?:null|nil|None|undefined)$/;
// The "init" of ".init(red: 2)"
const CONSTRUCTOR = /^(?:init|of|new)$/;
// "+2", "Classic Chrome"
const NOT_AN_IDENTIFIER = /^[+-]?\d| /;
// "export const "
const DECLARATION = /^(?:(?:export|const|let|var|val|static|final) )+/;

function unquote(text) {
  const body = TRIPLE_QUOTES.test(text) ? text.slice(3, -3) : text.slice(1, -1);
  return body.replace(ESCAPE, (_, code) =>
    code.length > 1 ? String.fromCharCode(parseInt(code.slice(1), 16)) : ({ n: '\n', t: '\t', r: '' }[code] ?? code),
  );
}

const makeItem = () => ({ key: undefined, words: [], inner: undefined, bracket: undefined, hasString: false });
const isText = (value) => typeof value === 'string';
const isEmpty = ({ key, words, inner }) => key === undefined && words.length === 0 && inner === undefined;

function valueOf({ words, inner, bracket }) {
  const text = words.join(' ');
  if (inner === undefined) return NO_VALUE.test(text) ? '' : text;
  const name = ENUM_CASE.exec(text)?.[1];
  if (name && bracket !== '[' && !CONSTRUCTOR.test(name))
    return Array.isArray(inner) ? [name, ...inner] : new Map([['', name], ...inner]);
  // "Daylight (5500K)", with no quotes
  const isRemark =
    bracket === '(' && Array.isArray(inner) && inner.every(isText) && words.length > 0 && NOT_AN_IDENTIFIER.test(text);
  return isRemark ? `${text} (${inner.join(', ')})` : inner;
}

/** TOML's "[[recipes]]" or INI's "[Harbour]". */
function sectionOf({ key, words, inner, bracket }) {
  const [name] = key === undefined && words.length === 0 && bracket === '[' && Array.isArray(inner) ? inner.flat() : [];
  return isText(name) && inner.length === 1 ? name.slice(name.lastIndexOf('.') + 1) : undefined;
}

/** The items between two brackets: a list, a group, or several groups when keys repeat or sections part them. */
function gather(items) {
  if (items.every(({ key }) => key === undefined)) return items.map(valueOf);
  const groups = [new Map()];
  let prefix = '';
  let lastKey;
  for (const item of items) {
    const section = sectionOf(item);
    if (section !== undefined) {
      const { label, isExact } = meaningOfKey(section);
      const isPart = isExact && label !== 'name' && !Array.isArray(item.inner[0]);
      prefix = isPart ? `${section} ` : '';
      if (!isPart) groups.push(new Map(isExact ? [] : [['label', section]]));
      continue;
    }
    const value = valueOf(item);
    // A comma inside a value that has no quotes: "grain = Weak, Small".
    if (item.key === undefined && isText(value) && isText(groups.at(-1).get(lastKey)) && item.followsComma) {
      groups.at(-1).set(lastKey, `${groups.at(-1).get(lastKey)}, ${value}`);
      continue;
    }
    lastKey = item.key === undefined ? ' '.repeat(groups.at(-1).size % 50) : prefix + item.key;
    if (groups.at(-1).has(lastKey)) groups.push(new Map());
    groups.at(-1).set(lastKey, value);
  }
  return groups.length === 1 ? groups[0] : groups;
}

/** Returns `{ data, isCutOff }`. A closing bracket with no opening one is passed over, since a copied piece may start anywhere. */
export function* parseLiterals(text) {
  const open = [{ items: [], item: makeItem() }];
  let tokens = 0;
  const endItem = (level, separator) => {
    if (!isEmpty(level.item)) level.items.push(level.item);
    level.item = { ...makeItem(), followsComma: separator === ',' };
  };
  const close = () => {
    const level = open.pop();
    endItem(level);
    Object.assign(open.at(-1).item, { inner: gather(level.items), bracket: level.bracket });
  };
  for (const [, string, opening, closing, separator, assignment, word] of text.matchAll(TOKEN)) {
    if (++tokens % TOKENS_PER_STEP === 0) yield;
    const level = open.at(-1);
    const { item } = level;
    if (opening && open.length <= DEEPEST) {
      if (item.inner !== undefined && item.key === undefined) endItem(level);
      open.push({ items: [], item: makeItem(), bracket: opening });
    } else if (closing && open.length > 1) close();
    else if (closing || separator) endItem(level, separator);
    else if (assignment && item.key === undefined)
      Object.assign(item, {
        key: item.words.join(' ').replace(DECLARATION, ''),
        words: [],
      });
    // The brackets of "recipes: Recipe[] = […]" were a type.
    else if (assignment === '=' && item.inner !== undefined) Object.assign(item, { words: [], inner: undefined });
    else if (string || word || assignment) item.words.push(string ? unquote(string) : (word ?? assignment));
  }
  const isCutOff = open.length > 1;
  while (open.length > 1) close();
  endItem(open[0]);
  return { data: gather(open[0].items), isCutOff };
}
