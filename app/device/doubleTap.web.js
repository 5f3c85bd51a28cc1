import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './doubleTapLimits';

/** Covers the pressed spot for a moment, above every sheet, so that a second tap reaches nothing. */
export function guardAfterPress(event) {
  const { clientX, clientY, detail: clickCount } = event?.nativeEvent ?? {};
  // A key or a screen reader presses with no pointer.
  if (!clickCount) return;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    left: `${clientX - DOUBLE_TAP_RADIUS}px`,
    top: `${clientY - DOUBLE_TAP_RADIUS}px`,
    width: `${2 * DOUBLE_TAP_RADIUS}px`,
    height: `${2 * DOUBLE_TAP_RADIUS}px`,
    borderRadius: '50%',
    zIndex: 2 ** 31 - 1,
    touchAction: 'manipulation',
  });
  // Leaves the focus where the first tap put it.
  cover.addEventListener('mousedown', (press) => press.preventDefault());
  document.body.append(cover);
  // An animation starts with the next frame, so the time that the first tap takes to draw does not count.
  cover.animate(null, DOUBLE_TAP_MS).onfinish = () => cover.remove();
}

export const doubleTapGuard = {};
