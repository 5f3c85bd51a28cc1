import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Caption, Column, Grow, Heading, ListRow, Notice, Row, SlotGrid, attempt } from '../../components';
import useConnection from '../../hooks/useConnection';
import useSlotTiles from '../../hooks/useSlotTiles';
import { startReading, useIsBusy } from '../../stores/jobs';
import { describeContents } from './backups/restore';
import useUndo from './backups/useUndo';
import CableHelp from './send/CableHelp';
import { formatMoment } from './send/wording';
import { saveSlotsAsPalette } from './saveSlots';
import SlotSheet from './SlotSheet';

export default function CameraSlots({ camera }) {
  const navigation = useNavigation();
  const { support } = useConnection(camera);
  const tiles = useSlotTiles(camera);
  const isBusy = useIsBusy(camera);
  const undo = useUndo(camera);
  const [openSlot, setOpenSlot] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const canRead = support.status !== 'unavailable';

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
            onPress={() => startReading()}
          />
        )}
      </Row>
      {!canRead && <Notice tone="warning" text={support.message} />}
      <CableHelp camera={camera} />
      {(canRead || camera.slots) && (
        <SlotGrid label="Slots" tiles={tiles} onPress={camera.slots ? setOpenSlot : undefined} />
      )}
      <Column gap={0}>
        {undo && (
          <ListRow
            icon="arrow-undo-outline"
            label="Undo the last change"
            detail={`Puts back ${describeContents(undo.backup)}`}
            disabled={isBusy}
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
      {openSlot && <SlotSheet tile={tiles[openSlot - 1]} camera={camera} onClose={() => setOpenSlot(null)} />}
    </Column>
  );
}
