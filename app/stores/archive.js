import { format } from 'date-fns/format';
import { importArchive, openArchive, planImport, writeArchive } from '../../core/archive';
import { listedBackups } from '../../core/camera';
import { isValidRecord } from '../../core/records';
import { newId } from '../data/ids';
import { database } from '../data/records';
import { readFile } from '../device/files';
import { createSink } from '../device/scratchFiles';
import { shareFile } from '../device/sharing';
import { jobStorage, useBackups } from './backups';
import { usePhotos } from './photos';

const PAINT_EVERY_MS = 100;

const personalShelves = () => ['recipe', 'palette', 'plan', 'photo'].map((kind) => database.collections[kind]);
const byKind = (shelves, valueOf) => Object.fromEntries(shelves.map((shelf) => [shelf.kind, valueOf(shelf)]));
const importTarget = () => ({
  shelves: byKind([...personalShelves(), useBackups], (shelf) => ({
    ...shelf,
    isWhole: (record) => isValidRecord(shelf.kind, record),
  })),
  newId,
});

/** Storage can answer without ever giving the screen a turn, so progress makes room for one now and then. */
function painting(onProgress) {
  let paintedAt = 0;
  return async (fraction) => {
    if (Date.now() - paintedAt < PAINT_EVERY_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    paintedAt = Date.now();
  };
}

function requireReadable(shelves) {
  if (shelves.some((shelf) => shelf.getState().status !== 'ready')) {
    throw new Error('This device’s storage could not be read. Reopen the app and try again.');
  }
}

async function shareArchive(name, records, onProgress) {
  const sink = createSink(newId(), `${name}.zip`);
  const { lost } = await writeArchive({ records, readFile, write: sink.write, onProgress: painting(onProgress) });
  await shareFile(sink.finish());
  return { lost };
}

/** Resolves to `lost`, the number of photos and backups whose files could not be read. */
export async function exportEverything({ withBackups, onProgress }) {
  requireReadable([...personalShelves(), ...(withBackups ? [useBackups] : [])]);
  const records = byKind(personalShelves(), (shelf) => shelf.all());
  if (withBackups) records.backup = listedBackups(useBackups.all());
  return shareArchive(`camera-film-recipe-${format(new Date(), 'yyyy-MM-dd')}`, records, onProgress);
}

export const exportRecipe = (recipe, fileName) =>
  shareArchive(fileName, { recipe: [recipe], photo: recipe.photoIds.flatMap((id) => usePhotos.get(id) ?? []) });

/** Changes nothing. Resolves to the `plan` to show, and to `run(onProgress)`, which carries it out. */
export async function previewImport(file) {
  const target = importTarget();
  requireReadable(Object.values(target.shelves));
  const archive = await openArchive(file);
  return {
    plan: planImport(archive, target),
    run: (onProgress) => importArchive(archive, { ...target, ...jobStorage.files, onProgress: painting(onProgress) }),
  };
}
