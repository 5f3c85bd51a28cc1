import { Body, Button, Caption, Card, Column, Notice, Section, Strong } from '../../components';
import LeftOutNotice from './LeftOutNotice';
import { describeCounts, describeDuplicates, listNames } from './wording';

function ImportPreview({ name, summary: { counts, addedNames, completedNames, duplicates } }) {
  const added = describeCounts(counts);
  return (
    <Card testID="import-preview" role="status">
      <Column gap={2}>
        <Caption numberOfLines={1}>{name}</Caption>
        <Strong>{added ? `New: ${added}` : 'Nothing new in this file'}</Strong>
      </Column>
      {addedNames.length > 0 && <Body>{listNames(addedNames)}</Body>}
      {completedNames.length > 0 && <Body>{`Adds what is missing to ${listNames(completedNames)}`}</Body>}
      {duplicates > 0 && <Caption>{describeDuplicates(duplicates)}</Caption>}
    </Card>
  );
}

export default function ImportSection({ importing }) {
  const { busy, error, preview, progress, outcome, choose } = importing;
  return (
    <Section title="Import">
      <Body>
        You see what is new first. Nothing that you have is replaced, and a recipe that you have gains only what it
        lacks.
      </Body>
      <Button
        icon="folder-open-outline"
        label="Choose an export"
        busy={busy && progress === null}
        disabled={busy}
        onPress={choose}
      />
      {error && !preview && <Notice tone="danger" title="Nothing was imported" text={error.message} />}
      {preview && <ImportPreview {...preview} />}
      {outcome && (
        <Notice
          tone="success"
          title={`Imported ${describeCounts(outcome.counts) || 'nothing'}`}
          text={describeDuplicates(outcome.duplicates)}
        />
      )}
      <LeftOutNotice leftOut={(outcome ?? preview?.summary)?.leftOut} />
    </Section>
  );
}
