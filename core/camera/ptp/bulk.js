// PTP transactions over a pair of bulk endpoints, as WebUSB, Android and the virtual camera lend them.
import { joinBytes } from '../bytes.js';
import { CameraError } from '../errors.js';
import { CONTAINER, HEADER_SIZE, decodeHeader, encodeHeader, encodeMessage } from './containers.js';

// A multiple of every USB packet size, since a short packet would end the transfer early.
const PIECE = 1024 * 1024;
const FIRST_READ = 16 * 1024;
const MAX_PARAMS_SIZE = 20;
const MAX_EMPTY_READS = 3;
// Anything larger goes to a sink. The largest answers held whole are thumbnails, handle lists and the settings file.
const MAX_HELD_SIZE = 4 * 1024 * 1024;

export const asSource = (send) =>
  send instanceof Uint8Array ? { size: send.length, read: (at, length) => send.subarray(at, at + length) } : send;

/** `pipe` is `{ packetSize, write(bytes), read(length), close() }`; the result is a connection of the USB port. */
export function createBulkConnection(pipe) {
  let unread = new Uint8Array(0);

  /** Between one and `length` bytes. */
  async function take(length, ask = length) {
    // A container that ends on a packet boundary is followed by an empty packet.
    for (let tries = 0; unread.length === 0; tries += 1) {
      if (tries === MAX_EMPTY_READS) throw new CameraError('garbled');
      unread = await pipe.read(Math.min(PIECE, Math.ceil(ask / pipe.packetSize) * pipe.packetSize));
    }
    const bytes = unread.subarray(0, length);
    unread = unread.subarray(length);
    return bytes;
  }

  async function receive(size, write, onProgress) {
    for (let done = 0; done < size;) {
      const bytes = await take(size - done);
      await write(bytes);
      done += bytes.length;
      onProgress?.(done / size);
    }
  }

  async function receiveWhole(size, limit) {
    if (size > limit) throw new CameraError('garbled');
    const parts = [];
    await receive(size, (bytes) => parts.push(bytes));
    return joinBytes(parts);
  }

  async function receiveHeader(id) {
    const start = await take(HEADER_SIZE, FIRST_READ);
    const header = decodeHeader(joinBytes([start, await receiveWhole(HEADER_SIZE - start.length, HEADER_SIZE)]));
    if (header.id !== id) throw new CameraError('garbled');
    return header;
  }

  async function sendData({ code, id, onProgress }, { size, read }) {
    let header = encodeHeader({ type: CONTAINER.data, code, id, size });
    for (let done = 0; header.length > 0 || done < size; header = new Uint8Array(0)) {
      const length = Math.min(PIECE - header.length, size - done);
      const bytes = await read(done, length);
      if (bytes.length !== length) throw new CameraError('rawUnreadable');
      await pipe.write(header.length > 0 ? joinBytes([header, bytes]) : bytes);
      done += length;
      onProgress?.(done / size);
    }
    if ((HEADER_SIZE + size) % pipe.packetSize === 0) await pipe.write(new Uint8Array(0));
  }

  async function exchange(request) {
    const { code, id, params, send, sink, onProgress } = request;
    await pipe.write(encodeMessage({ type: CONTAINER.command, code, id, params }));
    if (send) await sendData(request, asSource(send));

    let header = await receiveHeader(id);
    let data = new Uint8Array(0);
    let size = 0;
    if (header.type === CONTAINER.data) {
      size = header.size;
      if (sink) await receive(size, sink.write, onProgress);
      else data = await receiveWhole(size, MAX_HELD_SIZE);
      header = await receiveHeader(id);
    }
    if (header.type !== CONTAINER.response) throw new CameraError('garbled');
    await receiveWhole(header.size, MAX_PARAMS_SIZE);
    return { code: header.code, data, size };
  }

  return { ownsSession: false, exchange, close: pipe.close };
}
