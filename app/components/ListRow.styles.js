import { space } from '../theme';
import { tappable } from './Tap';

export const Line = tappable({
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  paddingVertical: space.sm,
});
