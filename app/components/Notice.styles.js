import { styled } from '@tamagui/core';
import { colors, radius, space } from '../theme';
import { Row } from './Layout.styles';

export const TONES = {
  info: { icon: 'information-circle-outline', color: colors.caption, wash: colors.surface },
  warning: { icon: 'warning-outline', color: colors.accent, wash: colors.accentWash },
  danger: { icon: 'alert-circle-outline', color: colors.danger, wash: colors.dangerWash },
  success: { icon: 'checkmark-circle-outline', color: colors.success, wash: colors.successWash },
};

export const Panel = styled(Row, {
  alignItems: 'flex-start',
  gap: 10,
  padding: space.md,
  borderRadius: radius.control,
});
