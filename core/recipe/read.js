// The one way in for text and files. Data is cut into records first; anything else is running text.
import { nextTurn } from '../nextTurn.js';
import { fitCaptions } from './captions.js';
import { RecipeInputError } from './errors.js';
import { MAX_FILE_BYTES, MAX_TEXT_LENGTH, checkCount } from './limits.js';
import { readWrittenText } from './plainText.js';
import { makeReading, settingsOf } from './reading.js';
import { decodeFile } from './tables/decode.js';
import { cutIntoRecords } from './tables/index.js';
import { readRecord } from './tables/record.js';
import { readRunningText } from './text/index.js';
import { unstackColumns } from './text/layout/sideBySide.js';
import { readInWindows } from './text/windows.js';

export { readLineAs } from './text/assign.js';

const MAX_RECOGNISED_LENGTH = 100000;
const SLICE_MS = 25;
const FULL_RECIPE = 4;
// Cutting into records is about this share of the work.
const CUTTING = 0.3;
// A byte-order mark, or a terminal's colour code such as ESC "[32m"
const NOT_TEXT = /^\ufeff|\x1b\[[\d;]{0,20}m/g;
// Windows' and old Macs'
const LINE_END = /\r\n?/g;
// "Downloads/" and ".FP1"
const FOLDER_OR_EXTENSION = /^.*[/\\]|\.\w{1,8}$/g;

/** What the text around a table says of all its recipes, such as "Noise reduction is always -4", is theirs to look at. */
function withRemarks(reading, remarks) {
  const lines = remarks.flatMap((remark) =>
    settingsOf(remark).flatMap((id) => (id in reading.values ? [] : remark.evidence[id].text)),
  );
  if (lines.length === 0) return reading;
  const unread = [...new Set([...reading.unread, ...lines])];
  return { ...reading, unread, unreadLines: unread.map((text) => ({ text })) };
}

function* readTable({ records, outside }) {
  const around = yield* readInWindows(outside.join('\n'), () => CUTTING);
  // One row of tiles among other settings is no table.
  if (records.length === 1 && around.some((reading) => settingsOf(reading).length > 1)) return [];
  const isRecipe = (reading) => reading.values.baseSim && settingsOf(reading).length >= FULL_RECIPE;
  const remarks = around.filter((reading) => !isRecipe(reading));
  const staleFields = records.length > 1 ? ['color'] : [];
  const readings = [];
  for (const [index, record] of records.entries()) {
    const reading = readRecord({ staleFields, ...record });
    if (reading) checkCount(readings.push(withRemarks(reading, remarks)));
    yield CUTTING + ((1 - CUTTING) * index) / records.length;
  }
  return readings.length > 0 ? [...readings, ...around.filter(isRecipe)] : [];
}

/** Returns the readings of a text. On the way it yields its progress, from 0 to 1, or nothing when that is not known. */
function* readText(input) {
  if (input.length > MAX_TEXT_LENGTH)
    throw new RecipeInputError('This text is larger than 5 MB. Copy only the part with the recipes.');
  const text = input.replace(NOT_TEXT, '').replace(LINE_END, '\n');
  const written = readWrittenText(text);
  if (written) return [written];
  const table = yield* cutIntoRecords(text);
  if (table?.records.length === 0) return [];
  const fromTable = table ? yield* readTable(table) : [];
  return fromTable.length > 0
    ? fromTable
    : yield* readInWindows(unstackColumns(text), (share, count) => checkCount(count) ?? share);
}

function runAtOnce(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

async function runInSlices(steps, { onProgress, signal } = {}) {
  let progress = 0;
  for (let sliceStart = Date.now(); !signal?.aborted;) {
    const { done, value } = steps.next();
    if (done) {
      onProgress?.(1);
      return value;
    }
    progress = Math.max(progress, value ?? 0);
    if (Date.now() - sliceStart < SLICE_MS) continue;
    onProgress?.(progress);
    await nextTurn();
    sliceStart = Date.now();
  }
  throw Object.assign(new Error('Reading was cancelled.'), { name: 'AbortError' });
}

function readRecognised(lines) {
  if (!Array.isArray(lines) || lines.some((line) => typeof line?.text !== 'string'))
    throw new TypeError('Give a string, or lines that each have a text.');
  if (lines.reduce((sum, { text }) => sum + Math.max(1, text.length), 0) > MAX_RECOGNISED_LENGTH) {
    throw new RecipeInputError('These pictures hold more than 100,000 characters. Pick only those with the recipe.');
  }
  return readRunningText(lines);
}

/**
 * A reading (see reading.js) for each recipe in a text, or in recognised lines
 * `[{ text, frame?, page?, signsChecked?, doubtful? }]`. Throws a RecipeInputError past the limits.
 */
export const parseRecipeTexts = (input) =>
  typeof input === 'string' ? runAtOnce(readText(input)) : readRecognised(input);

/** The first recipe. With none, `values` is empty. */
export const parseRecipeText = (input) => parseRecipeTexts(input)[0] ?? makeReading({});

/** As `parseRecipeTexts`, in slices that leave the screen alive. `options` is `{ onProgress(share), signal }`. */
export const readRecipeText = (text, options) => runInSlices(readText(text), options);

/** As `readRecipeText`, from a file's bytes. Its name stands in for that of a lone recipe with none. */
export async function readRecipeFile(bytes, name = '', options) {
  if (bytes.byteLength > MAX_FILE_BYTES)
    throw new RecipeInputError('This file is larger than 5 MB. Split it, and import one part at a time.');
  const readings = await readRecipeText(decodeFile(new Uint8Array(bytes)), options);
  const [only] = readings;
  const title = fitCaptions({ name: name.replace(FOLDER_OR_EXTENSION, '') }).name;
  if (readings.length !== 1 || only.values.name || !title) return readings;
  return [{ ...only, values: { ...only.values, name: title }, guessed: ['name', ...only.guessed] }];
}
