import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, resetApp } from '../testing/renderApp';

const touch = (pageX, timestamp) => ({ nativeEvent: { pageX, pageY: 700, timestamp } });

// React Native asks each view from the root down whether it takes a new touch.
function isTakenFrom(control, event) {
  const ancestors = [];
  for (let view = control.parent; view; view = view.parent) ancestors.push(view);
  return ancestors.some(({ props }) => props.onStartShouldSetResponderCapture?.({ ...event, target: control }));
}

beforeEach(resetApp);

test('the second touch of a double tap reaches no control, and a later or distant one does', async () => {
  await renderApp('camera');
  fireEvent.press(await screen.findByRole('button', { name: 'Pair a camera' }), touch(200, 1000));
  const next = await screen.findByRole('button', { name: 'Search for cameras' });
  const touches = [touch(205, 1150), touch(205, 1500), touch(300, 1150)];
  expect(touches.map((event) => isTakenFrom(next, event))).toEqual([true, false, false]);
});

test('a stepper takes every tap', async () => {
  await renderApp('edit');
  const stepper = await screen.findByRole('button', { name: 'Increase Sharpness' });
  fireEvent.press(stepper, touch(200, 5000));
  expect(isTakenFrom(stepper, touch(200, 5100))).toBe(false);
});
