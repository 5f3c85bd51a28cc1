import { useState } from 'react';
import { ScrollView } from 'react-native';
import { View } from '@tamagui/core';
import { describePoint } from '../../../core/light';
import { Button, Caption, EmptyState, ListRow, SearchBox, Sheet } from '../../components';
import usePlaceSearch from '../../hooks/usePlaceSearch';
import { space } from '../../theme';

const CONTENT = { flexGrow: 1, paddingHorizontal: space.lg };

// A city that is its own region, as Berlin is, is named once.
const fullNameOf = ({ name, region, country }) => [...new Set([name, region, country])].filter(Boolean).join(', ');

function NoResults({ search: { status, error, retry } }) {
  if (status === 'idle') return <EmptyState icon="location-outline" title="Type a town or city" />;
  if (status === 'loading') return <EmptyState busy title="Searching" />;
  if (status === 'ready')
    return <EmptyState title="No such place" text="Check the spelling, or try the nearest town." />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Search is not available"
      text={`${error.message} Your location and coordinates work offline.`}
    >
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}

export default function PlaceSearchSheet({ onPick, onClose }) {
  const [query, setQuery] = useState('');
  const search = usePlaceSearch(query);
  return (
    <Sheet title="Find a place" onClose={onClose} scroll={false}>
      <View gap={space.sm} paddingHorizontal={space.lg} paddingBottom={space.sm}>
        <SearchBox autoFocus label="Search places" value={query} onChangeText={setQuery} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT}>
        {search.places.map(({ lat, lng, timeZone, ...names }, index) => (
          <ListRow
            key={index}
            icon="location-outline"
            label={fullNameOf(names)}
            detail={describePoint({ lat, lng })}
            trailing={false}
            onPress={() => onPick({ placeName: fullNameOf(names), lat, lng, timeZone })}
          />
        ))}
        {search.places.length === 0 && <NoResults search={search} />}
        <Caption paddingVertical={space.md}>
          Places: GeoNames (CC BY 4.0). Time zones: © OpenStreetMap contributors (ODbL).
        </Caption>
      </ScrollView>
    </Sheet>
  );
}
