import { View, styled } from '@tamagui/core';
import { Row } from '../../components';
import { colors, radius, space } from '../../theme';

export const Frame = styled(View, {
  overflow: 'hidden',
  borderRadius: radius.photo,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.surface,
});

export const Pane = styled(View, {
  position: 'relative',
  flex: 1,
  overflow: 'hidden',
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: colors.raised,
});

export const Foot = styled(Row, {
  gap: space.xs,
  paddingLeft: space.lg,
  paddingRight: space.md,
  paddingVertical: space.sm,
});
