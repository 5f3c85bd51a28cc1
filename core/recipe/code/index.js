import { MAX_MESSAGE_LENGTH, seal, unseal } from './envelope.js';
import { ShareCodeError } from './errors.js';
import { createUnpacker, packPalette, packRecipe } from './payload.js';

/** Every setting, the name, the maker and the advice. Throws a RangeError for a value that no camera has. */
export const encodeShareCode = (recipe) => seal('CFR1', packRecipe(recipe));

/** `slots` holds seven recipes, with null for an empty position. */
export const encodePaletteCode = (palette) => seal('CFP1', packPalette(palette));

const READERS = {
  CFR1: { holds: 'recipe', encode: encodeShareCode },
  CFP1: { holds: 'palette', encode: encodePaletteCode },
};

function encodesTo(code, encode, content) {
  try {
    return encode(content) === code;
  } catch {
    return false;
  }
}

/** `{ recipe }` or `{ palette }` from the first code in a text. Throws an error whose `kind` says why not. */
export function readShareCode(text) {
  const found = typeof text === 'string' && unseal(text);
  if (!found) throw new ShareCodeError('damaged');
  if (!READERS[found.prefix]) throw new ShareCodeError('newer');
  const { holds, encode } = READERS[found.prefix];
  const content = createUnpacker(found.payload)[holds]();
  if (!encodesTo(found.code, encode, content)) throw new ShareCodeError('damaged');
  return { [holds]: content };
}

/** The recipe's fields as they were given: a null stays null, and a missing field stays missing. */
export function decodeShareCode(text) {
  const { recipe } = readShareCode(text);
  if (!recipe) throw new ShareCodeError('palette');
  return recipe;
}

/** The first intact code of any kind and version in a text, or null. */
export const findShareCode = (text) => unseal(text.slice(0, MAX_MESSAGE_LENGTH))?.code ?? null;

// "CFR1 84J1 0Q…": the prefix, then groups or a run of a code's symbols
const PREFIX_AND_SYMBOLS = /(?<![\w/=?&#.-])CF[RP]\d[\s-]*(?:[\dA-Z][\s-]*){8}/i;
// A card's groups of four, or one long run, as the whole of a text
const SYMBOLS_ALONE = /^\s*(?:(?:[\dA-Z]{4}[ -]){4,}[\dA-Z]{1,4}|[\dA-Z]{20,})\s*$/i;
// "CFRI 84J1 0Q2M…", "GFR1-84J1-…": a prefix with one wrong character, or with one lost, before a code's groups
const NEAR_PREFIX = /(?<![\w/=?&#.-])(?:.?F[RP]1|C.?[RP]1|CF.?1|CF[RP].?)(?:(?:[\s-]+[\dA-Z]{4}){3}|[\dA-Z]{16})/i;
const mixesDigitsAndLetters = (text) => /\d/.test(text) && /[A-Z]/i.test(text);

/**
 * What a pasted text is: `{ kind: 'code', code }`, `{ kind: 'damaged' }` when it was meant as a code and so must not be read
 * as a recipe in words, or `{ kind: 'text' }`. Capitals and digits inside a link, or beside other words, are no code.
 */
export function classifyPastedText(text) {
  const code = findShareCode(text);
  if (code) return { kind: 'code', code };
  const start = text.slice(0, MAX_MESSAGE_LENGTH);
  const symbols = PREFIX_AND_SYMBOLS.exec(start) ?? NEAR_PREFIX.exec(start) ?? SYMBOLS_ALONE.exec(start);
  return { kind: symbols && mixesDigitsAndLetters(symbols[0]) ? 'damaged' : 'text' };
}
