// PTP's little-endian integers, strings and arrays.
import { joinBytes } from '../bytes.js';
import { CameraError } from '../errors.js';

const INTEGERS = {
  i8: ['Int8', 1],
  u8: ['Uint8', 1],
  i16: ['Int16', 2],
  u16: ['Uint16', 2],
  i32: ['Int32', 4],
  u32: ['Uint32', 4],
};

/** `type` is an integer's, such as 'u16', or 'string'. */
export function encode(type, value) {
  // An empty string keeps its NUL: a lone zero count does not clear a slot's name through iOS.
  if (type === 'string') {
    const units = `${value}\0`.split('').map((unit) => encode('u16', unit.charCodeAt(0)));
    return joinBytes([encode('u8', units.length), ...units]);
  }
  const [name, size] = INTEGERS[type];
  const bytes = new Uint8Array(size);
  new DataView(bytes.buffer)[`set${name}`](0, value, true);
  return bytes;
}

/** Reads values one after another, and throws `garbled` rather than run past the end. */
export function createReader(bytes, start = 0) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = start;

  function repeat(type, count) {
    if (count > bytes.length - offset) throw new CameraError('garbled');
    return Array.from({ length: count }, () => read(type));
  }

  function read(type) {
    if (type === 'string') return String.fromCharCode(...repeat('u16', read('u8'))).split('\0')[0];
    const [name, size] = INTEGERS[type];
    if (offset + size > bytes.length) throw new CameraError('garbled');
    offset += size;
    return view[`get${name}`](offset - size, true);
  }

  return { read, repeat, array: (type) => repeat(type, read('u32')), isAtEnd: () => offset === bytes.length };
}

export const decode = (type, bytes, offset) => createReader(bytes, offset).read(type);
