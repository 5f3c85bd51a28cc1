import { View, styled } from 'tamagui';
import { colors, radius } from '../../theme';

export const Stage = styled(View, {
  width: '100%',
  overflow: 'hidden',
  borderRadius: radius.photo,
  backgroundColor: colors.surface,
});
export const slides = { width: '100%', height: '100%' };
