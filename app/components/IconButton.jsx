import { colors } from '../theme';
import { IconFrame } from './Button.styles';
import Icon from './Icon';

export default function IconButton({ label, icon, size = 24, active = false, ...rest }) {
  return (
    <IconFrame aria-label={label} {...rest}>
      <Icon name={icon} size={size} color={active ? colors.accent : colors.text} />
    </IconFrame>
  );
}
