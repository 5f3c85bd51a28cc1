import { View, styled } from '@tamagui/core';
import { colors, radius } from '../theme';

export const Chip = styled(View, {
  minHeight: 22,
  flexShrink: 1,
  justifyContent: 'center',
  paddingHorizontal: 8,
  borderRadius: radius.pill,
  backgroundColor: colors.scrim,
});

export const Disc = styled(View, {
  minWidth: 24,
  minHeight: 24,
  alignItems: 'center',
  justifyContent: 'center',
  paddingHorizontal: 2,
  borderRadius: radius.pill,
  borderWidth: 1.5,
  borderColor: colors.text,
  backgroundColor: colors.scrim,
  variants: { on: { true: { borderColor: colors.accent, backgroundColor: colors.accent } } },
});
