import { joinBytes, readU32 } from '../../bytes.js';
import { CameraError } from '../../errors.js';

const LENGTH_SIZE = 4;
const SMALLEST_PACKET = 8;
// The largest is the preview of a shot.
const LARGEST_PACKET = 4 * 1024 * 1024;

/**
 * @typedef {object} Socket
 * @property {(bytes: Uint8Array) => void | Promise<void>} write
 * @property {(listener: (bytes: Uint8Array) => void) => void} onData Data comes in pieces of any size.
 * @property {(listener: () => void) => void} onClose
 * @property {() => void | Promise<void>} close
 */

/** Closes a socket that is given up either way, so that a failure to close it changes nothing. */
export async function closeSocket(socket) {
  try {
    await socket.close();
  } catch {
    // It was closed already.
  }
}

/** Cuts a `Socket`'s data into whole packets, each led by its length. One `readPacket` may wait at a time. */
export function createPacketStream(socket, onClose = () => {}) {
  let pieces = [];
  let size = 0;
  let isOpen = true;
  let wake = () => {};

  socket.onData((bytes) => {
    // Copied, since a socket may use its buffer again.
    pieces.push(new Uint8Array(bytes));
    size += bytes.length;
    wake();
  });
  socket.onClose(() => {
    if (!isOpen) return;
    isOpen = false;
    wake();
    onClose();
  });

  async function peek(length) {
    while (size < length) {
      if (!isOpen) throw new CameraError('wifiLost');
      await new Promise((resolve) => (wake = resolve));
    }
    if (pieces[0].length < length) pieces = [joinBytes(pieces)];
    return pieces[0].subarray(0, length);
  }

  return {
    async readPacket() {
      const length = readU32(await peek(LENGTH_SIZE));
      if (length < SMALLEST_PACKET || length > LARGEST_PACKET) throw new CameraError('garbled');
      const packet = await peek(length);
      pieces[0] = pieces[0].subarray(length);
      if (pieces[0].length === 0) pieces.shift();
      size -= length;
      return packet;
    },
    async write(bytes) {
      if (!isOpen) throw new CameraError('wifiLost');
      try {
        await socket.write(bytes);
      } catch (cause) {
        throw new CameraError('wifiLost', { cause });
      }
    },
    close() {
      isOpen = false;
      wake();
      return closeSocket(socket);
    },
  };
}
