import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW } from '../theme';

/** Whether the window has room for a side rail, and for a list beside its detail. */
export default function useIsWide() {
  return useWindowDimensions().width >= WIDE_WINDOW;
}
