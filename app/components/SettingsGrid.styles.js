import { View, styled } from '@tamagui/core';
import { TARGET, colors, radius, space } from '../theme';
import { tappable } from './Tap';

const CELL = { position: 'relative', zIndex: 0, width: '50%', minHeight: TARGET, gap: 1, paddingRight: space.xs };

export const PlainCell = styled(View, CELL);
export const PressableCell = tappable(CELL);

// It stands outside its cell, so that the words stay in line with the others.
export const Flag = styled(View, {
  position: 'absolute',
  zIndex: -1,
  top: -3,
  bottom: -3,
  left: -space.sm,
  right: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: colors.accent,
  backgroundColor: colors.accentWash,
});
