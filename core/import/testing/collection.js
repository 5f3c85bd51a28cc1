import fc from 'fast-check';
import { completeRecipe } from '../../recipe/index.js';
import { anyRecipe } from '../../testing/arbitraries.js';

/** Seeded recipes, each with a name, a note and a link of its own. */
export const sampleCollection = (count) =>
  fc.sample(anyRecipe, { numRuns: count, seed: 1 }).map((recipe, index) => ({
    ...completeRecipe({ ...recipe, name: `Harbour ${index + 1}`, maker: '', isoAdvice: '', exposureAdvice: '' }),
    notes: `Tried on walk ${index + 1}`,
    sourceUrl: `https://example.com/${index + 1}`,
    tags: [],
  }));
