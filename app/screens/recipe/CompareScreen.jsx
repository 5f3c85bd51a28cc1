import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { View } from '@tamagui/core';
import { FIELD, MAX_COMPARED, compareRecipes, formatValue } from '../../../core/recipe';
import { Body, Caption, EmptyState, Grow, RecipeCard, RecipeUnavailable, Row, Screen } from '../../components';
import useRecipe from '../../hooks/useRecipe';
import { fitText, space } from '../../theme';
import { Difference } from './Recipe.styles';

const ADVICE = ['isoAdvice', 'exposureAdvice'];
const GAP = 6;
const WIDEST_COLUMN = 320;
const VALUE_TYPE = { largest: 15, smallest: 9, lines: 6 };

function differencesOf(recipes) {
  const advice = ADVICE.map((field) => ({ field, values: recipes.map((recipe) => recipe[field] || null) }));
  return [...compareRecipes(recipes), ...advice.filter(({ values }) => new Set(values).size > 1)];
}

function DifferenceRow({ field, values, columnWidth }) {
  const texts = values.map((value) => formatValue(field, value));
  // One size for the row, so that its values can be read across.
  const fontSize = Math.min(...texts.map((text) => fitText(text, { ...VALUE_TYPE, width: columnWidth }).fontSize));
  return (
    <Difference role="row" testID={`difference-${field}`}>
      <Caption role="rowheader" fontSize={12}>
        {FIELD[field].label}
      </Caption>
      <Row gap={GAP} alignItems="flex-start">
        {texts.map((text, index) => (
          <Body
            key={index}
            role="cell"
            maxFontSizeMultiplier={1}
            width={columnWidth}
            fontSize={fontSize}
            tone={index > 0 && values[index] !== values[0] ? 'accent' : undefined}
          >
            {text}
          </Body>
        ))}
      </Row>
    </Difference>
  );
}

function Comparison({ entries, onOpen }) {
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const room = (measuredWidth || window.width) - 2 * space.lg + GAP;
  const columnWidth = Math.min(WIDEST_COLUMN, room / entries.length - GAP);
  const pictureHeight = Math.min(columnWidth * 1.5, window.height * 0.28);
  const differences = differencesOf(entries.map(({ recipe }) => recipe));
  return (
    <Grow onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
      <View flex={1} alignSelf="center" width={entries.length * (columnWidth + GAP) - GAP}>
        <Row gap={GAP} paddingBottom={space.sm}>
          {entries.map(({ recipe, photos }) => (
            <View key={recipe.id} width={columnWidth}>
              <RecipeCard
                small
                recipe={recipe}
                photo={photos[0]}
                width={columnWidth}
                aspectRatio={columnWidth / pictureHeight}
                onPress={() => onOpen(recipe.id)}
              />
            </View>
          ))}
        </Row>
        <Grow>
          <ScrollView tabIndex={0}>
            {differences.length > 0 && (
              <View role="table" aria-label="Differences">
                {differences.map((difference) => (
                  <DifferenceRow key={difference.field} {...difference} columnWidth={columnWidth} />
                ))}
              </View>
            )}
            <Caption paddingVertical={space.lg}>
              {differences.length > 0 ? 'Every other setting is the same.' : 'Every setting is the same.'}
            </Caption>
          </ScrollView>
        </Grow>
      </View>
    </Grow>
  );
}

/** The route's `ids` are two to four recipes of Mine or Discover, joined by commas. Amber marks what differs from the first. */
export default function CompareScreen({ navigation, route }) {
  const ids = [...new Set(route.params?.ids?.split(','))].slice(0, MAX_COMPARED);
  const asked = [useRecipe(ids[0]), useRecipe(ids[1]), useRecipe(ids[2]), useRecipe(ids[3])].slice(0, ids.length);
  const entries = asked.filter(({ recipe }) => recipe);
  const waiting = asked.find(({ status }) => status === 'loading' || status === 'failed');

  function renderContent() {
    if (waiting) return <RecipeUnavailable status={waiting.status} retry={waiting.retry} />;
    if (entries.length >= 2) return <Comparison entries={entries} onOpen={(id) => navigation.push('Recipe', { id })} />;
    return (
      <EmptyState icon="git-compare-outline" title="Nothing to compare" text="Select two to four recipes in Mine." />
    );
  }
  return (
    <Screen title="Compare" wide scroll={false}>
      {renderContent()}
    </Screen>
  );
}
