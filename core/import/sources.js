// Whatever was pasted, picked, shared or dropped, as the recipes in it and a reason for each part that gave none.
import { nextTurn } from '../nextTurn.js';
import { linksIn } from '../recipe/captions.js';
import {
  MAX_FILE_BYTES,
  MAX_RECIPES,
  parseRecipeTexts,
  readPhotoFile,
  readRecipeFile,
  readRecipeText,
} from '../recipe/index.js';
import { makeReading, settingsOf } from '../recipe/reading.js';
import { decodeFile } from '../recipe/tables/decode.js';
import { MAX_PAGES, refusePictures } from '../scan/limits.js';
import { recipesOnPages } from '../scan/pages.js';
import { loneLinkIn, withCodes, withinRanges } from './texts.js';

/**
 * @typedef {object} Sources
 * @property {string} [text]
 * @property {string} [link] The page that the text or the pictures come from.
 * @property {{ name: string, uri: string, size: number, read: Function }[]} [files] Text, data or pictures.
 * @property {{ uri: string, width: number, height: number }[]} [pictures]
 *
 * @typedef {object} Finding One recipe that was read.
 * @property {object} result A Reading.
 * @property {'scan' | 'code' | 'jpeg'} source
 * @property {object[]} pages The recognised pages that its frames point into, each with its `picture`.
 * @property {string} [fileName]
 *
 * @typedef {{ name?: string, message: string, kind?: 'noRecipe' | 'script' }} Problem
 */

// JPEG, PNG, GIF, WebP, HEIF or AVIF, and RAF, by their first bytes
const PICTURE_START = /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp|FUJIFILMCCD)/;
const START_BYTES = 16;
const PAINT_EVERY_MS = 50;

const PROBLEMS = {
  noRecipeInText: {
    kind: 'noRecipe',
    message:
      'No recipe in this text. Include the settings with their names, such as “Classic Chrome, Highlight -1, Shadow +2”.',
  },
  noRecipe: { kind: 'noRecipe', message: 'No recipe was found in it.' },
  nothingNew: { kind: 'noRecipe', message: 'No further settings were found in it.' },
  script: { kind: 'script', message: 'Its script cannot be read here. Copy its text, and paste that.' },
  archive: { message: 'This is a ZIP file. An export of this app opens under Account > Export and import.' },
  tooLarge: { message: 'This file is larger than 5 MB. Split it, and import one part at a time.' },
  tooManyRecipes: { message: 'One import takes 5,000 recipes. Import this one after the others.' },
  tooManyPictures: { message: `One import reads ${MAX_PAGES} pictures. Import this one after the others.` },
};

const refusal = (problem) => Object.assign(new Error(problem.message), problem);

function findingOf(result, details) {
  if (result.shareCode) return { pages: [], ...details, result, source: 'code' };
  return { pages: [], source: 'scan', ...details, result };
}

async function readText(text, options) {
  const readings = await readRecipeText(text, options);
  const link = loneLinkIn(text);
  // A link's words, as in /classic-chrome-dr400, and a title that names a film, are no recipe.
  const isOnlyLink = link && parseRecipeTexts(text.replace(link, '')).every((rest) => settingsOf(rest).length <= 1);
  const results = await withCodes(text, isOnlyLink ? [] : readings, { signal: options.signal });
  if (results.length === 0 && !link) throw refusal(PROBLEMS.noRecipeInText);
  return { findings: results.map((result) => findingOf(result)), link: results.length === 0 ? link : undefined };
}

async function readFile(file, { measurePicture, ...options }) {
  const { name: fileName, size } = file;
  const start = size > 0 ? String.fromCharCode(...(await file.read(0, Math.min(size, START_BYTES)))) : '';
  if (PICTURE_START.test(start)) {
    const { result } = await readPhotoFile(file);
    if (result) return { findings: [findingOf(makeReading(result), { source: 'jpeg', fileName })] };
    return { picture: { uri: file.uri, fileName, ...(await measurePicture(file.uri)) } };
  }
  if (/\.zip$/i.test(fileName)) throw refusal(PROBLEMS.archive);
  if (size > MAX_FILE_BYTES) throw refusal(PROBLEMS.tooLarge);
  const bytes = size > 0 ? await file.read(0, size) : new Uint8Array();
  const readings = await readRecipeFile(bytes, fileName, options);
  const results = await withCodes(decodeFile(bytes), readings, { signal: options.signal });
  if (results.length === 0) throw refusal(PROBLEMS.noRecipe);
  return { findings: results.map((result) => findingOf(result, { fileName })) };
}

