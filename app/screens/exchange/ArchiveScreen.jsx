import { useEffect, useRef } from 'react';
import { Button, Notice, ProgressBar, Screen } from '../../components';
import CsvSection from './CsvSection';
import ExportSection from './ExportSection';
import ImportSection from './ImportSection';
import useImport from './useImport';

export default function ArchiveScreen() {
  const importing = useImport();
  const { busy, error, preview, progress, outcome, confirm } = importing;
  const scroll = useRef(null);

  // On a small phone the answer appears below the fold.
  useEffect(() => {
    if (preview || outcome || error) scroll.current?.scrollToEnd();
  }, [preview, outcome, error]);

  const footer = preview && Object.keys(preview.summary.counts).length > 0 && (
    <>
      {error && <Notice tone="danger" title="Nothing was imported" text={error.message} />}
      {progress !== null && <ProgressBar label="Importing" value={progress} />}
      <Button kind="primary" label="Import" busy={progress !== null} disabled={busy} onPress={confirm} />
    </>
  );
  return (
    <Screen title="Export and import" footer={footer} scrollRef={scroll}>
      <ExportSection />
      <CsvSection />
      <ImportSection importing={importing} />
    </Screen>
  );
}
