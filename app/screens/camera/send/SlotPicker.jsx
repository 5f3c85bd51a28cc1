import { formatValue } from '../../../../core/recipe';
import { Column, Icon, ListRow, Sheet } from '../../../components';
import { colors } from '../../../theme';

/** Chooses which of a palette's `recipes` goes in one slot. `onPick` gets its id, or null to leave the slot alone. */
export default function SlotPicker({ slot, recipes, chosen, onPick, onClose }) {
  const row = (id, texts) => {
    const isChosen = id === (chosen?.id ?? null);
    const mark = isChosen && <Icon name="checkmark-circle" color={colors.accent} />;
    return (
      <ListRow key={id} role="radio" aria-checked={isChosen} {...texts} trailing={mark} onPress={() => onPick(id)} />
    );
  };
  return (
    <Sheet title={`Put in C${slot}`} onClose={onClose}>
      <Column gap={0} role="radiogroup" aria-label={`Recipe for C${slot}`}>
        {[...new Set(recipes)].map(({ id, name, baseSim }) =>
          row(id, { label: name, detail: formatValue('baseSim', baseSim) }),
        )}
        {row(null, { label: 'Leave as it is' })}
      </Column>
    </Sheet>
  );
}
