import { View, styled } from '@tamagui/core';
import { PAGE_WIDTH, colors, space } from '../theme';
import { Column, Row } from './Layout.styles';

export const Ground = styled(View, { flex: 1, backgroundColor: colors.ground });
export const Page = styled(View, {
  flex: 1,
  width: '100%',
  maxWidth: PAGE_WIDTH,
  alignSelf: 'center',
  variants: { wide: { true: { maxWidth: '100%' } } },
});
export const Bar = styled(Row, { minHeight: 56, gap: 0, paddingHorizontal: space.xs });
export const Content = styled(Column, { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm });

export const Footer = styled(Column, {
  gap: space.sm,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  borderTopWidth: 1,
  borderColor: colors.hairline,
});
