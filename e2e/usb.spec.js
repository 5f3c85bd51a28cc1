import { createVirtualBody } from '../core/camera/index.js';
import { LOOK, PALETTE } from '../core/camera/testing/rig.js';
import { diff } from '../core/recipe/index.js';
import { attachOverWebUsb, seedCabledDemo } from './testing/cable.js';
import { button, demoSlotNames, flipDemoSwitches, pairDemoCamera, storedDemoBody } from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';

const HARBOUR = storedRecipe({ id: 'harbour', ...LOOK, clarity: -2 });
const LOOKS = Object.entries(PALETTE).map(([slot, look]) => storedRecipe({ id: `look${slot}`, ...look }));
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test.beforeEach(({ page }) => seedRecords(page, { recipe: [HARBOUR, ...LOOKS] }));

async function sendTo(page, slot) {
  await page.getByRole('radio', { name: new RegExp(`^C${slot}`) }).click();
  await button(page, `Send to C${slot}`).click();
}

// These demo cameras were never paired, so only the cable can reach them.
for (const model of ['X-T50', 'X-T3', 'X-H2']) {
  test(`acceptance check 6 over USB: a recipe reaches C3 of the ${model}`, async ({ page }) => {
    await seedCabledDemo(page, { cable: true }, model);
    await page.goto('/send/harbour');
    await sendTo(page, 3);
    await expect(heading(page, 'Sent')).toBeVisible();
    await expect.poll(async () => (await demoSlotNames(page, model))[2]).toBe('Harbour');
    await page.goto('/camera');
    await expect(button(page, 'C3 Harbour')).toBeVisible();
  });
}

test('acceptance check 8 over USB: a palette that drops after three slots lists them and offers the rest', async ({
  page,
}) => {
  await seedCabledDemo(page, { cable: true, dropAfterSlots: 3 });
  await page.goto(`/load?recipeIds=${LOOKS.map(({ id }) => id)}`);
  await button(page, 'Send to the camera').click();
  await expect(page.getByText('C1 to C3 written and read back. C4 to C7 not written.')).toBeVisible();
  expect(await demoSlotNames(page)).toEqual(['Look 1', 'Look 2', 'Look 3', 'Street Mono', '', '', '']);
  await button(page, 'Retry the rest').click();
  await expect(heading(page, 'Loaded')).toBeVisible();
  await expect.poll(() => demoSlotNames(page)).toEqual(LOOKS.map(({ name }) => name));
});

test('acceptance check 9 over USB: one slot is restored, and the others stay', async ({ page }) => {
  await seedCabledDemo(page, { cable: true });
  await page.goto('/backups');
  const before = (await storedDemoBody(page)).getSlots();
  await button(page, 'Back up now').click();
  await button(page, /^C2/).click();
  await expect(heading(page, 'Backed up')).toBeVisible();
  for (const slot of [2, 5]) {
    await page.goto('/send/harbour');
    await page.getByRole('checkbox', { name: /Back up slot first/ }).click();
    await sendTo(page, slot);
    await expect(heading(page, 'Sent')).toBeVisible();
  }
  const overwritten = (await storedDemoBody(page)).getSlots();
  expect(overwritten[1].name).toBe('Harbour');

  await page.goto('/backups');
  await button(page, /^C2 · Landscape/).click();
  await button(page, 'Restore…').click();
  await button(page, 'Restore').click();
  await expect(heading(page, 'Restored')).toBeVisible();
  expect((await storedDemoBody(page)).getSlots()).toEqual(overwritten.with(1, before[1]));
});

test('a paired camera goes over the cable once it is plugged in, and a refused field is named with its cure', async ({
  page,
}) => {
  await pairDemoCamera(page);
  await flipDemoSwitches(page, 'Bluetooth off', 'Cable plugged in', 'Base ISO', 'Records HEIF');
  const before = (await storedDemoBody(page)).getSlots();
  await page.goto('/send/harbour');
  await sendTo(page, 2);
  await expect(page.getByText(/Dynamic range DR400.*Raise the ISO.*Clarity −2.*HEIF/)).toBeVisible();
  await expect(page.getByText('No slot changed.')).toBeVisible();
  expect((await storedDemoBody(page)).getSlots()).toEqual(before);
});

test('the wrong USB mode gives the menu path', async ({ page }) => {
  await seedCabledDemo(page, { cable: true, usbMode: 'card' });
  await page.goto('/send/harbour');
  await button(page, 'Change the USB mode').click();
  await expect(page.getByText(/CONNECTION MODE > USB RAW CONV\.\/BACKUP RESTORE/)).toBeVisible();
});

test('a camera on WebUSB becomes the current one with no pairing, and takes a recipe', async ({ page }) => {
  const body = createVirtualBody({ model: 'X-S20' });
  await attachOverWebUsb(page, body);
  await page.goto('/remote');
  await button(page, 'Find camera on USB').click();
  await expect(page.getByText('Connected over USB', { exact: true })).toBeVisible();
  expect(await readRecords(page, 'camera')).toMatchObject([{ model: 'X-S20', demo: false, pairing: null }]);

  await page.goto('/send/harbour');
  await button(page, 'Connect USB-C').click();
  await button(page, 'Find camera on USB').click();
  await sendTo(page, 4);
  await expect(heading(page, 'Sent')).toBeVisible();
  expect(diff(body.getSlot(4), HARBOUR)).toEqual([]);
});
