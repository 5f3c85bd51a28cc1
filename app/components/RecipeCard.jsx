import { LinearGradient } from 'expo-linear-gradient';
import { formatValue } from '../../core/recipe';
import { colors } from '../theme';
import Icon from './Icon';
import { Frame, Mark, Marks, SHADE, SHADE_STOPS, caption } from './RecipeCard.styles';
import RecipePicture from './RecipePicture';
import { Caption, Strong } from './Type.styles';

/** The photograph first, and no settings. */
export default function RecipeCard({ recipe, photo, onPress }) {
  const byline = [formatValue('baseSim', recipe.baseSim), recipe.maker].filter(Boolean).join(' · ');
  return (
    <Frame testID="recipe-card" onPress={onPress}>
      <RecipePicture baseSim={recipe.baseSim} photo={photo} />
      <LinearGradient colors={SHADE} locations={SHADE_STOPS} style={caption}>
        <Strong testID="recipe-name" fontSize={18} numberOfLines={1}>
          {recipe.name}
        </Strong>
        <Caption color={colors.text} numberOfLines={1}>
          {byline}
        </Caption>
      </LinearGradient>
      <Marks>
        {photo?.illustration && (
          <Mark>
            <Caption fontSize={11} color={colors.text}>
              Illustration
            </Caption>
          </Mark>
        )}
        {recipe.favourite && (
          <Mark role="img" aria-label="Favourite">
            <Icon name="heart" size={16} color={colors.accent} />
          </Mark>
        )}
      </Marks>
    </Frame>
  );
}
