import { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { RecipeInputError } from '../errors.js';

// Control characters that stand close together, as in a program or in UTF-16 with no mark
const BINARY = /(?:[\0-\x08\x0e-\x1a].?){5}/;
const NOT_UNICODE =
  'This file is not UTF-8 text. Save it as UTF-8 (in Excel, “CSV UTF-8”), or copy its recipes and paste them.';
const SAVE_AS_CSV = 'Save it as CSV, and import that.';

/** Files that people try and that are not text, by their first bytes. */
const NOT_TEXT = [
  { start: 'PK\x03\x04', message: `This is a zipped file, such as an Excel, Numbers or Word document. ${SAVE_AS_CSV}` },
  { start: '\xd0\xcf\x11\xe0', message: `This is an older Excel or Word document. ${SAVE_AS_CSV}` },
  { start: '%PDF', message: 'This is a PDF. Copy its text and paste it, or scan a screenshot of it.' },
  { start: '{\\rtf', message: 'This is a rich text document. Copy its text and paste it, or save it as plain text.' },
  { start: '\xff\xd8\xff', message: 'This is a picture. Use Scan, or From JPEG.' },
  { start: '\x89PNG', message: 'This is a picture. Use Scan.' },
];

function decode(bytes) {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RecipeInputError(NOT_UNICODE);
  }
}

/** The text of a file in UTF-8, or in UTF-16 with its byte-order mark. A code page could only be guessed, so it is refused. */
export function decodeFile(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, 8));
  const refusal = NOT_TEXT.find((kind) => start.startsWith(kind.start));
  if (refusal) throw new RecipeInputError(refusal.message);
  const text = decode(bytes);
  if (BINARY.test(text)) throw new RecipeInputError(NOT_UNICODE);
  return text;
}
