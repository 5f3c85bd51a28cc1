import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const folder = resolve(fileURLToPath(new URL('../..', import.meta.url)), process.env.REFERENCE_DIR ?? '../shared');

/** A path inside the reference data, which is not part of the repository. */
export const referencePath = (...parts) => resolve(folder, ...parts);

/** Options for `test()`: skips, and says why, when the reference data is absent. */
export const needsReference = {
  skip: !existsSync(referencePath('camera')) && 'no reference data; set REFERENCE_DIR to run this check',
};
