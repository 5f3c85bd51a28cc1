import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const folder = resolve(fileURLToPath(new URL('../..', import.meta.url)), process.env.REFERENCE_DIR ?? '../shared');

/** A path inside the reference data, which is not part of the repository. */
export const referencePath = (...parts) => resolve(folder, ...parts);

const maySkip = !process.env.REQUIRE_REFERENCE && !existsSync(referencePath('camera'));

/** Options for `test()`: skips, and says why, when the reference data is absent and REQUIRE_REFERENCE is not set. */
export const needsReference = {
  skip: maySkip && 'no reference data; set REFERENCE_DIR to run this check',
};
