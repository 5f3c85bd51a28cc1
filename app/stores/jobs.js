// Jobs belong to the app and not to a screen, so that they go on wherever the user goes.
import { create } from 'zustand';
import { CameraError, createCameraQueue } from '../../core/camera';
import { completeRecipe } from '../../core/recipe';
import { newId } from '../data/ids';
import { whileAwake } from '../device/keepAwake';
import { jobStorage } from './backups';
import { currentCamera, isSameCamera, noteCamera, useCameras } from './cameras';
import { settleKeptSend } from './keptSends';
import { bluetoothLinkOf } from './links';
import { transferLog } from './transferLog';
import { usbLink, useUsb } from './usb';

/** The jobs since start-up by id, oldest first. `seen` marks an ended one whose outcome the user has looked at. */
export const useJobs = create(() => ({}));

export const useJob = (id) => useJobs((jobs) => (Object.hasOwn(jobs, id) ? jobs[id] : undefined));

export const isActive = ({ state }) => ['queued', 'connecting', 'running'].includes(state);

const activeAmong = (jobs, camera) => Object.values(jobs).find((job) => job.cameraId === camera?.id && isActive(job));

export const useIsBusy = (camera) => useJobs((jobs) => Boolean(activeAmong(jobs, camera)));
export const hasActiveJob = (camera) => Boolean(activeAmong(useJobs.getState(), camera));

export const markSeen = (id) => useJobs.setState((jobs) => ({ [id]: { ...jobs[id], seen: true } }));

function onJob(job) {
  useJobs.setState({ [job.id]: job });
  if (job.state === 'done') settleKeptSend(job).catch((error) => transferLog.note('kept send not cleared', error));
}

/** The cable whenever this camera is on it, and otherwise Bluetooth. */
function linkFor(camera) {
  if (!camera) throw new CameraError('notPaired');
  if (isSameCamera(camera, useUsb.getState().camera)) return usbLink();
  if (!camera.pairing) throw new CameraError('noCable');
  return bluetoothLinkOf(camera);
}

const queues = new Map();

function queueOf(cameraId) {
  const createQueue = () =>
    createCameraQueue({
      cameraId,
      newId,
      storage: jobStorage,
      log: transferLog,
      linkFor: () => linkFor(useCameras.get(cameraId)),
      onJob,
      onRead: ({ camera, slots }) =>
        noteCamera(cameraId, camera, slots).catch((error) => transferLog.note('slots not stored', error)),
    });
  return queues.get(cameraId) ?? queues.set(cameraId, createQueue()).get(cameraId);
}

/** Queues one of the requests in core/camera/README.md, whose `title` names it. Returns `{ id, finished }`. */
export function startJob(request, cameraId = currentCamera().id) {
  const started = queueOf(cameraId).start(request);
  whileAwake(() => started.finished);
  return started;
}

export const cancelJob = ({ id, cameraId }) => queueOf(cameraId).cancel(id);

/** Runs other work with the current camera between its jobs. */
export const inTurn = (work) => queueOf(currentCamera().id).exclusive(work);

export const startSend = (recipe, slot, options) =>
  startJob({ kind: 'sendSlot', title: recipe.name, recipes: { [slot]: completeRecipe(recipe) }, ...options });

export const startReading = (cameraId) => startJob({ kind: 'readSlots', title: 'Read the slots' }, cameraId);
