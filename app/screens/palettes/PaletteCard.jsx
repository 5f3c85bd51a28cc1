import { View } from '@tamagui/core';
import { Caption, FilmBox, Grow, Heading, RecipePicture, Row, Tap } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import { colors } from '../../theme';
import { Foot, Frame, NameStrip, Pane } from './Palettes.styles';

function Mosaic({ positions }) {
  const coverOf = useCoverOf();
  const pane = (index) => {
    const recipe = positions[index];
    return (
      <Pane key={index}>
        {recipe ? (
          <RecipePicture photo={coverOf(recipe)} fallback={<FilmBox baseSim={recipe.baseSim} label={recipe.name} />}>
            <NameStrip>
              <Caption fontSize={11} lineHeight={1.2} color={colors.text} numberOfLines={2}>
                {recipe.name}
              </Caption>
            </NameStrip>
          </RecipePicture>
        ) : (
          <Caption>{`C${index + 1}`}</Caption>
        )}
      </Pane>
    );
  };
  return (
    <View aspectRatio={1.75} gap={2} aria-hidden>
      <Row flex={4} alignItems="stretch" gap={2}>
        {[0, 1, 2].map(pane)}
      </Row>
      <Row flex={3} alignItems="stretch" gap={2}>
        {[3, 4, 5, 6].map(pane)}
      </Row>
    </View>
  );
}

/** A palette's seven recipes, each named on its picture, over its own name. Children are its buttons. */
export default function PaletteCard({ name, positions, onOpen, children }) {
  const names = positions.filter(Boolean).map((recipe) => recipe.name);
  return (
    <Frame role="group" aria-label={name}>
      <Tap aria-label={`Open ${name}`} accessibilityHint={names.join(', ')} onPress={onOpen}>
        <Mosaic positions={positions} />
      </Tap>
      <Foot>
        <Grow>
          <Heading fontSize={16} numberOfLines={2}>
            {name}
          </Heading>
          <Caption>{names.length === 1 ? '1 recipe' : `${names.length} recipes`}</Caption>
        </Grow>
        {children}
      </Foot>
    </Frame>
  );
}
