import { button, pairDemoCamera } from './testing/camera.js';
import { expect, test } from './testing/index.js';

test('one slot of a whole-camera backup is restored alone', async ({ page }) => {
  await pairDemoCamera(page);
  await page.goto('/backups');
  await button(page, 'Back up now').click();
  await button(page, /^Whole camera/).click();
  await expect(page.getByRole('heading', { name: 'Backed up' })).toBeVisible();
  await button(page, 'Done').click();

  await button(page, /Whole camera/).click();
  await button(page, 'Only C4').click();
  await expect(page.getByText(/“Street Mono” in C4, and leaves the other slots/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByRole('heading', { name: 'Restored' })).toBeVisible();
  await expect(page.getByLabel('Slots in this transfer').getByText(/^C\d$/)).toHaveText(['C4']);
});
