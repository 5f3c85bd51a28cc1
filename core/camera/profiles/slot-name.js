const LONGEST_NAME = 25;

// Marks and letters that Unicode does not decompose into ASCII.
const PLAIN_FORMS = {
  "'": '‘’‚‛′´',
  '"': '“”„«»″',
  '-': '‐‑‒–—―−',
  '/': '⁄',
  x: '×',
  ...{ o: 'ø', O: 'Ø', l: 'ł', L: 'Ł', d: 'đð', D: 'ĐÐ', i: 'ı' },
  ...{ ss: 'ß', ae: 'æ', AE: 'Æ', oe: 'œ', OE: 'Œ', th: 'þ', Th: 'Þ' },
};
const PLAIN = new Map(Object.entries(PLAIN_FORMS).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])));
const straighten = (text) => text.replace(/[^ -~]/g, (character) => PLAIN.get(character) ?? character);

/** The name as a slot can hold it: printable ASCII, cut to the body's length. It may come out empty. */
export const slotName = (name, body) =>
  straighten(straighten(name).normalize('NFKD'))
    .replace(/[^ -~\s]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, body?.nameLength ?? LONGEST_NAME)
    .trimEnd();
