import { LOOK } from '../core/camera/testing/rig.js';
import { seriousFaults } from './testing/accessibility.js';
import { seedCabledDemo } from './testing/cable.js';
import { button, demoSlotNames, flipDemoSwitches, pairDemoCamera } from './testing/camera.js';
import { expect, seedRecords, storedRecipe, test } from './testing/index.js';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });

test.beforeEach(({ page }) => seedRecords(page, { recipe: [storedRecipe({ id: 'harbour', ...LOOK })] }));

async function openOverBluetooth(page) {
  await pairDemoCamera(page);
  await button(page, /^Remote/).click();
}

async function openOverUsb(page, switches, model) {
  await seedCabledDemo(page, { cable: true, usbMode: 'tether', ...switches }, model);
  await page.goto('/remote');
}

async function startIntervalometer(page, frames) {
  await radio(page, 'Intervalometer').click();
  await field(page, 'Interval, seconds').fill('1');
  await field(page, 'Frames').fill(frames);
  await button(page, 'Start intervalometer').click();
}

test('with no camera every control is disabled', async ({ page }) => {
  await page.goto('/remote');
  await expect(page.getByText('No camera connected')).toBeVisible();
  for (const name of ['Take a picture', /^ISO/, /^Drive mode/, 'Switch recipe…'])
    await expect(button(page, name)).toBeDisabled();
  await expect(radio(page, 'Self timer')).toBeDisabled();
});

for (const [transport, open, cut] of [
  ['Bluetooth', openOverBluetooth, 'Bluetooth off'],
  ['USB', (page) => openOverUsb(page), 'Cable plugged in'],
]) {
  test(`${transport}: shutter, self timer and intervalometer`, async ({ page }) => {
    await open(page);
    await button(page, 'Take a picture').click();
    await expect(page.getByText('1 of 1 frame taken')).toBeVisible();

    await radio(page, 'Self timer').click();
    await radio(page, 'Custom').click();
    await field(page, 'Delay, seconds').fill('61');
    await expect(page.getByText('Delay must be from 1 to 60 seconds.')).toBeVisible();
    await expect(button(page, 'Start self timer')).toBeDisabled();
    await radio(page, '2 s').click();
    await button(page, 'Start self timer').click();
    await expect(page.getByText(/Next in [12] s/)).toBeVisible();
    await expect(page.getByText('1 of 1 frame taken')).toBeVisible();

    await startIntervalometer(page, '9999');
    await expect(page.getByText(/^[2-9] of 9999 frames taken/)).toBeVisible();
    expect(await seriousFaults(page)).toEqual([]);
    await button(page, 'Stop').click();
    await expect(button(page, 'Start intervalometer')).toBeEnabled();
  });

  test(`${transport}: a dropped link stops the run and shows the frames taken`, async ({ page }) => {
    await open(page);
    await startIntervalometer(page, '500');
    await expect(page.getByText(/^[1-9] of 500 frames taken/)).toBeVisible();
    await button(page, 'Back').click();
    await flipDemoSwitches(page, cut);
    await button(page, /^Remote/).click();
    await expect(page.getByText(/^Stopped: [1-9]\d* of 500 frames taken/)).toBeVisible();
    await expect(button(page, 'Start intervalometer')).toBeDisabled();
  });
}

test('over USB, exposure offers what the camera lists, and the live look needs the other mode', async ({ page }) => {
  await openOverUsb(page);
  const changes = { ISO: '1600', Aperture: 'f/2.8', 'Exposure compensation': '+0.7 EV', 'Drive mode': 'Focus bracket' };
  for (const [label, value] of Object.entries(changes)) {
    await button(page, new RegExp(`^${label}`)).click();
    await radio(page, value).click();
    await expect(button(page, new RegExp(`^${label}`))).toContainText(value);
  }

  const names = await demoSlotNames(page);
  await expect(button(page, 'Switch recipe…')).toBeDisabled();
  await button(page, 'Change it on the demo camera').click();
  await button(page, 'Switch recipe…').click();
  await button(page, /Harbour/).click();
  await expect(page.getByText('The camera is set to Harbour.')).toBeVisible();
  await expect(button(page, /^ISO/)).toBeDisabled();
  expect(await demoSlotNames(page)).toEqual(names);
});

test('over Bluetooth, exposure is disabled with the reason, and quick-switch goes to the chosen slot', async ({
  page,
}) => {
  await openOverBluetooth(page);
  await expect(page.getByText(/go over the camera’s own Wi-Fi/)).toBeVisible();
  await expect(button(page, /^ISO/)).toBeDisabled();
  await expect(button(page, 'Switch recipe…')).toBeDisabled();
  await radio(page, 'C7').click();
  await button(page, 'Switch recipe…').click();
  await button(page, /Harbour/).click();
  await expect(page.getByText('C7 written and read back.').first()).toBeVisible();
  await expect.poll(async () => (await demoSlotNames(page))[6]).toBe('Harbour');
});

test('a body with no tether mode says so', async ({ page }) => {
  await openOverUsb(page, { usbMode: 'conversion' }, 'X100VI');
  await expect(page.getByText(/The X100VI has no tether mode/)).toBeVisible();
  await expect(button(page, 'Take a picture')).toBeDisabled();
});
