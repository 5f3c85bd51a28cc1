import { View, styled } from '@tamagui/core';
import { Row } from '../../components';
import { colors, radius, space } from '../../theme';

export const Lamp = styled(View, {
  width: 8,
  height: 8,
  borderRadius: radius.pill,
  backgroundColor: colors.outline,
  variants: { on: { true: { backgroundColor: colors.success } } },
});

export const StepNumber = styled(View, {
  minWidth: 28,
  minHeight: 28,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
  borderWidth: 1,
  borderColor: colors.outline,
});

/** The camera's own screen, for menu paths and the demo camera's slots. */
export const Display = styled(View, {
  overflow: 'hidden',
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.surface,
});

export const MenuLine = styled(Row, {
  paddingHorizontal: space.md,
  paddingVertical: 6,
  variants: { chosen: { true: { backgroundColor: colors.accentWash } } },
});
