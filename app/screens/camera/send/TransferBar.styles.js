import { View, styled } from '@tamagui/core';
import { tappable } from '../../../components';
import { PAGE_WIDTH, colors, radius, space } from '../../../theme';

export const Dock = styled(View, { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center', padding: space.sm });

export const Strip = styled(View, {
  flexDirection: 'row',
  alignItems: 'center',
  overflow: 'hidden',
  borderRadius: radius.control,
  backgroundColor: colors.raised,
});

export const Opener = tappable({
  flex: 1,
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
});

export const Fill = styled(View, {
  position: 'absolute',
  left: 0,
  bottom: 0,
  height: 2,
  backgroundColor: colors.accent,
});
