// Each test is a household of two browsers. server/sync/ tries many more orders of events, without the screens.
import { randomUUID } from 'node:crypto';
import { storedPlan } from '../core/light/testing/plans.js';
import { PASSWORD } from '../server/testing/client.js';
import { startRestorableServer } from '../server/testing/restorable.js';
import { button } from './testing/camera.js';
import {
  box,
  createRecipe,
  heart,
  deleteOpenRecipe,
  loseFiles,
  newDevice,
  photoFilesOf,
  saveForm,
  signIn,
  storedNames,
  syncDevices,
  syncRow,
} from './testing/devices.js';
import { test as base, expect, readRecords, seedRecords } from './testing/index.js';
import { unlock } from './testing/purchases.js';
import { WEB_ROOT } from './testing/server.js';

const newcomer = () => ({ email: `${randomUUID()}@example.com`, displayName: 'Test Shooter' });

const test = base.extend({
  async server({}, use) {
    const server = await startRestorableServer({ webRoot: WEB_ROOT, keepsPort: true });
    await use(server);
    await server.close();
  },
  async tablet({ browser, server }, use) {
    const tablet = await newDevice(browser, server.url);
    await use(tablet);
    await tablet.context().close();
  },
});

/** Signs both in to a new account, and resolves to its e-mail address. */
async function join(phone, tablet) {
  const { email, displayName } = newcomer();
  await signIn(phone, { email, displayName });
  await expect(syncRow(phone)).toContainText('Up to date');
  await signIn(tablet, { email });
  await expect(syncRow(tablet)).toContainText('Up to date');
  return email;
}

async function whileOffline(pages, work) {
  for (const page of pages) await page.route('**/sync', (route) => route.abort());
  await work();
  for (const page of pages) await page.unrouteAll();
}

async function rename(page, id, name) {
  await page.goto(`/edit/${id}`);
  await box(page, 'Name').fill(name);
  await saveForm(page);
}

test.beforeEach(({ expectedErrors }) => void expectedErrors.push(/ERR_FAILED|ERR_CONNECTION|status of [45]\d\d/));

for (const what of ['recipe', 'photo']) {
  test(`an open editor wins, with its photos, over another device’s deletion of the ${what}`, async ({
    page,
    tablet,
  }) => {
    const { id } = await createRecipe(page, 'Quay', { colours: ['red', 'blue'] });
    await join(page, tablet);
    await page.goto(`/edit/${id}`);
    await box(page, 'Name').fill('Dock');
    await tablet.goto(`/${what === 'recipe' ? 'recipe' : 'edit'}/${id}`);
    if (what === 'recipe') await deleteOpenRecipe(tablet);
    else
      await button(tablet, 'Remove photo 1')
        .click()
        .then(() => saveForm(tablet));
    await syncDevices([tablet]);

    // Coming back to the app starts a sync.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    const photoCount = async () => (await readRecords(page, 'recipe')).flatMap(({ photoIds }) => photoIds).length;
    await expect.poll(photoCount).toBe(what === 'recipe' ? 0 : 1);
    await saveForm(page);
    await syncDevices([page, tablet]);
    for (const device of [page, tablet])
      expect([await storedNames(device), await photoFilesOf(device, 'Dock')]).toEqual([['Dock'], [true, true]]);

    await tablet.goto(`/publish/${id}`);
    await tablet.getByRole('checkbox', { name: 'my own' }).click();
    await button(tablet, 'Submit for review').click();
    await expect(button(tablet, 'Withdraw Dock')).toBeVisible();
  });
}

test('a heart and an edit make one recipe, and ticks on different lines one plan', async ({ page, tablet }) => {
  const shots = ['Bridge', 'Steps'].map((text) => ({ text, done: false }));
  await seedRecords(page, { plan: [storedPlan({ id: 'dawn', shots })] });
  await Promise.all([page, tablet].map((device) => unlock(device)));
  const { id } = await createRecipe(page, 'Quay');
  await join(page, tablet);
  await whileOffline([page, tablet], async () => {
    await rename(page, id, 'Dock');
    await tablet.goto(`/recipe/${id}`);
    await heart(tablet).click();
    await expect.poll(() => readRecords(tablet, 'recipe')).toMatchObject([{ favourite: true }]);
    for (const [index, device] of [page, tablet].entries()) {
      await device.goto('/plan/dawn');
      await device.getByRole('checkbox', { name: shots[index].text }).click();
      await expect(device.getByRole('checkbox', { name: shots[index].text })).toBeChecked();
    }
  });
  await syncDevices([page, tablet, page]);
  for (const device of [page, tablet]) {
    expect(await readRecords(device, 'recipe')).toMatchObject([{ name: 'Dock', favourite: true }]);
    expect(await readRecords(device, 'plan')).toMatchObject([{ shots: [{ done: true }, { done: true }] }]);
  }
});

