import { styled } from '@tamagui/core';
import { TARGET, colors, radius, space } from '../theme';
import { Row } from './Layout.styles';

export const Strip = styled(Row, {
  minHeight: TARGET,
  marginHorizontal: space.lg,
  marginVertical: space.xs,
  paddingLeft: space.lg,
  paddingRight: space.xs,
  borderRadius: radius.control,
  backgroundColor: colors.raised,
});
