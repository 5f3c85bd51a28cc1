// The camera on the cable: opens it, names it, and notices when it goes.
import { findBody } from '../../profiles/bodies.js';
import { throwIfCancelled } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { readMode } from './modes.js';
import { OPERATION } from '../../ptp/codes.js';
import { decodeDeviceInfo } from '../../ptp/datasets.js';
import { openSession } from '../../ptp/session.js';

// Opening may wait for the user to answer the system's question.
const OPEN_MS = 60_000;
// For some seconds after plugging in, iOS is busy listing the card.
const OPEN_TRIES = 20;
const OPEN_PAUSE_MS = 1000;

export function createAttachment({ port, clock, log, onDisconnect }) {
  let session = null;
  let camera = null;
  let isConnected = false;
  let sincePluggedIn = {};

  function forget() {
    const wasConnected = isConnected;
    isConnected = false;
    if (wasConnected) onDisconnect();
  }

  port.watch(async () => {
    if (await port.isAttached()) return;
    sincePluggedIn = {};
    session?.hangUp();
    forget();
  });

  async function openPort(signal) {
    for (let tries = 1; ; tries += 1) {
      if (!(await port.isAttached())) throw new CameraError('noCable');
      try {
        return await clock.within(port.openMs ?? OPEN_MS, port.open(), { kind: 'usbSilent', signal });
      } catch (error) {
        if (error.kind !== 'usbBusy' || tries === OPEN_TRIES) throw error;
        await clock.sleep(OPEN_PAUSE_MS, signal);
      }
    }
  }

  async function identify() {
    const info = decodeDeviceInfo((await session.run(OPERATION.getDeviceInfo)).data);
    const { firmware, serial } = info;
    const model = findBody(info.model)?.model ?? info.model;
    return { id: serial, model, firmware, serial, demo: Boolean(port.demo), mode: await readMode(session, info) };
  }

  async function open(signal, expected) {
    try {
      await session?.close();
      session = await openSession(await openPort(signal), { clock, log, onLost: forget });
      const found = await identify();
      if (!session.isOpen()) throw new CameraError('cableLost');
      if (expected && expected.serial !== found.serial) throw new CameraError('otherCamera');
      camera = found;
      isConnected = true;
      return session;
    } catch (error) {
      await session?.close();
      forget();
      throw error;
    }
  }

  return {
    /** The last one seen, so that work in hand can still name it after the cable is pulled. */
    camera: () => camera,
    isConnected: () => isConnected,
    /** Notes that hold until the camera is unplugged or switched off. */
    sincePluggedIn: () => sincePluggedIn,
    async connect(signal) {
      throwIfCancelled(signal);
      return isConnected ? session : open(signal);
    },
    /** A new session with the same camera. */
    renew: (signal) => open(signal, camera),
    async close() {
      isConnected = false;
      await session?.close();
    },
  };
}
