import { colors } from '../theme';
import Icon from './Icon';
import { Chip, Disc } from './RecipeMarks.styles';
import { Caption, Strong } from './Type.styles';

export function TextMark({ text, isActive = false }) {
  return (
    <Chip>
      <Caption fontSize={11} color={isActive ? colors.accent : colors.text} numberOfLines={1}>
        {text}
      </Caption>
    </Chip>
  );
}

export function FavouriteMark() {
  return (
    <Chip role="img" aria-label="Favourite" marginLeft="auto" paddingHorizontal={4} flexShrink={0}>
      <Icon name="heart" size={14} color={colors.accent} />
    </Chip>
  );
}

/** `selection` is false, true, or the text to show, such as a position. */
export function SelectionMark({ selection }) {
  return (
    <Disc on={Boolean(selection)} aria-hidden={typeof selection === 'boolean'}>
      {selection === true && <Icon name="checkmark" size={16} color={colors.ground} />}
      {typeof selection === 'string' && (
        <Strong figures fontSize={12} color={colors.ground}>
          {selection}
        </Strong>
      )}
    </Disc>
  );
}
