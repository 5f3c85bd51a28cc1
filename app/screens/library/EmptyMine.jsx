import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { Body, Caption, EmptyState, Icon, Strong, Tap, Wrap } from '../../components';
import { TARGET, colors, space } from '../../theme';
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
        <Tap minHeight={TARGET} justifyContent="center" onPress={() => navigation.navigate(IMPORT.route)}>
          <Body tone="quiet" textDecorationLine="underline">
            Import a collection
          </Body>
        </Tap>
        <RecentlyDeletedLink />
      </EmptyState>
    </ScrollView>
  );
}
