import { View, styled } from '@tamagui/core';
import { colors } from '../theme';

export const Box = styled(View, {
  width: '100%',
  height: '100%',
  justifyContent: 'center',
  gap: 2,
  backgroundColor: colors.raised,
});

export const Tint = styled(View, { position: 'absolute', inset: 0, opacity: 0.4 });

export const Bands = styled(View, {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  height: '4%',
  minHeight: 3,
  flexDirection: 'row',
  opacity: 0.6,
});
export const Band = styled(View, { height: '100%' });
