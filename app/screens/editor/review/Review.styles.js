import { View, styled } from '@tamagui/core';
import { Column, tappable } from '../../../components';
import { colors, radius, space } from '../../../theme';

export const page = { gap: space.lg };

export const Window = styled(View, {
  position: 'relative',
  width: '100%',
  overflow: 'hidden',
  borderRadius: radius.control,
  backgroundColor: colors.raised,
});

export const Mark = styled(View, {
  position: 'absolute',
  borderRadius: radius.print,
  borderWidth: 2,
  borderColor: colors.accent,
});

export const Stage = tappable({ width: '100%', maxWidth: 480, alignSelf: 'center' });

export const Paper = tappable({
  gap: space.xs,
  padding: space.lg,
  borderRadius: radius.photo,
  backgroundColor: colors.paper,
});

export const Quote = styled(Column, {
  padding: space.md,
  borderRadius: radius.control,
  backgroundColor: colors.raised,
});

export const Badge = styled(View, {
  position: 'absolute',
  right: space.sm,
  bottom: space.sm,
  padding: 6,
  borderRadius: radius.pill,
  backgroundColor: colors.scrim,
});

export const Shade = styled(View, { position: 'absolute', backgroundColor: colors.scrim });
