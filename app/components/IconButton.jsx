import { colors } from '../theme';
import { IconFrame } from './Button.styles';
import Icon from './Icon';

export default function IconButton({ label, icon, active = false, ...rest }) {
  return (
    <IconFrame aria-label={label} {...rest}>
      <Icon name={icon} size={24} color={active ? colors.accent : colors.text} />
    </IconFrame>
  );
}
