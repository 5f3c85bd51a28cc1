import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp, resetApp } from '../testing/renderApp';
import { LONG_TOAST_MS, notify } from './Toasts';

beforeEach(async () => {
  await resetApp();
  await renderApp('privacy');
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a toast is spoken, and its action is a button of its own', async () => {
  const onPress = jest.fn();
  await act(async () => notify('Deleted', { label: 'Undo', onPress }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted');

  const undo = screen.getByRole('button', { name: 'Undo' });
  for (let view = undo.parent; view; view = view.parent)
    if (view.type === 'View') expect(view.props.accessible).toBeFalsy();
  await userEvent.press(undo);
  expect(onPress).toHaveBeenCalledTimes(1);
  await wait(1000);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('toasts expire, also after a tap on two of them', async () => {
  await act(async () => notify('First', { label: 'Open', onPress: () => {} }));
  await act(async () => notify('Second'));
  await userEvent.press(screen.getByText('Second'));
  await wait(LONG_TOAST_MS + 500);
  await wait(1000);
  expect(screen.queryByText(/First|Second/)).toBeNull();
});
