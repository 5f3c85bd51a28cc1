import { withBatch } from '../../../core/import';
import { formatValue } from '../../../core/recipe';
import { Grow, Icon, RecipeRow } from '../../components';
import { colors } from '../../theme';
import { Line, Tick } from './Import.styles';

function detailOf({ entry, twin, isRepeat }, batch) {
  const { toCheck, guessed, defaults, recipe } = entry;
  if (toCheck) return toCheck;
  if (twin) return `Same settings as “${twin.name}”`;
  if (isRepeat) return 'Repeats one above';
  const { maker } = withBatch(entry, { ...batch, tags: [] });
  const isMakerGuessed = guessed.includes('maker') && !batch.maker;
  return [
    formatValue('baseSim', recipe.baseSim),
    isMakerGuessed ? `${maker} (guessed)` : maker,
    defaults > 0 && `${defaults} left at default`,
    guessed.includes('name') && 'Name guessed',
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function EntryRow({ row, batch, onOpen, onTick }) {
  const { entry, isTicked } = row;
  return (
    <Line testID="checklist-row">
      <Grow>
        <RecipeRow
          recipe={entry.recipe}
          detail={detailOf(row, batch)}
          trailing={entry.toCheck ? <Icon name="alert-circle-outline" size={24} color={colors.accent} /> : null}
          onPress={() => onOpen(entry)}
        />
      </Grow>
      {!entry.toCheck && (
        <Tick
          role="checkbox"
          aria-label={`Save ${entry.recipe.name}`}
          aria-checked={isTicked}
          onPress={() => onTick([row], !isTicked)}
        >
          <Icon
            name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isTicked ? colors.accent : colors.caption}
          />
        </Tick>
      )}
    </Line>
  );
}
