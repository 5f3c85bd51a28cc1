import { readFileSync } from 'node:fs';

/** `{ id, recipe, photo }` for each starter, in the order that Discover shows them. Saved copies hold these ids. */
export const STARTERS = JSON.parse(readFileSync(new URL('starters.json', import.meta.url), 'utf8'));
