import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

// A browser fetches the one core that suits its processor.
const FILES = [
  'tesseract.js/dist/tesseract.min.js',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/LICENSE',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Puts tesseract.js among the web app's own files. Left alone, it would fetch itself from a CDN. */
export function copyRecogniser(folder) {
  mkdirSync(folder, { recursive: true });
  for (const file of FILES) copyFileSync(createRequire(import.meta.url).resolve(file), join(folder, basename(file)));
}
