import { readFile } from 'node:fs/promises';
import { PASSWORD } from '../server/testing/client.js';
import { button, decide, enter, openQueue, publish, submitForReview } from './testing/accounts.js';
import { box, createRecipe, newDevice } from './testing/devices.js';
import { seedCabledDemo } from './testing/cable.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';
import { jpegFile, pickFiles } from './testing/pictures.js';
import { unlock } from './testing/purchases.js';
import { serverFixture } from './testing/server.js';

const card = (page, name) => page.getByTestId('recipe-card').filter({ hasText: name }).locator('visible=true');

// These tests change the library, so they get a server that no other file sees.
test.use({
  workerServer: serverFixture(),
});

test('acceptance check 12: publish and review, credited and anonymous', async ({ page, browser, server }) => {
  await enter(page, { displayName: 'Test Creator' });
  await publish(page, 'Signed Look', { clarity: 1 });
  await publish(page, 'Unsigned Look', { clarity: 2, anonymous: true });
  await page.goto('/');
  await expect(page.getByTestId('recipe-card').first()).toBeVisible();
  await expect(card(page, 'igned Look')).toHaveCount(0);

  const curator = await openQueue(browser, server);
  await decide(curator, 'Unsigned Look', 'Approve');
  await decide(curator, 'Signed Look', 'Approve');
  await button(curator, 'Back').click();
  await curator.getByRole('tab', { name: 'Library' }).click();
  await expect(card(curator, /Signed Look/)).toBeVisible();

  await page.reload();
  await expect(card(page, 'Unsigned Look')).toContainText('Anonymous');
  await expect(card(page, /Signed Look/)).toContainText('Test Creator');
  await card(page, /Signed Look/).click();
  await button(page, 'Creator page').click();
  await expect(page.getByRole('heading', { name: 'Test Creator' })).toBeVisible();
  await expect(card(page, 'Look')).toHaveCount(1);
});

