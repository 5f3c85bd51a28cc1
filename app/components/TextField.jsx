import FieldNote from './FieldNote';
import Input from './Input';
import { Column } from './Layout.styles';
import { Body } from './Type.styles';

/** A labelled input with its error beside it. Other props go to React Native's TextInput. */
export default function TextField({ label, hint, error, ...rest }) {
  return (
    <Column gap={6}>
      <Body>{label}</Body>
      <Input label={label} error={error} {...rest} />
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}
