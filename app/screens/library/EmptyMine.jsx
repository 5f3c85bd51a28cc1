import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { Button, Caption, EmptyState, Icon, Strong, Wrap } from '../../components';
import { colors, space } from '../../theme';
import { Way } from './Library.styles';
import RecentlyDeletedLink from './RecentlyDeletedLink';
import { IMPORT, WAYS_TO_CREATE } from './waysToCreate';

const FILL = { flexGrow: 1 };

export default function EmptyMine() {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={FILL}>
      <EmptyState icon="film-outline" title="No recipes yet" text="Save one from Discover, or start your own.">
        <Wrap alignSelf="stretch" alignItems="stretch" marginTop={space.md}>
          {WAYS_TO_CREATE.map(({ route, label, detail, icon }) => (
            <Way key={route} onPress={() => navigation.navigate(route)}>
              <Icon name={icon} size={24} color={colors.accent} />
              <Strong>{label}</Strong>
              <Caption>{detail}</Caption>
            </Way>
          ))}
        </Wrap>
        <Button kind="plain" label="Import a collection" onPress={() => navigation.navigate(IMPORT.route)} />
        <RecentlyDeletedLink />
      </EmptyState>
    </ScrollView>
  );
}
