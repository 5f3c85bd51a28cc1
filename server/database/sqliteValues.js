// SQLite has no booleans, lists or dates. These give it the values that PostgreSQL takes and gives.
const DECODERS = { boolean: Boolean, json: JSON.parse, timestamptz: (text) => new Date(text) };

export function encodeValue(value) {
  if (typeof value === 'boolean') return Number(value);
  if (value instanceof Date) return value.toISOString();
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** Decodes in place, by each column's declared `type`. */
export function decodeRows(rows, columns) {
  for (const { name, type } of columns) {
    const decode = DECODERS[type];
    if (!decode) continue;
    for (const row of rows) row[name] = row[name] === null ? null : decode(row[name]);
  }
  return rows;
}
