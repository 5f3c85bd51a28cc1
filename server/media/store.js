import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { Refusal } from '../errors.js';
import { mediaIdsIn } from './addresses.js';
import { createMediaFiles } from './files.js';

const idsOf = (rows) => rows.map(({ id }) => id);

/** The start of a query that gives photos up; add its `where`. `purge` then deletes their files. */
export const discardMedia = (db) =>
  db.updateTable('media').set({ purpose: 'discarded', ownerId: null, entryId: null, digest: null });

/** Puts drafts to use. */
export async function adoptMedia(trx, drafts, columns) {
  if (drafts.length > 0) await trx.updateTable('media').set(columns).where('id', 'in', idsOf(drafts)).execute();
}

/** Photos as rows and files. A row comes before its files and goes after them, so a crash strands no file. */
export function createMediaStore(db, dataDir) {
  const files = createMediaFiles(dataDir);

  async function purge() {
    const discarded = db.selectFrom('media').select('id').where('purpose', '=', sql.lit('discarded'));
    for (const row of await discarded.execute()) {
      await files.remove(row);
      await db.deleteFrom('media').where('id', '=', row.id).execute();
    }
  }

  /** Stores photos as drafts and runs `work` with their rows. Those that it does not adopt are deleted. */
  async function withDrafts(photos, work) {
    const drafts = photos.map(({ full, thumb, width, height }) => ({
      id: randomUUID(),
      purpose: 'draft',
      width,
      height,
      bytes: full.length + thumb.length,
    }));
    try {
      for (const [index, draft] of drafts.entries()) {
        await db.insertInto('media').values(draft).execute();
        await files.write(draft, photos[index]);
      }
      return await work(drafts);
    } finally {
      for (const { id } of drafts) await discardMedia(db).where('id', '=', id).where('purpose', '=', 'draft').execute();
      await purge();
    }
  }

  /** What is made public is a copy with a new address, so that no address ties it to its owner or to another use. */
  async function withCopies(rows, work) {
    const load = async (row) => ({
      ...row,
      full: await files.read(row, 'full'),
      thumb: await files.read(row, 'thumb'),
    });
    return withDrafts(await Promise.all(rows.map(load)), work);
  }

  /** The owner's uploads at these addresses, in order. `field` is the input to blame for any other address. */
  function findUploads(ownerId, urls, field) {
    const uploads = db.selectFrom('media').selectAll().where('ownerId', '=', ownerId).where('purpose', '=', 'upload');
    const notUploaded = () => new Refusal(400, 'That photo is not one of your uploads. Upload it again.', field);
    async function find(url) {
      const row = await uploads.where('id', '=', mediaIdsIn(url)[0] ?? null).executeTakeFirstOrThrow(notUploaded);
      if (await files.exist(row)) return row;
      throw new Refusal(400, 'The server has lost that photo. Upload it again.', field);
    }
    return Promise.all(urls.map(find));
  }

  const oneAtATime = pLimit(1);

  /** Writes a photo's files again if either is lost. `makeImages` is called only then. */
  async function restore(row, makeImages) {
    if (await files.exist(row)) return;
    const images = await makeImages();
    await oneAtATime(() => files.write(row, images));
  }

  return { read: files.read, exist: files.exist, restore, purge, withDrafts, withCopies, findUploads };
}
