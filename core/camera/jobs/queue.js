// One camera's jobs, run one whole job at a time over whichever CameraLink is at hand. See ../README.md.
import { createLock } from '../../lock.js';
import { createChildController, realClock, throwIfCancelled } from '../clock.js';
import { CameraError, asCameraError } from '../errors.js';
import { createTransferLog } from '../log.js';
import { nextBackupTime } from './backups.js';
import { JOB_KINDS } from './kinds.js';
import { recover } from './recovery.js';
import { withEarlierRows } from './report.js';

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

/** A retry that fails is still part of the same change, so it reports what the attempts before it wrote. */
function outcomeOf({ request, backupId }, { error = null, report = null, result } = {}) {
  const isFailedRetry = error && request.earlierRows;
  if (!isFailedRetry) return { ...endingOf(error), report, result };
  return {
    ...endingOf(error),
    report: withEarlierRows(report, request.earlierRows),
    backupId: backupId ?? request.continues,
  };
}

export function createCameraQueue({ cameraId, linkFor, storage, newId, onJob, onRead, onConnect, beforeEnd, ...rest }) {
  const { clock = realClock, log = createTransferLog(clock), withCameraLock = (id, work) => work() } = rest;
  const withLock = createLock();
  const controllers = new Map();

  /** Makes one call on the link, passing on its progress and readings, and failing it when it shows no sign of life. */
  function watch({ signal, update, camera }, call, { checking, cancellable = !checking, onRead: tell } = {}) {
    const controller = createChildController(cancellable ? signal : undefined);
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

  async function execute(job, { run, via, recovers }, signal, update) {
    const link = await linkFor(via);
    update({ state: 'connecting', transport: link.transport });
    const camera = await watch({ signal, update }, link.connect);
    onConnect?.(camera, link);
    update({ state: 'running', step: 'reading' });
    let areSlotsForgotten = false;
    const context = {
      ...{ link, camera, job, signal, update, storage, clock, log },
      request: job.request,
      watched: (call, options) => watch({ signal, update, camera }, call, options),
      backupDetails: () => ({
        id: newId(),
        cameraId,
        createdAt: nextBackupTime(storage.backups.all(), cameraId, clock.now()),
      }),
      areSlotsForgotten: () => areSlotsForgotten,
      async forgetSlots() {
        areSlotsForgotten = true;
        await onRead?.({ camera, slots: null });
      },
    };

    const entry = recovers && storage.journal.get(cameraId);
    const found = entry && (await recover(context, entry));
    if (found) {
      const outcome = outcomeOf(found.job, { error: found.error, report: found.job.report });
      const ended = { ...NEW_JOB, cameraId, transport: link.transport, ...found.job, ...outcome };
      await beforeEnd?.(ended);
      onJob(ended);
    }
    return run({ ...context, recovered: found });
  }

  /** `ownKind` is for a request that is not one of JOB_KINDS. */
  function start(request, ownKind) {
    const kind = { ...JOB_KINDS[request.kind], ...ownKind };
    let job = { ...NEW_JOB, ...kind.initial, id: newId(), cameraId, kind: request.kind, request };
    const { id } = job;
    const { signal } = controllers.set(id, new AbortController()).get(id);
    function update(changes) {
      if (!controllers.has(id)) return;
      job = { ...job, ...changes };
      onJob(job);
    }
    function end(outcome = {}) {
      if (controllers.has(id)) log.note(`${job.kind} ended`, outcome.error);
      update(outcomeOf(job, outcome));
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
      async function takeTurn() {
        throwIfCancelled(signal);
        log.note(`${job.kind} started`);
        update({ state: 'connecting' });
        return execute(job, kind, signal, update);
      }
      withLock(async () => {
        const outcome = await withCameraLock(cameraId, takeTurn).catch((cause) => ({ error: asCameraError(cause) }));
        await beforeEnd?.({ ...job, ...outcomeOf(job, outcome) });
        resolve(end(outcome));
      });
    });
    return { id, finished };
  }

  return { start, cancel: (id) => controllers.get(id)?.abort() };
}
