import { effectiveValue } from './diff.js';
import { SETTINGS, applies } from './fields.js';

// Among recipes with equally many differences, another film simulation is further off than any other one change.
const SIMULATION_DISTANCE = 3;

// Records are replaced, never changed, so each one's values are worked out once.
const valueRows = new WeakMap();

function valueRowOf(recipe) {
  let row = valueRows.get(recipe);
  if (!row) {
    row = SETTINGS.map((field) => effectiveValue(field, recipe));
    valueRows.set(recipe, row);
  }
  return row;
}

const isStated = (value) => value !== undefined && value !== null;

/** Whether `values` itself rules the field out, as Acros does Color. A setting that it leaves open rules out nothing. */
const isRuledOut = ({ id, dependsOn }, values) => isStated(values[dependsOn]) && !applies(id, values);

function statedSettings(values) {
  return SETTINGS.flatMap((field, column) => {
    if (!isStated(values[field.id]) || isRuledOut(field, values)) return [];
    const span = field.kind === 'number' ? field.max - field.min : 0;
    const weight = field.id === 'baseSim' ? SIMULATION_DISTANCE : 1;
    return { id: field.id, column, value: values[field.id], span, weight };
  });
}

function measure(stated, recipe) {
  const row = valueRowOf(recipe);
  const differences = [];
  let distance = 0;
  for (let index = 0; index < stated.length; index++) {
    const { id, column, value, span, weight } = stated[index];
    const other = row[column];
    if (other === value) continue;
    differences.push(id);
    distance += span > 0 && other !== null ? Math.abs(other - value) / span : weight;
  }
  return { recipe, differences, distance };
}

const nearestFirst = (a, b) => a.differences.length - b.differences.length || a.distance - b.distance;

function nearestFew(stated, recipes, limit) {
  const nearest = [];
  for (const recipe of recipes) {
    const match = measure(stated, recipe);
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
