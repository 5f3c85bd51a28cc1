import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { revealFocusedInput } from '../device/keyboard';

/** A ScrollView for content with fields: a tap works with the keyboard open, and the focused field stays in view. */
export default function Scroller({ ref, ...rest }) {
  const own = useRef(null);
  const scroller = ref ?? own;
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => revealFocusedInput(scroller.current, nativeEvent.layout.height)}
      {...rest}
    />
  );
}
