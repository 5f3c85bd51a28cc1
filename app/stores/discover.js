import { create } from 'zustand';
import { request, serverUrl } from '../data/api';
import { queryClient, typingPause } from '../data/queries';
import { prefetchImages } from '../device/imageCache';
import { createCollection } from './collection';

const CACHE_SIZE = 200;
const CACHE_ID = 'newest';
const CACHE_CHECK_MS = 60 * 60_000;

/** The start of the unfiltered listing, as the server last gave it. */
const useCache = createCollection('discover');
const NONE = [];

export const useCachedRecipes = () => useCache((state) => state.byId.get(CACHE_ID)?.recipes ?? NONE);

/** Every library recipe seen since start-up, by id. Null marks one that the server no longer has. */
export const useSeen = create(() => ({}));

/** A library entry in the shape that cards, the detail screen and sending share with Mine. */
export function recipeOfEntry({ id, recipe, photos, ...listing }) {
  return { ...recipe, id, listing, photos: photos.map(({ url, ...photo }) => ({ ...photo, remoteUrl: url })) };
}

// The cache only saves a wait, so a failure to store it is not the user's concern.
const reviseCache = (revise) =>
  useCache
    .update(CACHE_ID, (cache) => ({ id: CACHE_ID, recipes: revise(cache?.recipes ?? []).slice(0, CACHE_SIZE) }))
    .catch(() => {});

const remember = (recipes) => useSeen.setState(Object.fromEntries(recipes.map((recipe) => [recipe.id, recipe])));

/** A page replaces the stretch that it covers, so that what was taken down leaves. What lies beyond it stays. */
function withPage(cached, { recipes, cursor, offset }) {
  const ids = new Set(recipes.map(({ id }) => id));
  const lastCovered = cached.findLastIndex(({ id }) => ids.has(id));
  const before = cached.slice(0, offset).filter(({ id }) => !ids.has(id));
  const beyond = cursor ? cached.slice(Math.max(offset, lastCovered + 1)) : [];
  return [...before, ...recipes, ...beyond];
}

const isUnfiltered = (filter) => !Object.values(filter).some(Boolean);

async function fetchPage(filter, { after, offset }) {
  const { items, cursor } = await request('/recipes', { query: { ...filter, cursor: after } });
  const page = { recipes: items.map(recipeOfEntry), cursor, offset };
  remember(page.recipes);
  if (isUnfiltered(filter) && offset < CACHE_SIZE) reviseCache((cached) => withPage(cached, page));
  return page;
}

const PAGING = {
  initialPageParam: { after: null, offset: 0 },
  getNextPageParam: ({ recipes, cursor, offset }) => cursor && { after: cursor, offset: offset + recipes.length },
};

let cacheCheckedAt = 0;

/** Reads again the cached pages beyond the first, which nobody may scroll to, so that they stay true. */
function checkCache(firstPage) {
  const pages = Math.ceil((useCache.get(CACHE_ID)?.recipes.length ?? 0) / firstPage.recipes.length);
  if (!firstPage.cursor || pages < 2 || Date.now() - cacheCheckedAt < CACHE_CHECK_MS) return;
  cacheCheckedAt = Date.now();
  queryClient.prefetchInfiniteQuery({
    ...PAGING,
    queryKey: ['cachedPages'],
    queryFn: ({ pageParam }) => fetchPage({}, pageParam),
    initialPageParam: PAGING.getNextPageParam(firstPage),
    pages: pages - 1,
  });
}

/** A quick scroll draws few of the cards that it passes, so the covers of this page and the one before are fetched. */
function prefetchCovers({ recipes, offset }) {
  const passed = useCache.get(CACHE_ID)?.recipes.slice(Math.max(0, offset - recipes.length), offset) ?? [];
  prefetchImages([...passed, ...recipes].flatMap(({ photos: [cover] }) => (cover ? serverUrl(cover.thumbUrl) : [])));
}

const hasFailed = (query) => query.state.status === 'error';

/** The library in pages of `{ recipes }`. `filter` holds the query parameters of `GET /recipes`. */
export const listingQuery = (filter) => ({
  ...PAGING,
  queryKey: ['listing', filter],
  async queryFn({ pageParam, signal }) {
    if (filter.query && !pageParam.after) await typingPause(signal);
    const page = await fetchPage(filter, pageParam);
    if (isUnfiltered(filter) && page.offset === 0) checkCache(page);
    else if (isUnfiltered(filter) && page.offset < CACHE_SIZE) prefetchCovers(page);
    return page;
  },
  // A list that is being read does not change by itself.
  refetchOnWindowFocus: hasFailed,
  refetchOnReconnect: hasFailed,
});

/** Loads a listing again from its first page; with no `filter`, every open one. */
export function reloadListing(filter) {
  const listings = { queryKey: filter ? ['listing', filter] : ['listing'], exact: Boolean(filter) };
  const firstPageOf = ({ pages, pageParams }) => ({ pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) });
  queryClient.setQueriesData(listings, (data) => data && firstPageOf(data));
  return queryClient.refetchQueries(listings);
}

export function forgetLibraryRecipe(id) {
  useSeen.setState({ [id]: null });
  return reviseCache((cached) => cached.filter((recipe) => recipe.id !== id));
}

/** Brings one recipe in `useSeen` up to date. */
export const libraryRecipeQuery = (id) => ({
  queryKey: ['libraryRecipe', id],
  async queryFn() {
    try {
      remember([recipeOfEntry(await request(`/recipes/${encodeURIComponent(id)}`))]);
    } catch (error) {
      if (!['missing', 'refused'].includes(error.kind) || error.status === 429) throw error;
      await forgetLibraryRecipe(id);
    }
    return null;
  },
});

export const tagsQuery = { queryKey: ['tags'], queryFn: async () => (await request('/tags')).items };
