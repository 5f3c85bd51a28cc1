// Which of a palette's recipes goes in which slot, on a body that may have fewer slots than the palette has positions.

/**
 * `positions` holds a recipe or null for C1 onwards. Each keeps its place, gaps included, unless `picks` gives its slot
 * another of the palette's recipes by id, or null to leave it alone. Returns `{ recipes: { [slot]: recipe }, unplaced }`.
 */
export function placeRecipes(positions, slotCount, picks = {}) {
  const listed = positions.filter(Boolean);
  function recipeFor(slot) {
    if (picks[slot] === null) return null;
    return listed.find(({ id }) => id === picks[slot]) ?? positions[slot - 1];
  }
  const slots = Array.from({ length: slotCount }, (_, index) => index + 1);
  const placed = slots.map((slot) => [slot, recipeFor(slot)]).filter(([, recipe]) => recipe);
  const isPlaced = ({ id }) => placed.some(([, recipe]) => recipe.id === id);
  return { recipes: Object.fromEntries(placed), unplaced: [...new Set(listed.filter((recipe) => !isPlaced(recipe)))] };
}
