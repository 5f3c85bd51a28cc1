import { View, styled } from '@tamagui/core';
import { colors, radius } from '../../../theme';

export const Mount = styled(View, {
  aspectRatio: 1.5,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  borderRadius: radius.control,
  backgroundColor: colors.surface,
  variants: {
    chosen: {
      true: { borderWidth: 2, borderColor: colors.accent },
      false: { borderWidth: 2, borderColor: colors.clear },
    },
  },
});
