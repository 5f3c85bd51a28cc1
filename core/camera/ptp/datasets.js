import { joinBytes } from '../bytes.js';
import { CameraError } from '../errors.js';
import { createReader, decode, encode } from './wire.js';

export function decodeDeviceInfo(bytes) {
  const { read, array } = createReader(bytes);
  // The standard's version, the vendor extension's id, version and name, and the functional mode.
  ['u16', 'u32', 'u16', 'string', 'u16'].forEach((type) => read(type));
  const [operations, , properties] = Array.from({ length: 5 }, () => array('u16'));
  const [maker, model, firmware, serial] = Array.from({ length: 4 }, () => read('string').trim());
  return { operations, properties, maker, model, firmware, serial };
}

const OBJECT_INFO = { format: 4, size: 8, strings: 52 };

export function decodeObjectInfo(bytes) {
  const { read } = createReader(bytes, OBJECT_INFO.strings);
  return {
    format: decode('u16', bytes, OBJECT_INFO.format),
    size: decode('u32', bytes, OBJECT_INFO.size),
    name: read('string'),
    capturedAt: read('string'),
  };
}

export function encodeObjectInfo({ format, size, name, capturedAt }) {
  const fixed = new Uint8Array(OBJECT_INFO.strings);
  fixed.set(encode('u16', format), OBJECT_INFO.format);
  fixed.set(encode('u32', size), OBJECT_INFO.size);
  // The last two are the modified date and the keywords.
  const strings = [name, capturedAt, '', ''].map((text) => (text ? encode('string', text) : encode('u8', 0)));
  return joinBytes([fixed, ...strings]);
}

/** A descriptor's data types, in the order of their codes from 1. */
export const DATA_TYPES = ['i8', 'u8', 'i16', 'u16', 'i32', 'u32'];
const FORM = { range: 1, list: 2 };
const MAX_RANGE_VALUES = 500;

function readRange({ repeat }, type) {
  const [min, max, step] = repeat(type, 3);
  const length = Math.floor((max - min) / step) + 1;
  return length <= MAX_RANGE_VALUES ? Array.from({ length }, (_, index) => min + index * step) : [];
}

/** What an integer property holds and offers: `{ type, writable, value, values }`. */
export function decodeDescriptor(bytes) {
  const reader = createReader(bytes, 2);
  const type = DATA_TYPES[reader.read('u16') - 1];
  if (!type) throw new CameraError('garbled');
  const writable = reader.read('u8') === 1;
  const [, value] = reader.repeat(type, 2);
  const form = reader.read('u8');
  if (form === FORM.range) return { type, writable, value, values: readRange(reader, type) };
  return { type, writable, value, values: form === FORM.list ? reader.repeat(type, reader.read('u16')) : [] };
}
