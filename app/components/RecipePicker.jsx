import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from '@tamagui/core';
import { NO_FILTER, isNarrowed, tagsOf } from '../../core/recipe/model';
import useFoundRecipes from '../hooks/useFoundRecipes';
import { space } from '../theme';
import EmptyState from './EmptyState';
import FilterBar from './FilterBar';
import NoMatches from './NoMatches';
import RecipeRow from './RecipeRow';
import Sheet from './Sheet';

const LIST_PADDING = { paddingHorizontal: space.lg };
const NO_ANCHOR = { disabled: true };

/**
 * A sheet of recipes with the library's search and filters; `body` adds "Works on my camera". Children go above the list.
 * With `chosenIds` (a Set, or a Map to the text of each mark) its rows are checkboxes.
 */
export default function RecipePicker({ title, recipes, coverOf, chosenIds, body, footer, onPick, onClose, children }) {
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const onFilter = (change) => setFilter({ ...chosenFilter, ...change });
  // Discover's recipes cannot be favourites, and the caller may switch to them.
  const hasFavourites = !recipes[0]?.listing;
  const filter = hasFavourites ? chosenFilter : { ...chosenFilter, favourites: false };
  const found = useFoundRecipes(recipes, filter, body);
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [chosenFilter]);

  const renderItem = ({ item }) => (
    <RecipeRow
      recipe={item}
      photo={coverOf(item)}
      role={chosenIds ? 'checkbox' : 'button'}
      aria-checked={chosenIds?.has(item.id)}
      selection={chosenIds?.get?.(item.id) ?? chosenIds?.has(item.id)}
      onPress={() => onPick(item)}
    />
  );
  const empty = isNarrowed(filter) ? (
    <NoMatches onFilter={onFilter} />
  ) : (
    <EmptyState title="No recipes" text="Save or create one in the library first." />
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={false} footer={footer}>
      <FilterBar
        filter={filter}
        onFilter={onFilter}
        getTags={() => tagsOf(recipes)}
        hasFavourites={hasFavourites}
        hasCamera={Boolean(body)}
      />
      {children && (
        <View gap={space.sm} paddingHorizontal={space.lg} paddingBottom={space.sm}>
          {children}
        </View>
      )}
      <FlashList
        ref={list}
        data={found.recipes}
        renderItem={renderItem}
        keyExtractor={(recipe) => recipe.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={LIST_PADDING}
        ListEmptyComponent={empty}
      />
    </Sheet>
  );
}
