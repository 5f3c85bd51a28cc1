import { TARGET, colors, radius, space } from '../theme';
import { tappable } from './Tap';

export const LABEL_COLORS = {
  primary: colors.ground,
  outline: colors.text,
  plain: colors.accent,
  danger: colors.danger,
};

export const Frame = tappable({
  minHeight: 48,
  maxWidth: '100%',
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.sm,
  paddingHorizontal: space.lg,
  paddingVertical: space.sm,
  borderRadius: radius.pill,
  borderWidth: 1,
  borderColor: colors.outline,
  variants: {
    kind: {
      primary: { backgroundColor: colors.accent, borderColor: colors.accent },
      plain: { minHeight: TARGET, borderColor: colors.clear, paddingHorizontal: space.md },
    },
  },
});

export const IconFrame = tappable({ width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' });
