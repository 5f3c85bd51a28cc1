import { Button, EmptyState, Screen } from '../../components';

export default function NotFoundScreen({ navigation }) {
  return (
    <Screen title="Not found">
      <EmptyState icon="compass-outline" title="There is no page at this address">
        <Button
          label="Open the library"
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
