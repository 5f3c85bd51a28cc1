// The envelope is the same in every version, so that a newer code can be told from a damaged one.
import { base32crockford } from '@scure/base';
import { ShareCodeError } from './errors.js';

const LONG_FORM = 0x80;
const MAX_CANDIDATES = 16;

// What people, mail programs and messengers put inside a long word.
const GAP = '[\\s\\u00ad\\u200b-\\u200d\\u2060>-]';
const IS_GAP = new RegExp(GAP);
const IS_SYMBOL = /[0-9A-Za-z]/;
const PREFIXES = new RegExp(`(?<![0-9A-Z])${['C', 'F', '[RP]', '[1-9]'].join(`${GAP}*`)}`, 'gi');

/** CRC-16/CCITT-FALSE. */
export function crc16(bytes) {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc;
}

export function seal(prefix, payload) {
  const { length } = payload;
  const body = [...(length < LONG_FORM ? [length] : [LONG_FORM | (length >> 8), length & 0xff]), ...payload];
  const crc = crc16([...new TextEncoder().encode(prefix), ...body]);
  return prefix + base32crockford.encode(Uint8Array.from([...body, crc >> 8, crc & 0xff]));
}

/** Up to `count` letters and digits from `start` on, in upper case, and whether a word ends after them. */
function takeSymbols(text, start, count) {
  let symbols = '';
  let at = start;
  for (; at < text.length && symbols.length < count; at++) {
    if (IS_SYMBOL.test(text[at])) symbols += text[at].toUpperCase();
    else if (!IS_GAP.test(text[at])) break;
  }
  return { symbols, endsWord: !IS_SYMBOL.test(text[at] ?? '') };
}

function decodeBase32(symbols) {
  try {
    return base32crockford.decode(symbols);
  } catch {
    return new Uint8Array();
  }
}

function openAt(text, start) {
  // Eight symbols are five whole bytes, which include the length.
  const head = takeSymbols(text, start, 4 + 8).symbols;
  const [first, second] = decodeBase32(head.slice(4));
  if (second === undefined) return null;
  const [skip, length] = first < LONG_FORM ? [1, first] : [2, ((first - LONG_FORM) << 8) | second];
  const { symbols: code, endsWord } = takeSymbols(text, start, 4 + Math.ceil(((skip + length + 2) * 8) / 5));
  const prefix = code.slice(0, 4);
  const payload = decodeBase32(code.slice(4)).subarray(skip, -2);
  // Sealing again checks the length, the CRC and the spare bits at once.
  return endsWord && seal(prefix, payload) === code ? { code, prefix, payload } : null;
}

export const MAX_MESSAGE_LENGTH = 100_000;

/** The first intact code in a text, as `{ code, prefix, payload }`, or null. */
export function unseal(text) {
  if (text.length > MAX_MESSAGE_LENGTH) throw new ShareCodeError('tooLong');
  const starts = [...text.matchAll(PREFIXES)].slice(0, MAX_CANDIDATES);
  return starts.reduce((found, { index }) => found ?? openAt(text, index), null);
}
