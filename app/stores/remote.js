// The remote's set-up and its run belong to the app, so that both are there when the user comes back.
import { create } from 'zustand';
import { isActive } from '../../core/camera';
import { cameraManager, useLastJob } from './cameraManager';

/** What the shutter button is set to do. */
export const useRelease = create(() => ({
  kind: 'single',
  timer: 2,
  timerSeconds: 5,
  intervalSeconds: 5,
  frames: 10,
  delaySeconds: 0,
}));

const isRunOf = (camera) => (job) => job.kind === 'shutter' && job.cameraId === camera?.id;

/** The camera's run in progress or its last one: a job with `taken` and `nextAt`. */
export const useShutterRun = (camera) => useLastJob(isRunOf(camera));

/** `plan` is `{ delaySeconds, intervalSeconds, frames }`; when it is empty, one picture now. */
export function startRun(camera, { title, plan }) {
  const last = Object.values(cameraManager.getState().jobs).findLast(isRunOf(camera));
  if (last && isActive(last)) return;
  cameraManager.startJob({ kind: 'shutter', title, page: 'Remote', plan }, { cameraId: camera.id });
  if (last) cameraManager.dismissJob(last.id);
}
