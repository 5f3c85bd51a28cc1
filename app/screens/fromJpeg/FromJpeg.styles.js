import { tappable } from '../../components';
import { colors, radius } from '../../theme';

export const Print = tappable({
  width: 112,
  height: 96,
  borderRadius: radius.control,
  overflow: 'hidden',
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: colors.surface,
});
