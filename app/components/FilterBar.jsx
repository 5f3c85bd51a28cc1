import { useState } from 'react';
import { ScrollView } from 'react-native';
import { View } from '@tamagui/core';
import { LIGHTS, SIMULATIONS, SORTS } from '../../core/recipe/model';
import { PAGE_WIDTH, space } from '../theme';
import FilterSheet from './FilterSheet';
import Pill from './Pill';
import SearchBox from './SearchBox';

const PILLS = { gap: space.sm, paddingHorizontal: space.lg };

/** Search and chips for a RecipeFilter. `onFilter` takes the keys that change, and `getTags()` gives the tags to offer. */
export default function FilterBar({ filter, onFilter, getTags, hasFavourites = false, hasCamera = false }) {
  const [open, setOpen] = useState(null);
  const tagOptions = () => [...new Set([...getTags(), ...filter.tags])].map((tag) => ({ value: tag, label: tag }));
  const lists = [
    { key: 'baseSims', title: 'Simulation', getOptions: () => SIMULATIONS },
    { key: 'tags', title: 'Tags', getOptions: tagOptions },
  ];
  const sortIndex = SORTS.findIndex(({ value }) => value === filter.sort);
  const toggle = (key) => ({ on: filter[key], onPress: () => onFilter({ [key]: !filter[key] }) });
  return (
    <View>
      <View maxWidth={PAGE_WIDTH} paddingHorizontal={space.lg} paddingBottom={space.xs}>
        <SearchBox label="Search recipes" value={filter.query} onChangeText={(query) => onFilter({ query })} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PILLS}
      >
        {filter.tags.map((tag) => (
          <Pill
            key={tag}
            role="button"
            on
            icon="close-outline"
            label={`#${tag}`}
            aria-label={`#${tag}, remove filter`}
            onPress={() => onFilter({ tags: filter.tags.filter((other) => other !== tag) })}
          />
        ))}
        {LIGHTS.map(({ value, label }) => (
          <Pill
            key={value}
            label={label}
            on={filter.light === value}
            onPress={() => onFilter({ light: filter.light === value ? null : value })}
          />
        ))}
        {lists.map(({ key, title, getOptions }) => (
          <Pill
            key={key}
            role="button"
            icon="chevron-down"
            label={filter[key].length > 0 ? `${title} · ${filter[key].length}` : title}
            on={filter[key].length > 0}
            onPress={() => setOpen({ key, title, options: getOptions() })}
          />
        ))}
        {hasFavourites && <Pill label="Favourites" icon="heart-outline" {...toggle('favourites')} />}
        {hasCamera && <Pill label="Works on my camera" icon="camera-outline" {...toggle('onMyCamera')} />}
        <Pill
          role="button"
          icon="swap-vertical"
          label={SORTS[sortIndex].label}
          onPress={() => onFilter({ sort: SORTS[(sortIndex + 1) % SORTS.length].value })}
        />
      </ScrollView>
      {open && (
        <FilterSheet
          title={open.title}
          options={open.options}
          chosen={filter[open.key]}
          onChange={(chosen) => onFilter({ [open.key]: chosen })}
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}
