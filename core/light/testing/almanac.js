import { readFileSync } from 'node:fs';

/** Sun times computed with PyEphem, in UTC; `usno` holds the US Naval Observatory's where they were compared. */
export const ALMANAC = readFileSync(new URL('almanac.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
