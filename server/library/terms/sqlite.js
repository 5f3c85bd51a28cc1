import { sql } from 'kysely';

// Up to this many matches are quicker to sort than to come across by reading the listings in order.
const FEW_MATCHES = 500;

// A tag may hold spaces and punctuation, at which the index would split it.
const tagTerm = (tag) => `#${Buffer.from(tag).toString('hex')}`;
const simulationTerm = (baseSim) => `@${baseSim}`;

/** With a space on both sides of every term, so that `instr` finds a term or its beginning. */
export const termsColumn = ({ words, tags, baseSims }) =>
  ` ${[...words, ...tags.map(tagTerm), ...baseSims.map(simulationTerm)].join(' ')} `;

function indexQuery({ words, tags, baseSims }) {
  const required = [...words.map((word) => `"${word}"*`), ...tags.map((tag) => `"${tagTerm(tag)}"`)];
  if (baseSims.length > 0) required.push(`(${baseSims.map((name) => `"${simulationTerm(name)}"`).join(' OR ')})`);
  return required.join(' AND ');
}

function rowTest({ words, tags, baseSims }) {
  const contains = (text) => sql`instr(terms, ${text}) > 0`;
  const hasTerm = (term) => contains(` ${term} `);
  const required = [...words.map((word) => contains(` ${word}`)), ...tags.map(tagTerm).map(hasTerm)];
  if (baseSims.length > 0) required.push(sql`(${sql.join(baseSims.map(simulationTerm).map(hasTerm), sql` or `)})`);
  return sql.join(required, sql` and `);
}

// The index is in order of position, so it gives the newest at once, however many match.
const amongNewest = (terms, { count, before = Number.MAX_SAFE_INTEGER }) => sql`position in (
  select rowid from listing_terms where listing_terms match ${indexQuery(terms)} and rowid < cast(${before} as integer)
  order by rowid desc limit ${sql.lit(count)}
)`;

export async function termsCondition(terms, db, newest) {
  if (newest) return amongNewest(terms, newest);
  // SQLite's planner cannot tell a rare term from a common one, so the index is asked first.
  const { rows } = await sql`
    select count(*) as count, json_group_array(rowid) as positions from (
      select rowid from listing_terms where listing_terms match ${indexQuery(terms)} limit ${sql.lit(FEW_MATCHES + 1)}
    )`.execute(db);
  const [{ count, positions }] = rows;
  return count <= FEW_MATCHES ? sql`position in (select value from json_each(${positions}))` : rowTest(terms);
}
