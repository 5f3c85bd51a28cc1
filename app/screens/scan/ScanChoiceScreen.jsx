import { FlashList } from '@shopify/flash-list';
import { SETTINGS, formatValue } from '../../../core/recipe';
import { Body, Button, EmptyState, ListRow, RecipePicture, Screen } from '../../components';
import useOpenFindings from '../../hooks/useOpenFindings';
import { findFindings } from '../../stores/findings';
import { space } from '../../theme';
import { Swatch } from './Scan.styles';

const LIST = { paddingHorizontal: space.lg };

function summarise({ values, uncertain, clamped }) {
  const doubts = new Set([...uncertain, ...clamped]).size;
  const count = SETTINGS.filter(({ id }) => id in values).length;
  return [
    values.baseSim && formatValue('baseSim', values.baseSim),
    count === 1 ? '1 setting' : `${count} settings`,
    doubts > 0 && `${doubts} to check`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function ScanChoiceScreen({ navigation, route }) {
  const open = useOpenFindings();
  const findings = findFindings(route.params?.findings);
  if (!findings) {
    return (
      <Screen title="Choose a recipe">
        <EmptyState
          icon="scan-outline"
          title="This scan has ended"
          text="Scanned pages are not kept. Scan them again to choose a recipe."
        >
          <Button kind="primary" label="Scan again" onPress={() => navigation.popTo('Scan')} />
        </EmptyState>
      </Screen>
    );
  }
  const { results, pages } = findings;
  const renderRecipe = ({ item, index }) => (
    <ListRow
      label={item.values.name ?? `Recipe ${index + 1}`}
      detail={summarise(item)}
      leading={
        <Swatch aria-hidden>
          <RecipePicture baseSim={item.values.baseSim ?? SETTINGS[0].default} />
        </Swatch>
      }
      onPress={() => open([item], pages)}
    />
  );
  return (
    <Screen title="Choose a recipe" scroll={false}>
      <FlashList
        data={results}
        renderItem={renderRecipe}
        contentContainerStyle={LIST}
        ListHeaderComponent={
          <Body tone="quiet" paddingVertical={space.sm}>
            {`${results.length} recipes found. Open one, then come back for the next.`}
          </Body>
        }
      />
    </Screen>
  );
}
