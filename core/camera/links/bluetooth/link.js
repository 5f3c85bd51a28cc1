import { findBody, slotSupport } from '../../profiles/profile.js';
import { u16 } from '../../bytes.js';
import { createLock } from '../../../lock.js';
import { follow, realClock, throwIfCancelled } from '../../clock.js';
import { CameraError, asCameraError } from '../../errors.js';
import { createTransferLog } from '../../log.js';
import { plannedRecipes, slotProblem } from '../../plan.js';
import { readHeader } from '../../routes/settings-file/file.js';
import { createFileRoute } from '../../routes/settings-file/route.js';
import { listen, mergeAdverts } from './adverts.js';
import { createSession } from './session.js';
import { OPTIONS } from './setup.js';

const SCAN_MS = 3000;
// Longer, since nobody has published how slowly a legacy body alternates its two adverts.
const TOKEN_WAIT_MS = 6000;
const UNNAMED = 'Fujifilm camera';
const SHUTTER = { released: 0, half: 1, full: 2 };
const transport = 'bluetooth';

const usbOnly = (reason) => async () => {
  throw new CameraError('unsupported', { reason });
};

/** A CameraLink over a Bluetooth port; see ../README.md. `pairing` is the one that an earlier `pair()` returned. */
export function createBluetoothLink({ port, pairing = null, clock = realClock, log = createTransferLog(clock) }) {
  const context = { port, clock, log };
  const listeners = new Set();
  const adverts = new Map();
  const session = createSession(context, { pairing, onDisconnect: () => listeners.forEach((listener) => listener()) });
  const inTurn = createLock();
  const unfinished = new Set();

  /** Runs `work(signal)`. `close()` cancels it, so that it cannot scan on or connect again behind the caller's back. */
  async function untilClosed(signal, work) {
    const controller = follow(signal);
    unfinished.add(controller);
    try {
      return await work(controller.signal);
    } catch (error) {
      throw asCameraError(error);
    } finally {
      unfinished.delete(controller);
      controller.abort();
    }
  }

  const run = (options, work) =>
    untilClosed(options?.signal, (signal) =>
      inTurn(() => {
        throwIfCancelled(signal);
        return work(signal);
      }),
    );

  const remember = (advert) => adverts.set(advert.id, mergeAdverts(adverts.get(advert.id), advert)).get(advert.id);

  async function scan({ signal, onFound } = {}) {
    const found = new Map();
    const list = () => [...found.values()].map(({ id, model, rssi }) => ({ id, model: model ?? UNNAMED, rssi }));
    function onCamera(advert) {
      found.set(advert.id, remember(advert));
      onFound?.(list());
    }
    await untilClosed(signal, async (searching) => {
      // Any permission question comes first, so that it does not use up the search.
      await port.prepare?.();
      adverts.clear();
      await listen(context, { ms: port.scanMs ?? SCAN_MS, signal: searching, onCamera });
    });
    return list().sort((a, b) => b.rssi - a.rssi);
  }

  async function download(options) {
    const file = await session.download(options);
    // When none of its names gave the model away, the file does.
    const model = readHeader(file)?.model;
    if (model && !findBody(session.camera().model)) session.update({ model });
    return file;
  }

  async function pair(id, { signal, onProgress }) {
    if (session.isConnected() && session.camera().id === id) return session.camera();
    await session.close();
    onProgress?.({ step: 'connecting', fraction: 0 });
    // A connected camera stops advertising, so a legacy token has to be heard first.
    const suffices = (advert) => Boolean(advert?.token ?? (advert?.mark && !advert.otherToken));
    const onCamera = (advert) => suffices(remember(advert)) && advert.id === id;
    if (!port.chooser && !suffices(adverts.get(id))) await listen(context, { ms: TOKEN_WAIT_MS, signal, onCamera });

    const advert = adverts.get(id);
    const earlier = session.pairing();
    const sameBody = earlier && (earlier.id === id || (advert?.mark && advert.mark === earlier.mark));
    const saved = sameBody && !advert?.registering && !port.chooser ? earlier : null;
    const camera = await session.open({ id, mark: advert?.mark }, { saved, advert, signal, onProgress });
    adverts.delete(id);
    if (findBody(camera.model)) return camera;
    // The pairing stands even if this fails; the next download tries again.
    await download({ signal }).catch((error) => log.note('model not read', error));
    return session.update({ model: session.camera().model ?? UNNAMED });
  }

  const route = createFileRoute({ transport, camera: session.camera, download, upload: session.upload });

  /** Connects, and refuses at once a body whose slots are known to be out of reach. */
  const withSlots = (options, work) =>
    run(options, async (signal) => {
      await session.connect(signal);
      const body = findBody(session.camera().model);
      const { status, message } = slotSupport(session.camera(), transport);
      if (body && status === 'unavailable') throw new CameraError('unsupported', { reason: message });
      return work({ ...options, signal }, body);
    });

  const writeSlots = (recipes, options) =>
    withSlots(options, (turn, body) => {
      if (body) plannedRecipes({ camera: session.camera(), transport, recipes });
      return route.writeSlots(recipes, turn);
    });

  const readSlot = (slot, options) =>
    withSlots(options, async (turn, body) => {
      const reason = slotProblem(slot, body?.slotCount);
      if (reason) throw new CameraError('blocked', { reason });
      return (await route.readSlots(turn)).slots[slot - 1];
    });

  const moveShutter = (position) =>
    run({}, async (signal) => {
      const channel = await session.connect(signal);
      await channel.write('SHUTTER', u16(SHUTTER.half));
      await channel.write('SHUTTER', u16(position));
    });

  const setOption = (name, on) =>
    run({}, async (signal) => {
      await (await session.connect(signal)).write(OPTIONS[name], u16(on ? 1 : 0));
      return session.update({ [name]: on });
    });

  return {
    transport,
    capabilities: { shutter: true, controls: false, raw: false },
    get camera() {
      return session.isConnected() ? session.camera() : null;
    },
    scan,
    pair: (id, options) => run(options, (signal) => pair(id, { ...options, signal })),
    connect: (options) => run(options, (signal) => session.connect(signal).then(session.camera)),
    readSlot,
    readSlots: (options) => withSlots(options, route.readSlots),
    writeSlot: (slot, recipe, options) => writeSlots({ [slot]: recipe }, options),
    writeSlots,
    backup: (options) => run(options, (signal) => route.backup({ ...options, signal })),
    restoreSlots: (saved, options) => withSlots(options, (turn) => route.restoreSlots(saved, turn)),
    restoreFile: (file, options) =>
      run(options, (signal) => session.connect(signal).then(() => route.restoreFile(file, { ...options, signal }))),
    pressShutter: () => moveShutter(SHUTTER.full),
    releaseShutter: () => moveShutter(SHUTTER.released),
    setOption,
    setControl: usbOnly('No way to set ISO, aperture, compensation or drive over Bluetooth is known. Connect USB-C.'),
    renderRaw: usbOnly('RAW files are developed over the cable. Connect USB-C.'),
    onDisconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      for (const controller of unfinished) controller.abort();
      await inTurn(session.close);
    },
  };
}
