import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createWorker } from 'tesseract.js';
import { findShareCodeInPixels } from '../../recipe/index.js';
import { readingSize } from '../limits.js';
import { TESSERACT_PARAMETERS, readWithTesseract } from '../tesseract.js';

const language = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));

/** The browser's recognition under Node, where sharp decodes in place of a canvas. */
export async function startEngine() {
  const worker = await createWorker('eng', undefined, {
    langPath: join(language, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters(TESSERACT_PARAMETERS);
  return {
    async read(file) {
      const { width, height } = await sharp(file).metadata();
      const decode = async (size) => ({
        ...size,
        data: await sharp(file)
          .resize({ ...size, fit: 'fill', kernel: 'cubic' })
          .ensureAlpha()
          .raw()
          .toBuffer(),
      });
      const shareCode = findShareCodeInPixels(await decode(readingSize({ width, height })));
      return { ...(await readWithTesseract({ width, height, decode }, worker)), shareCode };
    },
    close: () => worker.terminate(),
  };
}
