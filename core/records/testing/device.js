import { randomUUID } from 'node:crypto';
import { createDatabase } from '../database.js';
import { createLocks } from '../locks.js';

export { storedPlan } from '../../light/testing/plans.js';

function memoryStorage(texts) {
  const keys = async (prefix) => [...texts.keys()].filter((key) => key.startsWith(prefix));
  const read = async (wanted) => wanted.map((key) => [key, texts.get(key) ?? null]);
  return {
    keys,
    read,
    readPrefix: async (prefix) => read(await keys(prefix)),
    write: async (entries) =>
      entries.forEach(([key, text]) => (text === null ? texts.delete(key) : texts.set(key, text))),
  };
}

const memoryFiles = (contents) => ({
  writeFile: async (path, bytes) => void contents.set(path, Buffer.from(bytes)),
  readFile: async (path) => contents.get(path) ?? Promise.reject(new Error(`The file ${path} is missing.`)),
  deleteFile: async (path) => void contents.delete(path),
  listFiles: async (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`)),
  // A temporary picture's address is its bytes, or a text that stands for them.
  readUri: async (uri) => Buffer.from(uri),
});

/**
 * One device's storage in memory: `texts` by key and `files` by path. Each `open()` is a start of the app, or another tab.
 * Tabs never hear announcements, which is the worst that a browser can do.
 */
export function createDevice({ newId = randomUUID } = {}) {
  const texts = new Map();
  const files = new Map();
  const storage = memoryStorage(texts);
  const tabs = { locks: createLocks(), announce() {}, onAnnouncement() {} };
  let time = Date.parse('2027-01-01T00:00:00.000Z');
  const now = () => new Date(time++).toISOString();
  return {
    texts,
    files,
    storage,
    passDays: (days) => (time += days * 24 * 60 * 60 * 1000),
    async open() {
      const database = createDatabase({ storage, tabs, files: memoryFiles(files), newId, now });
      await database.load();
      return database;
    },
  };
}