test('Sync now shows why a recipe was rejected, and its creator can withdraw it', async ({ page, browser, server }) => {
  await enter(page, { displayName: 'Test Creator' });
  await publish(page, 'Murky', { clarity: 3 });
  await decide(await openQueue(browser, server), 'Murky', 'Reject', 'The photo was edited.');
  await expect(page.getByText('Waiting for review')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(page.getByText('Rejected: The photo was edited.')).toBeVisible();
  await button(page, 'Withdraw Murky').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(page.getByText('None yet.')).toBeVisible();
});

test('a submission that was withdrawn meanwhile leaves an open queue, which says why', async ({
  page,
  browser,
  server,
}) => {
  await enter(page, { displayName: 'Test Creator' });
  await publish(page, 'Fleeting', { clarity: -4 });
  const curator = await openQueue(browser, server);
  const entry = curator.getByRole('group', { name: 'Fleeting' });
  await expect(entry).toBeVisible();
  await button(page, 'Withdraw Fleeting').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(page.getByText('None yet.')).toBeVisible();
  await button(entry, 'Approve').click();
  await expect(curator.getByText(/“Fleeting”: .* may have been removed/)).toBeVisible();
  await expect(entry).toHaveCount(0);
});

test('a recipe that is taken down on request leaves Discover, and its copy stays whole', async ({
  page,
  browser,
  server,
}) => {
  const creator = await newDevice(browser, server.url);
  await enter(creator, { displayName: 'Test Creator' });
  await publish(creator, 'Disputed', { clarity: 4 });
  const curator = await openQueue(browser, server);
  await decide(curator, 'Disputed', 'Approve');

  await page.goto('/');
  await card(page, 'Disputed').click();
  await button(page, 'Save to Mine').click();
  await expect.poll(async () => (await readRecords(page, 'photo'))[0]?.localUri).toBeTruthy();
  await button(page, 'Ask for removal').click();
  await box(page, 'Reason').fill('That is my photo.');
  await button(page, 'Send request').click();
  await expect(page.getByText('Sent to the curators')).toBeVisible();
  await curator.reload();
  await decide(curator, 'Disputed', 'Take down', 'Its photographer asked.');

  await page.goto('/');
  await expect.poll(async () => JSON.stringify(await readRecords(page, 'discover'))).not.toContain('Disputed');
  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(card(page, 'Disputed')).toContainText('Test Creator');
  await expect(card(page, 'Disputed').locator('img')).toHaveJSProperty('naturalWidth', 900);

  await enter(page, { displayName: 'Test Borrower' });
  await page.goto(`/publish/${(await readRecords(page, 'recipe'))[0].id}`);
  await expect(page.getByText('This is a copy of a recipe by Test Creator')).toBeVisible();
});

test('a recipe and its photo reach a second device, and a deletion comes back', async ({ page, browser, server }) => {
  await createRecipe(page, 'Travelling', { clarity: 5 });
  const email = await enter(page, { displayName: 'Test Creator' });
  const tablet = await newDevice(browser, server.url);
  await enter(tablet, { email });
  await tablet.getByRole('tab', { name: 'Library' }).click();
  await tablet.getByRole('tab', { name: 'Mine' }).click();
  await expect(card(tablet, 'Travelling').locator('img')).toHaveJSProperty('naturalWidth', 900);

  await card(tablet, 'Travelling').click();
  await button(tablet, 'More').click();
  await button(tablet, 'Delete').click();
  await expect(async () => {
    await button(page, 'Sync now').click();
    expect(await readRecords(page, 'recipe')).toEqual([]);
    expect(await readRecords(page, 'deletedRecipe')).toHaveLength(1);
  }).toPass();
});

test('profile, password, sign-out and deletion work, and local recipes outlive them', async ({
  page,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 400/);
  await createRecipe(page, 'Stays', { clarity: -1 });
  const email = await enter(page, { displayName: 'Test Creator' });
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await enter(page, { email });

  await button(page, 'Edit profile').click();
  await box(page, 'Bio').fill('Shoots <b>harbours</b>.');
  await pickFiles(page, button(page, 'Choose picture'), await jpegFile('navy', { width: 400, height: 400 }));
  await expect(button(page, /^Remove$/)).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Your creator page').click();
  await expect(page.getByText('Shoots <b>harbours</b>.').last()).toBeVisible();
  await button(page, 'Back').click();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download account data').click()]);
  expect(JSON.parse(await readFile(await download.path())).account).toMatchObject({ email });

  await button(page, 'Change password').click();
  await box(page, 'Current password').fill(PASSWORD);
  await box(page, 'New password').fill('another long password');
  await button(page, 'Change password').click();
  await button(page, 'Delete account').click();
  await box(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('That is not your current password.');
  await box(page, 'Password').fill('another long password');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await readRecords(page, 'recipe')).toMatchObject([{ name: 'Stays' }]);
});

test('a submission that is cancelled on a slow link never reaches the curators', async ({ page }) => {
  await enter(page, { displayName: 'Test Creator' });
  await createRecipe(page, 'Regretted', { clarity: -2 });
  let releaseUploads;
  const released = new Promise((resolve) => (releaseUploads = resolve));
  await page.route('**/media', (route) => released.then(() => route.continue()));
  const submissions = [];
  page.on(
    'request',
    (request) => request.method() === 'POST' && request.url().endsWith('/recipes') && submissions.push(request),
  );

  await submitForReview(page);
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await button(page, 'Cancel Regretted').click();
  await expect(page.getByText('None yet.')).toBeVisible();
  releaseUploads();
  await expect(button(page, 'Sync now')).toContainText('Up to date');
  expect([submissions, await readRecords(page, 'submission')]).toEqual([[], []]);
});

test('the demo camera’s drawing is never published as a sample', async ({ page }) => {
  await unlock(page);
  await seedRecords(page, { recipe: [storedRecipe({ id: 'drawn', name: 'Drawn', clarity: -3 })] });
  await seedCabledDemo(page, { cable: true });
  await enter(page, { displayName: 'Test Creator' });
  await page.goto('/raw-preview?id=drawn');
  await button(page, /^Render$/).click();
  await button(page, 'Attach to recipe').click();
  await expect(page.getByText('Added to the recipe’s photos')).toBeVisible();

  await page.goto('/publish/drawn');
  await page.getByRole('checkbox', { name: 'my own' }).click();
  await expect(page.getByText('Add at least one photo that you shot with this recipe.')).toBeVisible();
  await expect(button(page, 'Submit for review')).toBeDisabled();
  await button(page, 'Edit recipe').click();
  await pickFiles(page, button(page, 'Add photos'), await jpegFile('teal', { width: 900, height: 600 }));
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, /^Save$/).click();
  await expect(button(page, /^Save$/)).toHaveCount(0);

  await page.goto('/publish/drawn');
  await expect(page.getByText('Illustrations are left out')).toBeVisible();
  await page.getByRole('checkbox', { name: 'my own' }).click();
  const [answer] = await Promise.all([
    page.waitForResponse((response) => response.status() === 201 && response.url().endsWith('/recipes')),
    button(page, 'Submit for review').click(),
  ]);
  expect((await answer.json()).photos).toMatchObject([{ width: 900 }]);
});

test('a profile form left open on one device saves only what was changed in it', async ({ page, browser, server }) => {
  const email = await enter(page, { displayName: 'First Name' });
  const tablet = await newDevice(browser, server.url);
  await enter(tablet, { email });
  await button(tablet, 'Edit profile').click();

  await button(page, 'Edit profile').click();
  await box(page, 'Display name').fill('Second Name');
  await pickFiles(page, button(page, 'Choose picture'), await jpegFile('navy', { width: 400, height: 400 }));
  await expect(button(page, /^Remove$/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Publish anonymously' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();

  await box(tablet, 'Bio').fill('Harbours.');
  const [answer] = await Promise.all([tablet.waitForResponse('**/creators/me'), button(tablet, 'Save').click()]);
  expect(await answer.json()).toMatchObject({
    displayName: 'Second Name',
    bio: 'Harbours.',
    anonymousDefault: true,
    avatarUrl: expect.stringMatching(/^\/media\//),
  });
  await expect(tablet.getByRole('heading', { name: 'Second Name' })).toBeVisible();
});
