import fc from 'fast-check';
import { SETTINGS, completeRecipe } from '../recipe/fields.js';

/** Pass to `fc.assert`, so that a property test runs the same cases every time. */
export const SEEDED = { seed: 20270106, numRuns: 200 };

const valueOf = ({ kind, options, min, max, step }) =>
  kind === 'choice'
    ? fc.constantFrom(...options.map((option) => option.value))
    : fc.integer({ min: min / step, max: max / step }).map((steps) => steps * step);

/** Any valid recipe, with a plain ASCII name. */
export const anyRecipe = fc
  .record({
    name: fc.stringMatching(/^[A-Z][a-z]{1,11}( [A-Z0-9][a-z0-9]{0,10})?$/),
    ...Object.fromEntries(SETTINGS.map((field) => [field.id, valueOf(field)])),
  })
  .map(completeRecipe);
