import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { View } from 'tamagui';
import RecipeCard from './RecipeCard';

const PADDING = { paddingHorizontal: 10, paddingBottom: 10 };
const NO_ANCHOR = { disabled: true };

/** Cards that open their recipe. It goes back to the top when `resetKey` changes; other props go to FlashList. */
export default function RecipeList({ recipes, coverOf, resetKey, ...rest }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const renderItem = ({ item }) => (
    <View padding={6}>
      <RecipeCard recipe={item} photo={coverOf(item)} onPress={() => navigation.push('Recipe', { id: item.id })} />
    </View>
  );
  return (
    <FlashList
      ref={list}
      data={recipes}
      renderItem={renderItem}
      keyExtractor={(recipe) => recipe.id}
      numColumns={width >= 600 ? 2 : 1}
      contentContainerStyle={PADDING}

      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      {...rest}
    />
  );
}
