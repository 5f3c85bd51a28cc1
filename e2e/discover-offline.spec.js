import { clientOf } from '../server/testing/client.js';
import { button } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { card, cards, search } from './testing/library.js';
import { serverFixture } from './testing/server.js';

// This test changes the library, so it gets a server that no other file sees.
test.use({ workerServer: serverFixture() });

const cachedNames = async (page) => (await readRecords(page, 'discover'))[0]?.recipes.map(({ name }) => name) ?? [];

async function scrollUntil(page, check) {
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await check();
  }).toPass({ intervals: [200] });
}

test('what was scrolled through is there offline after a restart, with its thumbnails, less what was taken down', async ({
  page,
  server,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  const creator = await clientOf(server.url).register();
  await server.makeCurator(creator.account.email);
  const curator = await creator.signIn();
  const publish = async () => curator.ok(`POST /curator/${(await creator.submit()).id}/approve`);
  const listedNames = async () => (await creator.readAll('/recipes')).map(({ recipe }) => recipe.name);
  const oldest = await publish();
  for (let count = 0; count < 45; count++) await publish();

  await page.goto('/');
  await scrollUntil(page, async () => expect(await cachedNames(page)).toEqual(await listedNames()));
  await page.waitForLoadState('networkidle');

  await publish();
  await curator.ok(`POST /curator/${oldest.id}/takedown`, { reason: 'Asked for.' });
  await page.reload();
  await expect.poll(() => cachedNames(page)).toEqual(await listedNames());

  await page.context().setOffline(true);
  await scrollUntil(page, () => expect(card(page, 'Field Notebook')).toBeVisible({ timeout: 500 }));
  await expect(page.getByText('Showing saved results')).toBeVisible();
  await search(page, 'Harbour Evening');
  await expect(card(page, 'Harbour Evening').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await card(page, 'Harbour Evening').click();
  const isThumbnail = (image) => image.src.endsWith('/thumb') && image.naturalWidth > 0;
  await expect
    .poll(() =>
      page
        .getByRole('img', { name: /photo 1 of 1/ })
        .last()
        .evaluate(isThumbnail),
    )
    .toBe(true);
  await button(page, 'Share').click();
  await expect.poll(() => page.getByTestId('share-card').locator('img').last().evaluate(isThumbnail)).toBe(true);
});
