import { useState } from 'react';
import { listedBackups } from '../../../core/camera';
import { counted } from '../../../core/counted';
import { Body, Button, CheckRow, Notice, ProgressBar, Section } from '../../components';
import useStorageFaults from '../../hooks/useStorageFaults';
import useTask from '../../hooks/useTask';
import { exportEverything } from '../../stores/archive';
import { useBackups } from '../../stores/backups';
import LeftOutNotice from './LeftOutNotice';

export default function ExportSection() {
  const backupCount = useBackups((state) => listedBackups(state.list).length);
  const faults = useStorageFaults();
  const [withBackups, setWithBackups] = useState(false);
  const [progress, setProgress] = useState(0);
  const [leftOut, setLeftOut] = useState([]);
  const { busy, error, run } = useTask();

  async function start() {
    setProgress(0);
    setLeftOut([]);
    setLeftOut(await run(() => exportEverything({ withBackups, onProgress: setProgress })));
  }

  return (
    <Section title="Export">
      <Body>
        One ZIP file with all your recipes, with their photos, notes and earlier versions, and your palettes and shoot
        plans. Photos carry no location or serial number.
      </Body>
      {backupCount > 0 && (
        <CheckRow
          label={`Include ${counted(backupCount, 'camera backup')}`}
          detail="A backup can hold the camera’s Wi-Fi password and serial number. Keep such a file to yourself."
          checked={withBackups}
          disabled={busy}
          onChange={setWithBackups}
        />
      )}
      {faults ? <Notice tone="warning" title="Not everything can be exported" text={faults} /> : null}
      <Button icon="share-outline" label="Export everything" busy={busy} onPress={start} />
      {busy && <ProgressBar label="Exporting" value={progress} />}
      {error && <Notice tone="danger" title="Not exported" text={error.message} />}
      <LeftOutNotice leftOut={leftOut} />
    </Section>
  );
}
