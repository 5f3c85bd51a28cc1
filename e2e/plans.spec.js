import { ALMANAC } from '../core/light/testing/almanac.js';
import { storedPlan } from '../core/light/testing/plans.js';
import { doubleTap } from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';
import { fakeNotifications } from './testing/notifications.js';
import { unlock } from './testing/purchases.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });
const reminder = (page) => page.getByRole('checkbox', { name: /Remind me to leave/ });

async function enterCoordinates(page, lat, lng) {
  await button(page, 'Enter coordinates').click();
  await field(page, 'Latitude').fill(lat);
  await field(page, 'Longitude').fill(lng);
  await button(page, 'Use this place').click();
}

// Far from every place below, so that a time shown on the device's clock would be caught.
test.use({ timezoneId: 'America/Los_Angeles' });
test.beforeEach(({ page }) => unlock(page));

test('acceptance check 10: sunrise at a searched place is within 2 minutes of the almanac', async ({ page }) => {
  const { date, timeZone, usno } = ALMANAC.find(({ place }) => place === 'Istanbul');
  await page.goto('/plans');
  await button(page, 'New plan').click();
  await button(page, 'Search').click();
  await field(page, 'Search places').fill('istanbul');
  await page
    .getByRole('button', { name: /^Istanbul/ })
    .first()
    .click();
  await field(page, 'Date').fill(date);
  await page.getByRole('button', { name: /^Sunrise/ }).click();
  const shown = await page.getByTestId('morning-sun').textContent();
  await expect(field(page, 'Time')).toHaveValue(shown);
  await doubleTap(page, button(page, 'Save'));
  await expect(button(page, 'Edit plan')).toBeVisible();

  const [plan] = await readRecords(page, 'plan');
  expect(plan.timeZone).toBe(timeZone);
  for (const sunrise of [`${date}T${shown}+03:00`, plan.start]) {
    expect(Math.abs(Date.parse(sunrise) - Date.parse(usno.sunrise))).toBeLessThanOrEqual(120_000);
  }
});

test('acceptance check 11: with notifications denied, the leave toggle is disabled and explained', async ({ page }) => {
  await fakeNotifications(page, 'denied');
  await page.goto('/edit-plan');
  await expect(reminder(page)).toBeDisabled();
  await expect(page.getByText(/Notifications are off for this app/)).toBeVisible();
});

test('the reminder moves with its plan, and fires on time across a change of the clocks', async ({ page }) => {
  await fakeNotifications(page, 'default');
  await page.clock.install({ time: new Date('2027-03-27T22:00:00Z') });
  await seedRecords(page, { plan: [storedPlan({ start: '2027-03-28T01:30:00.000Z', travelMin: 120 })] });
  await page.goto('/plan/plan-1');
  await reminder(page).click();
  await expect(reminder(page)).toBeChecked();
  await button(page, 'Edit plan').click();
  await field(page, 'Travel minutes').fill('60');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
  await expect(reminder(page)).toContainText('Leave Sun 28 Mar 2027, 00:30');

  await page.clock.pauseAt(new Date('2027-03-28T00:29:58Z'));
  expect(await page.evaluate(() => window.shown)).toEqual([]);
  await page.clock.runFor(3000);
  expect(await page.evaluate(() => window.shown)).toEqual([expect.stringMatching(/^Time to leave: Thames.* 02:30/)]);
  await page.clock.resume();
  await page.clock.runFor(10_000);
  await expect(page.getByText('The time to leave has passed, so no reminder will come.')).toBeVisible();
});

