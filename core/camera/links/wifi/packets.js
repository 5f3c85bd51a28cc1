// What Wi-Fi adds to PTP's containers: a greeting, a farewell, and two payloads of Fujifilm's own.
import { hex } from '@scure/base';
import { joinBytes, u16, u32 } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { decodeDescriptor } from '../../ptp/datasets.js';
import { createReader, decode } from '../../ptp/wire.js';
import { PROPERTY } from './codes.js';

const HELLO_SIZE = 82;
const NAME_OFFSET = 28;
const MAX_NAME_LENGTH = 26;
const TYPE = { hello: 1, welcome: 2, refusal: 5 };
const VERSION_AND_CLIENT_ID = hex.decode('f2e4538fada5485d87b27f0bd3d5ded0');
// An entry's length and its property code.
const SMALLEST_ENTRY = 6;

export const GOODBYE = hex.decode('08000000ffffffff');

export function encodeHello(clientName) {
  const packet = new Uint8Array(HELLO_SIZE);
  const units = clientName.slice(0, MAX_NAME_LENGTH).split('');
  packet.set(joinBytes([u32(HELLO_SIZE), u32(TYPE.hello), VERSION_AND_CLIENT_ID]));
  packet.set(joinBytes(units.map((unit) => u16(unit.charCodeAt(0)))), NAME_OFFSET);
  return packet;
}

/** The answer to the hello: `{ name }` of the camera, or `{ refusal }`, a PTP response code. */
export function decodeWelcome(packet) {
  const type = decode('u32', packet, 4);
  if (type === TYPE.refusal) return { refusal: decode('u32', packet, 8) };
  if (type !== TYPE.welcome || packet.length < NAME_OFFSET) throw new CameraError('garbled');
  const length = Math.min(MAX_NAME_LENGTH, Math.floor((packet.length - NAME_OFFSET) / 2));
  const units = createReader(packet, NAME_OFFSET).repeat('u16', length);
  return { name: String.fromCharCode(...units).split('\0')[0] };
}

/** The status property (D212), as a map from property code to value. */
export function decodeStatus(bytes) {
  const { read, isAtEnd } = createReader(bytes);
  const status = new Map();
  for (let left = read('u16'); left > 0; left -= 1) {
    const code = read('u16');
    status.set(code, read(code === PROPERTY.statusText ? 'string' : 'u32'));
  }
  // Bytes left over mean a member of another width, after which every value is out of step.
  if (!isAtEnd()) throw new CameraError('garbled');
  return status;
}

/** The property list (902B), as a map from each of the `wanted` codes that it has to its descriptor. */
export function decodePropertyList(bytes, wanted) {
  const descriptors = new Map();
  let offset = 4;
  for (let left = decode('u32', bytes); left > 0; left -= 1) {
    const length = decode('u32', bytes, offset);
    if (length < SMALLEST_ENTRY || offset + length > bytes.length) throw new CameraError('garbled');
    const entry = bytes.subarray(offset + 4, offset + length);
    const code = decode('u16', entry);
    if (wanted.includes(code)) descriptors.set(code, decodeDescriptor(entry));
    offset += length;
  }
  return descriptors;
}
