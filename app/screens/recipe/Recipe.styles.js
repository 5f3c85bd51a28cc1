import { View, styled } from '@tamagui/core';
import { Row } from '../../components';
import { colors, radius, space } from '../../theme';

export const Stage = styled(View, {
  width: '100%',
  overflow: 'hidden',
  borderRadius: radius.photo,
  backgroundColor: colors.surface,
});
export const slides = { width: '100%', height: '100%' };

export const PhotoControls = styled(Row, {
  position: 'absolute',
  right: space.sm,
  bottom: space.sm,
  gap: 0,
  borderRadius: radius.pill,
  backgroundColor: colors.scrim,
});

export const settingsFrame = { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.hairline };

export const Difference = styled(View, {
  paddingVertical: space.sm,
  borderBottomWidth: 1,
  borderColor: colors.hairline,
});

const TIMELINE_INSET = 20;
const DOT_SIZE = 9;

export const Timeline = styled(View, {
  marginLeft: space.md,
  paddingLeft: TIMELINE_INSET,
  borderLeftWidth: 1,
  borderColor: colors.hairline,
});
export const Dot = styled(View, {
  position: 'absolute',
  left: -TIMELINE_INSET - (DOT_SIZE + 1) / 2,
  width: DOT_SIZE,
  height: DOT_SIZE,
  borderRadius: radius.pill,
  backgroundColor: colors.caption,
});
