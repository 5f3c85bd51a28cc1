import { View, styled } from '@tamagui/core';
import { colors, radius, space } from '../theme';

export const Column = styled(View, { gap: space.md });
export const Row = styled(View, { flexDirection: 'row', alignItems: 'center', gap: space.sm });
export const Wrap = styled(Row, { flexWrap: 'wrap' });
export const Grow = styled(View, { flex: 1, minWidth: 0 });

export const Card = styled(Column, {
  padding: space.lg,
  borderRadius: radius.photo,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.surface,
});
