// What the archive knows about each kind of record. Any other kind travels as it is.
import { FIELD, FIELDS, completeRecipe, stripMetadata } from '../recipe/index.js';

const without = (record, keys) => Object.entries(record).filter(([key]) => !keys.includes(key));

const isText = (value) => typeof value === 'string';
const isTextOrAbsent = (value) => isText(value ?? '');
// The app gives these to pictures from its own server. From a file they could point it at any host.
const lacksAddresses = (record) => ['photos', 'listing', 'uri', 'thumbUrl', 'headers'].every((key) => !(key in record));

const PLAIN = {
  /** What a record from a stranger must meet, beyond its collection's own check. */
  accepts: () => true,
  /** Equal for two records when one is a duplicate of the other. */
  contentOf: (record) =>
    without(record, ['id', 'ownerId', 'createdAt', 'updatedAt']).sort(([a], [b]) => (a < b ? -1 : 1)),
  /** The record, pointing at the ids that `idOf(kind, id)` says the others have in this library. */
  relink: (record) => record,
};

const KINDS = {
  recipe: {
    accepts: (recipe) =>
      lacksAddresses(recipe) &&
      recipe.photoIds.every(isText) &&
      [recipe.createdAt, recipe.libraryId].every(isTextOrAbsent),
    contentOf(record) {
      const recipe = completeRecipe(record);
      return FIELDS.map(({ id }) => recipe[id]);
    },
  },
  photo: {
    accepts: (photo) => lacksAddresses(photo) && Object.values(photo.credit ?? {}).every(isTextOrAbsent),
    contentOf: ({ id }) => id,
    relink: (photo, idOf) => ({ ...photo, recipeId: idOf('recipe', photo.recipeId) }),
    file: { pathOf: ({ localUri }) => localUri, clean: stripMetadata },
  },
  palette: {
    accepts: ({ name, slots }) => [...name].length <= FIELD.name.maxLength && slots.every(isTextOrAbsent),
    relink: (palette, idOf) => ({ ...palette, slots: palette.slots.map((id) => idOf('recipe', id)) }),
  },
  plan: {
    relink: (plan, idOf) => ({
      ...plan,
      paletteId: idOf('palette', plan.paletteId),
      recipeIds: [...new Set(plan.recipeIds.map((id) => idOf('recipe', id)))],
    }),
  },
  backup: {
    accepts: ({ firmware, serial }) => [firmware, serial].every(isTextOrAbsent),
    contentOf: ({ id }) => id,
    // One that was saved before a send on another phone must not become this phone's "undo".
    relink: (backup) => ({ ...backup, purpose: 'manual' }),
    file: { pathOf: ({ path }) => path, clean: (bytes) => bytes },
  },
};

const ORDER = Object.keys(KINDS);

export const rulesOf = (kind) => ({ ...PLAIN, ...KINDS[kind] });

/** Each kind after those that it points at. */
export const inLinkOrder = (kinds) => [...new Set([...ORDER.filter((kind) => kinds.includes(kind)), ...kinds])];

/** The files that belong to `{ kind: [record] }`, as `{ kind, record, path, clean }`. */
export const filesOf = (records) =>
  Object.entries(records).flatMap(([kind, list]) => {
    const { file } = rulesOf(kind);
    const all = file ? list.map((record) => ({ kind, record, path: file.pathOf(record), clean: file.clean })) : [];
    return all.filter(({ path }) => path);
  });

/** The records without those in `lost`, a list from `filesOf`, and with no recipe left pointing at a lost photo. */
export function withoutLost(records, lost) {
  const gone = new Set(lost.map(({ record }) => record));
  const photoIds = new Set(lost.flatMap(({ kind, record }) => (kind === 'photo' ? record.id : [])));
  const trim = (recipe) => ({ ...recipe, photoIds: recipe.photoIds.filter((id) => !photoIds.has(id)) });
  const keep = (kind, list) => (kind === 'recipe' ? list.map(trim) : list.filter((record) => !gone.has(record)));
  return Object.fromEntries(Object.entries(records).map(([kind, list]) => [kind, keep(kind, list)]));
}

export const countRecords = (records) => Object.values(records).reduce((sum, list) => sum + list.length, 0);
