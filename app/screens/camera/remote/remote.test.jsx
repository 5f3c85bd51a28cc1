import { act, screen, userEvent } from '@testing-library/react-native';
import { writeRecord } from '../../../data/records';
import { demoBody } from '../../../stores/demo';
import { renderApp, resetApp } from '../../../testing/renderApp';

const WAIT = { timeout: 20_000 };
beforeEach(resetApp);

test('the remote is disabled until a camera is on the cable, and then takes a picture', async () => {
  const camera = { id: 'demo', model: 'X-T50', firmware: '1.32', serial: 'DEMO-X-T50', demo: true };
  await writeRecord('camera', { ...camera, pairing: null, slots: null });
  await renderApp('remote');
  expect(screen.getByRole('button', { name: 'Take a picture' })).toBeDisabled();

  await act(async () => demoBody('X-T50').setSwitches({ cable: true, usbMode: 'tether' }));
  await screen.findByText('f/5.6', {}, WAIT);
  await userEvent.press(screen.getByRole('button', { name: 'Take a picture' }));
  await screen.findByText('1 of 1 frame taken', {}, WAIT);
  expect(demoBody('X-T50').shotCount).toBe(1);
});
