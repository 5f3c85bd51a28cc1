import { KINDS, markId } from '../records/index.js';
import { MAIN_KINDS, SYNCED_KINDS, findPending, marksOf, wantedOnServer } from './outgoing.js';
import { isOnServer } from './photos.js';

/**
 * @typedef {object} Waiting Something that is not on both sides.
 * @property {string} kind
 * @property {string} id
 * @property {string} [name] Its own name, or that of the recipe that it belongs to.
 * @property {'unsent' | 'failed' | 'unopened' | 'absent'} reason It changed just now; moving it failed; it cannot be opened
 *   here; or it is a photo that neither this device nor the server has.
 * @property {string} [message] Why it failed.
 */

function nameOf({ database }, kind, record) {
  const { nameField, recipeIdOf } = KINDS[kind];
  if (!record) return undefined;
  const name = recipeIdOf ? database.collections.recipe.get(recipeIdOf(record))?.name : record[nameField];
  return typeof name === 'string' ? name : undefined;
}

function failureOr(context, reason, kind, id) {
  const message = context.failures.get(markId(kind, id));
  return message ? { reason: 'failed', message } : { reason };
}

function unsentRecords(context, kind) {
  const wanted = KINDS[kind].attached && wantedOnServer(context, kind);
  return findPending(context, kind)
    .filter(({ id }) => MAIN_KINDS.includes(kind) || wanted.has(id))
    .map(({ id }) => {
      const name = nameOf(context, kind, context.database.collections[kind].get(id));
      return { kind, id, name, ...failureOr(context, 'unsent', kind, id) };
    });
}

function unopenedRecords(context, kind) {
  const collection = context.database.collections[kind];
  const held = marksOf(context, kind).filter(({ mark }) => mark.held);
  const unreadable = collection.getState().problems.filter(({ id }) => !collection.isReadable(id));
  const names = new Map([...unreadable, ...held].map(({ id, mark }) => [id, nameOf(context, kind, mark?.held.data)]));
  return [...names].map(([id, name]) => ({ kind, id, name, reason: 'unopened' }));
}

function waitingPhotos(context) {
  const { recipe: recipes, photo: photos } = context.database.collections;
  const waiting = new Map();
  for (const { name, photoIds } of recipes.all()) {
    for (const id of photoIds) {
      const sides = [Boolean(photos.get(id)?.localUri), isOnServer(context, id)];
      const reason = sides.includes(true) ? 'unsent' : 'absent';
      if (sides.includes(false))
        waiting.set(id, { kind: 'photo', id, name, ...failureOr(context, reason, 'photo', id) });
    }
  }
  return [...waiting.values()];
}

/** @returns {Waiting[]} Empty exactly when every record and photo is on both sides. */
export const findWaiting = (context) => [
  ...SYNCED_KINDS.filter((kind) => kind !== 'photo').flatMap((kind) => unsentRecords(context, kind)),
  ...SYNCED_KINDS.flatMap((kind) => unopenedRecords(context, kind)),
  ...waitingPhotos(context),
];
