import { MAX_TEXT_LENGTH, parseRecipeTexts } from '../../core/recipe';
import useOpenFindings from './useOpenFindings';

export const TEXT_LIMIT = '5 MB';

/** `scanText(text)` opens the recipes in a text and returns null, or returns a message that says why it did not. */
export default function useTextScan() {
  const open = useOpenFindings();
  return (text) => {
    if (text.length > MAX_TEXT_LENGTH)
      return `That text is over the limit of ${TEXT_LIMIT}. Paste only the part with the recipe.`;
    const results = parseRecipeTexts(text);
    if (results.length === 0) {
      return 'No recipe in this text. Include the settings with their names, such as “Classic Chrome, Highlight -1, Shadow +2”.';
    }
    open(results);
    return null;
  };
}
