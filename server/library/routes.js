import { SIMULATIONS } from '../../core/recipe/simulations.js';
import { readerOf } from '../database/sqlite.js';
import { Refusal } from '../errors.js';
import { readCursor, toPage } from '../http/cursor.js';
import { route } from '../http/route.js';
import {
  UUID_PATTERN,
  cursorParam,
  described,
  entry,
  idParams,
  listOf,
  object,
  orNull,
  pageOf,
  text,
} from '../http/schemas.js';
import { STARTER_PALETTES } from '../starters/palettes.js';
import { findEntry, isPublic, maySeeUnlisted, noSuchEntry, presentEntry } from './entries.js';
import { searchListings } from './listings.js';

const MAX_TAGS_LISTED = 100;

const commaList = { ...text, maxLength: 400, pattern: '^[^\\u0000]*$' };
const splitList = (list = '') =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

const searchQuery = object(
  {},
  {
    query: described({ ...text, maxLength: 200 }, 'Beginnings of words in the name, maker, simulation or tags'),
    baseSim: described(commaList, 'Comma-separated; any of them'),
    tags: described(commaList, 'Comma-separated; all of them'),
    sort: described({ ...text, enum: ['newest', 'name', ''] }, 'Newest when empty'),
    creator: described({ ...text, pattern: `^(${UUID_PATTERN})?$` }, 'Only what is credited to this creator'),
    cursor: cursorParam,
  },
);

function simulationsIn(list) {
  const baseSims = splitList(list);
  const unknown = baseSims.find((name) => !SIMULATIONS.some(({ value }) => value === name));
  if (unknown) throw new Refusal(400, `"${unknown}" is not a film simulation.`, 'baseSim');
  return baseSims;
}

export async function libraryRoutes(app, { db, sessions }) {
  route(app, 'GET /recipes', {
    summary: 'Search the library',
    access: 'anyone',
    querystring: searchQuery,
    response: pageOf(entry),
    async handler({ query: { query = '', baseSim, tags, sort, creator, cursor } }) {
      const filters = { query, baseSims: simulationsIn(baseSim), tags: splitList(tags), creator };
      const rows = await searchListings(readerOf(db), {
        ...filters,
        sort: sort || 'newest',
        after: readCursor(cursor),
      });
      return toPage(rows, presentEntry);
    },
  });

  route(app, 'GET /recipes/:id', {
    summary: 'One entry; if it is not in the library, only for its creator and curators',
    access: 'anyone',
    params: idParams,
    response: entry,
    async handler(request, reply) {
      const row = await findEntry(db, request.params.id);
      if (!row) throw noSuchEntry();
      if (!isPublic(row) && !maySeeUnlisted(await sessions.identify(request), row)) throw noSuchEntry();
      reply.header('cache-control', 'no-store');
      return presentEntry(row);
    },
  });

  route(app, 'GET /tags', {
    summary: 'The most used tags',
    access: 'anyone',
    response: object({ items: listOf(text) }),
    async handler() {
      const tags = db.selectFrom('tags').select('name').orderBy('uses', 'desc').orderBy('name');
      return { items: (await tags.limit(MAX_TAGS_LISTED).execute()).map(({ name }) => name) };
    },
  });

  route(app, 'GET /starter-palettes', {
    summary: 'Ready-made sets of seven',
    access: 'anyone',
    response: object({
      items: listOf(object({ name: text, slots: described(listOf(orNull(entry)), 'C1 to C7; null if taken down') })),
    }),
    async handler() {
      const ids = STARTER_PALETTES.flatMap(({ slots }) => slots);
      const rows = await db.selectFrom('entries').selectAll().where('id', 'in', ids).execute();
      const listed = new Map(rows.filter(isPublic).map((row) => [row.id, presentEntry(row)]));
      const fill = ({ name, slots }) => ({ name, slots: slots.map((id) => listed.get(id) ?? null) });
      return { items: STARTER_PALETTES.map(fill) };
    },
  });
}
