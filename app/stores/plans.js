import { isWholePlan, planOf } from '../../core/light';
import { newId } from '../data/ids';
import { createCollection } from './collection';

export const usePlans = createCollection('plan', { personal: true, isWhole: isWholePlan });

const stamped = (plan) => ({ ...plan, updatedAt: new Date().toISOString() });

/** Stores a valid draft, and resolves to the plan. */
export async function savePlan(draft) {
  await usePlans.keepUnseenEdit(draft);
  return usePlans.save(stamped({ ...planOf(draft), id: draft.id ?? newId() }));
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
