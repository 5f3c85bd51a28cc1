import { View, styled } from '@tamagui/core';
import { colors, radius } from '../theme';

export const Edge = styled(View, {
  padding: 2,
  borderWidth: 2,
  borderRadius: radius.print + 4,
  borderColor: colors.clear,
  variants: { chosen: { true: { borderColor: colors.accent } } },
});

export const Paper = styled(View, { padding: 4, gap: 3, borderRadius: radius.print, backgroundColor: colors.paper });

export const Name = styled(View, { minHeight: 27, marginHorizontal: -3 });

export const Window = styled(View, {
  aspectRatio: 1,
  overflow: 'hidden',
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: colors.ink,
});
