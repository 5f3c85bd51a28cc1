import { useNavigation } from '@react-navigation/native';
import { formatValue } from '../../../core/recipe';
import { Body, Caption, Column, Pill, Title, Wrap } from '../../components';

function bylineOf({ maker, source }) {
  if (maker) return `by ${maker}`;
  return ['scratch', 'jpeg'].includes(source) ? 'by you' : 'maker unknown';
}

export default function Credit({ recipe }) {
  const navigation = useNavigation();
  const { status, creatorId } = recipe.listing ?? {};
  return (
    <Column gap={4}>
      <Title>{recipe.name}</Title>
      <Body tone="quiet">{`${formatValue('baseSim', recipe.baseSim)} · ${bylineOf(recipe)}`}</Body>
      {recipe.tags.length > 0 && <Caption>{recipe.tags.map((tag) => `#${tag}`).join('  ')}</Caption>}
      {status === 'starter' && <Caption>Starter, not camera-verified</Caption>}
      {status === 'verified' && (
        <Wrap rowGap={0}>
          <Pill
            role="button"
            on
            icon="shield-checkmark-outline"
            label="Verified"
            onPress={() => navigation.navigate('Standard')}
          />
          {creatorId && (
            <Pill
              role="button"
              icon="person-outline"
              label="Creator page"
              onPress={() => navigation.navigate('Creator', { id: creatorId })}
            />
          )}
        </Wrap>
      )}
    </Column>
  );
}
