import { describeHeld, planWrite, refreshRequest, slotsOfRequest } from '../../../../core/camera';
import { confirm } from '../../../components';
import { cameraManager } from '../../../stores/cameraManager';
import { useRecipes } from '../../../stores/recipes';
import { describeAdjustments, describeKept } from '../wording';

/**
 * Time has passed since the send was kept, so it takes each recipe as it is now, and says again what will be replaced
 * and adjusted. Resolves to the job, if started.
 */
export default async function confirmKeptSend(kept, camera) {
  const request = refreshRequest(kept.request, useRecipes.get);
  const { profile, transport } = cameraManager.getState().connections[camera.id];
  const plan = planWrite({ profile, transport, recipes: request.recipes, current: camera.slots });
  const replaced = slotsOfRequest(request).map((slot) => ({ slot, held: camera.slots?.[slot - 1] }));
  const question = {
    title: `Send ${describeKept(request)}?`,
    message: [`It replaces ${describeHeld(replaced)}.`, ...new Set(plan.slots.flatMap(describeAdjustments))].join(' '),
    action: 'Send',
  };
  return (await confirm(question)) ? cameraManager.startJob(request, { cameraId: camera.id }) : null;
}
