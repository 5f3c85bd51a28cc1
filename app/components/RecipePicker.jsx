import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'tamagui';
import { formatValue, searchRecipes } from '../../core/recipe';
import { colors, radius, space } from '../theme';
import EmptyState from './EmptyState';
import Icon from './Icon';
import ListRow from './ListRow';
import RecipePicture from './RecipePicture';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const LIST_PADDING = { paddingHorizontal: space.lg };

/** A searchable sheet of recipes. With `chosenIds` (a Set) its rows are checkboxes. Children go above the list. */
export default function RecipePicker({ title, recipes, coverOf, chosenIds, onPick, onClose, children }) {
  const [query, setQuery] = useState('');
  const renderItem = ({ item }) => {
    const chosen = chosenIds?.has(item.id);
    return (
      <ListRow
        role={chosenIds ? 'checkbox' : 'button'}
        aria-checked={chosen}
        label={item.name}
        detail={formatValue('baseSim', item.baseSim)}
        leading={
          <View width={52} height={52} borderRadius={radius.control} overflow="hidden">
            <RecipePicture baseSim={item.baseSim} photo={coverOf(item)} />
          </View>
        }
        trailing={chosen ? <Icon name="checkmark-circle" color={colors.accent} /> : false}
        onPress={() => onPick(item)}
      />
    );
  };
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <View gap={space.sm} paddingHorizontal={space.lg} paddingBottom={space.sm}>
        <SearchBox label="Search recipes" value={query} onChangeText={setQuery} />
        {children}
      </View>
      <FlashList
        data={searchRecipes(recipes, { query }).recipes}
        renderItem={renderItem}
        keyExtractor={(recipe) => recipe.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING}
        ListEmptyComponent={
          <EmptyState
            title="No recipes"
            text={query ? 'Try other words.' : 'Save or create one in the library first.'}
          />
        }
      />
    </Sheet>
  );
}
