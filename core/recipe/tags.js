// What parts "street, night #rain"
const TAG_SEPARATOR = /[,;#，、]/;

/** The tags in a line that someone typed, in lower case and each once. */
export function readTags(text) {
  const tags = text.split(TAG_SEPARATOR).map((tag) => tag.trim().replace(/\s+/g, ' ').toLowerCase());
  return [...new Set(tags.filter(Boolean))];
}

const MOST_TAGS = 60;

/** The tags in use, most used first. */
export function tagsOf(recipes) {
  const counts = new Map();
  for (const recipe of recipes) for (const tag of recipe.tags) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a)).slice(0, MOST_TAGS);
}
