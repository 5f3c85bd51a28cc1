import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../theme';

/** Decoration only: the control around it carries the label. */
export default function Icon({ name, size = 22, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
