export const files = new Map();

export const writeFile = async (path, bytes) => void files.set(path, bytes);
export const deleteFile = async (path) => void files.delete(path);
export const listFiles = async (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));
export const fileUri = async (path) => (files.has(path) ? `file:///documents/${path}` : null);
export const readUri = async (uri) => new TextEncoder().encode(uri);

export async function readFile(path) {
  if (!files.has(path)) throw new Error(`The file ${path} is missing.`);
  return files.get(path);
}
