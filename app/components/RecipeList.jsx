import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { View } from '@tamagui/core';
import { space } from '../theme';
import { Grow } from './Layout.styles';
import RecipeCard from './RecipeCard';
import RecipeRow from './RecipeRow';

const NO_ANCHOR = { disabled: true };
// FlashList's own 250 would draw twice as many small items as show, at every key of a search.
const SMALL_ITEM_DRAW_DISTANCE = 140;

/** `narrowest(room)` is the least width of a column. A tile grows with the window, or a desktop would show stamps. */
export const LAYOUTS = {
  cards: { label: 'Large cards', icon: 'square-outline', gap: 12, narrowest: () => 290 },
  grid: { label: 'Grid', icon: 'grid-outline', gap: 6, narrowest: (room) => Math.min(180, 88 + room / 14) },
  list: { label: 'List', icon: 'list-outline', gap: 0, narrowest: () => 340 },
};

function measureColumns(layout, listWidth) {
  const { narrowest, gap } = LAYOUTS[layout];
  const room = listWidth - 2 * space.lg + gap;
  const columns = Math.max(1, Math.floor(room / narrowest(room)));
  return { columns, gap, itemWidth: room / columns - gap };
}

// FlashList asks for every item again at each key or selection, though most are as they were.
const Item = memo(function Item({ layout, columns, gap, itemWidth, onPress, onLongPress, ...rest }) {
  const { recipe, photo } = rest;
  const props = { ...rest, onPress: () => onPress(recipe), onLongPress: onLongPress && (() => onLongPress(recipe)) };
  if (layout === 'list') return <RecipeRow testID="recipe-card" marginRight={columns > 1 ? space.xl : 0} {...props} />;
  const isGrid = layout === 'grid';
  // Alone in its row, a card with no photograph needs no more height than its name.
  const cardShape = columns === 1 && !photo ? 2.4 : 1.25;
  return (
    <View padding={gap / 2}>
      <RecipeCard small={isGrid} width={itemWidth} aspectRatio={isGrid ? 0.9 : cardShape} {...props} />
    </View>
  );
});

/**
 * Recipes in one of `LAYOUTS`, in as many columns as fit. A press opens the recipe's page, unless `onPress(recipe)` is given.
 * With `selectionOf(recipe)` they are checkboxes; see RecipeCard for that and for `placeOf(recipe)`.
 * It goes back to the top when `resetKey` changes. Other props go to FlashList.
 */
export default function RecipeList({
  recipes,
  coverOf,
  layout = 'cards',
  placeOf,
  selectionOf,
  openId,
  onPress,
  onLongPress,
  resetKey,
  ...rest
}) {
  const navigation = useNavigation();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const grid = measureColumns(layout, Math.min(measuredWidth ?? windowWidth, windowWidth));
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const revealOpenRecipe = useEffectEvent(() => {
    const index = openId ? recipes.findIndex(({ id }) => id === openId) : -1;
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  });
  useEffect(() => revealOpenRecipe(), [grid.columns]);

  const press = onPress ?? (({ id }) => navigation.push('Recipe', { id }));
  const renderItem = ({ item }) => (
    <Item
      layout={layout}
      {...grid}
      recipe={item}
      photo={coverOf(item)}
      place={placeOf?.(item)}
      selection={selectionOf?.(item)}
      isOpen={item.id === openId}
      role={selectionOf ? 'checkbox' : 'button'}
      aria-checked={selectionOf && Boolean(selectionOf(item))}
      onPress={press}
      onLongPress={onLongPress}
    />
  );
  // A screen that is behind another measures as zero.
  const noteWidth = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setMeasuredWidth(nativeEvent.layout.width);
  return (
    <Grow onLayout={noteWidth}>
      <FlashList
        key={layout}
        ref={list}
        data={recipes}
        renderItem={renderItem}
        keyExtractor={(recipe) => recipe.id}
        numColumns={grid.columns}
        drawDistance={layout === 'cards' ? undefined : SMALL_ITEM_DRAW_DISTANCE}
        contentContainerStyle={{ paddingHorizontal: space.lg - grid.gap / 2, paddingBottom: space.md }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHOR}
        {...rest}
      />
    </Grow>
  );
}
