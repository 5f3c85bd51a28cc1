// One camera's jobs, run one whole job at a time over whichever CameraLink is at hand. See ../README.md.
import { createLock } from '../../lock.js';
import { follow, realClock } from '../clock.js';
import { CameraError, asCameraError } from '../errors.js';
import { createTransferLog } from '../log.js';
import { slotProblem } from '../plan.js';
import { saveBackup } from './backups.js';
import { runChange } from './change.js';
import { recover } from './recovery.js';

// Links set a deadline on each answer. This one catches a link that hangs all the same.
const STALL_LIMIT_MS = 120_000;

// prettier-ignore
const NEW_JOB = {
  state: 'queued', step: null, slot: null, progress: 0, error: null, errorKind: null, report: null, backupId: null,
  transport: null, recovered: false,
};

function endingOf(error) {
  if (!error) return { state: 'done', progress: 1, step: null };
  const state = error.kind === 'cancelled' ? 'cancelled' : 'failed';
  return { state, step: null, error: error.message, errorKind: error.kind };
}

async function runBackup({ link, camera, request, storage, watched, update, backupDetails }) {
  const slot = request.slot ?? null;
  const snapshot = await watched(slot === null ? link.backup : link.readSlots);
  const reason = slot !== null && slotProblem(slot, snapshot.slots.length);
  if (reason) throw new CameraError('blocked', { reason });
  const details = { ...backupDetails(), camera, snapshot, slots: slot === null ? null : [slot], purpose: 'manual' };
  const backup = await saveBackup(storage, details).catch((cause) => {
    throw new CameraError('notSaved', { cause, reason: cause.message });
  });
  update({ backupId: backup.id });
}

async function runRead({ link, watched, recoveredSnapshot }) {
  if (!recoveredSnapshot) await watched(link.readSlots);
}

const RUNNERS = {
  sendSlot: runChange,
  loadPalette: runChange,
  restore: runChange,
  backup: runBackup,
  readSlots: runRead,
};

export function createCameraQueue({ cameraId, linkFor, storage, newId, onJob, onRead, ...rest }) {
  const { clock = realClock, log = createTransferLog(clock) } = rest;
  const inTurn = createLock();
  const controllers = new Map();

  /** Makes one call on the link, passing on its progress and readings, and failing it when it shows no sign of life. */
  function watch({ signal, update, camera }, call, { checking, cancellable = !checking, onRead: tell } = {}) {
    const controller = follow(cancellable ? signal : undefined);
    let cancelTimer;
    return new Promise((resolve, reject) => {
      function wind() {
        cancelTimer?.();
        cancelTimer = clock.after(STALL_LIMIT_MS, () => reject(new CameraError('silent')));
      }
      function onProgress({ step, slot = null, fraction }) {
        if (controller.signal.aborted) return;
        wind();
        update(checking ? { step: 'checking' } : { step, slot, progress: fraction });
      }
      function onSnapshot(snapshot) {
        tell?.(snapshot);
        if (snapshot.slots) onRead?.({ camera, slots: snapshot.slots });
      }
      wind();
      call({ signal: controller.signal, onProgress, onRead: onSnapshot }).then(resolve, reject);
    }).finally(() => {
      cancelTimer();
      controller.abort();
    });
  }

  async function execute(job, signal, update) {
    const link = await linkFor();
    update({ state: 'connecting', transport: link.transport });
    const camera = await watch({ signal, update }, link.connect);
    update({ state: 'running', step: 'reading' });
    const context = {
      link,
      camera,
      storage,
      log,
      job,
      update,
      request: job.request,
      watched: (call, options) => watch({ signal, update, camera }, call, options),
      backupDetails: () => ({ id: newId(), cameraId, createdAt: new Date(clock.now()).toISOString() }),
    };

    const entry = storage.journal.get(cameraId);

    const found = entry && (await recover(context, entry));
    if (found) onJob({ ...NEW_JOB, cameraId, transport: link.transport, ...found.job, ...endingOf(found.error) });
    return RUNNERS[job.kind]({ ...context, recoveredSnapshot: found?.snapshot });
  }

  function start(request) {
    let job = { ...NEW_JOB, id: newId(), cameraId, kind: request.kind, request };
    const { id } = job;
    const { signal } = controllers.set(id, new AbortController()).get(id);
    function update(changes) {
      if (!controllers.has(id)) return;
      job = { ...job, ...changes };
      onJob(job);
    }
    function end({ error = null, report = null } = {}) {
      if (controllers.has(id)) log.note(`${job.kind} ended`, error);
      update({ ...endingOf(error), report });
      controllers.delete(id);
      return job;
    }

    update({});
    const finished = new Promise((resolve) => {
      // A job that is still waiting its turn ends at once.
      signal.addEventListener(
        'abort',
        () => job.state === 'queued' && resolve(end({ error: new CameraError('cancelled') })),
      );
      inTurn(async () => {
        if (signal.aborted) return;
        log.note(`${job.kind} started`);
        update({ state: 'connecting' });
        resolve(end(await execute(job, signal, update).catch((cause) => ({ error: asCameraError(cause) }))));
      });
    });
    return { id, finished };
  }

  return { start, cancel: (id) => controllers.get(id)?.abort(), exclusive: inTurn };
}
