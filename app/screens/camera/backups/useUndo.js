import { checkRestore, undoRequest } from '../../../../core/camera';
import { useBackups } from '../../../stores/backups';
import { askToRestore, startRestore } from './restore';

/** `{ backup, start }` for the camera's last change, or null. It asks first only when there is something to warn of. */
export default function useUndo(camera) {
  const backup = useBackups(({ list, byId }) => byId.get(undoRequest(list, camera?.id)?.backupId));
  if (!backup || !camera) return null;
  const restore = checkRestore(backup, camera).warnings.length > 0 ? askToRestore : startRestore;
  return { backup, start: async () => restore(backup, camera) };
}
