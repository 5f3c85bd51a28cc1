import { Body, Button, Caption, Card, Column, Notice, Section, Strong } from '../../components';
import { counted, describeRecords, describeSkipped } from './wording';

const NAMES_SHOWN = 8;

function ImportPreview({ name, plan }) {
  const added = describeRecords(plan.additions);
  const skipped = describeSkipped(plan);
  const recipes = plan.additions.recipe;
  const names = recipes.slice(0, NAMES_SHOWN).map((recipe) => recipe.name);
  if (recipes.length > NAMES_SHOWN) names.push(`and ${counted(recipes.length - NAMES_SHOWN, 'other')}`);
  return (
    <Card testID="import-preview" role="status">
      <Column gap={2}>
        <Caption numberOfLines={1}>{name}</Caption>
        <Strong>{added ? `New: ${added}` : 'Nothing new in this file'}</Strong>
      </Column>
      {names.length > 0 && <Body>{names.join(', ')}</Body>}
      {skipped ? <Caption>{skipped}</Caption> : null}
    </Card>
  );
}

export default function ImportSection({ importing }) {
  const { busy, error, preview, progress, outcome, choose } = importing;
  return (
    <Section title="Import">
      <Body>You see what is new first. Duplicates are skipped, and nothing that you have is replaced.</Body>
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
          tone={outcome.unreadable > 0 ? 'warning' : 'success'}
          title={`Imported ${describeRecords(outcome.additions) || 'nothing'}`}
          text={describeSkipped(outcome)}
        />
      )}
    </Section>
  );
}
