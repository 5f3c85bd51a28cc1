// The camera's end of the bulk endpoints: it takes containers apart and puts answers together, packet rules included.
import { joinBytes, readU16, readU32, u16, u32 } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { asSource } from '../../ptp/bulk.js';
import { MALFORMED } from './answers.js';

const PACKET = 512;
const HEADER = 12;
const TAKES_DATA = [0x100c, 0x100d, 0x1016, 0x900c, 0x900d];
// Of a RAW file only the start is kept.
const KEPT_BYTES = 128 * 1024;

const header = (type, code, id, size) => joinBytes([u32(HEADER + size), u16(type), u16(code), u32(id)]);

/** `answer({ code, id, params, data, size })` resolves to `{ code, data? }`; `data` may be `{ size, read }`. */
export function createVirtualPipe(answer) {
  let command = null;
  let outgoing = Promise.resolve([]);
  let isOpen = true;
  let interrupt = null;

  function respond({ malformed, ...request }) {
    command = null;
    outgoing = Promise.resolve(malformed ? MALFORMED : answer(request)).then(({ code, data }) => {
      const response = { head: header(3, code, request.id, 0), ...asSource(new Uint8Array(0)), sent: 0 };
      if (!data) return [response];
      const body = asSource(data);
      return [{ head: header(2, request.code, request.id, body.size), ...body, sent: 0 }, response];
    });
  }

  function takeData(bytes) {
    const isFirst = command.size === undefined;
    if (isFirst)
      Object.assign(command, { size: readU32(bytes) - HEADER, received: 0, data: bytes.slice(HEADER, KEPT_BYTES) });
    command.received += bytes.length - (isFirst ? HEADER : 0);
    if (command.received >= command.size) respond(command);
    else if (bytes.length % PACKET !== 0) respond({ ...command, malformed: true });
  }

  async function write(bytes) {
    if (!isOpen) throw new CameraError('cableLost');
    if (bytes.length === 0) return;
    if (command) return takeData(bytes);
    const params = Array.from({ length: (bytes.length - HEADER) / 4 }, (_, index) =>
      readU32(bytes, HEADER + index * 4),
    );
    command = { code: readU16(bytes, 6), id: readU32(bytes, 8), params };
    if (!TAKES_DATA.includes(command.code)) respond(command);
  }

  function nextBytes(containers, length) {
    const [container] = containers;
    const { head, size, sent } = container;
    const count = Math.min(length, HEADER + size - sent);
    container.sent += count;
    // A container ends with a short packet, which is an empty one when it filled its last.
    if (count < length && (count % PACKET !== 0 || count === 0)) containers.shift();
    return sent === 0 ? joinBytes([head, container.read(0, count - HEADER)]) : container.read(sent - HEADER, count);
  }

  const read = (length) =>
    new Promise((resolve, reject) => {
      interrupt = () => reject(new CameraError('cableLost'));
      if (!isOpen) interrupt();
      outgoing.then((containers) => isOpen && containers.length > 0 && resolve(nextBytes(containers, length)), reject);
    });

  async function close() {
    isOpen = false;
    interrupt?.();
  }

  return { packetSize: PACKET, write, read, close };
}
