import { readUri, writeFile } from './files';

export const keepFile = async ({ uri }, path) => writeFile(path, await readUri(uri));
