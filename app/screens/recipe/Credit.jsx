import { useNavigation } from '@react-navigation/native';
import { NOT_NARROWED, formatValue } from '../../../core/recipe';
import { Body, Caption, Column, FittedText, Pill, Title, Wrap } from '../../components';
import { changeFilter } from '../../stores/shelves';
import OnCamera from './OnCamera';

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
      <FittedText type={Title} text={recipe.name} largest={26} smallest={15} lines={3} />
      <Body tone="quiet">{`${formatValue('baseSim', recipe.baseSim)} · ${bylineOf(recipe)}`}</Body>
      <OnCamera slots={slots} />
      {status === 'starter' && <Caption>Starter, not camera-verified</Caption>}
      {recipe.tags.length > 0 && (
        <Wrap rowGap={0} marginTop={4} marginBottom={-4}>
          {recipe.tags.map((tag) => (
            <Pill key={tag} role="link" label={`#${tag}`} onPress={() => showTag(tag)} />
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
