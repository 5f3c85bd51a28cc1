// Little-endian helpers for the settings file and its transfer.
const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const readU16 = (bytes, offset = 0) => viewOf(bytes).getUint16(offset, true);
export const readU32 = (bytes, offset = 0) => viewOf(bytes).getUint32(offset, true);
export const u16 = (value) => Uint8Array.of(value, value >> 8);
export const u32 = (value) => Uint8Array.of(value, value >> 8, value >> 16, value >> 24);

export function sumOf(bytes) {
  let sum = 0;
  for (let index = 0; index < bytes.length; index += 1) sum += bytes[index];
  return sum;
}

export function sameBytes(a, b) {
  let index = 0;
  while (index < a.length && a[index] === b[index]) index += 1;
  return index === a.length && index === b.length;
}

export function joinBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** The text before the first NUL. */
export const readText = (bytes) => String.fromCharCode(...bytes).split('\0')[0];

/** ASCII text in a field of `length` bytes, the rest zeroed. */
export const paddedText = (text, length) => Uint8Array.from({ length }, (_, index) => text.charCodeAt(index) || 0);
