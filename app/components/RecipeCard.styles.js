import { View, styled } from '@tamagui/core';
import { colors, space } from '../theme';
import { tappable } from './Tap';

export const Frame = tappable({ aspectRatio: 1.25, overflow: 'hidden', backgroundColor: colors.surface });

export const SHADE = [colors.clear, colors.scrim, colors.scrim];
export const SHADE_STOPS = [0, 0.6, 1];
export const caption = { position: 'absolute', left: 0, right: 0, bottom: 0, paddingTop: space.xl };

export const Corner = styled(View, {
  position: 'absolute',
  flexDirection: 'row',
  alignItems: 'flex-start',
  gap: space.xs,
  pointerEvents: 'none',
});

export const Ring = styled(View, {
  position: 'absolute',
  inset: 0,
  borderWidth: 2,
  borderColor: colors.accent,
  pointerEvents: 'none',
});
