import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp, resetApp } from '../testing/renderApp';
import { notify } from './Toasts';

beforeEach(async () => {
  await resetApp();
  await renderApp('privacy');
});

// On the real clock: with fake timers, Reanimated's frames never end.
const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), { timeout: 30_000 });

test('a toast is spoken, and its action is a button of its own', async () => {
  const onPress = jest.fn();
  await act(async () => notify('Deleted', { label: 'Undo', onPress }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted');

  const undo = screen.getByRole('button', { name: 'Undo' });
  for (let view = undo.parent; view; view = view.parent)
    if (view.type === 'View') expect(view.props.accessible).toBeFalsy();
  await userEvent.press(undo);
  expect(onPress).toHaveBeenCalledTimes(1);
  await gone('Deleted');
});

test('toasts expire', async () => {
  await act(async () => notify('First'));
  await act(async () => notify('Second'));
  expect(screen.getAllByTestId('toast')).toHaveLength(2);
  await gone(/First|Second/);
});
