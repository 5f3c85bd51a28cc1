import { Body, ListRow, Sheet, SlotGrid } from '../../../components';
import useConnection from '../../../hooks/useConnection';
import useSlotTiles from '../../../hooks/useSlotTiles';
import { startJob } from '../../../stores/jobs';

export default function ScopeSheet({ camera, onStart, onClose }) {
  const tiles = useSlotTiles(camera);
  const { support } = useConnection(camera);
  const hasSlots = support.status !== 'unavailable';
  function backUp(slot) {
    onClose();
    onStart(startJob({ kind: 'backup', title: slot ? `C${slot}` : 'Whole camera', slot }));
  }
  return (
    <Sheet title="What to back up" onClose={onClose}>
      <ListRow
        icon="camera-outline"
        label="Whole camera"
        detail="Every slot and menu setting"
        onPress={() => backUp(null)}
      />
      <Body tone="quiet">{hasSlots ? 'Or one slot' : support.message}</Body>
      {hasSlots && <SlotGrid label="Slots" tiles={tiles} onPress={backUp} />}
    </Sheet>
  );
}
