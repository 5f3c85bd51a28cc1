import { useState } from 'react';
import { ScrollView } from 'react-native';
import { View } from 'tamagui';
import { SIMULATIONS } from '../../../core/recipe';
import { Pill, SearchBox } from '../../components';
import usePairedBody from '../../hooks/usePairedBody';
import { SORTS } from './filter';
import FilterSheet from './FilterSheet';
import { Inset, pills } from './Library.styles';

export default function FilterBar({ filter, onFilter, tags, hasFavourites = false }) {
  const body = usePairedBody();
  const [openKey, setOpenKey] = useState(null);
  const lists = [
    { key: 'baseSims', title: 'Simulation', options: SIMULATIONS },
    {
      key: 'tags',
      title: 'Tags',
      options: [...new Set([...tags, ...filter.tags])].map((tag) => ({ value: tag, label: tag })),
    },
  ];
  const open = lists.find(({ key }) => key === openKey);
  const sortIndex = SORTS.findIndex(({ value }) => value === filter.sort);
  const toggle = (key) => ({ on: filter[key], onPress: () => onFilter({ [key]: !filter[key] }) });
  return (
    <View>
      <Inset paddingBottom={2}>
        <SearchBox label="Search recipes" value={filter.query} onChangeText={(query) => onFilter({ query })} />
      </Inset>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pills}
      >
        {lists.map(({ key, title }) => (
          <Pill
            key={key}
            role="button"
            icon="chevron-down"
            label={filter[key].length > 0 ? `${title} · ${filter[key].length}` : title}
            on={filter[key].length > 0}
            onPress={() => setOpenKey(key)}
          />
        ))}
        {hasFavourites && <Pill label="Favourites" icon="heart-outline" {...toggle('favourites')} />}
        {body && <Pill label="Works on my camera" icon="camera-outline" {...toggle('onMyCamera')} />}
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
          onClose={() => setOpenKey(null)}
        />
      )}
    </View>
  );
}