test('after the server is restored, both devices have everything', async ({ page, tablet, server }) => {
  const quay = await createRecipe(page, 'Quay');
  const doomed = await createRecipe(page, 'Doomed', { clarity: 2 });
  await join(page, tablet);
  await server.backUp();
  await whileOffline([tablet], async () => {
    await rename(page, quay.id, 'Dock');
    await page.goto(`/recipe/${doomed.id}`);
    await deleteOpenRecipe(page);
    await createRecipe(page, 'Lost', { clarity: 3, colours: ['red'] });
    await syncDevices([page]);
    await page.goto('about:blank');
    await server.restore();
    await createRecipe(tablet, 'New', { clarity: 4, colours: ['blue'] });
  });
  await syncDevices([tablet, page, tablet]);
  for (const device of [page, tablet]) {
    expect(await storedNames(device)).toEqual(['Dock', 'Lost', 'New']);
    expect([await photoFilesOf(device, 'Lost'), await photoFilesOf(device, 'New')]).toEqual([[true], [true]]);
  }
});

test('after the account is deleted on one device, a new one syncs the other’s work', async ({ page, tablet }) => {
  await createRecipe(tablet, 'Quay');
  await join(tablet, page);
  await button(page, 'Delete account').click();
  await box(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await tablet.reload();
  await expect(box(tablet, 'E-mail')).toBeVisible();
  await createRecipe(tablet, 'Later', { clarity: 2, colours: ['red'] });
  await join(tablet, page);
  expect([await storedNames(page), await photoFilesOf(page, 'Later')]).toEqual([['Later', 'Quay'], [true]]);
});

test('the first person’s records are out of the second’s reach in every tab, and return with the first', async ({
  page,
  tablet,
  context,
}) => {
  const { id } = await createRecipe(page, 'Quay');
  const email = await join(page, tablet);
  const otherTab = await context.newPage();
  await otherTab.goto(`/edit/${id}`);
  await box(otherTab, 'Name').fill('Renamed by a stranger');
  await button(page, /^Sign out/).click();
  await button(page, 'Sign in').waitFor();
  const second = newcomer();
  await signIn(page, second);
  await page.goto('/?shelf=mine');
  await expect(page.getByText('No recipes yet')).toBeVisible();
  await button(otherTab, 'Save').click();
  await expect(otherTab.getByRole('alert')).toContainText('belongs to another account');

  await createRecipe(page, 'Second’s', { clarity: 2 });
  await syncDevices([page, tablet]);
  await button(page, /^Sign out/).click();
  await button(page, 'Sign in').waitFor();
  await signIn(page, { email });
  await syncDevices([page, tablet]);
  for (const device of [page, tablet])
    expect([await storedNames(device), await photoFilesOf(device, 'Quay')]).toEqual([['Quay'], [true]]);
});

test('a refused photo is named, while the longest plan and the recipe sync', async ({ page, tablet }) => {
  const lines = (mark) => Array.from({ length: 100 }, () => ({ text: '夜'.repeat(200), [mark]: false }));
  await seedRecords(page, { plan: [storedPlan({ shots: lines('done'), gear: lines('packed') })] });
  await createRecipe(page, 'Quay');
  await page.route('**/media', (route) => route.fulfill({ status: 413, json: { message: 'The account is full.' } }));
  const { email, displayName } = newcomer();
  await signIn(page, { email, displayName });
  await expect(syncRow(page)).toContainText('1 photo not synced');
  await expect(page.getByText('A photo of “Quay”: The account is full.')).toBeVisible();
  await signIn(tablet, { email });
  await expect(syncRow(tablet)).toContainText('1 photo not synced');
  expect([await storedNames(tablet), (await readRecords(tablet, 'plan')).length]).toEqual([['Quay'], 1]);
  await page.unrouteAll();
  await syncDevices([page, tablet]);
});

test('a photo that fails to download, or that a side loses, is named and then repaired', async ({
  page,
  tablet,
  server,
}) => {
  await createRecipe(page, 'Quay');
  await join(page, tablet);
  await loseFiles(tablet);
  await tablet.route('**/media/*', (route) => route.fulfill({ status: 500 }));
  await syncDevices([tablet], '1 photo not synced');
  await expect(tablet.getByText('A photo of “Quay”: The server had a problem.')).toBeVisible();

  await page.goto('about:blank');
  await server.losePhotoFiles();
  await tablet.unrouteAll();
  await syncDevices([tablet], '1 photo not synced');
  await expect(tablet.getByText('Sync the device that has it.')).toBeVisible();
  await syncDevices([page, tablet]);
  expect(await photoFilesOf(tablet, 'Quay')).toEqual([true]);
});

test('a sync waits as long as a busy server asks, and goes on', async ({ page }) => {
  await createRecipe(page, 'Quay', { colours: ['red', 'blue'] });
  const busy = { status: 429, headers: { 'retry-after': '3' }, json: { message: 'Too many requests.' } };
  await page.route('**/media', (route) => route.fulfill(busy), { times: 1 });
  await signIn(page, newcomer());
  await expect(syncRow(page)).toContainText('2 photos to go');
  await expect(syncRow(page)).toContainText('Up to date');
});
