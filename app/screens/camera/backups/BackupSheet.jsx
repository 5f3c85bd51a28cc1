import { cameraName, checkRestore, describeScope } from '../../../../core/camera';
import { formatValue } from '../../../../core/recipe';
import { Body, Button, Caption, Column, Grow, Notice, Row, Sheet, Strong, attempt, confirm } from '../../../components';
import { removeBackup, useJournal } from '../../../stores/backups';
import { useConnection, useIsBusy } from '../../../stores/cameraManager';
import { formatMoment } from '../wording';
import UsbPrompt from '../UsbPrompt';
import { askToRestore } from './restore';

export default function BackupSheet({ backup, camera, onStart, onClose }) {
  const refusal = camera ? checkRestore(backup, camera).refusal?.message : 'Pair a camera to restore this backup.';
  const isBusy = useIsBusy(camera);
  const isInUse = useJournal(({ list }) => list.some(({ backupId }) => backupId === backup.id));
  const { can } = useConnection(camera);
  const needed = backup.scope === 'full' ? can.backup : can.slots;
  const slots = Object.entries(backup.slots);

  async function restore(slot) {
    onClose();
    onStart(await askToRestore(backup, camera, { slot }));
  }
  async function remove() {
    onClose();
    const question = {
      title: 'Delete this backup?',
      message: 'It cannot be brought back.',
      action: 'Delete',
      destructive: true,
    };
    if (await confirm(question)) await attempt(() => removeBackup(backup));
  }
  return (
    <Sheet title={describeScope(backup)} onClose={onClose}>
      <Caption>
        {[formatMoment(backup.createdAt), cameraName(backup), backup.firmware && `firmware ${backup.firmware}`]
          .filter(Boolean)
          .join(' · ')}
      </Caption>
      {refusal && <Notice tone="warning" text={refusal} />}
      {!refusal && !needed.isReady && !needed.usbMode && <Notice tone="warning" text={needed.reason} />}
      {!refusal && <UsbPrompt capability={needed} reason="Restoring this needs the cable." />}
      <Column gap={4}>
        {slots.map(([slot, held]) => (
          <Row key={slot} minHeight={44}>
            <Strong figures width={30}>{`C${slot}`}</Strong>
            <Grow>
              <Body>{held.name || 'No name'}</Body>
              <Caption>{formatValue('baseSim', held.baseSim)}</Caption>
            </Grow>
            {slots.length > 1 && !refusal && can.slots.isReady && (
              <Button kind="plain" label={`Only C${slot}`} onPress={() => restore(Number(slot))} />
            )}
          </Row>
        ))}
      </Column>
      <Button
        kind="primary"
        label="Restore…"
        disabled={Boolean(refusal) || !needed.isReady}
        onPress={() => restore()}
      />
      <Button kind="danger" label="Delete…" disabled={isBusy || isInUse} onPress={remove} />
    </Sheet>
  );
}
