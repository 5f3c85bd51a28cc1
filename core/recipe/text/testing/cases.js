import { readFileSync } from 'node:fs';

export const readCases = (path) =>
  readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** Invented recipe texts in every layout and language, model-labelled: `{ id, style, text, expect, flagged, either? }`. */
export const WRITTEN_CASES = readCases(new URL('written.jsonl', import.meta.url));
