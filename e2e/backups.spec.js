import { button, headline, onDemoPanel, pairDemoCamera, sendTo, storedDemoBody } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { seedPalette } from './testing/palettes.js';

async function backUp(page, scope) {
  await button(page, /^Backups/).click();
  await button(page, 'Back up now').click();
  await button(page, scope).click();
  await expect(headline(page, 'Backed up')).toBeVisible();
}

async function overwrite(page, slot) {
  await page.goto(`/send/look-${slot}`);
  await page.getByRole('checkbox', { name: /^Back up slot first/ }).click();
  await sendTo(page, slot);
  await expect(headline(page, 'Sent')).toBeVisible();
}

async function restore(page, name) {
  await page.goto('/backups');
  await button(page, name).click();
  await button(page, 'Restore…').click();
  await button(page, 'Restore').click();
  await expect(headline(page, 'Restored')).toBeVisible();
}

const slotsOf = async (page) => (await storedDemoBody(page)).getSlots();

test('acceptance check 9: restoring C2 puts it back and leaves the other slots as they are', async ({ page }) => {
  await seedPalette(page);
  await pairDemoCamera(page);
  const original = await slotsOf(page);
  await backUp(page, 'C2 Landscape');
  await overwrite(page, 2);
  await overwrite(page, 5);
  const changed = await slotsOf(page);
  expect([changed[1].name, changed[4].name]).toEqual(['Look 2', 'Look 5']);
  await restore(page, /^C2 · Landscape/);
  expect(await slotsOf(page)).toEqual(changed.with(1, original[1]));
});

test('a whole backup is restored, refused on another model, and deleted', async ({ page }) => {
  await seedPalette(page);
  await pairDemoCamera(page);
  const original = await slotsOf(page);
  await backUp(page, /^Whole camera/);
  await overwrite(page, 1);
  await restore(page, /^Whole camera/);
  expect(await slotsOf(page)).toEqual(original);

  await page.goto('/camera');
  await onDemoPanel(page, async () => {
    await page.getByRole('radio', { name: 'X100VI' }).click();
    await expect(page.getByRole('radio', { name: 'X100VI' })).toBeChecked();
  });
  await button(page, /^Backups/).click();
  await expect(button(page, /^Whole camera.*before a restore/)).toBeVisible();
  await button(page, /^Whole camera/)
    .last()
    .click();
  await expect(page.getByText('This backup is from a different model (X-T50)')).toBeVisible();
  await expect(button(page, 'Restore…')).toBeDisabled();
  await button(page, 'Delete…').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Whole camera/)).toHaveCount(1);
  expect((await readRecords(page, 'backup')).filter(({ purpose }) => purpose === 'manual')).toEqual([]);
});
