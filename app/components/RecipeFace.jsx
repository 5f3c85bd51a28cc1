import { LinearGradient } from 'expo-linear-gradient';
import { space } from '../theme';
import FilmBox from './FilmBox';
import FittedText from './FittedText';
import { SHADE, SHADE_STOPS, caption } from './RecipeCard.styles';
import RecipePicture from './RecipePicture';

const BAND_ROOM = 4;
const SIZES = {
  large: {
    margin: space.lg,
    onPhoto: { largest: 18, smallest: 14, lines: 2 },
    onBox: { largest: 24, smallest: 14, lines: 2 },
  },
  small: {
    margin: space.sm,
    onPhoto: { largest: 13, smallest: 10, lines: 3 },
    onBox: { largest: 15, smallest: 10, lines: 4 },
  },
  tiny: {
    margin: space.xs,
    onPhoto: { largest: 11, smallest: 9, lines: 2 },
    onBox: { largest: 12, smallest: 9, lines: 3 },
  },
};

/** Fills its parent, of `width`, with a recipe's photo and its name, or else its name on a film box. Either may have a byline. */
export default function RecipeFace({ recipe, photo, width, size, photoByline, boxByline }) {
  const { margin, onPhoto, onBox } = SIZES[size];
  const textWidth = width && width - 2 * margin;
  const labelProps = { ...onBox, width: textWidth, testID: 'recipe-name', 'aria-hidden': false };
  const box = (
    <FilmBox
      baseSim={recipe.baseSim}
      label={recipe.name}
      width={width}
      labelProps={labelProps}
      justifyContent="flex-end"
      padding={margin}
      paddingBottom={margin + BAND_ROOM}
    >
      {boxByline}
    </FilmBox>
  );
  return (
    <RecipePicture photo={photo} fallback={box}>
      <LinearGradient
        colors={SHADE}
        locations={SHADE_STOPS}
        style={[caption, { paddingHorizontal: margin, paddingBottom: margin * 0.75 }]}
      >
        <FittedText testID="recipe-name" text={recipe.name} width={textWidth} lineHeight={1.25} {...onPhoto} />
        {photoByline}
      </LinearGradient>
    </RecipePicture>
  );
}
