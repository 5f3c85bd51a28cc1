import { View, styled } from 'tamagui';
import { colors, radius, space } from '../theme';
import { tappable } from './Tap';

export const Frame = tappable({
  aspectRatio: 1.25,
  borderRadius: radius.photo,
  overflow: 'hidden',
  backgroundColor: colors.surface,
});

export const SHADE = [colors.clear, colors.scrim, colors.scrim];
export const SHADE_STOPS = [0, 0.5, 1];
export const caption = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  padding: space.lg,
  paddingTop: 40,
  paddingBottom: space.md,
};

export const Marks = styled(View, {
  position: 'absolute',
  top: space.md,
  right: space.md,
  flexDirection: 'row',
  gap: 6,
});
export const Mark = styled(View, {
  paddingHorizontal: 9,
  paddingVertical: 3,
  justifyContent: 'center',
  borderRadius: radius.pill,
  backgroundColor: colors.scrim,
});
