import { LOOK } from '../core/camera/testing/rig.js';
import { seriousFaults } from './testing/accessibility.js';
import { button, demoSlotNames, flipDemoSwitches, pairDemoCamera } from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';

const PASSWORD = 'demo-Wi-Fi-passw0rd';
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const control = (page, label) => button(page, new RegExp(`^${label}`));
const overWifi = (page) => page.getByText(/over Wi-Fi$/);

async function openRemote(page, { model, switches = [] } = {}) {
  await pairDemoCamera(page, model);
  if (switches.length > 0) await flipDemoSwitches(page, ...switches);
  await button(page, /^Remote/).click();
  await button(page, 'Connect Wi-Fi').click();
}

async function choose(page, label, value) {
  await control(page, label).click();
  await radio(page, value).click();
}

test('one tap gives live exposure; leaving ends it, and Bluetooth then sends', async ({ page }) => {
  await seedRecords(page, { recipe: [storedRecipe({ id: 'harbour', ...LOOK })] });
  await openRemote(page);
  await expect(control(page, 'ISO')).toContainText('400');
  for (const [label, value] of Object.entries({ ISO: 'Auto 3200', Aperture: 'f/2.8', 'Exposure comp': '−0.7 EV' })) {
    await choose(page, label, value);
    await expect(control(page, label)).toContainText(value);
  }
  await expect(control(page, 'Drive mode')).toBeDisabled();
  await expect(page.getByText(/needs the USB tether/)).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Take a picture').click();
  await expect(page.getByText('1 of 1 frame taken')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Remote/).click();
  await expect(button(page, 'Connect Wi-Fi')).toBeVisible();
  await button(page, 'Connect Wi-Fi').click();
  await expect(overWifi(page)).toBeVisible();
  await radio(page, 'C7').click();
  await button(page, 'Switch recipe…').click();
  await button(page, /Harbour/).click();
  await expect.poll(async () => (await demoSlotNames(page))[6]).toBe('Harbour');
  await expect(button(page, 'Connect Wi-Fi')).toBeVisible();
});

test('a refused join shows the password, which is never stored, and the camera may ask for OK', async ({ page }) => {
  await openRemote(page, { switches: ['Refuses the join', 'Asks for OK'] });
  await expect(page.getByText('FUJIFILM-X-T50-1A2B')).toBeVisible();
  await expect(page.getByText(PASSWORD)).toBeVisible();
  await expect(button(page, 'Take a picture')).toBeDisabled();
  await button(page, 'I have joined').click();
  await expect(page.getByText('Press OK on the camera', { exact: true })).toBeVisible();
  await expect(page.getByText(PASSWORD)).toBeHidden();
  await button(page, 'Press OK on the demo camera').click();
  await expect(overWifi(page)).toBeVisible();
  for (const kind of ['camera', 'demo']) expect(JSON.stringify(await readRecords(page, kind))).not.toContain(PASSWORD);
  await button(page, 'End Wi-Fi').click();
  await expect(button(page, 'Connect Wi-Fi')).toBeVisible();
});

test('a dial that overrides the app is named, and an unlisted aperture is stepped', async ({ page }) => {
  await openRemote(page, { model: 'X100VI' });
  await button(page, 'Aperture up').click();
  await expect(page.getByText('f/6.4')).toBeVisible();
  await button(page, 'Back').click();
  await flipDemoSwitches(page, 'Dials override');
  await button(page, /^Remote/).click();
  await button(page, 'Connect Wi-Fi').click();
  await choose(page, 'ISO', '800');
  await expect(page.getByText(/did not take ISO 800. Its dials/)).toBeVisible();
  await expect(control(page, 'ISO')).toContainText('400');
});

test('a lost link says so once, and can be connected again', async ({ page }) => {
  await openRemote(page, { switches: ['Drop the Wi-Fi'] });
  await choose(page, 'ISO', '800');
  await expect(button(page, 'Connect Wi-Fi')).toBeVisible();
  await expect(page.getByText(/Wi-Fi dropped/)).toHaveCount(1);
  await button(page, 'Connect Wi-Fi').click();
  await expect(control(page, 'ISO')).toContainText('400');
  await expect(page.getByText(/Wi-Fi dropped/)).toHaveCount(0);
});

test('a real camera in a browser gets the reason', async ({ page }) => {
  const pairing = { format: 1, id: 'real', secure: true, key: '2d030020', mark: null, name: 'Film Recipe' };
  const camera = { id: 'real', model: 'X100VI', firmware: '1.32', serial: 'S', demo: false, pairing, slots: null };
  await seedRecords(page, { camera: [camera] });
  await page.goto('/remote');
  await expect(page.getByText(/A browser cannot reach the camera’s Wi-Fi/)).toBeVisible();
  await expect(button(page, 'Connect Wi-Fi')).toHaveCount(0);
});