/** The findings on recognised pages, and a problem for each page that gave none. */
export function readPages(pages, nameOf = () => undefined) {
  const results = recipesOnPages(pages);
  const used = new Set(results.flatMap((result) => result.pages));
  const nothing = results.length > 0 ? PROBLEMS.nothingNew : PROBLEMS.noRecipe;
  return {
    findings: results.map((result) => findingOf(result.shareCode ? withinRanges(result) : result, { pages })),
    problems: pages.flatMap((page, at) =>
      used.has(at) ? [] : { name: nameOf(at), ...(page.hasForeignScript ? PROBLEMS.script : nothing) },
    ),
  };
}

function withLink(finding, link) {
  const { result } = finding;
  const { sourceUrl, notes } = result.values;
  if (!link || sourceUrl === link) return finding;
  // Another link in the text is more likely a shop's than the recipe's own.
  const kept = sourceUrl && !notes?.includes(sourceUrl) && { notes: [notes, sourceUrl].filter(Boolean).join('\n') };
  return { ...finding, result: { ...result, values: { ...result.values, ...kept, sourceUrl: link } } };
}

/**
 * Resolves to `{ findings, problems, pages, link }`, where `link` is one that came with no recipe. One bad file does not stop the
 * others. `device` gives `measurePicture(uri)` and `recognisePicture(picture, { onProgress })`.
 * `onProgress` gets `{ label, value, page? }`, and an aborted `signal` rejects.
 * @param {Sources} sources
 */
export async function readSources({ text = '', link, files = [], pictures = [] }, { signal, onProgress, ...device }) {
  const outcome = { findings: [], problems: [], pages: [], link: linksIn(link ?? '')[0] };
  const waiting = [...pictures];
  let paintedAt = 0;

  async function step(name, progressAt, work) {
    if (Date.now() - paintedAt > PAINT_EVERY_MS) {
      onProgress?.(progressAt(0));
      // A phone reads files without ever giving the screen a turn.
      await nextTurn();
      paintedAt = Date.now();
    }
    try {
      const options = { signal, onProgress: (share) => share < 1 && onProgress?.(progressAt(share)) };
      const { findings = [], problems = [], picture, link: found } = signal?.aborted ? {} : await work(options);
      if (outcome.findings.length + findings.length > MAX_RECIPES) throw refusal(PROBLEMS.tooManyRecipes);
      outcome.findings.push(...findings);
      outcome.problems.push(...problems);
      outcome.link = found ?? outcome.link;
      if (picture) waiting.push(picture);
    } catch ({ message, kind }) {
      outcome.problems.push({ name, message, kind });
    }
    if (signal?.aborted) throw Object.assign(new Error('Reading was cancelled.'), { name: 'AbortError' });
  }

  if (text.trim()) {
    const progressAt = (value) => ({ label: 'Reading the text…', value });
    await step(undefined, progressAt, (options) => readText(text, options));
  }
  for (const [at, file] of files.entries()) {
    const label = files.length > 1 ? `Reading file ${at + 1} of ${files.length}…` : 'Reading the file…';
    const progressAt = (share) => ({ label, value: (at + share) / files.length });
    await step(file.name, progressAt, (options) => readFile(file, { ...options, ...device }));
  }

  const pageNames = [];
  for (const [page, picture] of waiting.entries()) {
    const name = picture.fileName ?? (waiting.length > 1 ? `Picture ${page + 1}` : undefined);
    const label = waiting.length > 1 ? `Reading picture ${page + 1} of ${waiting.length}…` : 'Reading the picture…';
    const progressAt = (share) => ({ label, page, value: (page + share) / waiting.length });
    await step(name, progressAt, async (options) => {
      const message = page < MAX_PAGES ? refusePictures([picture]) : PROBLEMS.tooManyPictures.message;
      if (message) throw refusal({ message });
      outcome.pages.push(await device.recognisePicture(picture, options));
      pageNames.push(name);
      return {};
    });
  }
  if (outcome.pages.length > 0) {
    const progressAt = () => ({ label: 'Finding the recipes…', page: waiting.length - 1, value: 1 });
    await step(undefined, progressAt, () => readPages(outcome.pages, (at) => pageNames[at]));
  }

  const { findings } = outcome;
  if (findings.length === 0) return outcome;
  return {
    ...outcome,
    link: undefined,
    // The words that an app shares beside a picture or a file are seldom a recipe.
    problems: outcome.problems.filter(({ message }) => message !== PROBLEMS.noRecipeInText.message),
    findings: findings.map((finding) => (finding.fileName ? finding : withLink(finding, outcome.link))),
  };
}
