import { sql } from 'kysely';

// PostgreSQL refuses a term of over 2 KB, which a few ligatures can unfold to.
const shorten = (term) => [...term].slice(0, 200).join('');
const quote = (term) => `'${shorten(term).replace(/['\\]/g, '$&$&')}'`;
const tagTerm = (tag) => quote(`#${tag}`);
const simulationTerm = (baseSim) => quote(`@${baseSim}`);

export const termsColumn = ({ words, tags, baseSims }) =>
  [...words.map(quote), ...tags.map(tagTerm), ...baseSims.map(simulationTerm)].join(' ');

export async function termsCondition({ words, tags, baseSims }) {
  const required = [...words.map((word) => `${quote(word)}:*`), ...tags.map(tagTerm)];
  if (baseSims.length > 0) required.push(`(${baseSims.map(simulationTerm).join(' | ')})`);
  return sql`terms @@ ${required.join(' & ')}::tsquery`;
}
