// What becomes of a render: kept in the app, exported, or made one of its recipe's photos.
import { MAX_PHOTOS, diff } from '../../core/recipe/model';
import { sweepFile } from '../../core/records';
import { database, storing } from '../data/records';
import { fileUri } from '../device/files';
import { keepFile } from '../device/keepFile';
import { shrinkPicture } from '../device/pictures';
import { shareFile } from '../device/sharing';
import { createCollection } from './collection';
import { usePhotos } from './photos';
import { keepInMine, saveRecipe } from './recipes';

export const renderPath = ({ id }) => `renders/${id}.jpg`;

/** `{ id, recipeName, rawName, fileName, demo, createdAt }` */
export const useKeptRenders = createCollection('render');

export async function keepRender({ id, recipe, file, rawName, demo }) {
  await storing(() => keepFile(file, renderPath({ id })));
  const createdAt = new Date().toISOString();
  await useKeptRenders.save({ id, recipeName: recipe.name, rawName, fileName: file.name, demo, createdAt });
}

export async function deleteKeptRender(kept) {
  await useKeptRenders.remove(kept.id);
  await sweepFile(database, renderPath(kept));
}

export const exportRender = async ({ file }) => shareFile(file);

export async function exportKeptRender(kept) {
  const uri = await fileUri(renderPath(kept));
  if (!uri) throw new Error('That picture’s file is gone. Render it again.');
  await shareFile({ uri, name: kept.fileName });
}

export async function attachRender({ recipe, file, demo }) {
  const mine = await keepInMine(recipe);
  if (diff(mine, recipe).length > 0) throw new Error(`${mine.name} has changed since this render. Render it again.`);
  const photos = mine.photoIds.map(usePhotos.get).filter(Boolean);
  if (photos.length >= MAX_PHOTOS)
    throw new Error(`${mine.name} already has ${MAX_PHOTOS} photos. Remove one in its editor first.`);
  // The demo camera's drawing must never pass for a sample of the recipe.
  const photo = { ...(await shrinkPicture(file.uri)), illustration: demo };
  await saveRecipe(mine, { opened: { ...mine, photoIds: photos.map(({ id }) => id) }, photos: [...photos, photo] });
}
