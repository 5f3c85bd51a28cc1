import { View } from '@tamagui/core';
import Icon from './Icon';
import InstantPrint from './InstantPrint';
import { Badge, Prints, Veil } from './SlotGrid.styles';
import Tap from './Tap';

function Print({ tile: { label, name, baseSim, photo, chosen, emptyIcon, veil, badge } }) {
  return (
    <InstantPrint {...{ label, name, baseSim, photo, chosen, emptyIcon }}>
      {veil > 0 && <Veil opacity={veil} />}
      {badge && (
        <Badge>
          <Icon name={badge.icon} size={20} color={badge.color} />
        </Badge>
      )}
    </InstantPrint>
  );
}

const nameOf = ({ label, name, badge }) => [label, name, badge?.label].filter(Boolean).join(', ');

/**
 * Slots as instant prints. A tile is an InstantPrint's props and its `slot`, with an optional `veil` (0 to 1) that darkens
 * the picture and a `badge` of `{ icon, color, label }`. With `onPress(slot)` the tiles are controls of that `role`.
 */
export default function SlotGrid({ label, tiles, role = 'button', tileWidth = '25%', onPress }) {
  return (
    <Prints role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
      {tiles.map((tile) =>
        onPress ? (
          <Tap
            key={tile.slot}
            width={tileWidth}
            role={role}
            aria-checked={role === 'button' ? undefined : Boolean(tile.chosen)}
            disabled={tile.disabled}
            onPress={() => onPress(tile.slot)}
          >
            <Print tile={tile} />
          </Tap>
        ) : (
          <View key={tile.slot} width={tileWidth} accessible role="img" aria-label={nameOf(tile)}>
            <Print tile={tile} />
          </View>
        ),
      )}
    </Prints>
  );
}
