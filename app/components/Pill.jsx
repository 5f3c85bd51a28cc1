import { colors } from '../theme';
import Icon from './Icon';
import { Outline, Target } from './Pill.styles';
import { Body } from './Type.styles';

/** A filter, tag or choice. `role` is checkbox, radio, button or link. With no `label`, give an `aria-label`. */
export default function Pill({ label, icon, on = false, role = 'checkbox', ...rest }) {
  const color = on ? colors.accent : colors.text;
  return (
    <Target role={role} aria-checked={['checkbox', 'radio'].includes(role) ? on : undefined} {...rest}>
      <Outline on={on}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {label === undefined ? null : (
          <Body fontSize={14} color={color}>
            {label}
          </Body>
        )}
      </Outline>
    </Target>
  );
}
