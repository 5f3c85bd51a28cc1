// One spell in the camera's remote mode: entering it, keeping it alive, and leaving it cleanly whatever happens.
import { createLock } from '../../../lock.js';
import { CameraError } from '../../errors.js';
import { RESPONSE } from '../../ptp/codes.js';
import { openSession } from '../../ptp/session.js';
import { OPERATION, PROPERTY } from './codes.js';
import { CONFIRM_MS, openCommands, whileConfirming } from './connection.js';
import { createFeeds } from './feeds.js';
import { enterRemoteMode } from './mode.js';
import { decodePropertyList, decodeStatus } from './packets.js';

const WIFI_DIALECT = {
  label: 'wifi',
  firstId: 1,
  answerMs: 8000,
  kinds: { lost: 'wifiLost', silent: 'wifiSilent', busy: 'wifiBusy', refused: 'wifiRefused' },
};

const BEFORE_SESSION_MS = 60;
const ACCESS_POLL_MS = 200;
// The camera ends a silent session, and may then need a restart.
const KEEP_ALIVE_MS = 1000;
// Leaving sooner after a shot can hang the camera.
const AFTER_SHOT_MS = 6000;
const LEAVE_MS = 3000;
// In remote mode bodies report 17 to 21 properties at once. A short status may hold only what has changed.
const WHOLE_STATUS_SIZE = 12;
const LISTED = [PROPERTY.iso, PROPERTY.aperture, PROPERTY.compensation];

/** `onLost(error)` is called once if the connection ends by itself after `open` has resolved. */
export function createRemote(context, onLost) {
  const { clock, log } = context;
  const withLock = createLock();
  const events = new Set();
  const feeds = createFeeds(context, (code) => events.add(code));
  let connection = null;
  let session = null;
  let descriptors = null;
  let status = new Map();
  let remoteId = null;
  let shotAt = -Infinity;
  let state = 'opening';
  let cancelKeepAlive = () => {};

  const ask = (code, request) => withLock(() => session.ask(code, request));
  const run = (code, request) => withLock(() => session.run(code, request));

  /** Resolves to the camera's readings, by property code. */
  async function poll() {
    const latest = decodeStatus((await run(OPERATION.getProperty, { params: [PROPERTY.status] })).data);
    status = latest.size >= WHOLE_STATUS_SIZE ? latest : new Map([...status, ...latest]);
    return status;
  }

  function keepAlive() {
    if (state === 'closed') return;
    // A lost connection is reported through `lose`, and after any other failure the next poll may work.
    cancelKeepAlive = clock.after(KEEP_ALIVE_MS, () => poll().then(keepAlive, keepAlive));
  }

  async function lose(error) {
    if (state !== 'open') return;
    state = 'closed';
    cancelKeepAlive();
    log.note('wifi lost', error);
    onLost(error);
    await Promise.all([session.hangUp(), feeds.close()]);
  }

  // A status that holds only what has changed lacks this in every session but the first.
  async function hasAccess() {
    const reported = (await poll()).get(PROPERTY.access);
    if (reported !== undefined) return reported !== 0;
    const { code, data } = await ask(OPERATION.getProperty, { params: [PROPERTY.access] });
    return code === RESPONSE.ok && data.some(Boolean);
  }

  async function awaitAccess({ signal, onProgress }) {
    const deadline = clock.now() + CONFIRM_MS;
    while (!(await hasAccess())) {
      if (clock.now() > deadline) throw new CameraError('wifiUnconfirmed');
      onProgress?.({ step: 'confirming' });
      await clock.sleep(ACCESS_POLL_MS, signal);
    }
  }

  async function enter(options) {
    const { signal, onProgress } = options;
    const onClose = () => lose(new CameraError('wifiLost'));
    const commands = await openCommands(context, { ...options, onClose });
    ({ connection } = commands);
    const unlessCancelled = (work) => clock.within(Infinity, work, { signal });

    await clock.sleep(BEFORE_SESSION_MS, signal);
    session = await unlessCancelled(openSession(connection, { clock, log, dialect: WIFI_DIALECT, onLost: lose }));
    await unlessCancelled(awaitAccess(options));
    const style = await unlessCancelled(whileConfirming(context, enterRemoteMode(ask), onProgress));
    // Asked first, since descriptors can be wrong beforehand.
    descriptors = decodePropertyList((await unlessCancelled(run(OPERATION.listProperties))).data, LISTED);
    const starting = run(OPERATION.startRemote, { params: [0, 0] }).then(({ id }) => (remoteId = id));
    await unlessCancelled(starting);
    keepAlive();
    await feeds.open(signal);
    await unlessCancelled(poll());
    log.note(`wifi ready, ${style} style`);
    return commands.name;
  }

  async function endSession() {
    if (remoteId !== null) await session.ask(OPERATION.endRemote, { params: [remoteId] });
    await session.close();
  }

  async function close() {
    // Capped, since the phone's clock can be set back.
    if (state === 'open') await clock.sleep(Math.min(AFTER_SHOT_MS, shotAt + AFTER_SHOT_MS - clock.now()));
    if (state === 'closed') return;
    state = 'closed';
    cancelKeepAlive();
    if (session?.isOpen())
      await clock.within(LEAVE_MS, withLock(endSession)).catch((error) => log.note('wifi not left cleanly', error));
    await Promise.all([session ? session.hangUp() : connection?.close(), feeds.close()]);
  }

  return {
    /** Resolves to the camera's name. */
    async open(options) {
      try {
        const name = await enter(options);
        state = 'open';
        return name;
      } catch (error) {
        await close();
        throw error;
      }
    },
    isOpen: () => state === 'open',
    descriptorOf: (property) => descriptors.get(property),
    poll,
    run,
    /** Resolves to whether the camera said yes. */
    request: async (code, request) => (await ask(code, request)).code === RESPONSE.ok,
    hasEvents: feeds.hasEvents,
    /** Whether that event has come since this was last asked. */
    takeEvent: (code) => events.delete(code),
    noteShot: () => (shotAt = clock.now()),
    close,
  };
}
