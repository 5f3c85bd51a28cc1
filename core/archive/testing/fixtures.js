import { strToU8, zipSync } from 'fflate';
import { storedPlan } from '../../light/testing/plans.js';
import { completeRecipe, settingsOf } from '../../recipe/index.js';
import { plainJpeg } from '../../recipe/photo/testing/camera-jpeg.js';
import { createLibrary } from './library.js';

const CREATED_AT = '2026-06-01T00:00:00.000Z';

export const picture = await plainJpeg();

export const recipe = (id, values) => ({
  ...completeRecipe({ name: id, ...values }),
  id,
  tags: [],
  photoIds: [],
  updatedAt: CREATED_AT,
  ...values,
});

export const photo = (id, recipeId) => ({
  id,
  recipeId,
  localUri: `photos/${id}.jpg`,
  remoteUrl: null,
  width: 96,
  height: 64,
});

const CAFE = recipe('a', {
  name: '夜 Café',
  photoIds: ['p'],
  tags: ['night'],
  notes: 'After rain.\nExpose for the signs.',
  sourceUrl: 'https://example.com/cafe',
  source: 'scratch',
  favourite: true,
});

/** One record or more of every exported kind. */
export const RECORDS = {
  recipe: [CAFE, recipe('b', { baseSim: 'velvia' })],
  palette: [{ id: 'w', name: 'Weekend', slots: ['a', null, 'b', null, null, null, 'a'] }],
  plan: [storedPlan({ paletteId: 'w', recipeIds: ['b'] })],
  history: [{ id: 'a', versions: [{ savedAt: CREATED_AT, settings: settingsOf({ shadow: 2 }) }] }],
  photo: [photo('p', 'a')],
  backup: [
    {
      id: 'k',
      demo: true,
      purpose: 'manual',
      path: 'backups/k.zlib',
      model: 'X-T50',
      scope: 'full',
      slots: {},
      createdAt: CREATED_AT,
    },
  ],
};
export const FILES = { 'photos/p.jpg': picture, 'backups/k.zlib': Buffer.of(1, 2, 3) };

export const { bytes: exported } = await (await createLibrary(RECORDS, FILES)).export();

/** An archive from another writer, with `changes` to its manifest. */
export function archiveWith(changes, files = FILES) {
  const manifest = { format: 'camera-film-recipe', version: 1, records: RECORDS, ...changes };
  return zipSync({ 'library.json': strToU8(JSON.stringify(manifest)), ...files });
}
