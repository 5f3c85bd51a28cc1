import { useState } from 'react';
import { View } from '@tamagui/core';
import { Caption, FittedText, RecipeFace, Row, Tap } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import { TARGET } from '../../theme';
import { Foot, Frame, Pane } from './Palettes.styles';

const GAP = 2;
const ROWS = [
  { flex: 4, indexes: [0, 1, 2] },
  { flex: 3, indexes: [3, 4, 5, 6] },
];

function Mosaic({ positions }) {
  const coverOf = useCoverOf();
  const [width, setWidth] = useState(0);
  const measure = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width);
  const renderPane = (index, _, row) => {
    const recipe = positions[index];
    const paneWidth = (width + GAP) / row.length - GAP;
    return (
      <Pane key={index}>
        {recipe && width > 0 && <RecipeFace size="tiny" recipe={recipe} photo={coverOf(recipe)} width={paneWidth} />}
        {!recipe && <Caption>{`C${index + 1}`}</Caption>}
      </Pane>
    );
  };
  return (
    <View aspectRatio={1.6} gap={GAP} onLayout={measure}>
      {ROWS.map(({ flex, indexes }) => (
        <Row key={flex} flex={flex} alignItems="stretch" gap={GAP}>
          {indexes.map(renderPane)}
        </Row>
      ))}
    </View>
  );
}

/** A palette's seven recipes, each named on its picture, over its own name. Children are its buttons. */
export default function PaletteCard({ name, positions, onOpen, children }) {
  const recipeNames = positions.filter(Boolean).map((recipe) => recipe.name);
  return (
    <Frame role="group" aria-label={name}>
      {/* The name below opens it for keyboards and screen readers. */}
      <Tap aria-hidden tabIndex={-1} onPress={onOpen}>
        <Mosaic positions={positions} />
      </Tap>
      <Foot>
        <Tap
          flex={1}
          minHeight={TARGET}
          justifyContent="center"
          aria-label={`Open ${name}`}
          accessibilityHint={recipeNames.join(', ')}
          onPress={onOpen}
        >
          <FittedText text={name} largest={16} smallest={12} lines={2} lineHeight={1.25} />
        </Tap>
        {children}
      </Foot>
    </Frame>
  );
}
