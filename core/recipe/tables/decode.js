import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { RecipeInputError } from '../errors.js';

const SAMPLE_BYTES = 16384;
const MOST_STRAY_CONTROLS = 4;
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1a]/g;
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

/** The text of a file in UTF-8, UTF-16 or a code page such as Excel saves. */
export function decodeFile(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, 8));
  const refusal = NOT_TEXT.find((kind) => start.startsWith(kind.start));
  if (refusal) throw new RecipeInputError(refusal.message);
  // UTF-16 with no byte-order mark has a zero after each Latin letter.
  let text = legacyHookDecode(bytes, bytes[1] === 0 && bytes[3] === 0 ? 'utf-16le' : 'utf-8');
  if (text.includes('\ufffd')) {
    const from = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 200);
    const [{ name }] = analyse(bytes.subarray(from, from + SAMPLE_BYTES));
    text = legacyHookDecode(bytes, name);
  }
  if ((text.slice(0, SAMPLE_BYTES).match(CONTROL_CHARACTER) ?? []).length > MOST_STRAY_CONTROLS)
    throw new RecipeInputError(
      'This is not a text file. Recipes are read from text, CSV, JSON, YAML, XML and FP1 files.',
    );
  return text;
}
