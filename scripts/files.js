import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The file at `path`, or every file under it. */
export const filesIn = (path) =>
  statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesIn(join(path, name)));
