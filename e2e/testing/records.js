import { completeRecipe } from '../../core/recipe/index.js';

/** A recipe as Mine stores it. */
export const storedRecipe = ({ id, ...values }) => ({
  id,
  ownerId: null,
  source: 'scratch',
  libraryId: null,
  favourite: false,
  tags: [],
  photoIds: [],
  createdAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...values,
  ...completeRecipe(values),
});

/** Stores records, given as `{ kind: [record] }`, before the app first starts. A reload does not store them again. */
export function seedRecords(page, recordsByKind) {
  const entries = Object.entries(recordsByKind).flatMap(([kind, records]) =>
    records.map((data) => [`record:${kind}:${data.id}`, JSON.stringify({ format: 1, data })]),
  );
  return page.addInitScript((pairs) => {
    if (!location.protocol.startsWith('http') || sessionStorage.getItem(pairs[0][0])) return;
    sessionStorage.setItem(pairs[0][0], 'seeded');
    for (const [key, value] of pairs) localStorage.setItem(key, value);
  }, entries);
}

export const skipOnboarding = (page) => seedRecords(page, { preference: [{ id: 'onboarded', value: true }] });

/** The stored records of one kind. */
export const readRecords = (page, kind) =>
  page.evaluate(
    (prefix) =>
      Object.entries(localStorage).flatMap(([key, text]) => (key.startsWith(prefix) ? JSON.parse(text).data : [])),
    `record:${kind}:`,
  );
