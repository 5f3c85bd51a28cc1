import { View } from 'tamagui';
import { Caption, Grow, Heading, RecipePicture, Row, Tap } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import { Foot, Frame, Pane } from './Palettes.styles';

function Mosaic({ positions }) {
  const coverOf = useCoverOf();
  const pane = (index) => {
    const recipe = positions[index];
    return (
      <Pane key={index}>
        {recipe ? (
          <RecipePicture baseSim={recipe.baseSim} photo={coverOf(recipe)} />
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

/** A palette's seven pictures over its name. Children are its buttons. */
export default function PaletteCard({ name, positions, onOpen, children }) {
  const count = positions.filter(Boolean).length;
  return (
    <Frame role="group" aria-label={name}>
      <Tap aria-label={`Open ${name}`} onPress={onOpen}>
        <Mosaic positions={positions} />
      </Tap>
      <Foot>
        <Grow>
          <Heading fontSize={16} numberOfLines={2}>
            {name}
          </Heading>
          <Caption>{count === 1 ? '1 look' : `${count} looks`}</Caption>
        </Grow>
        {children}
      </Foot>
    </Frame>
  );
}
