import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { writeRecipesCsv } from '../../../core/recipe';
import { Body, Button, Notice, Section } from '../../components';
import { newId } from '../../data/ids';
import { createSink } from '../../device/scratchFiles';
import { shareFile } from '../../device/sharing';
import useTask from '../../hooks/useTask';
import { useRecipes } from '../../stores/recipes';

function exportCsv() {
  const oldestFirst = [...useRecipes.all()].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const sink = createSink(newId(), `recipes-${format(new Date(), 'yyyy-MM-dd')}.csv`);
  sink.write(new TextEncoder().encode(writeRecipesCsv(oldestFirst)));
  return shareFile(sink.finish());
}

export default function CsvSection() {
  const navigation = useNavigation();
  const isEmpty = useRecipes((state) => state.byId.size === 0);
  const { busy, error, run } = useTask();
  return (
    <Section title="Spreadsheet">
      <Body>Mine as a CSV file: a row for each recipe, with its notes, link and tags, and no photos.</Body>
      <Button
        icon="grid-outline"
        label="Export Mine as CSV"
        busy={busy}
        disabled={isEmpty}
        onPress={() => run(exportCsv)}
      />
      {error && <Notice tone="danger" title="Not exported" text={error.message} />}
      <Button kind="plain" label="Import a spreadsheet" onPress={() => navigation.navigate('Import')} />
    </Section>
  );
}
