import jsQR from 'jsqr';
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

/** Whether a text was meant as a code, intact or not, and so must not be read as a recipe in words. */
export const resemblesShareCode = (text) => /\bCF[RP]\d[\dA-Z\s]{8}/i.test(text) || /[\dA-HJKMNP-TV-Z]{24}/.test(text);

/** The code in a card's QR, from RGBA pixels, or null. */
export function findShareCodeInPixels({ data, width, height }) {
  const qr = jsQR(data, width, height, { inversionAttempts: 'dontInvert' });
  return qr && findShareCode(qr.data);
}
