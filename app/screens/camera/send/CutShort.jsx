import { Button, Notice } from '../../../components';
import { cameraManager, useIsBusy } from '../../../stores/cameraManager';

/** For a write in the journal that no running job accounts for: one that was cut short, or another tab's. */
export default function CutShort({ entry, camera }) {
  const isBusy = useIsBusy(camera);
  return (
    <Notice
      tone="warning"
      title="A transfer has not been checked"
      text={`“${entry.request.title}” may or may not have reached the camera. The next connection reads the slots and says which changed.`}
    >
      <Button label="Check now" busy={isBusy} onPress={() => cameraManager.readSlots(camera.id)} />
    </Notice>
  );
}
