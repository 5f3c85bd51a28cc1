import { PAGES, TABS } from '../app/navigation/routes.js';
import { seriousFaults } from './testing/accessibility.js';
import { expect, seedRecords, storedRecipe, test } from './testing/index.js';

const RECIPE = storedRecipe({
  id: '0b0e7a52-6c1d-4a57-9d43-3f1f4f1c2a10',
  name: 'A very long name for a recipe, 40 chars.',
});

for (const { name, path } of [...TABS, ...PAGES]) {
  test(`${name} opens from its address, fits a small phone and has no serious accessibility fault`, async ({
    page,
    expectedErrors,
  }) => {
    // Routes that take another kind of id are given a recipe's too, and must cope with the server not knowing it.
    expectedErrors.push(/status of 404/);
    await seedRecords(page, { recipe: [RECIPE] });
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(`/${path.replace(/:\w+\??|\*/g, RECIPE.id)}`);

    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByText('There is no page at this address')).toHaveCount(name === 'NotFound' ? 1 : 0);
    await page.waitForLoadState('networkidle');
    expect(await page.evaluate(() => document.body.scrollWidth)).toBeLessThanOrEqual(320);
    expect(await seriousFaults(page)).toEqual([]);
  });
}
