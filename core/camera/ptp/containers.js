import { joinBytes } from '../bytes.js';
import { CameraError } from '../errors.js';
import { createReader, encode } from './wire.js';

export const HEADER_SIZE = 12;
export const CONTAINER = { command: 1, data: 2, response: 3 };

export const encodeHeader = ({ type, code, id, size }) =>
  joinBytes([encode('u32', HEADER_SIZE + size), encode('u16', type), encode('u16', code), encode('u32', id)]);

/** A whole command or response. */
export const encodeMessage = ({ type, code, id, params = [] }) =>
  joinBytes([
    encodeHeader({ type, code, id, size: params.length * 4 }),
    ...params.map((param) => encode('u32', param)),
  ]);

/** `size` is that of the body, which follows the header. */
export function decodeHeader(bytes) {
  const { read } = createReader(bytes);
  const header = { size: read('u32') - HEADER_SIZE, type: read('u16'), code: read('u16'), id: read('u32') };
  if (header.size < 0) throw new CameraError('garbled');
  return header;
}
