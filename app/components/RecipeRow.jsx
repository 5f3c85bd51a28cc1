import { colors, fitText, space } from '../theme';
import { Grow, Row } from './Layout.styles';
import { Line } from './ListRow.styles';
import { bylineOf } from './RecipeCard';
import { FavouriteMark, SelectionMark } from './RecipeMarks';
import RecipeThumbnail from './RecipeThumbnail';
import { Body, Caption } from './Type.styles';

// What a row of a 320-point screen leaves for the name. Measuring every row of a list would cost more than it gains.
const NARROWEST_NAME = { width: 170, largest: 15, smallest: 15, lines: 2 };

/** A RecipeCard as one line of a list, with the same props. `detail` replaces the simulation and the maker. */
export default function RecipeRow({ recipe, photo, detail, place, selection, isOpen = false, trailing, ...rest }) {
  return (
    <Line paddingVertical={space.xs} {...rest}>
      <RecipeThumbnail recipe={recipe} photo={photo} />
      <Grow>
        <Body
          testID="recipe-name"
          color={isOpen ? colors.accent : colors.text}
          lineHeight={1.2}
          numberOfLines={fitText(recipe.name, NARROWEST_NAME).numberOfLines}
        >
          {recipe.name}
        </Body>
        <Row>
          {place && (
            <Caption tone={place.isCurrent ? 'accent' : undefined} flexShrink={0} maxWidth="100%" numberOfLines={1}>
              {place.text}
            </Caption>
          )}
          <Caption numberOfLines={detail ? 2 : 1}>{detail ?? bylineOf(recipe)}</Caption>
        </Row>
      </Grow>
      {recipe.favourite && <FavouriteMark />}
      {selection !== undefined && <SelectionMark selection={selection} />}
      {trailing}
    </Line>
  );
}
