import { colors } from '../theme';
import Icon from './Icon';
import { Outline, Target } from './Pill.styles';
import { Body } from './Type.styles';

/** A filter, tag or choice. `role` is checkbox, radio or button. */
export default function Pill({ label, icon, on = false, role = 'checkbox', ...rest }) {
  const color = on ? colors.accent : colors.text;
  return (
    <Target role={role} aria-checked={role === 'button' ? undefined : on} {...rest}>
      <Outline on={on}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Body fontSize={14} color={color}>
          {label}
        </Body>
      </Outline>
    </Target>
  );
}
