import { useEffect, useRef } from 'react';
import { countRecords } from '../../../core/archive';
import { Button, Notice, ProgressBar, Screen } from '../../components';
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

  const footer = preview && countRecords(preview.plan.additions) > 0 && (
    <>
      {error && (
        <Notice
          tone="danger"
          title="The import stopped"
          text={`${error.message} What was already added stays, and importing again adds the rest.`}
        />
      )}
      {progress !== null && <ProgressBar label="Importing" value={progress} />}
      <Button kind="primary" label="Import" busy={progress !== null} disabled={busy} onPress={confirm} />
    </>
  );
  return (
    <Screen title="Export and import" footer={footer} scrollRef={scroll}>
      <ExportSection />
      <ImportSection importing={importing} />
    </Screen>
  );
}
