// The archive of one recipe, which is made for another person.

// The app credits a recipe with one of these sources, and no maker, to its user.
const OWN_SOURCES = ['scratch', 'jpeg'];

/** A recipe as someone other than its owner holds it. */
export const asShared = (recipe) => ({
  ...recipe,
  favourite: false,
  source: OWN_SOURCES.includes(recipe.source) ? 'code' : recipe.source,
});

/** An export of everything lists palettes even when there are none, so its records never look like this. */
export const isSharedRecipe = (records) =>
  records.recipe?.length === 1 && Object.keys(records).every((kind) => ['recipe', 'photo'].includes(kind));
