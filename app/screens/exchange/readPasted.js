import { classifyPastedText, readShareCode } from '../../../core/recipe';
import { fitReceived } from '../../stores/received';

/** What a text holds: `{ recipe, changes }`, `{ palette, changes }`, `{ error, mayBeWords }`, or nothing while it is blank. */
export function readPasted(text) {
  if (text.trim() === '') return {};
  try {
    const { recipe, palette } = readShareCode(text);
    if (recipe) return fitReceived(recipe);
    const fitted = palette.slots.map((fields) => fields && fitReceived(fields));
    return {
      palette: { name: palette.name, slots: fitted.map((slot) => slot && slot.recipe) },
      changes: fitted.flatMap((slot, index) => slot?.changes.map((change) => `C${index + 1}: ${change}`) ?? []),
    };
  } catch (error) {
    return {
      error,
      mayBeWords:
        ['damaged', 'tooLong'].includes(error.kind) && /\S\s+\S/.test(text) && classifyPastedText(text).kind === 'text',
    };
  }
}
