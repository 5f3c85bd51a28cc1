import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { writeRecord } from '../../data/records';
import { usePlans } from '../../stores/plans';
import { system } from '../../testing/memoryNotifications';
import { renderApp, resetApp } from '../../testing/renderApp';

jest.mock('../../device/PinMap', () => ({ ...jest.requireActual('../../device/PinMap'), HAS_MAP: true }));

beforeEach(async () => {
  await resetApp();
  await writeRecord('receipt', { id: 'pro-year', expiresAt: '2999-01-01', onDevice: true });
});

test('a pin on the map makes a plan in its own zone, with a reminder', async () => {
  await renderApp('edit-plan');
  await userEvent.press(screen.getByRole('button', { name: 'Drop a pin' }));
  const coordinate = { latitude: 27.1751, longitude: 78.0421 };
  fireEvent(screen.UNSAFE_getByType('MapView'), 'press', { nativeEvent: { coordinate } });
  await userEvent.press(screen.getByRole('button', { name: 'Use this place' }));
  expect(screen.getByText(/Asia\/Kolkata \(UTC\+5:30\)/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('checkbox', { name: /Remind me to leave/ }));
  await screen.findByRole('checkbox', { checked: true });
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(usePlans.all()).toHaveLength(1));
  expect(usePlans.all()[0]).toMatchObject({ remind: true, start: expect.stringContaining('T12:30:00') });
});

test('with notifications denied, the reminder is disabled and leads to Settings', async () => {
  system.permission = { granted: false, canAskAgain: false };
  await renderApp('edit-plan');
  await screen.findByRole('button', { name: 'Open Settings' });
  expect(screen.getByRole('checkbox', { name: /Remind me to leave/ })).toBeDisabled();
});
