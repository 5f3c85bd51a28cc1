import { View, styled } from '@tamagui/core';
import { tappable } from '../../components';
import { TARGET, colors, radius, space } from '../../theme';

export const PlanFrame = tappable({
  gap: space.md,
  marginBottom: space.md,
  padding: space.lg,
  borderRadius: radius.photo,
  backgroundColor: colors.surface,
});

export const Strip = styled(View, {
  position: 'relative',
  overflow: 'hidden',
  borderRadius: space.xs,
  backgroundColor: colors.hairline,
});

export const Swatch = styled(View, {
  width: 10,
  height: 10,
  borderRadius: radius.pill,
  borderWidth: 1,
  borderColor: colors.outline,
});

const PHASE_ROW = { minHeight: TARGET + space.xs, flexDirection: 'row', alignItems: 'center', gap: space.sm };
export const PhaseLine = styled(View, PHASE_ROW);
export const PhaseButton = tappable(PHASE_ROW);
