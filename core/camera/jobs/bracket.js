import { asCameraError } from '../errors.js';

/**
 * Renders one RAW file through each recipe in order, and holds no picture itself.
 * `createSink(recipe)` gives `{ write, finish }`. `onResult` gets `{ recipe, file, notes }`, or `{ recipe, problem }` for a
 * recipe that this body cannot render. Any other failure, or `signal`, ends the run with a rejection.
 */
export async function runBracket(link, file, recipes, { createSink, onResult, signal, fullSize, onProgress }) {
  for (const recipe of recipes) {
    const sink = createSink(recipe);
    try {
      const { notes } = await link.renderRaw(file, recipe, { sink, signal, fullSize, onProgress });
      onResult({ recipe, file: sink.finish(), notes });
    } catch (error) {
      sink.finish().discard();
      if (error.kind !== 'blocked') throw asCameraError(error);
      onResult({ recipe, problem: error.message });
    }
  }
}
