import { TextInput } from 'react-native';

// Room for the error or hint under a field.
const MARGIN = 36;

/** Call when a ScrollView has shrunk for the keyboard: iOS does not scroll to a field that was hidden that way. */
export function revealFocusedInput(scroller, visibleHeight) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scroller) return;
  scroller.measureInWindow((_, visibleTop) =>
    input.measureInWindow((_, top, __, height) => {
      if (top + height <= visibleTop + visibleHeight) return;
      // This never answers for a field outside the scroller.
      input.measureLayout(scroller.getInnerViewRef(), (_, y) =>
        scroller.scrollTo({ y: Math.min(y, y + height + MARGIN - visibleHeight) }),
      );
    }),
  );
}
