import { View, styled } from '@tamagui/core';
import { colors, radius } from '../theme';

export const Prints = styled(View, {
  width: '100%',
  maxWidth: 480,
  alignSelf: 'center',
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'center',
  rowGap: 2,
});

export const Veil = styled(View, { position: 'absolute', inset: 0, backgroundColor: colors.ink });

export const Badge = styled(View, {
  position: 'absolute',
  top: 3,
  right: 3,
  padding: 1,
  borderRadius: radius.pill,
  backgroundColor: colors.ground,
});
