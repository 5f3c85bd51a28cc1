// The one owner of cameras, links, the lookout and jobs. README.md has its methods and a walk from a tap to the bytes.
import { isSameCamera, profileOf } from './cameras.js';
import { describeConnection } from './capabilities.js';
import { realClock } from './clock.js';
import { CameraError } from './errors.js';
import { settleSend, tidyAfter } from './jobs/aftermath.js';
import { listUndoCopies } from './jobs/backups.js';
import { activeJobsOf, isActive, withJob, withoutJobs } from './jobs/board.js';
import { changesSlots } from './jobs/kinds.js';
import { createCameraQueue } from './jobs/queue.js';
import { keepSend } from './jobs/sends.js';
import { createLinkPool } from './links/pool.js';
import { createTransferLog } from './log.js';
import { createLookout } from './lookout.js';
import { createRoster } from './roster.js';

/**
 * @typedef {object} CameraState What is not stored, and ends with the app
 * @property {Record<string, import('./capabilities.js').Connection>} connections By camera
 * @property {Record<string, object>} jobs By id, oldest first. `seen` marks an outcome that is no longer news
 * @property {{ cameraId: string | null, isConnecting: boolean, error: string | null }} cable
 */

const NO_STATE = { connections: {}, jobs: {}, cable: { cameraId: null, isConnecting: false, error: null } };
const READ_SLOTS = { kind: 'readSlots', title: 'All slots' };

const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * `storage` has the collections `cameras`, `backups`, `journal`, `keptSends` and `recipes`, the `files` of backups, and
 * `currentId: { get, set, subscribe }`. `ports` reach real cameras, and `demoPorts(model)` that model of the demo camera.
 * `withCameraLock(cameraId, work)` runs each job, where other managers share the storage, as a browser's tabs do.
 */
