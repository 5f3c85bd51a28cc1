import { readFile } from 'node:fs/promises';
import { diff } from '../core/recipe/index.js';
import { seriousFaults } from './testing/accessibility.js';
import {
  button,
  demoSlotNames,
  flipDemoSwitches,
  headline,
  openTab,
  pairDemoCamera,
  sendTo,
  storedDemoBody,
  transferBar,
} from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';

const DUSK = storedRecipe({ id: 'dusk', name: 'Dusk', baseSim: 'astia', shadow: 1 });

test('acceptance check 6: a recipe from Discover goes to C3 in three taps, and the slot takes its name', async ({
  page,
  request,
}) => {
  await pairDemoCamera(page);
  await openTab(page, 'Library');
  await page.getByText('Harbour Evening').click();
  await button(page, 'Send to slot…').click();
  await expect(page.getByRole('checkbox', { name: /^Back up slot first/ })).toBeChecked();
  await page.getByRole('radio', { name: 'C3 Portrait' }).click();
  await expect(page.getByText('Replaces “Portrait” in C3.')).toBeVisible();
  await button(page, 'Send to C3').click();
  await expect(page.getByText('C3 written and read back.')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  const { items } = await (await request.get('/recipes?query=harbour+evening')).json();
  expect(diff((await storedDemoBody(page)).getSlot(3), items[0].recipe)).toEqual([]);
  expect(await readRecords(page, 'backup')).toMatchObject([{ slot: 3, slots: { 3: { name: 'Portrait' } } }]);
  await page.goto('/camera');
  await expect(button(page, 'C3 Harbour Evening')).toBeVisible();
});

test('acceptance check 7: an unreachable camera is reported after 20 s; the send is kept and offered when it is back', async ({
  page,
}) => {
  await seedRecords(page, { recipe: [DUSK] });
  await pairDemoCamera(page);
  await flipDemoSwitches(page, 'Bluetooth off');
  await page.clock.install();
  await page.goto('/send/dusk');
  await page.getByRole('radio', { name: /^C2/ }).click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Send to C2').click();
  await expect(page.getByText('Connecting to the camera…')).toBeVisible();
  await page.clock.runFor(19_500);
  await expect(headline(page, 'Sending')).toBeVisible();
  await page.clock.runFor(1000);
  await expect(page.getByText('Camera not reachable — wake it or use USB.', { exact: true })).toBeVisible();
  await page.clock.resume();

  await button(page, 'Keep for later').click();
  await flipDemoSwitches(page, 'On');
  await transferBar(page).getByText('The camera is back').click();
  expect((await demoSlotNames(page))[1]).toBe('Landscape');
  await button(page, 'Send').click();
  await expect(page.getByText('C2 written and read back.')).toBeVisible();
  await expect.poll(() => readRecords(page, 'keptSend')).toEqual([]);
});

test('a switched-off camera takes a send once it connects while off, and one tap undoes it', async ({ page }) => {
  await seedRecords(page, { recipe: [DUSK] });
  await pairDemoCamera(page);
  const standby = page.getByRole('checkbox', { name: /^Connect while power off/ });
  await standby.click();
  await expect(standby).toBeChecked();
  await flipDemoSwitches(page, 'Switched off');
  await page.goto('/send/dusk');
  await page.getByRole('checkbox', { name: /^Back up slot first/ }).click();
  await sendTo(page, 1);
  await expect(headline(page, 'Sent')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(headline(page, 'Restored')).toBeVisible();
  expect((await demoSlotNames(page))[0]).toBe('Everyday');
});

test('an older body names what it cuts, rounds and leaves out, and waits for a simulation that it has', async ({
  page,
}) => {
  const recipe = storedRecipe({
    id: 'new',
    name: 'A name too long for a slot',
    baseSim: 'classicNeg',
    highlight: 1.5,
    clarity: 2,
  });
  await seedRecords(page, { recipe: [recipe] });
  await pairDemoCamera(page, 'X-T3');
  await page.goto('/send/new');
  await page.getByRole('radio', { name: /^C5/ }).click();
  await expect(button(page, 'Send to C5')).toBeDisabled();
  await button(page, 'Pick a film simulation').click();
  await page.getByRole('radio', { name: 'Classic Chrome' }).click();
  for (const note of [
    'Highlight +1.5 becomes +1.',
    'Clarity is left out.',
    'named “A name too long”',
    'Bluetooth: inferred',
  ])
    await expect(page.getByText(note)).toBeVisible();
  await button(page, 'Send to C5').click();
  await expect(headline(page, 'Sent')).toBeVisible();
  expect((await storedDemoBody(page, 'X-T3')).getSlot(5)).toMatchObject({ baseSim: 'classicChrome', highlight: 1 });
  expect(await readRecords(page, 'recipe')).toEqual([recipe]);
});

test('a busy camera is explained, and the exported log names no serial', async ({ page }) => {
  await seedRecords(page, { recipe: [DUSK] });
  await pairDemoCamera(page);
  await flipDemoSwitches(page, 'Busy');
  await page.goto('/send/dusk');
  await sendTo(page, 1);
  await expect(page.getByRole('alert')).toContainText('The camera is busy. Close its menu');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export the transfer log/).click(),
  ]);
  const log = await readFile(await download.path(), 'utf8');
  expect(log).toContain('sendSlot ended (busy');
  expect(log).not.toContain((await storedDemoBody(page)).serial);
});

test('a send can be cancelled while it connects, and changes nothing', async ({ page }) => {
  await seedRecords(page, { recipe: [DUSK] });
  await pairDemoCamera(page);
  await flipDemoSwitches(page, 'Bluetooth off');
  const before = await demoSlotNames(page);
  await page.goto('/send/dusk');
  await page.getByRole('radio', { name: /^C2/ }).click();
  await button(page, 'Send to C2').click();
  await button(page, 'Cancel').click();
  await expect(headline(page, 'Cancelled')).toBeVisible();
  expect(await demoSlotNames(page)).toEqual(before);
});
