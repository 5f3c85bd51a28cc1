import { View } from '@tamagui/core';
import { colors, radius, space } from '../theme';
import FilmBox from './FilmBox';
import { Grow } from './Layout.styles';
import { Line } from './ListRow.styles';
import { bylineOf } from './RecipeCard';
import { FavouriteMark, SelectionMark, TextMark } from './RecipeMarks';
import RecipePicture from './RecipePicture';
import { Body, Caption } from './Type.styles';

const PICTURE = { width: 68, height: 54 };

const initialsOf = (name) =>
  name
    .trim()
    .split(' ', 2)
    .map(([first = '']) => first)
    .join('')
    .toUpperCase();

/** A RecipeCard as one line of a list, with the same props. `detail` replaces the simulation and the maker. */
export default function RecipeRow({ recipe, photo, detail, place, selection, isOpen = false, trailing, ...rest }) {
  return (
    <Line paddingVertical={space.xs} {...rest}>
      <View {...PICTURE} borderRadius={radius.control} overflow="hidden">
        <RecipePicture
          photo={photo}
          fallback={<FilmBox baseSim={recipe.baseSim} label={initialsOf(recipe.name)} width={PICTURE.width} />}
        />
      </View>
      <Grow>
        <Body testID="recipe-name" color={isOpen ? colors.accent : colors.text} numberOfLines={1}>
          {recipe.name}
        </Body>
        <Caption numberOfLines={detail ? 2 : 1}>{detail ?? bylineOf(recipe)}</Caption>
      </Grow>
      {place && selection === undefined && <TextMark isActive={place.isCurrent} text={place.text} />}
      {recipe.favourite && <FavouriteMark />}
      {selection !== undefined && <SelectionMark selection={selection} />}
      {trailing}
    </Line>
  );
}
