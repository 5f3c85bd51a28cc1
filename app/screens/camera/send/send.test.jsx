import { screen, userEvent } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createFakeLink } from '../../../../core/camera/testing/fake-link';
import { cameraManager } from '../../../stores/cameraManager';
import { useCameras } from '../../../stores/cameras';
import { savePalette } from '../../../stores/palettes';
import { saveRecipe } from '../../../stores/recipes';
import { renderApp, resetApp } from '../../../testing/renderApp';

let mockLink;
jest.mock('../../../../core/camera/links/bluetooth/link', () => ({ createBluetoothLink: () => mockLink }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

beforeEach(async () => {
  await resetApp();
  mockLink = createFakeLink();
});

test('a nearby camera is listed with its signal, paired and sent a recipe while the screen stays awake', async () => {
  const { id } = await saveRecipe({ name: 'Dusk', baseSim: 'astia' });
  await renderApp(`send/${id}`);
  await press('button', 'Pair a camera');
  await press('button', 'Search for cameras');
  await press('button', /Strong signal/);
  await press('button', 'Done');
  await press('radio', /^C3/);
  await press('button', 'Send to C3');
  expect(await screen.findByText('C3 written and read back.')).toBeOnTheScreen();
  expect(useCameras.all()[0].slots[2]).toMatchObject({ name: 'Dusk', baseSim: 'astia' });
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test('a palette that drops partway says what was written and retries the rest', async () => {
  const slots = [];
  for (const baseSim of ['astia', 'eterna', 'velvia']) slots.push((await saveRecipe({ name: baseSim, baseSim })).id);
  const { id } = await savePalette({ name: 'Trip', slots });
  await cameraManager.search();
  await cameraManager.pair('fake');
  mockLink.faults.dropAfterSlots = 2;
  await renderApp(`load?paletteId=${id}`);
  await press('checkbox', /^One slot at a time/);
  await press('button', 'Send to the camera');
  expect(await screen.findByText('C1 and C2 written and read back. C3 not written.')).toBeOnTheScreen();
  await press('button', 'Retry the rest');
  expect(await screen.findByText('C3 written and read back.')).toBeOnTheScreen();
});
