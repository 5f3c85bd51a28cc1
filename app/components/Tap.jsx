import { Pressable } from 'react-native';
import { styled } from '@tamagui/core';
import { guardAfterPress } from '../device/doubleTap';
import { tick } from '../device/haptics';

function Surface({ control: { role, disabled, repeatable, onPress, testID }, style, ...rest }) {
  const press = (event) => {
    if (!repeatable) guardAfterPress(event);
    tick();
    onPress?.();
  };
  // On the web, Pressable answers the space bar for buttons only.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      {...rest}
      role={role}
      testID={testID}
      disabled={disabled}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
    />
  );
}

/**
 * `styled()` for anything that can be pressed: it has a role, works by keyboard, ticks, and dims when pressed or disabled.
 * A double tap counts once, unless it is `repeatable`, as a stepper is.
 */
export function tappable(definition) {
  const Styled = styled(Surface, definition);
  // Tamagui keeps these props for itself, so they travel in one object.
  return function Tappable({ role = 'button', disabled, repeatable, onPress, testID, ...rest }) {
    return <Styled control={{ role, disabled, repeatable, onPress, testID }} {...rest} />;
  };
}

export default tappable({});
