import { format } from 'date-fns/format';
import { nextTurn } from '../../core/nextTurn';
import { exportLibrary, exportSharedRecipe, prepareImport } from '../../core/archive';
import { listedBackups } from '../../core/camera';
import { newId } from '../data/ids';
import { database } from '../data/records';
import { requestPersistence } from '../data/storage';
import { createSink } from '../device/scratchFiles';
import { shareFile } from '../device/sharing';
import { downloadPhotos } from './photos';

const PAINT_EVERY_MS = 100;

/** Storage can answer without ever giving the screen a turn, so progress makes room for one now and then. */
function painting(onProgress) {
  let paintedAt = 0;
  return async (fraction) => {
    if (Date.now() - paintedAt < PAINT_EVERY_MS) return;
    onProgress?.(fraction);
    await nextTurn();
    paintedAt = Date.now();
  };
}

/** Fetches the photos of `recipes` that are only on the server, then shares what `writeArchive(write)` writes. */
async function shareArchive(name, recipes, writeArchive) {
  await downloadPhotos({ ids: new Set(recipes.flatMap(({ photoIds }) => photoIds)) });
  const sink = createSink(newId(), `${name}.zip`);
  const leftOut = await writeArchive(sink.write);
  await shareFile(sink.finish());
  return leftOut;
}

/** Resolves to what was left out: the `LeftOut` list of core/archive/write.js. */
export async function exportEverything({ withBackups, onProgress }) {
  if (withBackups) await database.requireLoaded(['backup']);
  const { recipe, backup } = database.collections;
  const backups = withBackups ? listedBackups(backup.all()) : undefined;
  return shareArchive(`camera-film-recipe-${format(new Date(), 'yyyy-MM-dd')}`, recipe.all(), (write) =>
    exportLibrary(database, { backups, write, onProgress: painting(onProgress) }),
  );
}

/** The same for one recipe, to give to someone else. */
export const exportRecipe = (recipe, fileName) =>
  shareArchive(fileName, [recipe], (write) => exportSharedRecipe(database, recipe, { write }));

/** Changes nothing. Resolves to the `summary` to show, and to `run(onProgress)`, which imports and resolves to another. */
export async function previewImport(file) {
  const { summary, run } = await prepareImport(database, file);
  return {
    summary,
    async run(onProgress) {
      const outcome = await run(painting(onProgress));
      requestPersistence();
      downloadPhotos();
      return outcome;
    },
  };
}
