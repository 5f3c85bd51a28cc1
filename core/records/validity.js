// Shapes, not limits: a stored record must still open after a form's rules have been tightened.
import { FIELD, SETTINGS } from '../recipe/fields.js';

export const PALETTE_POSITIONS = 7;

// "0b9c6f1e-52aa-4f0c-9d55-1c1f3f6d2a10"
const FILE_NAME_ID = /^[\w-]+$/;
// "/media/0b9c6f1e", but not "//example.com"
const SERVER_PATH = /^\/\w/;

const isText = (value) => typeof value === 'string';
const isTextList = (list) => Array.isArray(list) && list.every(isText);

export const hasFileNameId = ({ id }) => FILE_NAME_ID.test(id);

function typeCheckOf({ kind, options }) {
  if (kind === 'text') return isText;
  if (kind === 'number') return Number.isFinite;
  const values = new Set(options.map(({ value }) => value));
  return (value) => values.has(value);
}

const shapeOf = (field) => ({
  id: field.id,
  hasType: typeCheckOf(field),
  mayBeAbsent: Boolean(field.optional || field.applies),
});
const RECIPE_SHAPE = Object.values(FIELD).map(shapeOf);
const SETTINGS_SHAPE = SETTINGS.map(shapeOf);

const hasShape = (shape, values) =>
  shape.every(({ id, hasType, mayBeAbsent }) => ((values[id] ?? null) === null ? mayBeAbsent : hasType(values[id])));

export const isValidRecipe = (recipe) =>
  isTextList(recipe.tags) && isTextList(recipe.photoIds) && hasShape(RECIPE_SHAPE, recipe);

export const hasValidVersions = ({ versions }) =>
  versions.every(
    ({ savedAt, settings }) =>
      isText(savedAt) && Number.isFinite(Date.parse(savedAt)) && hasShape(SETTINGS_SHAPE, settings),
  );

export const isValidPalette = ({ name, slots }) =>
  isText(name) && Array.isArray(slots) && slots.length === PALETTE_POSITIONS;

export const photoPath = (id) => `photos/${id}.jpg`;

// Photos and backups also arrive by import and sync, and must not point at any other file or host.
export const isValidPhoto = ({ id, localUri, remoteUrl }) =>
  hasFileNameId({ id }) && (!localUri || localUri === photoPath(id)) && (!remoteUrl || SERVER_PATH.test(remoteUrl));

export const isValidBackup = ({ id, path, model, scope, slots, createdAt }) =>
  hasFileNameId({ id }) &&
  path === `backups/${id}.zlib` &&
  isText(model) &&
  ['full', 'slot'].includes(scope) &&
  Object.values(slots).every((recipe) => isText(recipe.name)) &&
  Number.isFinite(Date.parse(createdAt));
