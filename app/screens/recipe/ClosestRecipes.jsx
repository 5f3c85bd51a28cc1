import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { FIELD, MAX_COMPARED, closestRecipes, diff } from '../../../core/recipe';
import { Button, Column, Icon, RecipeRow, Section } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useWhileFocused from '../../hooks/useWhileFocused';
import { useRecipes } from '../../stores/recipes';
import { colors } from '../../theme';

const NONE = [];
const MOST_NAMED = 2;

function describeDifferences(differences) {
  if (differences.length === 0) return 'Same settings';
  if (differences.length > MOST_NAMED) return `${differences.length} differences`;
  return `Differs in ${differences.map(({ field }) => FIELD[field].label).join(' and ')}`;
}

export default function ClosestRecipes({ recipe }) {
  const navigation = useNavigation();
  const coverOf = useCoverOf();
  // Deferred, so that the page is drawn before a large library is ranked.
  const library = useDeferredValue(useWhileFocused(useRecipes((state) => state.list)), NONE);
  const closest = closestRecipes(recipe, library, { limit: MAX_COMPARED })
    .map((match) => match.recipe)
    .filter(({ id }) => id !== recipe.id)
    .slice(0, MAX_COMPARED - 1);
  if (closest.length === 0) return null;

  const compareWith = (others) =>
    navigation.navigate('Compare', { ids: [recipe, ...others].map(({ id }) => id).join() });
  return (
    <Section title="Closest in Mine" role="group" aria-label="Closest in Mine" gap={8}>
      <Column gap={0}>
        {closest.map((other) => (
          <RecipeRow
            key={other.id}
            recipe={other}
            photo={coverOf(other)}
            detail={describeDifferences(diff(recipe, other))}
            trailing={<Icon name="git-compare-outline" size={18} color={colors.caption} />}
            onPress={() => compareWith([other])}
          />
        ))}
      </Column>
      {closest.length > 1 && <Button label="Compare all" onPress={() => compareWith(closest)} />}
    </Section>
  );
}
