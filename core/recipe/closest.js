import { effectiveValue } from './diff.js';
import { SETTINGS, applies } from './fields.js';

// Among recipes with equally many differences, another film simulation is further off than any other one change.
const SIMULATION_DISTANCE = 3;

const isStated = (value) => value !== undefined && value !== null;

/** Whether `values` itself rules the field out, as Acros does Color. A setting that it leaves open rules out nothing. */
const isRuledOut = ({ id, dependsOn }, values) => isStated(values[dependsOn]) && !applies(id, values);

function statedSettings(values) {
  return SETTINGS.flatMap((field) => {
    if (!isStated(values[field.id]) || isRuledOut(field, values)) return [];
    const span = field.kind === 'number' ? field.max - field.min : 0;
    const weight = field.id === 'baseSim' ? SIMULATION_DISTANCE : 1;
    return { field, value: values[field.id], span, weight };
  });
}

/** Null as soon as there are more than `mostDifferences`. */
function measure(stated, recipe, mostDifferences = Infinity) {
  const differences = [];
  let distance = 0;
  for (let index = 0; index < stated.length; index++) {
    const { field, value, span, weight } = stated[index];
    const other = effectiveValue(field, recipe);
    if (other === value) continue;
    if (differences.length === mostDifferences) return null;
    differences.push(field.id);
    distance += span > 0 && other !== null ? Math.abs(other - value) / span : weight;
  }
  return { recipe, differences, distance };
}

const nearestFirst = (a, b) => a.differences.length - b.differences.length || a.distance - b.distance;

function nearestFew(stated, recipes, limit) {
  const nearest = [];
  for (const recipe of recipes) {
    const match = measure(stated, recipe, nearest[limit - 1]?.differences.length);
    if (!match) continue;
    let place = nearest.length;
    while (place > 0 && nearestFirst(match, nearest[place - 1]) < 0) place--;
    if (place >= limit) continue;
    nearest.splice(place, 0, match);
    if (nearest.length > limit) nearest.pop();
  }
  return nearest;
}

/**
 * Ranks `recipes` by the settings that `values` states: fewest differences first, then smallest, then the given order.
 * @param {{ limit?: number }} [options] A small `limit` returns only that many, and saves sorting the rest.
 * @returns {{ recipe: object, differences: string[] }[]} `differences` holds field ids in menu order.
 */
export function closestRecipes(values, recipes, { limit } = {}) {
  const stated = statedSettings(values);
  const ranked =
    limit === undefined
      ? recipes.map((recipe) => measure(stated, recipe)).sort(nearestFirst)
      : nearestFew(stated, recipes, limit);
  return ranked.map(({ recipe, differences }) => ({ recipe, differences }));
}
