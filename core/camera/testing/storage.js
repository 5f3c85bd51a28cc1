function createCollection() {
  const byId = new Map();
  const listeners = new Set();
  const changed = () => listeners.forEach((listener) => listener());

  async function save(record) {
    // Through JSON, as on a device.
    byId.set(record.id, JSON.parse(JSON.stringify(record)));
    changed();
    return record;
  }

  return {
    all: () => [...byId.values()],
    get: (id) => byId.get(id),
    save,
    async update(id, revise) {
      const revised = revise(byId.get(id));
      return revised && save(revised);
    },
    async remove(id) {
      byId.delete(id);
      changed();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The storage that the camera manager and its queues need, in memory. */
export function createMemoryStorage() {
  const contents = new Map();
  const preferences = createCollection();
  return {
    cameras: createCollection(),
    backups: createCollection(),
    journal: createCollection(),
    keptSends: createCollection(),
    layouts: createCollection(),
    recipes: createCollection(),
    currentId: {
      get: () => preferences.get('camera')?.value,
      set: (value) => preferences.save({ id: 'camera', value }),
      subscribe: preferences.subscribe,
    },
    files: {
      contents,
      writeFile: async (path, bytes) => void contents.set(path, bytes),
      readFile: async (path) => contents.get(path) ?? Promise.reject(new Error('No such file')),
      deleteFile: async (path) => void contents.delete(path),
    },
  };
}
