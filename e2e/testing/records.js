import { completeRecipe } from '../../core/recipe/index.js';
import { blankRecipe, recordKey, toStoredText } from '../../core/records/index.js';

/** A recipe as Mine stores it. */
export const storedRecipe = ({ id, ...values }) => ({
  ...blankRecipe(id, '2027-01-01T00:00:00.000Z'),
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...values,
  ...completeRecipe(values),
});

/** Runs in the page: writes `[key, text or null]` to the app's database, then gives the entries under `prefix`. */
function visitDatabase({ entries = [], prefix, once }) {
  if (once && (!location.protocol.startsWith('http') || sessionStorage.getItem(once))) return null;
  if (once) sessionStorage.setItem(once, 'seeded');
  const opening = indexedDB.open('camera-film-recipe-records', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('texts');
  return new Promise((resolve) => {
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('texts', 'readwrite');
      const store = transaction.objectStore('texts');
      for (const [key, text] of entries) {
        if (text === null) store.delete(key);
        else store.put(text, key);
      }
      const range = prefix === undefined ? 'none' : IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, texts] = [store.getAllKeys(range), store.getAll(range)];
      transaction.oncomplete = () => {
        opening.result.close();
        resolve(keys.result.map((key, index) => [key, texts.result[index]]));
      };
    };
  });
}

/** Stores records, given as `{ kind: [record] }`, before the app first starts. A reload does not store them again. */
export function seedRecords(page, recordsByKind) {
  const entries = Object.entries(recordsByKind).flatMap(([kind, records]) =>
    records.map((record) => [recordKey(kind, record.id), toStoredText(kind, record)]),
  );
  return page.addInitScript(visitDatabase, { entries, once: entries[0][0] });
}

export const skipOnboarding = (page) => seedRecords(page, { preference: [{ id: 'onboarded', value: true }] });

/** The stored `[key, text]` under a prefix. */
export const readStored = (page, prefix) => page.evaluate(visitDatabase, { prefix });

/** Stores `[key, text or null]` behind the app's back. It sees them at its next start. */
export const writeStored = (page, entries) => page.evaluate(visitDatabase, { entries });

/** The stored records of one kind. */
export const readRecords = async (page, kind) =>
  (await readStored(page, recordKey(kind, ''))).map(([, text]) => JSON.parse(text).data);
