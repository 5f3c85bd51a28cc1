// A double tap is one action. Its second touch would undo the first, or land on whatever has just taken the control's place.
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './doubleTapLimits';

let last = {};

/** Call with the event of a press that must not be repeated by accident. */
export function guardAfterPress(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  last = { pageX, pageY, timestamp };
}

// The touch's own time, since drawing the next screen can hold up the handling of the second touch.
function isSecondTap({ nativeEvent: { pageX, pageY, timestamp } }) {
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) <= DOUBLE_TAP_RADIUS;
  return isNear && timestamp - last.timestamp < DOUBLE_TAP_MS;
}

/** For the app's root view, which then takes a second touch for itself before any screen, sheet or tab can. */
export const doubleTapGuard = { onStartShouldSetResponderCapture: isSecondTap };
