function createCollection() {
  const byId = new Map();
  return {
    all: () => [...byId.values()],
    get: (id) => byId.get(id),
    // Through JSON, as on a device.
    save: async (record) => void byId.set(record.id, JSON.parse(JSON.stringify(record))),
    remove: async (id) => void byId.delete(id),
  };
}

/** The storage that a camera queue needs, in memory. */
export function createMemoryStorage() {
  const contents = new Map();
  return {
    backups: createCollection(),
    journal: createCollection(),
    files: {
      contents,
      writeFile: async (path, bytes) => void contents.set(path, bytes),
      readFile: async (path) => contents.get(path) ?? Promise.reject(new Error('No such file')),
      deleteFile: async (path) => void contents.delete(path),
    },
  };
}
