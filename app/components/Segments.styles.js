import { styled } from '@tamagui/core';
import { TARGET, colors, radius } from '../theme';
import { Row } from './Layout.styles';
import { tappable } from './Tap';

export const Track = styled(Row, {
  gap: 0,
  borderRadius: radius.pill,
  backgroundColor: colors.surface,
  borderWidth: 1,
  borderColor: colors.hairline,
});
export const Segment = tappable({
  flexGrow: 1,
  minHeight: TARGET,
  alignItems: 'center',
  justifyContent: 'center',
  paddingHorizontal: 12,
  borderRadius: radius.pill,
  variants: { on: { true: { backgroundColor: colors.raised } } },
});
