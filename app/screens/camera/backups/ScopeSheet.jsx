import { Body, ListRow, Sheet, SlotGrid } from '../../../components';
import useSlotTiles from '../../../hooks/useSlotTiles';
import { cameraManager, useConnection } from '../../../stores/cameraManager';
import UsbPrompt from '../UsbPrompt';

export default function ScopeSheet({ camera, onStart, onClose }) {
  const tiles = useSlotTiles(camera);
  const { can } = useConnection(camera);
  const hasSlots = can.slots.isReady;
  function backUp(slot) {
    onClose();
    onStart(
      cameraManager.startJob(
        { kind: 'backup', title: slot ? `C${slot}` : 'Whole camera', slot },
        { cameraId: camera.id },
      ),
    );
  }
  return (
    <Sheet title="What to back up" onClose={onClose}>
      <ListRow
        icon="camera-outline"
        label="Whole camera"
        detail="Every slot and menu setting"
        disabled={!can.backup.isReady}
        onPress={() => backUp(null)}
      />
      {can.backup.isReady ? (
        <Body tone="quiet">{hasSlots ? 'Or one slot' : can.slots.reason}</Body>
      ) : (
        <UsbPrompt capability={can.backup} reason="This camera is backed up over the cable." />
      )}
      {hasSlots && <SlotGrid label="Slots" tiles={tiles} onPress={backUp} />}
    </Sheet>
  );
}
