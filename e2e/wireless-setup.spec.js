import { readFileSync } from 'node:fs';
import { PALETTE } from '../core/camera/testing/rig.js';
import { FIELD, SETTINGS, diff, formatValue } from '../core/recipe/index.js';
import { seriousFaults } from './testing/accessibility.js';
import { button, demoSlotNames, flipDemoSwitches, headline, pairDemoCamera, storedDemoBody } from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';

const RECIPES = [1, 2, 3, 4].map((slot) => storedRecipe({ id: `look${slot}`, ...PALETTE[slot] }));
const FIRST_NAMES = ['Everyday', 'Landscape', 'Portrait', 'Street Mono'];

test.beforeEach(async ({ page }) => {
  test.slow();
  await seedRecords(page, { recipe: RECIPES });
  await pairDemoCamera(page, 'X-S20');
});

const pick = (page, group, name) =>
  page.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio', { name, exact: true }).click();

async function start(page) {
  await page.getByRole('radio', { name: /^C2/ }).click();
  await button(page, 'Start with C2').click();
}

async function doRound(page, round, roundCount = 4) {
  await expect(page.getByText(`Round ${round} of ${roundCount}`)).toBeVisible();
  await button(page, 'Set them for me').click();
  await button(page, 'I have saved C2').click();
}

/** Picks each answer from the demo camera's own slot, as its owner would from the menu. */
async function checkMenu(page) {
  await expect(headline(page, 'What does C2 show?')).toBeVisible();
  await expect.poll(async () => (await demoSlotNames(page, 'X-S20'))[1]).toBe('CHECK');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  const held = (await storedDemoBody(page, 'X-S20')).getSlot(2);
  for (const { id, label } of SETTINGS)
    if (await page.getByRole('radiogroup', { name: label, exact: true }).count())
      await pick(page, label, formatValue(id, held[id]));
  await button(page, 'That is what it shows').click();
}

async function expectReady(page) {
  await expect(headline(page, 'Ready to send')).toBeVisible({ timeout: 60_000 });
  await expect.poll(() => demoSlotNames(page, 'X-S20')).toEqual(FIRST_NAMES);
}

async function loadPaletteOverBluetooth(page) {
  await page.goto(`/load?recipeIds=${RECIPES.map(({ id }) => id)}`);
  await expect(page.getByText('Bluetooth: set up on this camera')).toBeVisible();
  await button(page, 'Send to the camera').click();
  await expect(headline(page, 'Loaded')).toBeVisible();
  await expect.poll(() => demoSlotNames(page, 'X-S20')).toEqual(RECIPES.map(({ name }) => name));
  const slots = (await storedDemoBody(page, 'X-S20')).getSlots();
  expect(slots.flatMap((held, index) => diff(held, RECIPES[index]))).toEqual([]);
}

test('by hand, through a slip and a closed app, the demo X-S20 comes to take a palette over Bluetooth', async ({
  page,
}) => {
  await button(page, 'Set up wireless sending').click();
  await start(page);
  await expect(page.getByRole('group', { name: 'Values to set' }).getByRole('checkbox')).toHaveCount(18);
  expect(await seriousFaults(page)).toEqual([]);
  expect(await readRecords(page, 'backup')).toMatchObject([{ scope: 'full' }]);
  await button(page, 'I have saved C2').click();
  await expect(page.getByText('C2 has not changed')).toBeVisible();

  await button(page, 'Set them for me').click();
  await button(page, 'Open C2 in its menu').click();
  await button(page, 'Edit in the camera’s menu').click();
  await button(page, `Increase ${FIELD.sharpness.label}`).click();
  await button(page, 'Save on the camera').click();
  await button(page, 'I have saved C2').click();
  await expect(page.getByText('Check Sharpness')).toBeVisible();
  await doRound(page, 1);
  await doRound(page, 2);
  await expect(page.getByText('Round 3 of 4')).toBeVisible();

  await page.goto('/camera');
  await button(page, 'Finish or undo it').click();
  await button(page, 'Go on').click();
  await doRound(page, 3);
  await doRound(page, 4);
  await checkMenu(page);
  await expectReady(page);
  await loadPaletteOverBluetooth(page);
});

test('with a cable, the app sets the demo X-S20 up by itself, and its layout passes to another in one round', async ({
  page,
}) => {
  await button(page, 'Set up wireless sending').click();
  await pick(page, 'How', 'With a cable');
  await button(page, 'Plug in the demo camera').click();
  await start(page);
  await expectReady(page);
  const downloading = page.waitForEvent('download');
  await button(page, /^Share this layout/).click();
  const buffer = readFileSync(await (await downloading).path());
  await button(page, 'Done').click();
  await flipDemoSwitches(page, 'Cable plugged in');
  await loadPaletteOverBluetooth(page);

  await page.goto('/wireless-setup');
  await button(page, 'Set up again').click();
  async function importFile(bytes) {
    const choosing = page.waitForEvent('filechooser');
    await button(page, /^Use a layout file/).click();
    await (await choosing).setFiles({ name: 'layout.json', mimeType: 'application/json', buffer: bytes });
  }
  await importFile(buffer.subarray(0, 100));
  await expect(page.getByRole('alert')).toContainText('cut off');
  await importFile(buffer);
  await expect(page.getByText(/still has to be proved/)).toBeVisible();
  await start(page);
  await doRound(page, 1, 1);
  await checkMenu(page);
  await expect(headline(page, 'Ready to send')).toBeVisible();
});

test('a set-up that is stopped half-way is undone from its backup', async ({ page }) => {
  await button(page, 'Set up wireless sending').click();
  await start(page);
  await doRound(page, 1);
  await expect(page.getByText('Round 2 of 4')).toBeVisible();
  await button(page, 'Stop').click();
  await page.getByRole('alertdialog').or(page.getByRole('dialog')).getByRole('button', { name: 'Stop' }).click();
  await button(page, /^Put every setting back/).click();
  await button(page, 'Restore').click();
  await expect(headline(page, 'Restored')).toBeVisible();
  await expect.poll(() => demoSlotNames(page, 'X-S20')).toEqual(FIRST_NAMES);
  await expect.poll(async () => (await readRecords(page, 'camera')).some(({ setup }) => setup)).toBe(false);
});
