import { checkRestore, describeScope, partOfBackup } from '../../../../core/camera';
import { confirm } from '../../../components';
import { startJob } from '../../../stores/jobs';
import { nameHeld } from '../send/wording';

/** "“Portrait” in C3", or the scope when there are several slots. */
export function describeContents(backup) {
  const [[slot, held] = [], ...others] = Object.entries(backup.slots);
  if (backup.scope === 'full') return 'every setting of the camera';
  return others.length === 0 ? `${nameHeld(held)} in C${slot}` : describeScope(backup);
}

export const startRestore = (backup, camera) =>
  startJob(
    { kind: 'restore', title: describeScope(backup), backupId: backup.id, whole: backup.scope === 'full' },
    camera.id,
  );

const confirmRestore = (backup, camera) =>
  confirm({
    title: 'Restore this backup?',
    message: [
      `It puts back ${describeContents(backup)}${backup.scope === 'full' ? '' : ', and leaves the other slots as they are'}.`,
      ...checkRestore(backup, camera).warnings,
    ].join(' '),
    action: 'Restore',
  });

/** Asks, then restores the backup, or with `slot` that one of its slots. Resolves to the job, if started. */
export async function askToRestore(backup, camera, slot) {
  if (!(await confirmRestore(partOfBackup(backup, slot), camera))) return null;
  if (!slot) return startRestore(backup, camera);
  return startJob({ kind: 'restore', title: `C${slot} from a backup`, backupId: backup.id, slot }, camera.id);
}
