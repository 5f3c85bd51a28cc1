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
  flex: 1,
  overflow: 'hidden',
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: colors.raised,
});

export const NameStrip = styled(View, {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  paddingHorizontal: 6,
  paddingVertical: 4,
  backgroundColor: colors.scrim,
});

export const Foot = styled(Row, { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.md });
