import { useState } from 'react';
import { Platform } from 'react-native';
import FieldNote from './FieldNote';
import IconButton from './IconButton';
import Input from './Input';
import { figure } from './Input.styles';
import { Column, Grow, Row } from './Layout.styles';
import { Body } from './Type.styles';

// The number pads of iOS have no minus key.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' });

function readNumber(text) {
  const plain = text.normalize('NFKC').replace(/\s/g, '').replace(/[−–—]/, '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) + 0 : NaN;
}

/** A number, typed or stepped. Typing is passed on unclamped (NaN when it is no number), so that the form can name the fault. */
export default function NumberField({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  error,
  hint,
  disabled,
  children,
}) {
  const [typed, setTyped] = useState(null);
  const shown = typed && Object.is(readNumber(typed.text), value) ? typed.text : format(value);
  const type = (text) => {
    setTyped({ text });
    onChange(readNumber(text));
  };
  const nudge = (direction) => {
    const steps = (direction > 0 ? Math.floor : Math.ceil)((value || 0) / step) + direction;
    setTyped(null);
    onChange(Math.min(max, Math.max(min, steps * step)));
  };
  return (
    <Column gap={4}>
      <Row gap={0}>
        <Grow>
          <Body tone={disabled ? 'quiet' : undefined}>{label}</Body>
        </Grow>
        <IconButton
          label={`Decrease ${label}`}
          icon="remove"
          repeatable
          disabled={disabled || value <= min}
          onPress={() => nudge(-1)}
        />
        <Input
          label={label}
          error={error}
          value={shown}
          onChangeText={type}
          readOnly={disabled}
          keyboardType={min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
          maxLength={8}
          selectTextOnFocus
          style={figure}
        />
        <IconButton
          label={`Increase ${label}`}
          icon="add"
          repeatable
          disabled={disabled || value >= max}
          onPress={() => nudge(1)}
        />
      </Row>
      {children}
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}
