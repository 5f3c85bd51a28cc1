import { newId } from '../data/ids';

let current = null;

/** Holds the several recipes (`results`) of one scan while the user chooses, and returns the params for the chooser. */
export function offerFindings({ results, pages }) {
  current = { id: newId(), results, pages };
  return { findings: current.id };
}

export const findFindings = (id) => (current?.id === id ? current : null);
