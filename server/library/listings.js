import { sql } from 'kysely';
import { foldText, searchTextOf, searchWords } from '../../core/recipe/index.js';
import { PAGE_SIZE } from '../http/cursor.js';

// Words, tags and the simulation share one index. No word can begin with either mark.
const tagTerm = (tag) => `#${foldText(tag)}`;
const simulationTerm = (baseSim) => `@${baseSim}`;
// PostgreSQL refuses a term of over 2 KB, which a few ligatures can unfold to.
const shorten = (term) => [...term].slice(0, 200).join('');
const quote = (term) => `'${shorten(term).replace(/['\\]/g, '$&$&')}'`;

/** The row that makes an entry findable in Discover. */
export function listingOf({ id, recipe, creatorId, anonymous }) {
  const terms = [...searchTextOf(recipe).split(' '), ...recipe.tags.map(tagTerm), simulationTerm(recipe.baseSim)];
  return {
    entryId: id,
    creditedId: anonymous ? null : creatorId,
    sortName: foldText(recipe.name),
    terms: terms.map(quote).join(' '),
  };
}

/** Makes the changes to Discover take turns, until the transaction ends. Take it before any row lock. */
export const lockLibrary = (trx) => sql`select pg_advisory_xact_lock(1)`.execute(trx);

async function countTags(trx, entries, change) {
  const names = entries.flatMap((entry) => entry.recipe.tags);
  await sql`
    insert into tags select name, count(*) * ${change}::integer from unnest(${names}::text[]) as name group by name
    on conflict (name) do update set uses = tags.uses + excluded.uses`.execute(trx);
  await trx.deleteFrom('tags').where('uses', '<=', 0).execute();
}

/** Puts entries in Discover, the last one newest. */
export async function listEntries(trx, entries) {
  await trx.insertInto('listings').values(entries.map(listingOf)).execute();
  await countTags(trx, entries, 1);
}

/** Takes out of Discover those of the entries that are in it. */
export async function unlistEntries(trx, ids) {
  const { rows } = await sql`
    delete from listings using entries where entries.id = entry_id and entry_id = any(${ids}::uuid[])
    returning recipe`.execute(trx);
  await countTags(trx, rows, -1);
}

function termsQuery({ query, baseSims, tags }) {
  const anySimulation = baseSims.map(simulationTerm).map(quote).join(' | ');
  return [
    ...[...new Set(searchWords(query))].map((word) => `${quote(word)}:*`),
    ...tags.map(tagTerm).map(quote),
    ...(anySimulation ? [`(${anySimulation})`] : []),
  ].join(' & ');
}

const ORDERS = {
  newest: { by: sql`position desc`, after: ({ position }) => sql`position < ${position}` },
  name: {
    by: sql`sort_name, position`,
    after: ({ position, name }) => sql`(sort_name, position) > (${name}, ${position})`,
  },
};

/** One page of Discover and one row more. Paging is by key, so a deep page costs what the first does. */
export async function searchListings(db, { sort, creator, after, ...filters }) {
  const terms = termsQuery(filters);
  const order = ORDERS[sort];
  const conditions = [
    sql`true`,
    terms && sql`terms @@ ${terms}::tsquery`,
    creator && sql`credited_id = ${creator}`,
    after && order.after(after),
  ].filter(Boolean);
  const { rows } = await sql`
    select position, sort_name, id, recipe, photos, creator_id, anonymous, status, reject_reason, published_at
    from (
      select position, sort_name, entry_id from listings where ${sql.join(conditions, sql` and `)}
      order by ${order.by} limit ${sql.lit(PAGE_SIZE + 1)}
    ) as page join entries on id = entry_id order by ${order.by}`.execute(db);
  return rows;
}
