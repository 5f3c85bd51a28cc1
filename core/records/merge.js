import { dequal } from 'dequal/lite';
import { FIELD } from '../recipe/fields.js';
import { validateRecipe } from '../recipe/validate.js';
import { KINDS, isValidRecord } from './kinds.js';
import { CLASH, mergeObjects } from './mergeLists.js';

const CONFLICT_SUFFIX = ' (conflict)';
const NAME_ROOM = FIELD.name.maxLength - CONFLICT_SUFFIX.length;

const BOOKKEEPING = {
  updatedAt: (base, ours, theirs) => (ours > theirs ? ours : (theirs ?? ours)),
  createdAt: (base, ours, theirs) => (ours < theirs ? ours : (theirs ?? ours)),
  ownerId: (base, ours, theirs) => ours ?? theirs,
};

const faultyFields = (recipe) => Object.keys(validateRecipe(recipe));

/** Two sound edits can add up to a recipe that is not: a seventh photo, or a Kelvin value under Daylight. */
function addsFault(kind, merged, sides) {
  if (!isValidRecord(kind, merged)) return true;
  return kind === 'recipe' && faultyFields(merged).some((field) => !sides.flatMap(faultyFields).includes(field));
}

/** One record with the changes of both sides, or null when they clash. `base` is their common version, if it is known. */
export function mergeRecords(kind, base, ours, theirs) {
  const { union, mergeFields } = KINDS[kind];
  if (union) return union(ours, theirs);
  if (dequal(ours, base) || dequal(ours, theirs)) return theirs;
  if (dequal(theirs, base)) return ours;
  const merged = mergeObjects(base, ours, theirs, { ...BOOKKEEPING, ...mergeFields });
  return merged === CLASH || addsFault(kind, merged, [ours, theirs]) ? null : merged;
}

/** One side of a clash, as a record of its own. */
export function conflictCopy(kind, record, id) {
  const { nameField } = KINDS[kind];
  if (!nameField) return { ...record, id };
  return { ...record, id, [nameField]: [...record[nameField]].slice(0, NAME_ROOM).join('') + CONFLICT_SUFFIX };
}

/**
 * Stores what a form made of the record that it `opened`. Changes made elsewhere in the meantime are merged in, or kept as
 * a copy if they clash. A record that was deleted in the meantime comes back.
 */
export function saveEdit(transaction, kind, opened, edited) {
  const newest = transaction.get(kind, edited.id);
  if (!newest) return opened ? transaction.revive(kind, edited) : transaction.put(kind, edited);
  const merged = mergeRecords(kind, opened, edited, newest);
  if (!merged) transaction.put(kind, conflictCopy(kind, newest, transaction.newId()));
  return transaction.put(kind, merged ?? edited);
}

/** Returns `findTwin(record)`: the one of a collection's present records that it duplicates, if any. */
export function createTwinFinder(collection) {
  const { identityOf } = KINDS[collection.kind];
  const twins = new Map(collection.all().map((record) => [identityOf(record), record]));
  return function findTwin(record) {
    const identity = identityOf(record);
    const namesake = collection.get(record.id);
    return namesake && identityOf(namesake) === identity ? namesake : twins.get(identity);
  };
}
