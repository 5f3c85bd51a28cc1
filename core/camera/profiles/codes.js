// How each setting is stored in a slot record, from codes.json. These are not the USB codes.
// They are tables and not scales: for colour, 7 - value is wrong for 0 and below -1. Measured on an X-T50 1.32.
import { FIELD } from '../../recipe/model.js';
import tables from './codes.json' with { type: 'json' };

/** `{ [tableName]: { [value]: byte } }` */
export const CODE_TABLES = tables;

/** The only temperatures of the X-T3 and X-T30, from the highest. */
export const KELVIN_PRESETS = Object.keys(tables.kelvinPresets).map(Number).reverse();

/** A record keeps one shift for each white balance mode, in this order, which is not that of the mode bytes. */
// prettier-ignore
export const SHIFT_ENTRIES = [
  'auto', 'autoWhite', 'autoAmbience', 'custom1', 'custom2', 'custom3', 'kelvin',
  'daylight', 'shade', 'fluorescent1', 'fluorescent2', 'fluorescent3', 'incandescent', 'underwater',
];

const codesByTable = new WeakMap();

function tableCode(byteOf, id) {
  if (!codesByTable.has(byteOf)) {
    const toValue = FIELD[id].kind === 'number' ? Number : String;
    const valueOf = new Map(Object.entries(byteOf).map(([value, byte]) => [byte, toValue(value)]));
    const encode = (value) => (Object.hasOwn(byteOf, value) ? byteOf[value] : undefined);
    codesByTable.set(byteOf, { encode, decode: (byte) => valueOf.get(byte) });
  }
  return codesByTable.get(byteOf);
}

function plainNumberCode({ min, max }) {
  const inRange = (number) => (number >= min && number <= max ? number : undefined);
  return { encode: inRange, decode: inRange };
}

export const SHIFT = tableCode(tables.shift, 'wbShiftR');

/** `{ encode(value), decode(stored) }` for a field of a layout. Each gives undefined outside the field's table. */
export function codeOf(layout, id) {
  const { codes } = layout.fields[id];
  if (!codes) return plainNumberCode(FIELD[id]);
  return tableCode(typeof codes === 'string' ? tables[codes] : codes, id);
}
