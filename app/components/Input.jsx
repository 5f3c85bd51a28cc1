import { TextInput } from 'react-native';
import { colors } from '../theme';
import { input, invalid, locked, tall } from './Input.styles';

export default function Input({ label, error, style, ...rest }) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      keyboardAppearance="dark"
      placeholderTextColor={colors.caption}
      selectionColor={colors.accent}
      style={[input, rest.multiline && tall, rest.readOnly && locked, error && invalid, style]}
      {...rest}
    />
  );
}
