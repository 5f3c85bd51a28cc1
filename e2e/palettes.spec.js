import {
  button,
  demoSlotNames,
  flipDemoSwitches,
  headline,
  openTab,
  pairDemoCamera,
  transferBar,
} from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { LOOKS, openLoadAll, seedPalette } from './testing/palettes.js';

const FIRST_NAMES = ['Everyday', 'Landscape', 'Portrait', 'Street Mono', '', '', ''];
const NAMES = LOOKS.map(({ name }) => name);

async function load(page, { oneAtATime = false } = {}) {
  await openLoadAll(page);
  if (oneAtATime) await page.getByRole('checkbox', { name: /^One slot at a time/ }).click();
  await button(page, 'Send to the camera').click();
}

for (const [link, switches, oneAtATime] of [
  ['one slot at a time over Bluetooth', [], true],
  ['on the cable', ['Cable plugged in'], false],
]) {
  test(`acceptance check 8: a palette that drops after three slots, ${link}, reports C1 to C3 and retries the rest`, async ({
    page,
  }) => {
    await seedPalette(page);
    await pairDemoCamera(page);
    await flipDemoSwitches(page, 'Drop after three', ...switches);
    await load(page, { oneAtATime });
    await expect(page.getByRole('alert')).toContainText('C1 to C3 written and read back. C4 to C7 not written.');
    const rows = page.getByRole('list', { name: 'Report' }).getByRole('listitem');
    await expect(rows).toContainText(NAMES.map((name, index) => `${name}${index < 3 ? 'Written' : 'Not written'}`));
    expect(await demoSlotNames(page)).toEqual([...NAMES.slice(0, 3), ...FIRST_NAMES.slice(3)]);

    await button(page, 'Retry the rest').click();
    await expect(page.getByText('C4 to C7 written and read back.')).toBeVisible();
    expect(await demoSlotNames(page)).toEqual(NAMES);
    await button(page, 'Undo').click();
    await expect(headline(page, 'Restored')).toBeVisible();
    expect(await demoSlotNames(page)).toEqual(FIRST_NAMES);
  });
}

test('acceptance check 8, twin: when the single upload drops, the report says that no slot changed', async ({
  page,
}) => {
  await seedPalette(page);
  await pairDemoCamera(page);
  await flipDemoSwitches(page, 'Drop the next upload');
  await load(page);
  await expect(page.getByRole('alert')).toContainText('No slot changed.');
  expect(await demoSlotNames(page)).toEqual(FIRST_NAMES);
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(button(page, 'One slot at a time')).toBeVisible();
});

test('a load goes on after its screen is left, and empty positions stay untouched', async ({ page }) => {
  await seedPalette(page, { empty: [2, 4] });
  await pairDemoCamera(page);
  await load(page, { oneAtATime: true });
  await expect(headline(page, 'Loading')).toBeVisible();
  await button(page, 'Back').click();
  await transferBar(page).getByText('Loaded: Trip').click();
  await expect(page.getByText('C1, C3 and C5 to C7 written and read back.')).toBeVisible();
  expect(await demoSlotNames(page)).toEqual(['Look 1', 'Landscape', 'Look 3', 'Street Mono', ...NAMES.slice(4)]);
});

test('after the app is killed mid-load, the next connection says which slots were written', async ({ page }) => {
  await seedPalette(page);
  await pairDemoCamera(page);
  await load(page, { oneAtATime: true });
  await page.waitForFunction(() => document.body.textContent.includes('Writing C3'));
  await page.goto('/camera');
  await transferBar(page).getByText('Partly written: Trip').click();
  const written = (await demoSlotNames(page)).filter((name) => name.startsWith('Look'));
  await expect(page.getByRole('img', { name: /, Written$/ })).toHaveCount(written.length);
  await button(page, 'Retry the rest').click();
  await expect(headline(page, 'Loaded')).toBeVisible();
  expect(await demoSlotNames(page)).toEqual(NAMES);
});

test('a four-slot body keeps each recipe’s place and gap, takes a later one in any slot, and remembers that', async ({
  page,
}) => {
  await seedPalette(page, { empty: [1, 4, 5, 6] });
  await pairDemoCamera(page, 'X-S20');
  await openLoadAll(page);
  await expect(page.getByText('Not loaded: Look 7.')).toBeVisible();
  await button(page, 'C4 Left as it is').click();
  await page.getByRole('radio', { name: /^Look 7/ }).click();
  await expect(button(page, 'Set up wireless sending')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await button(page, 'Use a USB-C cable').click();
  await button(page, 'Plug in the demo camera').click();
  await button(page, 'Send to the camera').click();
  await expect(headline(page, 'Loaded')).toBeVisible();
  expect(await demoSlotNames(page, 'X-S20')).toEqual(['Everyday', 'Look 2', 'Look 3', 'Look 7']);

  await page.goto('/load?paletteId=trip');
  await expect(button(page, 'C4 Look 7')).toBeVisible();
  await button(page, 'C1 Left as it is').click();
  await page.getByRole('radio', { name: /^Look 3/ }).click();
  await expect(page.getByText('Replaces C1. C2 to C4 are already there.')).toBeVisible();
});

test('a starter palette is added, reordered, emptied in one position and saved', async ({ page }) => {
  await page.goto('/camera');
  await openTab(page, 'Palettes');
  await expect(button(page, 'Add')).toHaveCount(3);
  await button(page, 'Add').first().click();
  await expect(button(page, 'Add')).toHaveCount(2);
  const [{ slots }] = await readRecords(page, 'palette');
  await button(page, 'Open City Weekend').click();
  await button(page, 'C1 Market Red').click();
  await button(page, 'Move later').click();
  await button(page, 'C7 Last Ferry').click();
  await button(page, 'Remove').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await expect(page.getByText('Name is required.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Porto');
  await button(page, 'Save').click();
  await expect(page.getByText('Palette saved')).toBeVisible();
  expect(await readRecords(page, 'palette')).toMatchObject([
    { name: 'Porto', slots: [slots[1], slots[0], ...slots.slice(2, 6), null] },
  ]);
});

test('a new palette is filled from Mine, saved, deleted and brought back', async ({ page }) => {
  await seedPalette(page);
  await page.goto('/palettes');
  await button(page, 'New palette').click();
  await button(page, 'Done').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Second');
  await button(page, 'C3 Empty').click();
  await page.getByRole('checkbox', { name: /^Look 5/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Open Second')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Open Second')).toBeVisible();
  const saved = (await readRecords(page, 'palette')).find(({ name }) => name === 'Second');
  expect(saved.slots).toEqual([null, null, 'look-5', null, null, null, null]);
});
