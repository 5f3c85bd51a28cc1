// How a tab learns what other tabs stored. A message alone could arrive after the lock, so the news is kept in storage.
const LAST_KEY = 'change:last';
const KEPT_CHANGES = 64;

const keyOf = (serial) => `change:${serial % KEPT_CHANGES}`;

export function createChangeLog(storage) {
  let seen = null;
  return {
    /** The keys that others changed since the last call, or null when they are too many to tell. */
    async unseenKeys() {
      const [[, text]] = await storage.read([LAST_KEY]);
      const last = Number(text);
      const count = last - (seen ?? last);
      const isInLog = count >= 0 && count <= KEPT_CHANGES;
      const keys = Array.from({ length: isInLog ? count : 0 }, (_, age) => keyOf(last - age));
      const entries = keys.length > 0 ? await storage.read(keys) : [];
      seen = last;
      return isInLog ? entries.flatMap(([, list]) => JSON.parse(list)) : null;
    },

    async write(entries) {
      const serial = seen + 1;
      const keys = JSON.stringify(entries.map(([key]) => key));
      await storage.write([...entries, [keyOf(serial), keys], [LAST_KEY, String(serial)]]);
      seen = serial;
    },
  };
}
