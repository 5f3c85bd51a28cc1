import { readFileSync } from 'node:fs';

export const readCases = (path) =>
  readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** Invented recipe texts in every layout and language, model-labelled: `{ id, style, text, expect, flagged, either? }`. */
export const WRITTEN_CASES = readCases(new URL('written.jsonl', import.meta.url));

/** Invented texts of kinds that are easily misread, model-labelled: `{ kind, text, expect: [values] }`. A null must be absent. */
export const HARD_CASES = readCases(new URL('hard.jsonl', import.meta.url));
