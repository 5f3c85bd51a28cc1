import { validateCredit } from '../../core/account/index.js';
import { Refusal } from '../errors.js';
import { findEntry, isPublic } from '../library/entries.js';

const UNCLAIMED = ['rejected', 'withdrawn'];

/** Refuses a recipe that was saved from someone else's entry, or that names another maker. */
export async function refuseCopy(db, account, recipe) {
  const origin = recipe.libraryId && (await findEntry(db, recipe.libraryId));
  if (origin && origin.creatorId !== account.id) {
    const message = "This is a copy of someone else's library recipe, and you can publish only your own.";
    throw new Refusal(409, message, 'recipe.libraryId');
  }
  // A copy of one's own entry may say "Anonymous", or a former name.
  const { maker } = origin ? {} : validateCredit(recipe, account.displayName);
  if (maker) throw new Refusal(409, maker, 'recipe.maker');
}

/** Refuses settings that another entry already has. What others have pending is not shown: approval checks again. */
export async function refuseKnownLook(db, { id, creatorId, lookKey }) {
  const sameLook = db.selectFrom('entries').selectAll().where('lookKey', '=', lookKey).where('id', '!=', id);
  for (const other of await sameLook.where('status', 'not in', UNCLAIMED).execute()) {
    const own = other.creatorId === creatorId;
    if (isPublic(other)) {
      throw new Refusal(409, `The library already has these exact settings, as "${other.recipe.name}".`, 'recipe');
    }
    if (own && other.status === 'pending') {
      throw new Refusal(
        409,
        `These exact settings are already waiting for review, as "${other.recipe.name}".`,
        'recipe',
      );
    }
    if (!own && other.status === 'takenDown' && other.publishedAt) {
      throw new Refusal(409, "These exact settings are someone else's, and were removed from the library.", 'recipe');
    }
  }
}
