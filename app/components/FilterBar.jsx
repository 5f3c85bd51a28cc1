import { useState } from 'react';
import { ScrollView } from 'react-native';
import { View } from '@tamagui/core';
import { LIGHTS, formatValue } from '../../core/recipe/model';
import { PAGE_WIDTH, space } from '../theme';
import FilterSheet from './FilterSheet';
import IconButton from './IconButton';
import { Grow, Row } from './Layout.styles';
import Pill from './Pill';
import SearchBox from './SearchBox';

const PILLS = { gap: space.sm, paddingHorizontal: space.lg };

/** What was chosen in the sheet, each with the `change` that takes it off. */
function chosenInSheet({ baseSims, tags, onMyCamera }) {
  const without = (values, value) => values.filter((other) => other !== value);
  return [
    ...tags.map((tag) => ({ label: `#${tag}`, change: { tags: without(tags, tag) } })),
    ...baseSims.map((sim) => ({ label: formatValue('baseSim', sim), change: { baseSims: without(baseSims, sim) } })),
    ...(onMyCamera ? [{ label: 'My camera', change: { onMyCamera: false } }] : []),
  ];
}

/** Search and chips for a RecipeFilter. `onFilter` takes the keys that change, and `getTags()` gives the tags to offer. */
export default function FilterBar({ filter, onFilter, getTags, hasFavourites = false, hasCamera = false }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = chosenInSheet(filter);
  return (
    <View>
      <Row maxWidth={PAGE_WIDTH} gap={space.xs} paddingLeft={space.lg} paddingRight={space.xs} paddingBottom={space.xs}>
        <Grow>
          <SearchBox label="Search recipes" value={filter.query} onChangeText={(query) => onFilter({ query })} />
        </Grow>
        <IconButton
          label="Sort and filter"
          icon="options-outline"
          active={chosen.length > 0}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PILLS}
      >
        {chosen.map(({ label, change }) => (
          <Pill
            key={label}
            role="button"
            on
            icon="close-outline"
            label={label}
            aria-label={`${label}, remove filter`}
            onPress={() => onFilter(change)}
          />
        ))}
        {hasFavourites && (
          <Pill
            aria-label="Favourites"
            icon={filter.favourites ? 'heart' : 'heart-outline'}
            on={filter.favourites}
            onPress={() => onFilter({ favourites: !filter.favourites })}
          />
        )}
        {LIGHTS.map(({ value, label }) => (
          <Pill
            key={value}
            label={label}
            on={filter.light === value}
            onPress={() => onFilter({ light: filter.light === value ? null : value })}
          />
        ))}
      </ScrollView>
      {isOpen && <FilterSheet {...{ filter, onFilter, getTags, hasCamera }} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
