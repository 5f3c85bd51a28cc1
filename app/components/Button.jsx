import { ActivityIndicator } from 'react-native';
import { Frame, LABEL_COLORS } from './Button.styles';
import Icon from './Icon';
import { Strong } from './Type.styles';

/** `kind` is primary (one for each screen), outline, plain or danger. */
export default function Button({ label, icon, kind = 'outline', busy = false, disabled = false, ...rest }) {
  const color = LABEL_COLORS[kind];
  return (
    <Frame kind={kind} disabled={disabled || busy} aria-busy={busy} {...rest}>
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={19} color={color} />}
      <Strong color={color} textAlign="center">
        {label}
      </Strong>
    </Frame>
  );
}
