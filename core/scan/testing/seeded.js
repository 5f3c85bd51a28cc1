import fc from 'fast-check';
import { completeRecipe } from '../../recipe/index.js';
import { anyRecipe } from '../../testing/arbitraries.js';

/** Random draws that are the same for the same seed. */
export function seededChoices(seed) {
  const draws = fc.sample(fc.nat(9999), { seed, numRuns: 20_200, unbiased: true });
  const random = () => draws.pop() / 10_000;
  return {
    random,
    pick: (options) => options[Math.floor(random() * options.length)],
    between: (low, high) => low + (high - low) * random(),
  };
}

export function seededRecipe(seed) {
  const [drawn] = fc.sample(anyRecipe, { seed, numRuns: 1, unbiased: true });
  return completeRecipe({ ...drawn, dRangePriority: 'off' });
}
