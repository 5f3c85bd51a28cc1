// From a paired camera to its remote mode and back: Bluetooth starts the network, the phone joins it, and the link opens.
import { realClock } from '../../clock.js';
import { asCameraError } from '../../errors.js';
import { createTransferLog } from '../../log.js';
import { createWifiLink } from './link.js';

// Covers iOS's local network question, and the 25 s for which an X-T5 refuses connections after a session.
const REACH_MS = 30_000;
const LEAVE_MS = 3000;

/**
 * @typedef {object} WifiPort
 * @property {() => Promise<void>} prepare Asks for the permissions that joining needs.
 * @property {(network: { ssid: string, password: string }) => Promise<void>} join
 * @property {() => Promise<void>} adoptNetwork Sends the app's sockets over a network that was joined by hand.
 * @property {(ssid: string) => Promise<void>} leave
 * @property {(tcpPort: number) => Promise<import('./stream.js').Socket>} openSocket
 */

/**
 * Resolves to `{ link, close }`. Whether it fails or is closed, the phone and the camera are left as they were.
 * `onProgress({ step })` goes through connecting, starting, joining and opening, and to confirming while the camera awaits OK.
 * When joining fails, `joinByHand({ ssid, password, reason })` resolves once the owner has joined in the phone's settings.
 */
export async function handOverToWifi(context, { signal, onProgress, joinByHand } = {}) {
  const { bluetooth, port, clock = realClock, log = createTransferLog(clock) } = context;
  const unlessCancelled = (work) => clock.within(Infinity, work, { signal });
  let link = null;
  let ssid = null;
  let isAwaitingClient = false;

  async function close() {
    const tidy = (step, work) => work.catch((error) => log.note(`wifi: ${step} failed`, error));
    await link?.close();
    if (ssid !== null) await tidy('leaving the network', clock.within(LEAVE_MS, port.leave(ssid)));
    if (isAwaitingClient && bluetooth.camera) await tidy('stopping the network', bluetooth.stopNetwork());
    // The camera may have let Bluetooth go without a word, so the next job connects afresh.
    await bluetooth.close();
  }

  async function join(network) {
    try {
      await unlessCancelled(port.join(network));
    } catch (error) {
      if (error.kind === 'cancelled' || !joinByHand) throw error;
      log.note('wifi not joined', error);
      await unlessCancelled(joinByHand({ ...network, reason: asCameraError(error, 'wifiNotJoined').message }));
      onProgress?.({ step: 'joining' });
      // A network closes after some 45 s with no client.
      if (bluetooth.camera) await bluetooth.startNetwork({ signal });
      await unlessCancelled(port.adoptNetwork());
    }
  }

  try {
    onProgress?.({ step: 'connecting' });
    await unlessCancelled(port.prepare());
    const { pairing } = await bluetooth.connect({ signal });

    onProgress?.({ step: 'starting' });
    isAwaitingClient = true;
    const network = await bluetooth.startNetwork({ signal });

    onProgress?.({ step: 'joining' });
    ({ ssid } = network);
    await join(network);

    onProgress?.({ step: 'opening' });
    link = createWifiLink({ openSocket: port.openSocket, clientName: pairing.name, reachMs: REACH_MS, clock, log });
    await link.connect({ signal, onProgress });
    isAwaitingClient = false;
    return { link, close };
  } catch (error) {
    log.note('wifi handover failed', error);
    await close();
    throw asCameraError(error);
  }
}
