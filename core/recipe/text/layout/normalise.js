import { foldText } from '../../search.js';

const LETTERS = 'a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0370-\\u052f\\u0590-\\u0e7f\\u1e00-\\u1eff';
const UNSPACED = '\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';

/** A word. In Japanese, Chinese and Korean, where spaces cannot be trusted, each character is one. */
export const WORD = `[${LETTERS}]+|[${UNSPACED}]`;
const EVERY_WORD = new RegExp(WORD, 'gi');
// "Shadow", but not "Schärfe"
const PLAIN_LATIN = /^[a-z]+$/i;

export const wordsIn = (text) => text.match(EVERY_WORD) ?? [];

export function foldWord(word) {
  if (word >= '\u3041') return word;
  return PLAIN_LATIN.test(word) ? word.toLowerCase() : foldText(word);
}

const NAMED_CHARACTERS = {
  amp: '&',
  nbsp: ' ',
  minus: '-',
  ndash: '-',
  mdash: '-',
  plus: '+',
  plusmn: '±',
  frac12: '½',
  quot: '"',
};
const NUMERALS = { one: 1, two: 2, three: 3 };

const BEFORE_UNICODE_FOLDING = [
  // Copied source escapes its signs, and a minus that stayed escaped would be lost.
  [/&(?:amp;)?([a-z]{3,6}|frac12);/gi, (escape, name) => NAMED_CHARACTERS[name.toLowerCase()] ?? escape],
  // "&#8722;"
  [/&#(\d{2,5});/g, (_, code) => String.fromCodePoint(Number(code))],
  // "&#x2212;", "\u2212"
  [/&#x([\da-f]{2,4});|\\u([\da-f]{4})/gi, (_, html, json) => String.fromCharCode(parseInt(html ?? json, 16))],
  // Soft hyphens, and other characters that take no room
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff\ufe0e\ufe0f]/g, ''],
  // The keycap "1️⃣" is a bullet.
  [/\d\u20e3/g, '•'],
  // "1 ½"
  [/(\d) ?½/g, '$1.5'],
  // "-½"
  [/½/g, '0.5'],
  // "one and a half"
  [/\b(one|two|three|\d) and a half\b/gi, (_, whole) => `${NUMERALS[whole.toLowerCase()] ?? whole}.5`],
  // "1⅓" must not fold to "11/3".
  [/(\d)([⅓⅔])/g, '$1 $2'],
  // "Astia™" must not fold to "AstiaTM".
  [/[™®©º]/g, ' '],
];

const AFTER_UNICODE_FOLDING = [
  // Every kind of line end, "<br>" and an escaped "\n" among them
  [/\r\n?|[\v\f\u0085\u2028\u2029]|<br ?\/?>|<\/(?:p|li|tr|dd|div|h\d)>|\\n/gi, '\n'],
  // A camera's serial number is never kept, not even in the source: "<SerialNumber>5935", "Serial No: 5935".
  [/(serial[ _]?(?:number|no\.?)?["']? {0,40}[:=>] {0,4}["']?)\w[\w /:-]{0,60}/gi, '$1'],
  // A heading that is a link: "### [Harbour](https://example.com)"
  [/^([#*\d. ]{0,12})\[([^[\]\n]{1,120})\]\((https?:\S{1,2000})\)\** *$/gm, '$1$2\n$3'],
  // "Acros w/ red filter"
  [/(?<=[a-z] )w\/ ?(?=[a-z]{3,12} filter)/gi, 'with '],
  // A forum's [b] is not the blue shift.
  [/\[([biu])\]([^[\n]{0,80})\[\/\1\]/gi, '$2'],
  // What is struck through has been taken back.
  [/(^|[^~])~~[^~\s][^~\n]{0,40}~~(?!~)|<(del|s)>[^<\n]{1,40}<\/\2>/gi, '$1'],
  // "<strong>", '<p class="x">'
  [
    /<\/?(?:[abipu]|li|[uod]l|t[rdh]|d[td]|div|span|em|strong|h\d|table|tbody|thead)(?: [a-z-]{1,20}=[^<>\n]{0,200})?>/gi,
    ' ',
  ],
  // "−1", "–1", and the Chinese "一" that is typed for a minus
  [/[\u2010-\u2015\u2043\u2212\u2796\u2500\u2501\u02d7]|\u4e00(?=\d)/g, '-'],
  // The emoji "➕"
  [/\u2795/g, '+'],
  // "(-) 2"
  [/\(([+-])\)(?= ?\d)/g, '$1'],
  // "+/-0"
  [/\+\/?-(?= ?0)/g, '±'],
  // The fraction slash of a folded "⅓"
  [/\u2044/g, '/'],
  // "弱、小"
  [/[、。]/g, ','],
  // "200〜6400"
  [/[〜]/g, '~'],
  // "it’s"
  [/[’‘]/g, "'"],
  // Control characters
  [/[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g, ' '],
];

const replaceAll = (text, rules) => rules.reduce((result, [from, to]) => result.replace(from, to), text);

/** One spelling for each sign, digit, letter style and line end. */
export const normalise = (text) =>
  replaceAll(replaceAll(text, BEFORE_UNICODE_FOLDING).normalize('NFKC'), AFTER_UNICODE_FOLDING);
