import { describeTuning, formatValue } from '../../core/recipe/model';
import { colors, radius, space } from '../theme';
import { Corner, Frame, Ring } from './RecipeCard.styles';
import RecipeFace from './RecipeFace';
import { FavouriteMark, SelectionMark, TextMark } from './RecipeMarks';
import { Caption } from './Type.styles';

export function bylineOf(recipe) {
  const credit = [recipe.maker, describeTuning(recipe).length > 0 && 'tuned'].filter(Boolean).join(', ');
  return [formatValue('baseSim', recipe.baseSim), credit].filter(Boolean).join(' · ');
}

const NARROW_TILE = 90;
const LARGE = { size: 'large', corner: radius.photo, inset: space.md, bylineSize: 13 };
const SMALL = { size: 'small', corner: radius.control, inset: 6, bylineSize: 11 };

/**
 * The photograph first, and no settings. `small` is the grid's tile. `place`, from usePlaceOf, is where it is on a camera.
 * While choosing, `selection` is false, true or the text of its mark. Other props go to the frame.
 */
export default function RecipeCard({ recipe, photo, width, small = false, place, selection, isOpen = false, ...rest }) {
  const { size, corner, inset, bylineSize } = small ? SMALL : LARGE;
  const byline = (
    <Caption fontSize={bylineSize} color={colors.text} opacity={0.85} numberOfLines={1}>
      {small ? formatValue('baseSim', recipe.baseSim) : bylineOf(recipe)}
    </Caption>
  );
  return (
    <Frame testID="recipe-card" borderRadius={corner} {...rest}>
      <RecipeFace
        {...{ recipe, photo, width }}
        size={width < NARROW_TILE ? 'tiny' : size}
        photoByline={!small && byline}
        boxByline={byline}
      />
      <Corner inset={inset}>
        {selection !== undefined && <SelectionMark selection={selection} />}
        {place && !(small && selection !== undefined) && (
          <TextMark isActive={place.isCurrent} text={small ? place.shortText : place.text} />
        )}
        {photo?.illustration && !small && <TextMark text="Illustration" />}
        {recipe.favourite && <FavouriteMark />}
      </Corner>
      {(Boolean(selection) || isOpen) && <Ring borderRadius={corner} />}
    </Frame>
  );
}