export function createCameraManager({ storage, ports, demoPorts, newId, clock = realClock, ...options }) {
  const { log = createTransferLog(clock), whileAwake = (work) => work(), withCameraLock } = options;
  const listeners = new Set();
  const queues = new Map();
  const running = new Map();
  const described = new WeakMap();
  let state = NO_STATE;
  let subscriptions = null;
  let lookoutPauses = 0;
  let searchLink = null;
  let accessError = null;
  let bookkeeping = Promise.resolve();

  const roster = createRoster({ storage, newId, clock });
  const { current, adopt } = roster;
  const portsOf = (camera) => (camera?.demo ? demoPorts(camera.model) : ports);
  const onPlugged = (seen, port) => port === ports.usb && adopt(seen);
  const pool = createLinkPool({ portsOf, clock, log, onChange: () => publish(), onPlugged });
  const lookout = createLookout({ clock, connect: (id, signal) => connect(id, { signal }), check: readSlots });

  // State

  function connectionOf(camera) {
    const status = pool.statusOf(camera);
    if (!isEqual(described.get(camera)?.status, status))
      described.set(camera, { status, connection: describeConnection({ ...status, profile: profileOf(camera) }) });
    return described.get(camera).connection;
  }

  function cableState() {
    const cables = [ports.usb, portsOf(current()).usb].map(pool.cables.get).filter(Boolean);
    const seen = cables.find(({ camera }) => camera)?.camera;
    const cable = {
      cameraId: roster.find(seen)?.id ?? null,
      isConnecting: cables.some(({ isConnecting }) => isConnecting),
      error: seen ? null : (cables.find(({ error }) => error)?.error ?? accessError),
    };
    return isEqual(cable, state.cable) ? state.cable : cable;
  }

  function publish(jobs = state.jobs) {
    if (!subscriptions) return;
    const connections = Object.fromEntries(storage.cameras.all().map((camera) => [camera.id, connectionOf(camera)]));
    state = { connections, jobs, cable: cableState() };
    listeners.forEach((listener) => listener(state));
    tendLinks();
  }

  const isBusy = (cameraId) => activeJobsOf(state.jobs, cameraId).length > 0;

  /** Lets go of idle cameras other than the current one, and looks out for that one if work waits for it. */
  function tendLinks() {
    const camera = current();
    for (const { id } of storage.cameras.all()) if (id !== camera?.id && !isBusy(id)) pool.release(id);
    if (camera?.demo) pool.cables.watch(portsOf(camera).usb);
    if (!camera || lookoutPauses > 0 || isBusy(camera.id)) return lookout.seek(null);

    const { isConnected, attached } = pool.statusOf(camera);
    const unchecked = storage.journal.get(camera.id);
    const isAwaited = unchecked || storage.keptSends.all().some(({ cameraId }) => cameraId === camera.id);
    // A browser shows its chooser to connect, so there only a tap may reach for a real camera.
    const connectsUnasked = camera.pairing && !portsOf(camera).bluetooth.chooser && !attached;
    lookout.seek(isAwaited && !isConnected && connectsUnasked ? camera.id : null);
    if (!unchecked || !isConnected || attached) return;
    const { can } = connectionOf(camera);
    if ((unchecked.targets.length > 0 ? can.slots : can.backup).isReady) lookout.checkOnce(unchecked);
  }

  // Cameras

  /** Stored facts only save a wait, so failing to keep one must not stop a transfer. They are kept in order. */
  function record(work) {
    bookkeeping = bookkeeping.then(work).catch((error) => log.note('not stored', error));
    return bookkeeping;
  }

  async function pairThrough(link, foundId, pairOptions) {
    const camera = await adopt(await link.pair(foundId, pairOptions));
    await pool.adopt(camera.id, link);
    publish();
    if (connectionOf(camera).can.slots.isReady) readSlots(camera.id);
    return camera;
  }

  async function pairDemo(model, pairOptions) {
    const known = storage.cameras.all().find((camera) => camera.demo && camera.model === model && camera.pairing);
    if (known) return storage.currentId.set(known.id).then(() => known);
    const link = pool.newBluetoothLink({ demo: true, model });
    const [found] = await link.scan({ signal: pairOptions?.signal });
    return pairThrough(link, found?.id, pairOptions);
  }

  async function findOnCable() {
    accessError = null;
    try {
      if (!ports.usb) throw new Error(ports.noUsbReason);
      await ports.usb.requestAccess();
      await pool.cables.look(ports.usb);
      const { camera, error } = pool.cables.get(ports.usb);
      if (camera) await adopt(camera);
      else accessError = error ?? new CameraError('noCable').message;
    } catch (error) {
      accessError = error.message;
    }
    publish();
  }

  /** Stops its other jobs, but not a write. Its backups stay, and can go on any body of the same model. */
  async function forget(cameraId) {
    const jobs = activeJobsOf(state.jobs, cameraId);
    if (jobs.some(changesSlots)) throw new Error('This camera is in a transfer. Wait for it to end, or cancel it.');
    for (const { id } of jobs) cancelJob(id);
    await Promise.all(jobs.map(({ id }) => running.get(id)));
    await listUndoCopies(storage, cameraId);
    await storage.cameras.remove(cameraId);
    await pool.close(cameraId);
    await storage.journal.remove(cameraId);
    for (const kept of storage.keptSends.all()) if (kept.cameraId === cameraId) await storage.keptSends.remove(kept.id);
    queues.delete(cameraId);
    // Finished renders are the user's, whatever becomes of the camera.
    publish(withoutJobs(state.jobs, (job) => job.cameraId === cameraId && !job.results));
  }

  // Short calls, which wait only for the link and not for a job that holds the camera

  const linkFor = (cameraId, via) => pool.linkFor(storage.cameras.get(cameraId), via);

  async function connect(cameraId, connectOptions) {
    const seen = await (await linkFor(cameraId, 'remote')).connect(connectOptions);
    publish();
    if (seen.pairing) await record(() => roster.noteSeen(cameraId, seen));
  }

  async function setOption(cameraId, name, isOn) {
    const link = await linkFor(cameraId, 'bluetooth');
    await roster.noteSeen(cameraId, await link.setOption(name, isOn));
    publish();
  }

  const forward =
    (method, via) =>
    async (cameraId, ...args) =>
      (await linkFor(cameraId, via))[method](...args);

  // Jobs

  function onJob(job) {
    if (!isActive(job)) record(() => tidyAfter(storage, job, activeJobsOf(state.jobs, job.cameraId)));
    publish(withJob(state.jobs, job));
  }

  function queueOf(cameraId) {
    if (queues.has(cameraId)) return queues.get(cameraId);
    const queue = createCameraQueue({
      ...{ cameraId, storage, newId, clock, log, onJob, withCameraLock },
      linkFor: (via) => linkFor(cameraId, via),
      onConnect(seen, link) {
        // A cable can be moved to another camera while a job waits its turn.
        if (link.transport === 'usb' && !isSameCamera(storage.cameras.get(cameraId), seen))
          throw new CameraError('otherCamera');
        if (seen.pairing) record(() => roster.noteSeen(cameraId, seen));
      },
      beforeEnd: (job) => record(() => settleSend(storage, job)),
      onRead: ({ camera, slots }) => record(() => roster.noteSlots(cameraId, camera, slots)),
    });
    return queues.set(cameraId, queue).get(cameraId);
  }

  function startJob(request, { cameraId = current()?.id, ...kind } = {}) {
    const { id, finished: ended } = queueOf(cameraId).start(request, kind);
    const finished = whileAwake(async () => {
      const job = await ended;
      await bookkeeping;
      running.delete(id);
      return job;
    });
    running.set(id, finished);
    return { id, finished };
  }

  function readSlots(cameraId) {
    return startJob(READ_SLOTS, { cameraId });
  }

  function cancelJob(id) {
    queues.get(state.jobs[id]?.cameraId)?.cancel(id);
  }

  const dismissJob = (id) => publish(withoutJobs(state.jobs, (job) => job.id === id && !isActive(job)));

  /** A job whose caller shows the outcome: resolves to its `result`, or rejects. */
  async function perform(request, jobOptions) {
    const { id, error, errorKind, result } = await startJob(request, { ...jobOptions, initial: { seen: true } })
      .finished;
    dismissJob(id);
    if (error) throw Object.assign(new Error(error), { kind: errorKind });
    return result;
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Call once the storage is loaded. */
    open() {
      const { cameras, journal, keptSends, currentId } = storage;
      subscriptions ??= [cameras, journal, keptSends, currentId].map((source) => source.subscribe(() => publish()));
      pool.cables.watch(ports.usb);
      publish();
    },
    async close() {
      lookout.seek(null);
      subscriptions?.forEach((unsubscribe) => unsubscribe());
      subscriptions = null;
      Object.keys(state.jobs).forEach(cancelJob);
      await Promise.all(running.values());
      await pool.closeAll();
      state = NO_STATE;
      listeners.forEach((listener) => listener(state));
    },

    current,
    portsOf,
    updateCamera: roster.update,
    choose: (cameraId) => storage.currentId.set(cameraId),
    search(searchOptions) {
      searchLink = pool.newBluetoothLink({ demo: false });
      return searchLink.scan(searchOptions);
    },
    pair: (foundId, pairOptions) => pairThrough(searchLink, foundId, pairOptions),
    pairDemo,
    findOnCable,
    forget,

    connect,
    setOption,
    readControls: forward('readControls', 'remote'),
    setControl: forward('setControl', 'remote'),
    stepControl: forward('stepControl', 'remote'),
    listRaws: forward('listRaws', 'usb'),
    readThumbnail: forward('readThumbnail', 'usb'),
    attachLink: pool.attach,
    detachLink: pool.detach,

    /** Returns a function that ends the pause. */
    pauseLookout() {
      lookoutPauses += 1;
      publish();
      return () => {
        lookoutPauses -= 1;
        publish();
      };
    },

    startJob,
    perform,
    readSlots,
    cancelJob,
    dismissJob,
    markSeen: (id) => state.jobs[id] && publish({ ...state.jobs, [id]: { ...state.jobs[id], seen: true } }),
    keepSend: (job) => keepSend(storage.keptSends, job),
  };
}
