// The command socket: reaching it, the greeting, and the allow-list that every transaction passes.
import { readU16 } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { createBulkConnection } from '../../ptp/bulk.js';
import { RESPONSE } from '../../ptp/codes.js';
import { MODE, OPERATION, PROPERTY, TCP_PORT, WRITABLE } from './codes.js';
import { GOODBYE, decodeWelcome, encodeHello } from './packets.js';
import { closeSocket, createPacketStream } from './stream.js';

/** How long the owner has to press OK on the camera. */
export const CONFIRM_MS = 40_000;
const OPEN_MS = 10_000;
const RETRY_PAUSE_MS = 500;
const GOODBYE_MS = 500;
const GREETINGS = 3;

export function isAllowed({ code, params, send }) {
  if (!Object.values(OPERATION).includes(code)) return false;
  if (code !== OPERATION.setProperty) return true;
  if (params[0] === PROPERTY.mode) return Object.values(MODE).includes(readU16(send));
  return WRITABLE.includes(params[0]);
}

/** Resolves to a socket on `tcpPort`, asking again for `patienceMs` while the camera refuses. */
export async function reachPort({ openSocket, clock, log }, tcpPort, { patienceMs, signal }) {
  const deadline = clock.now() + patienceMs;
  for (;;) {
    const opening = (async () => openSocket(tcpPort))();
    try {
      return await clock.within(OPEN_MS, opening, { kind: 'wifiNotReachable', signal });
    } catch (cause) {
      // One that opens after all would keep the camera waiting for a client that has gone.
      opening.then(closeSocket, () => {});
      if (cause?.kind === 'cancelled') throw cause;
      log.note(`wifi port ${tcpPort} not reached`);
      if (clock.now() >= deadline) throw new CameraError('wifiNotReachable', { cause });
      await clock.sleep(RETRY_PAUSE_MS, signal);
    }
  }
}

/** Resolves as `work` does. If that takes a while, the camera is asking its owner, and `onProgress` says so. */
export function whileConfirming({ clock }, work, onProgress) {
  const cancelNotice = clock.after(2 * RETRY_PAUSE_MS, () => onProgress?.({ step: 'confirming' }));
  return work.finally(cancelNotice);
}

async function hangUp({ clock }, stream) {
  // A camera that cannot hear this ends the session by itself.
  await clock.within(GOODBYE_MS, stream.write(GOODBYE)).catch(() => {});
  await stream.close();
}

async function greet(context, stream, { signal, onProgress }) {
  await stream.write(encodeHello(context.clientName));
  const answer = context.clock.within(CONFIRM_MS, stream.readPacket(), { kind: 'wifiUnconfirmed', signal });
  const { name, refusal } = decodeWelcome(await whileConfirming(context, answer, onProgress));
  if (refusal === undefined) return name;
  throw new CameraError(refusal === RESPONSE.busy ? 'wifiBusy' : 'wifiUnsupported');
}

function createGuardedConnection(context, stream) {
  const { exchange, close } = createBulkConnection({
    packetSize: 1,
    // TCP needs none of the empty packets that end a USB transfer.
    write: async (bytes) => bytes.length > 0 && stream.write(bytes),
    read: stream.readPacket,
    close: () => hangUp(context, stream),
  });
  return {
    ownsSession: false,
    close,
    exchange(request) {
      if (!isAllowed(request)) throw new TypeError(`Operation ${request.code.toString(16)} is not on the allow-list`);
      return exchange(request);
    },
  };
}

/** Resolves to `{ name, connection }`: the camera's name, and a connection for a PTP session. */
export async function openCommands(context, { signal, onProgress, onClose }) {
  for (let greetings = 1; ; greetings += 1) {
    const socket = await reachPort(context, TCP_PORT.commands, { patienceMs: context.reachMs, signal });
    let isGreeted = false;
    const stream = createPacketStream(socket, () => isGreeted && onClose());
    try {
      const name = await greet(context, stream, { signal, onProgress });
      isGreeted = true;
      return { name, connection: createGuardedConnection(context, stream) };
    } catch (error) {
      await hangUp(context, stream);
      if (error.kind !== 'wifiBusy' || greetings === GREETINGS) throw error;
      await context.clock.sleep(RETRY_PAUSE_MS, signal);
    }
  }
}
