import { describeHeld, describeScope, planRestore } from '../../../../core/camera';
import { confirm } from '../../../components';
import { cameraManager } from '../../../stores/cameraManager';

/** "“Portrait” in C3", or the scope when there are several slots. */
export function describeContents(backup) {
  if (backup.scope === 'full') return 'every setting of the camera';
  const slots = Object.entries(backup.slots).map(([slot, held]) => ({ slot, held }));
  return slots.length === 1 ? describeHeld(slots) : describeScope(backup);
}

function questionOf({ part, replaced, warnings, request }) {
  const others = part.scope === 'full' ? '' : ', and leaves the other slots as they are';
  const sentences = [
    `It puts back ${describeContents(part)}${others}.`,
    replaced.length > 0
      ? `It replaces ${describeHeld(replaced)}, which is kept in Backups.`
      : 'What it replaces is kept in Backups.',
    ...warnings,
  ];
  const wording = request.undo
    ? { title: 'Undo the last change?', action: 'Undo' }
    : { title: 'Restore this backup?', action: 'Restore' };
  return { ...wording, message: sentences.filter(Boolean).join(' ') };
}

/** Restores a backup, after asking if need be. `options` are those of `planRestore`. Resolves to the job, if started. */
export async function askToRestore(backup, camera, options) {
  const plan = planRestore(backup, camera, options);
  if (plan.mustAsk && !(await confirm(questionOf(plan)))) return null;
  return cameraManager.startJob(plan.request, { cameraId: camera.id });
}