test('offline, a plan is made from coordinates, ticked off, deleted and brought back', async ({
  page,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  await page.goto('/edit-plan');
  await button(page, 'Save').click();
  await expect(page.getByText('Not saved. Choose a place.')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Search').click();
  await field(page, 'Search places').fill('Tromsø');
  await expect(page.getByText('Search is not available')).toBeVisible();
  await button(page, 'Close').click();

  await enterCoordinates(page, '69,65', '18.96 E');
  await field(page, 'Date').fill('2027-06-21');
  await expect(page.getByText('Polar day: the sun does not set.')).toBeVisible();
  await field(page, 'Date').fill('2027-03-28');
  await field(page, 'Time').fill('02:30');
  await expect(page.getByText(/^The clocks there go forward past 02:30/)).toBeVisible();
  await field(page, 'Date').fill('2027-12-21');
  await expect(page.getByText('Polar night: the sun does not rise.')).toBeVisible();
  await button(page, 'Add a shot').click();
  await field(page, 'Shot 1').fill('Harbour');
  await button(page, 'Add gear').click();
  await field(page, 'Gear 1').fill('Tripod');
  await page.keyboard.press('Enter');
  await button(page, 'Save').click();

  await page.getByRole('checkbox', { name: 'Tripod' }).click();
  await expect(page.getByRole('checkbox', { name: 'Tripod' })).toBeChecked();
  await button(page, 'Delete plan').click();
  await expect(page.getByText('No shoots planned')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText(/0 of 1 done · 1 of 1 packed/)).toBeVisible();
  expect(await readRecords(page, 'plan')).toMatchObject([
    { timeZone: 'Europe/Oslo', start: '2027-12-21T01:30:00.000Z' },
  ]);
});

const LOCATIONS = [
  ['Pacific/Pago_Pago', { latitude: -14.278, longitude: -170.702 }, 'Pacific/Pago Pago (UTC−11)'],
  // Ürümqi is listed on Xinjiang time, and many clocks there keep Beijing's.
  ['Asia/Shanghai', { latitude: 43.801, longitude: 87.6 }, 'Asia/Shanghai (UTC+8)'],
  ['UTC', { latitude: 35.011, longitude: 135.768 }, 'Asia/Tokyo (UTC+9)'],
];

for (const [timezoneId, geolocation, zone] of LOCATIONS) {
  test.describe(`on a device set to ${timezoneId}`, () => {
    test.use({ timezoneId, geolocation, permissions: ['geolocation'] });
    test(`the current location is in ${zone}`, async ({ page }) => {
      await page.goto('/edit-plan');
      await button(page, 'Current location').click();
      await expect(page.getByText(`${Math.abs(geolocation.latitude)}°`)).toBeVisible();
      await expect(page.getByText(zone)).toBeVisible();
    });
  });
}

test('a location that is slow to come holds nothing up, and does not replace a place picked meanwhile', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const answered = new Promise((resolve) => (window.giveLocation = resolve));
    navigator.geolocation.getCurrentPosition = (onFound) =>
      answered.then(() => onFound({ coords: { latitude: 1, longitude: 1 } }));
  });
  await page.context().grantPermissions(['geolocation']);
  await page.goto('/edit-plan');
  await button(page, 'Current location').click();
  await expect(button(page, 'Locating…')).toBeVisible();
  await button(page, 'Enter coordinates').click();
  await field(page, 'Latitude').fill('32.693, -114.628');
  await button(page, 'Use this place').click();
  await page.evaluate(() => window.giveLocation());
  await button(page, 'Save').click();
  await expect(button(page, 'Edit plan')).toBeVisible();
  expect(await readRecords(page, 'plan')).toMatchObject([{ lat: 32.693, timeZone: 'America/Phoenix' }]);
});

test('a search names each town’s state, and takes one after the name', async ({ page }) => {
  await page.goto('/edit-plan');
  await button(page, 'Search').click();
  await field(page, 'Search places').fill('Portland');
  await expect(page.getByRole('button', { name: /^Portland, Oregon, United States/ })).toBeVisible();
  await field(page, 'Search places').fill('Portland, Maine');
  await expect(page.getByRole('button', { name: /Oregon/ })).toHaveCount(0);
  await page.getByRole('button', { name: /^Portland, Maine/ }).click();
  await expect(page.getByText(/America\/New York/)).toBeVisible();
});

test('chosen recipes go to the camera in order, without one that was deleted', async ({ page }) => {
  await seedRecords(page, {
    recipe: ['Dawn', 'Dusk'].map((name) => storedRecipe({ id: name.toLowerCase(), name })),
    plan: [storedPlan({ recipeIds: ['gone', 'dusk'] })],
  });
  await page.goto('/plan/plan-1');
  await expect(page.getByText('A recipe chosen for this plan is no longer in Mine.')).toBeVisible();
  await button(page, 'Edit plan').click();
  await button(page, 'Choose recipes').click();
  await page.getByRole('checkbox', { name: /Dawn/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'Send recipes to camera').click();
  await expect(page).toHaveURL(/\/load\?recipeIds=dusk(,|%2C)dawn$/);
});
