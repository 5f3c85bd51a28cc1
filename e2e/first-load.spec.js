import { button, openTab } from './testing/camera.js';
import { expect, test } from './testing/index.js';
import { cards } from './testing/library.js';

const MOST_FIRST_SCRIPT_BYTES = 650_000;

/** Refuses every script but those that the page itself names. */
async function refuseLaterScripts(page) {
  const html = await (await page.request.get('/')).text();
  await page.route('**/*.js', (route) =>
    html.includes(new URL(route.request().url()).pathname) ? route.continue() : route.abort(),
  );
}

test('the library shows after at most 650 kB of compressed script', async ({ page, expectedErrors }) => {
  expectedErrors.push(/ERR_FAILED/);
  await refuseLaterScripts(page);
  await page.goto('/');
  await expect(cards(page).first()).toBeVisible();
  const sizes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap((entry) => (entry.name.endsWith('.js') ? entry.encodedBodySize : [])),
  );
  const total = sizes.reduce((sum, size) => sum + size);
  expect(total).toBeGreaterThan(0);
  expect(total).toBeLessThanOrEqual(MOST_FIRST_SCRIPT_BYTES);
});

test('a screen whose script did not arrive says so, and can try again', async ({ page, expectedErrors }) => {
  expectedErrors.push(/ERR_FAILED/);
  await refuseLaterScripts(page);
  await Promise.all([page.waitForEvent('requestfailed'), page.goto('/')]);
  await openTab(page, 'Camera');
  await expect(page.getByText(/has not been downloaded yet/)).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Pair a camera')).toBeVisible();
});
