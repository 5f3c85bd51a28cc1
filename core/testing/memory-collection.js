/** The part of the app's collections that sync uses, in memory. */
export function memoryCollection() {
  const byId = new Map();
  return {
    byId,
    all: () => [...byId.values()],
    get: (id) => byId.get(id),
    isReadable: () => true,
    isWhole: (record) => !record.fromLaterRelease,
    saveMany: async (records) => records.forEach((record) => byId.set(record.id, record)),
    async update(id, revise) {
      const revised = revise(byId.get(id));
      if (revised) byId.set(id, revised);
      return revised;
    },
    swap: async (swaps) =>
      swaps.flatMap(({ id, expected, next }) => {
        if (byId.get(id) !== expected) return id;
        if (next) byId.set(id, next);
        else byId.delete(id);
        return [];
      }),
  };
}
