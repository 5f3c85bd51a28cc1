// A recipe that goes on in another picture, or in more text.
import { parseRecipeTexts } from '../recipe/index.js';
import { readPages } from './sources.js';

function continuation({ result: before }, results, pages) {
  if (results.length !== 1)
    throw new Error('That starts another recipe, so it was not added. Save this one first, then scan the other.');
  const [after] = results;
  // What the second reading lacks is kept as it was: a name from a file, a shared link, a setting from a record's key.
  const kept = (ids) => ids.filter((id) => id in before.values && !(id in after.values));
  const lists = ['uncertain', 'clamped', 'guessed'].map((list) => [list, [...after[list], ...kept(before[list])]]);
  const values = { ...before.values, ...after.values };
  if (before.values.sourceUrl) values.sourceUrl = before.values.sourceUrl;
  const evidence = { ...before.evidence, ...after.evidence };
  return { result: { ...after, ...Object.fromEntries(lists), values, evidence }, pages };
}

/** `{ result, pages }` of a finding, read again with more recognised pages. Throws when they hold another recipe. */
export function withPages(finding, added) {
  const pages = [...finding.pages, ...added];
  return continuation(
    finding,
    readPages(pages).findings.map(({ result }) => result),
    pages,
  );
}

/** The same with more text. */
export const withText = (finding, text) =>
  continuation(finding, parseRecipeTexts(`${finding.result.source}\n${text}`), []);
