import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Caption, Column, Grow, Heading, ListRow, Row, SlotGrid, attempt } from '../../components';
import useSlotTiles from '../../hooks/useSlotTiles';
import { cameraManager, useConnection, useIsBusy } from '../../stores/cameraManager';
import { describeContents } from './backups/restore';
import useUndo from './backups/useUndo';
import ReachSlots, { CableInstead } from './ReachSlots';
import { formatMoment } from './wording';
import { saveSlotsAsPalette } from './saveSlots';
import SlotSheet from './SlotSheet';

export default function CameraSlots({ camera }) {
  const navigation = useNavigation();
  const { can } = useConnection(camera);
  const tiles = useSlotTiles(camera);
  const isBusy = useIsBusy(camera);
  const undo = useUndo(camera);
  const [openSlot, setOpenSlot] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const canRead = can.slots.isReady;

  const opening = (page, work) => async () => {
    const result = await attempt(work);
    if (result) navigation.navigate(page, { id: result.id });
  };
  function saveAll() {
    setIsSaving(true);
    return saveSlotsAsPalette(tiles, camera).finally(() => setIsSaving(false));
  }
  return (
    <Column>
      <Row>
        <Grow>
          <Heading>On the camera</Heading>
          <Caption>{camera.readAt ? `Read ${formatMoment(camera.readAt)}` : 'Not read yet'}</Caption>
        </Grow>
        {canRead && (
          <Button
            kind="plain"
            icon="refresh-outline"
            label="Read now"
            disabled={isBusy}
            onPress={() => cameraManager.readSlots(camera.id)}
          />
        )}
      </Row>
      <ReachSlots camera={camera} kind="outline" />
      {(canRead || camera.slots) && (
        <SlotGrid label="Slots" tiles={tiles} onPress={camera.slots ? setOpenSlot : undefined} />
      )}
      <Column gap={0}>
        <CableInstead camera={camera} />
        {undo && (
          <ListRow
            icon="arrow-undo-outline"
            label="Undo the last change"
            detail={`Puts back ${describeContents(undo.backup)}`}
            disabled={isBusy || !undo.isReady}
            trailing={false}
            onPress={opening('Transfer', undo.start)}
          />
        )}
        {camera.slots && (
          <ListRow
            icon="albums-outline"
            label="Save all as a palette"
            disabled={isSaving}
            trailing={false}
            onPress={opening('Palette', saveAll)}
          />
        )}
      </Column>
      {openSlot && camera.slots && (
        <SlotSheet tile={tiles[openSlot - 1]} camera={camera} onClose={() => setOpenSlot(null)} />
      )}
    </Column>
  );
}
