import { u16 } from '../../bytes.js';
import { realClock } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { createTransferLog } from '../../log.js';
import { plannedRecipes } from '../../plan.js';
import { findBody } from '../../profiles/bodies.js';
import { readHeader } from '../../routes/settings-file/file.js';
import { createFileRoute } from '../../routes/settings-file/route.js';
import { createLinkShell, unsupported } from '../shell.js';
import { listen, mergeAdverts } from './adverts.js';
import { startNetwork, stopNetwork } from './network.js';
import { createSession } from './session.js';
import { OPTIONS } from './setup.js';

const SCAN_MS = 3000;
// Longer, since nobody has published how slowly a legacy body alternates its two adverts.
const TOKEN_WAIT_MS = 6000;
const UNNAMED = 'Fujifilm camera';
const SHUTTER = { released: 0, half: 1, full: 2 };
const transport = 'bluetooth';

/**
 * A CameraLink over a Bluetooth port; see ../../README.md. `pairing` is the one that an earlier `pair()` returned,
 * and `layouts` are learned ones.
 */
export function createBluetoothLink({
  port,
  pairing = null,
  layouts,
  clock = realClock,
  log = createTransferLog(clock),
}) {
  const context = { port, clock, log };
  const shell = createLinkShell({ layouts });
  const session = createSession(context, { pairing, onDisconnect: shell.notifyDisconnect });
  const adverts = new Map();

  const remember = (advert) => adverts.set(advert.id, mergeAdverts(adverts.get(advert.id), advert)).get(advert.id);

  async function scan({ signal, onFound } = {}) {
    const found = new Map();
    const list = () => [...found.values()].map(({ id, model, rssi }) => ({ id, model: model ?? UNNAMED, rssi }));
    function onCamera(advert) {
      found.set(advert.id, remember(advert));
      onFound?.(list());
    }
    await shell.untilClosed(signal, async (searching) => {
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

  const profile = () => shell.profileOf(session.camera());
  const route = createFileRoute({ transport, camera: session.camera, profile, download, upload: session.upload });

  const connected = (options, work) =>
    shell.run(options, (turn) => session.connect(turn.signal).then(() => work(turn)));

  /** Refuses at once a body whose slots are known to be out of reach. An unknown one may yet be named by its file. */
  const withSlots = (options, work) =>
    connected(options, (turn) => {
      const { route: slotRoute, message } = profile().support.bluetooth;
      if (profile().body && !slotRoute) throw new CameraError('unsupported', { reason: message });
      return work(turn);
    });

  const writeSlots = (recipes, options) =>
    withSlots(options, (turn) => {
      if (profile().body) plannedRecipes({ profile: profile(), transport, recipes });
      return route.writeSlots(recipes, turn);
    });

  const moveShutter = (position) =>
    shell.run({}, async ({ signal }) => {
      const channel = await session.connect(signal);
      await channel.write('SHUTTER', u16(SHUTTER.half));
      await channel.write('SHUTTER', u16(position));
    });

  const setOption = (name, on) =>
    shell.run({}, async ({ signal }) => {
      await (await session.connect(signal)).write(OPTIONS[name], u16(on ? 1 : 0));
      return session.update({ [name]: on });
    });

  const onChannel = (options, work) =>
    shell.run(options, async ({ signal }) => work(context, await session.connect(signal), signal));

  const methods = {
    scan,
    pair: (id, options) => shell.run(options, (turn) => pair(id, turn)),
    readSlots: (options) => withSlots(options, (turn) => route.readSlots(turn)),
    writeSlots,
    backup: (options) => connected(options, (turn) => route.backup(turn)),
    restoreSlots: (saved, options) => withSlots(options, (turn) => route.restoreSlots(saved, turn)),
    restoreFile: (file, options) => connected(options, (turn) => route.restoreFile(file, turn)),
    uploadFile: (file, options) => connected(options, (turn) => route.uploadFile(file, turn)),
    pressShutter: () => moveShutter(SHUTTER.full),
    releaseShutter: () => moveShutter(SHUTTER.released),
    setOption,
    startNetwork: (options) => onChannel(options, startNetwork),
    stopNetwork: () => onChannel({}, stopNetwork),
    setControl: unsupported(
      'No way to set ISO, aperture, compensation or drive over Bluetooth is known. Use Wi-Fi or USB-C.',
    ),
    renderRaw: unsupported('RAW files are developed over the cable. Connect USB-C.'),
  };
  const capabilities = { shutter: true, controls: false, raw: false };
  return shell.createLink({ transport, capabilities, session, methods });
}
