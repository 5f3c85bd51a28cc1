import { View, styled } from '@tamagui/core';
import { Column, Row, tappable } from '../../components';
import { TARGET, colors, radius, space } from '../../theme';

export const LIST = { paddingHorizontal: space.lg, paddingBottom: space.lg };

export const Stage = styled(Column, {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  padding: space.xl,
  borderRadius: radius.photo,
  backgroundColor: colors.surface,
});

export const Print = styled(View, {
  width: 76,
  marginHorizontal: -6,
  padding: 5,
  paddingBottom: 2,
  borderRadius: radius.print,
  borderWidth: 1,
  borderColor: colors.surface,
  backgroundColor: colors.paper,
});

export const GroupTab = tappable({
  flexGrow: 1,
  flexBasis: 'auto',
  flexShrink: 1,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: colors.hairline,
  variants: { on: { true: { borderColor: colors.accent, backgroundColor: colors.accentWash } } },
});

export const Line = styled(Row, { gap: 0 });
export const Tick = tappable({ width: TARGET, height: 60, alignItems: 'flex-end', justifyContent: 'center' });
