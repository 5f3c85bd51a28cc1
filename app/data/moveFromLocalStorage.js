// Release 0.1.0 kept a browser's records in localStorage, which holds only about 5 MB.
const PREFIXES = ['record:', 'damaged:'];

function changedAt(text) {
  try {
    return JSON.parse(text).data.updatedAt;
  } catch {
    return undefined;
  }
}

/**
 * Copies the records to `storage`, and only then removes them, so an interrupted move is simply made again.
 * A record that is in both places stays as `storage` has it, unless a tab of the old release has changed it since.
 */
export async function moveFromLocalStorage(oldStorage, storage) {
  const isRecord = ([key, text]) => text && PREFIXES.some((prefix) => key.startsWith(prefix));
  const oldTexts = new Map(Object.entries(oldStorage).filter(isRecord));
  if (oldTexts.size === 0) return;
  const stored = await storage.read([...oldTexts.keys()]);
  const missing = stored.filter(([key, text]) => text === null || changedAt(oldTexts.get(key)) > changedAt(text));
  await storage.write(missing.map(([key]) => [key, oldTexts.get(key)]));
  for (const [key, text] of oldTexts) if (oldStorage.getItem(key) === text) oldStorage.removeItem(key);
}
