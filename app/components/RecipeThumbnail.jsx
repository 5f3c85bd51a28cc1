import { View } from '@tamagui/core';
import { colors, radius } from '../theme';
import FilmBox from './FilmBox';
import Icon from './Icon';
import RecipePicture from './RecipePicture';

const SIZE = { width: 68, height: 54 };
const INITIALS = { largest: 16, textAlign: 'center' };

const initialsOf = (name) =>
  name
    .trim()
    .split(' ', 2)
    .map(([first = '']) => first)
    .join('')
    .toUpperCase();

/** The picture at the start of a row: a recipe's photo, else its initials on a film box. With no recipe, an `icon`. */
export default function RecipeThumbnail({ recipe, photo, icon }) {
  return (
    <View
      {...SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius={radius.control}
      overflow="hidden"
      backgroundColor={colors.raised}
    >
      {recipe ? (
        <RecipePicture
          photo={photo}
          fallback={
            <FilmBox
              baseSim={recipe.baseSim}
              label={initialsOf(recipe.name)}
              width={SIZE.width}
              labelProps={INITIALS}
            />
          }
        />
      ) : (
        <Icon name={icon} />
      )}
    </View>
  );
}
