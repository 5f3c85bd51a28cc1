import { useNavigation } from '@react-navigation/native';
import { NOT_NARROWED, formatValue } from '../../../core/recipe';
import { Body, Caption, Column, Pill, Title, Wrap } from '../../components';
import { changeFilter } from '../../stores/shelves';
import OnCamera from './OnCamera';
import { TagLink } from './Recipe.styles';

function bylineOf({ maker, source }) {
  if (maker) return `by ${maker}`;
  return ['scratch', 'jpeg'].includes(source) ? 'by you' : 'maker unknown';
}

export default function Credit({ recipe, isMine, slots }) {
  const navigation = useNavigation();
  const { status, creatorId } = recipe.listing ?? {};
  function showTag(tag) {
    const shelf = isMine ? 'mine' : 'discover';
    changeFilter(shelf, { ...NOT_NARROWED, tags: [tag] });
    navigation.popTo('Tabs', { screen: 'Library', params: { shelf } });
  }
  return (
    <Column gap={4}>
      <Title>{recipe.name}</Title>
      <Body tone="quiet">{`${formatValue('baseSim', recipe.baseSim)} · ${bylineOf(recipe)}`}</Body>
      <OnCamera slots={slots} />
      {status === 'starter' && <Caption>Starter, not camera-verified</Caption>}
      {recipe.tags.length > 0 && (
        <Wrap columnGap={14} rowGap={0} marginVertical={-6}>
          {recipe.tags.map((tag) => (
            <TagLink key={tag} role="link" onPress={() => showTag(tag)}>
              <Body fontSize={14}>{`#${tag}`}</Body>
            </TagLink>
          ))}
        </Wrap>
      )}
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
