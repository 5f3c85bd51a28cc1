// The life of the connection to one paired camera: opening it when needed, and pacing transfers over it.
import { findBody } from '../../profiles/bodies.js';
import { throwIfCancelled } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { openChannel } from './channel.js';
import { introduce, settlePairing } from './handshake.js';
import { reach } from './reach.js';
import { identify, readPower, setUp } from './setup.js';
import { downloadFile, isBusy, uploadFile } from './transfer.js';

// The camera refuses a request within 3 s of the last transfer. Its clock and ours need not agree, hence the margin.
const TRANSFER_GAP_MS = 3100;
const SMALLEST_UPLOAD_MTU = 133;
// A camera that rejects the phone drops the link about 160 ms after the introduction, with no error code.
const REFUSAL_WINDOW_MS = 800;

export function createSession(context, { pairing: savedPairing, onDisconnect }) {
  const { port, clock, log } = context;
  let pairing = savedPairing;
  let channel = null;
  let camera = null;
  let quietFrom = -Infinity;
  let locationAskedAt = -Infinity;

  function update(changes) {
    const next = { ...camera, ...changes };
    pairing = { ...pairing, id: next.id, model: next.model, serial: next.serial };
    camera = { ...next, pairing };
    return camera;
  }

  async function greet(opened, { saved, advert, signal, onProgress }) {
    const settled = await settlePairing(context, opened, { saved, advert, signal, onProgress });
    throwIfCancelled(signal);
    const introducedAt = clock.now();
    const onLocationRequest = () => (locationAskedAt = clock.now());
    try {
      await introduce(opened, settled);
      await setUp(context, opened, { bonded: settled.secure, signal, onLocationRequest });
      return { settled, identity: await identify(opened, saved?.model ?? advert?.model) };
    } catch (error) {
      const refused = error.kind === 'linkLost' && settled.secure && clock.now() - introducedAt < REFUSAL_WINDOW_MS;
      throw refused ? new CameraError('pairingRefused') : error;
    }
  }

  /** Connects to `target` and introduces the phone, with the `saved` pairing or else as a new one. */
  async function open(target, options) {
    const { saved, signal } = options;
    const { id, connection } = await reach(context, target, signal);
    log.note(`connected, MTU ${connection.mtu ?? 'unknown'}`);
    const opened = openChannel(context, connection, () => {
      if (channel !== opened) return;
      channel = null;
      onDisconnect();
    });
    try {
      const { settled, identity } = await clock.within(Infinity, greet(opened, options), { signal });
      if (saved?.serial && identity.serial && saved.serial !== identity.serial) throw new CameraError('otherCamera');
      if (!opened.isOpen()) throw new CameraError('linkLost');
      // An unknown model may be a name that the owner chose.
      const model = findBody(identity.model)?.model ?? 'unknown body';
      log.note(`ready: ${model} ${identity.firmware}, ${settled.secure ? 'secure' : 'legacy'}, ${identity.power}`);
      channel = opened;
      pairing = settled;
      return update({ ...identity, serial: identity.serial ?? saved?.serial ?? null, id, demo: Boolean(port.demo) });
    } catch (error) {
      await opened.close();
      throw error;
    }
  }

  async function connect(signal) {
    throwIfCancelled(signal);
    if (channel) return channel;
    if (!pairing) throw new CameraError('notPaired');
    const reopen = () => open(pairing, { saved: pairing, signal });
    // A camera can accept the set-up and then say nothing. A second connection usually mends that.
    await reopen().catch((error) => (error.kind === 'silent' ? reopen() : Promise.reject(error)));
    if (!channel) throw new CameraError('linkLost');
    return channel;
  }

  // Capped, since the phone's clock can be set back.
  const restLeft = () => Math.min(TRANSFER_GAP_MS, quietFrom - clock.now());

  async function attempt(signal, run) {
    await clock.sleep(channel ? restLeft() : 0, signal);
    const current = await connect(signal);
    if (!current.has('FILE_DATA')) throw new CameraError('noTransfer');
    await clock.sleep(restLeft(), signal);
    const startedAt = clock.now();
    try {
      return await run(current);
    } catch (error) {
      throw error.kind === 'linkLost' && locationAskedAt > startedAt ? new CameraError('locationDrop') : error;
    } finally {
      quietFrom = clock.now() + (port.transferGapMs ?? TRANSFER_GAP_MS);
    }
  }

  /** On busy or silence, pauses and asks once more, for as long as `mayRepeat()`. */
  async function transfer(signal, run, mayRepeat = () => true) {
    const unanswered = (error) => (isBusy(error) || error.kind === 'silent') && mayRepeat();
    await connect(signal);
    try {
      return await attempt(signal, run).catch((error) =>
        unanswered(error) ? attempt(signal, run) : Promise.reject(error),
      );
    } catch (error) {
      if (!unanswered(error)) throw error;
      const power = (channel && (await readPower(channel).catch(() => null))) ?? camera.power;
      // Silence is cured by a new connection more often than by anything else.
      if (error.kind === 'silent') await channel?.close();
      throw power === 'standby' && ['busy', 'silent'].includes(error.kind) ? new CameraError('switchOn') : error;
    }
  }

  function download(options) {
    const once = () => transfer(options.signal, (current) => downloadFile(context, current, options));
    // Cameras are known to drop a link some 18 s in, which is just when a send from cold reads back.
    const isWorthRepeating = ({ kind }) => options.step === 'verifying' && ['linkLost', 'locationDrop'].includes(kind);
    return once().catch((error) => (isWorthRepeating(error) ? once() : Promise.reject(error)));
  }

  function upload(file, options) {
    let started = false;
    function run(current) {
      if (current.mtu() && current.mtu() < SMALLEST_UPLOAD_MTU) throw new CameraError('mtuTooSmall');
      return uploadFile(context, current, file, { ...options, onStart: () => (started = true) });
    }
    return transfer(options.signal, run, () => !started);
  }

  return {
    open,
    connect,
    update,
    upload,
    download,
    pairing: () => pairing,
    /** The camera as last seen, which outlasts the connection. */
    camera: () => camera,
    isConnected: () => channel !== null,
    close: async () => channel?.close(),
  };
}
