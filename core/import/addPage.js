// A recipe that goes on in another picture, or in more text.
import { parseRecipeTexts } from '../recipe/index.js';
import { readPages } from './sources.js';

function continuation(finding, results, pages) {
  if (results.length !== 1)
    throw new Error('That starts another recipe, so it was not added. Save this one first, then scan the other.');
  const [{ values, ...result }] = results;
  const { name, sourceUrl } = finding.result.values;
  // These two may have come from outside the text: a file's name, a shared link.
  const carried = { ...(name && { name }), ...values, ...(sourceUrl && { sourceUrl }) };
  const guessed = values.name ? result.guessed : [...new Set([...result.guessed, ...finding.result.guessed])];
  return { result: { ...result, values: carried, guessed }, pages };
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
