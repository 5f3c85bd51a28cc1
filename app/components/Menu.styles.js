import { colors, radius, space } from '../theme';

export const panel = {
  width: 264,
  paddingHorizontal: space.lg,
  paddingVertical: space.xs,
  borderRadius: radius.control,
  backgroundColor: colors.raised,
};
export const backdrop = { backgroundColor: colors.scrim };
