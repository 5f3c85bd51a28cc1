import { planOf } from '../../core/light';
import { saveEdit } from '../../core/records';
import { newId } from '../data/ids';
import { database } from '../data/records';
import { createCollection } from './collection';

export const usePlans = createCollection('plan');

const stamped = (plan) => ({ ...plan, updatedAt: new Date().toISOString() });

/** Stores a valid draft, and resolves to the plan. `opened` is the plan that the draft began as, if any. */
export function savePlan(draft, opened) {
  const edited = stamped({ ...planOf(draft), id: draft.id ?? newId() });
  return database.transact((transaction) =>
    saveEdit(transaction, 'plan', opened ?? transaction.get('plan', edited.id), edited),
  );
}

/** Ticks or clears one line of a plan's `list`, whose lines keep that in `mark`. */
export const markItem = (id, { list, mark }, index, value) =>
  usePlans.update(
    id,
    (plan) =>
      plan &&
      stamped({ ...plan, [list]: plan[list].map((item, at) => (at === index ? { ...item, [mark]: value } : item)) }),
  );

/** Resolves to a function that undoes it. */
export async function deletePlan(plan) {
  await usePlans.remove(plan.id);
  return () => usePlans.save(stamped(plan));
}

export const setRemind = (id, remind) => usePlans.update(id, (plan) => plan && stamped({ ...plan, remind }));
