import { LinearGradient } from 'expo-linear-gradient';
import { describeTuning, formatValue } from '../../core/recipe/model';
import { colors, fitFontSize, radius, space } from '../theme';
import FilmBox from './FilmBox';
import { Corner, Frame, Ring, SHADE, SHADE_STOPS, caption } from './RecipeCard.styles';
import { FavouriteMark, SelectionMark, TextMark } from './RecipeMarks';
import RecipePicture from './RecipePicture';
import { Caption, Strong } from './Type.styles';

export function bylineOf(recipe) {
  const credit = [recipe.maker, describeTuning(recipe).length > 0 && 'tuned'].filter(Boolean).join(', ');
  return [formatValue('baseSim', recipe.baseSim), credit].filter(Boolean).join(' · ');
}

const LARGE = { corner: radius.photo, margin: space.lg, nameSize: 18, nameLines: 1, bylineSize: 13 };
const SMALL = { corner: radius.control, margin: space.sm, nameSize: 13, nameLines: 3, bylineSize: 11 };

/**
 * The photograph first, and no settings. `small` is the grid's tile. `place`, from usePlaceOf, is where it is on a camera.
 * While choosing, `selection` is false, true or the text of its mark. Other props go to the frame.
 */
export default function RecipeCard({ recipe, photo, width, small = false, place, selection, isOpen = false, ...rest }) {
  const { corner, margin, nameSize, nameLines, bylineSize } = small ? SMALL : LARGE;
  const byline = (
    <Caption fontSize={bylineSize} color={colors.text} opacity={0.85} numberOfLines={1}>
      {small ? formatValue('baseSim', recipe.baseSim) : bylineOf(recipe)}
    </Caption>
  );
  const box = (
    <FilmBox baseSim={recipe.baseSim} label={recipe.name} width={width}>
      {byline}
    </FilmBox>
  );
  return (
    <Frame testID="recipe-card" borderRadius={corner} {...rest}>
      <RecipePicture photo={photo} fallback={box}>
        <LinearGradient
          colors={SHADE}
          locations={SHADE_STOPS}
          style={[caption, { paddingHorizontal: margin, paddingBottom: margin * 0.75 }]}
        >
          <Strong
            testID="recipe-name"
            fontSize={small ? fitFontSize(recipe.name, width - 2 * margin, nameSize) : nameSize}
            lineHeight={small ? 1.2 : 1.4}
            numberOfLines={nameLines}
          >
            {recipe.name}
          </Strong>
          {!small && byline}
        </LinearGradient>
      </RecipePicture>
      <Corner inset={margin * 0.75}>
        {selection !== undefined && <SelectionMark selection={selection} />}
        {place && !(small && selection !== undefined) && <TextMark isActive={place.isCurrent} text={place.text} />}
        {photo?.illustration && !(small && (place || selection !== undefined)) && <TextMark text="Illustration" />}
        {recipe.favourite && <FavouriteMark />}
      </Corner>
      {(Boolean(selection) || isOpen) && <Ring borderRadius={corner} />}
    </Frame>
  );
}
