import { sql } from 'kysely';
import { foldText, searchTextOf, searchWords } from '../../core/recipe/search.js';
import { byEngine } from '../database/engines.js';
import { PAGE_SIZE } from '../http/cursor.js';
import { termsColumn, termsCondition } from './terms/index.js';

/** The row that makes an entry findable in Discover. */
export function listingOf(db, { id, recipe, creatorId, anonymous }) {
  const terms = { words: searchTextOf(recipe).split(' '), tags: recipe.tags.map(foldText), baseSims: [recipe.baseSim] };
  return {
    entryId: id,
    creditedId: anonymous ? null : creatorId,
    sortName: foldText(recipe.name),
    terms: termsColumn(db, terms),
  };
}

/**
 * Makes the changes to Discover and to the queue take turns, until the transaction ends. Take it before any row lock.
 * SQLite's transactions take turns anyway.
 */
export const lockLibrary = async (trx) =>
  byEngine(trx, { postgres: sql`select pg_advisory_xact_lock(1)`, sqlite: null })?.execute(trx);

async function countTags(trx, entries, change) {
  const changes = new Map();
  for (const name of entries.flatMap((entry) => entry.recipe.tags))
    changes.set(name, (changes.get(name) ?? 0) + change);
  for (const [name, uses] of changes) {
    await sql`
      insert into tags values (${name}, ${uses})
      on conflict (name) do update set uses = tags.uses + excluded.uses`.execute(trx);
  }
  if (change < 0) await trx.deleteFrom('tags').where('uses', '<=', 0).execute();
}

/** Puts entries in Discover, the last one newest. */
export async function listEntries(trx, entries) {
  await trx
    .insertInto('listings')
    .values(entries.map((entry) => listingOf(trx, entry)))
    .execute();
  await countTags(trx, entries, 1);
}

/** Takes out of Discover the entries with these columns, such as `{ id }` or `{ creatorId }`. */
export async function unlistEntries(trx, columns) {
  const chosen = trx.selectFrom('entries').where((eb) => eb.and(columns));
  const listed = await chosen.innerJoin('listings', 'entryId', 'id').select('recipe').execute();
  await trx.deleteFrom('listings').where('entryId', 'in', chosen.select('id')).execute();
  await countTags(trx, listed, -1);
}

const ORDERS = {
  newest: { by: sql`position desc`, after: ({ position }) => sql`position < ${position}` },
  name: {
    by: sql`sort_name, position`,
    after: ({ position, name }) => sql`(sort_name, position) > (${name}, ${position})`,
  },
};

/** One page of Discover and one row more. Paging is by key, so a deep page costs what the first does. */
export async function searchListings(db, { query, baseSims, tags, sort, creator, after }) {
  const terms = { words: [...new Set(searchWords(query))], tags: tags.map(foldText), baseSims };
  const hasTerms = Object.values(terms).some((list) => list.length > 0);
  const order = ORDERS[sort];
  const newest = sort === 'newest' && !creator && { count: PAGE_SIZE + 1, before: after?.position };
  const conditions = [
    sql`true`,
    hasTerms && (await termsCondition(db, terms, newest)),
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
