import { planRestore, undoRequest } from '../../../../core/camera';
import { useBackups } from '../../../stores/backups';
import { useConnection } from '../../../stores/cameraManager';
import { askToRestore } from './restore';

/** `{ backup, isReady, start }` for the camera's last change, or null. It is not ready while it needs the cable. */
export default function useUndo(camera) {
  const backup = useBackups(({ list, byId }) => byId.get(undoRequest(list, camera?.id)?.backupId));
  const { can } = useConnection(camera);
  if (!backup || !camera) return null;
  const { isReady } = can[planRestore(backup, camera).needs];
  return { backup, isReady, start: () => askToRestore(backup, camera, { isUndo: true }) };
}
