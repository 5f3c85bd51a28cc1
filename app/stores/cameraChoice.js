// Changing which camera the app works with.
import { listUndoCopies } from '../../core/camera';
import { jobStorage, useJournal } from './backups';
import { adoptCamera, chooseCamera, currentCamera, profileOf, useCameras } from './cameras';
import { demoBody } from './demo';
import { hasActiveJob, startReading } from './jobs';
import { useKeptSends } from './keptSends';
import { closeLink, createLink, pairCamera } from './links';
import { transferLog } from './transferLog';
import { useUsb } from './usb';

/** A camera holds one connection at a time, so an idle one is let go. */
async function release(camera) {
  if (camera && !hasActiveJob(camera) && camera.id !== currentCamera()?.id) await closeLink(camera.id);
}

export async function switchCamera(id) {
  const before = currentCamera();
  await chooseCamera(id);
  await release(before);
}

/** Pairs, makes that camera the current one and starts reading its slots. */
export async function addCamera(link, foundId, options) {
  const before = currentCamera();
  const camera = await pairCamera(link, foundId, options);
  await release(before);
  if (profileOf(camera).support.bluetooth.status !== 'unavailable') startReading(camera.id);
  return camera;
}

/** Switches to the demo camera of that model, pairing it first if need be. */
export async function addDemoCamera(model, options) {
  const known = useCameras.all().find((camera) => camera.demo && camera.model === model && camera.pairing);
  if (known) return switchCamera(known.id).then(() => known);
  // Its panel is out of reach until it is paired, so it must not have been left off.
  demoBody(model).setSwitches({ power: 'on', busy: false, silent: false });
  const link = createLink({ demoModel: model });
  const [found] = await link.scan({ signal: options?.signal });
  return addCamera(link, found?.id, options);
}

/** Its backups stay, and can go on any body of the same model. */
export async function forgetCamera(camera) {
  if (hasActiveJob(camera)) throw new Error('This camera is in a transfer. Wait for it to end, or cancel it.');
  await listUndoCopies(jobStorage, camera.id);
  await useCameras.remove(camera.id);
  await closeLink(camera.id);
  await useJournal.remove(camera.id);
  for (const { id, cameraId } of useKeptSends.all()) if (cameraId === camera.id) await useKeptSends.remove(id);
}

/** A real camera that is plugged in becomes the current one, whether or not it was ever paired. */
export const followCable = () =>
  useUsb.subscribe(({ camera }, before) => {
    if (!camera || camera.demo || camera.serial === before.camera?.serial) return;
    adoptCamera(camera).catch((error) => transferLog.note('camera not stored', error));
  });
