import { STARTER_MAKER } from '../../core/account/index.js';
import { lookKey } from '../../core/recipe/diff.js';
import { completeRecipe } from '../../core/recipe/fields.js';
import { listEntries, lockLibrary } from '../library/listings.js';
import { presentPhoto } from '../media/addresses.js';
import { STARTERS } from './catalogue.js';

function entryRow({ id, recipe, photo }) {
  const credit = { photographer: photo.photographer, licence: photo.licence };
  return {
    id,
    anonymous: false,
    status: 'starter',
    recipe: JSON.stringify({ ...completeRecipe({ ...recipe, maker: STARTER_MAKER }), tags: recipe.tags }),
    photos: JSON.stringify([{ ...presentPhoto(photo), illustration: true, credit }]),
    lookKey: lookKey(recipe),
    publishedAt: new Date(),
  };
}

const mediaRow = ({ id: entryId, photo: { id, file, width, height } }) => ({
  id,
  purpose: 'entry',
  entryId,
  bundledName: file,
  width,
  height,
  bytes: 0,
});

/** Adds the starters that the database has never held, so one that was taken down stays down. */
export const seedStarters = (db) =>
  db.transaction().execute(async (trx) => {
    await lockLibrary(trx);
    const added = await trx
      .insertInto('entries')
      .values(STARTERS.toReversed().map(entryRow))
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .execute();
    if (added.length === 0) return;
    const starters = STARTERS.filter(({ id }) => added.some((row) => row.id === id));
    await trx.insertInto('media').values(starters.map(mediaRow)).execute();
    await listEntries(trx, added);
  });
