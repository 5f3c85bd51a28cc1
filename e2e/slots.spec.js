// What the app shows of a camera's slots, and that no send, undo or restore costs one.
import { seedCabledDemo } from './testing/cable.js';
import {
  button,
  demoSlotNames,
  editOnDemoCamera,
  flipDemoSwitches,
  headline,
  onDemoPanel,
  openTab,
  pairDemoCamera,
  sendTo,
  storedDemoBody,
  transferBar,
} from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';

const DUSK = storedRecipe({ id: 'dusk', name: 'Dusk', baseSim: 'astia', isoAdvice: 'Auto, up to 6400' });
const DAWN = storedRecipe({
  id: 'dawn',
  name: 'Dawn',
  baseSim: 'eterna',
  wbMode: 'kelvin',
  wbKelvin: 5200,
  wbShiftR: 2,
});
const BY_HAND = { name: 'By hand', simulation: 'Sepia' };

test.beforeEach(({ page }) => seedRecords(page, { recipe: [DUSK, DAWN] }));

async function send(page, id, slot) {
  await page.goto(`/send/${id}`);
  await sendTo(page, slot);
  await expect(headline(page, 'Sent')).toBeVisible();
}

test('an undo that finds the slot changed on the camera asks first, and keeps the newer recipe in Backups', async ({
  page,
}) => {
  await pairDemoCamera(page);
  await send(page, 'dusk', 3);
  await page.goto('/camera');
  await editOnDemoCamera(page, 3, BY_HAND);
  await button(page, /^Undo the last change/).click();
  await expect(page.getByText(/The camera now holds “By hand” in C3/)).toBeVisible();
  expect((await demoSlotNames(page))[2]).toBe('By hand');
  await button(page, 'Undo anyway').click();
  await expect(headline(page, 'Restored')).toBeVisible();

  await page.goto('/backups');
  await button(page, /^C3 · By hand.*before an undo/).click();
  await button(page, 'Restore…').click();
  await expect(page.getByText(/It replaces “Portrait” in C3, which is kept in Backups/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(headline(page, 'Restored')).toBeVisible();
  expect((await storedDemoBody(page)).getSlot(3)).toMatchObject({ name: 'By hand', baseSim: 'sepia' });
});

test('an X-T3 lists what to set by hand, and its slot is saved as the camera holds it', async ({ page }) => {
  await seedCabledDemo(page, { cable: true }, 'X-T3');
  await send(page, 'dawn', 5);
  await expect(page.getByRole('group', { name: 'Set by hand' })).toContainText('WB shift red+2');
  await page.goto('/camera');
  await button(page, 'C5 Dawn').click();
  await button(page, 'Save to Mine').click();
  const temperatures = async () =>
    (await readRecords(page, 'recipe')).filter(({ name }) => name === 'Dawn').map(({ wbKelvin }) => wbKelvin);
  await expect.poll(async () => (await temperatures()).sort()).toEqual([5200, 5300]);

  await page.goto('/edit/dawn');
  await expect(
    page.getByRole('radiogroup', { name: 'D-Range Priority' }).getByRole('radio', { name: 'Weak' }),
  ).toBeEnabled();
  await expect(button(page, 'Increase WB shift red')).toBeEnabled();
  await expect(button(page, 'Increase Clarity')).toBeDisabled();
});

test('slots that differ only in their names are saved under each name', async ({ page }) => {
  await pairDemoCamera(page);
  await editOnDemoCamera(page, 5, { name: 'Twin A', simulation: 'Sepia' });
  await editOnDemoCamera(page, 6, { name: 'Twin B', simulation: 'Sepia' });
  await button(page, 'Read now').click();
  await expect(button(page, 'C6 Twin B')).toBeVisible();
  await button(page, 'Save all as a palette').click();
  await expect.poll(() => readRecords(page, 'palette')).toHaveLength(1);
  const [{ slots }] = await readRecords(page, 'palette');
  const recipes = await readRecords(page, 'recipe');
  expect(slots.slice(4, 6).map((id) => recipes.find((recipe) => recipe.id === id).name)).toEqual(['Twin A', 'Twin B']);
});

test('a slot’s sheet replaces its recipe, Send switches camera, and the ISO is listed afterwards', async ({ page }) => {
  await pairDemoCamera(page, 'X100VI');
  await button(page, 'C2 Landscape').click();
  await button(page, 'Replace…').click();
  await button(page, /^Dusk/).click();
  await button(page, 'Switch camera').click();
  await page.getByRole('radio', { name: /X-T50/ }).click();
  await expect(page.getByText('To Demo camera (X-T50) over Bluetooth')).toBeVisible();
  await button(page, 'Send to C2').click();
  await expect(page.getByRole('group', { name: 'Set by hand' })).toContainText('Auto, up to 6400');
  expect([(await demoSlotNames(page))[1], (await demoSlotNames(page, 'X100VI'))[1]]).toEqual(['Dusk', 'Landscape']);
});

test('a second kept send for a slot says that it takes the place of the first', async ({ page }) => {
  await pairDemoCamera(page);
  await flipDemoSwitches(page, 'Bluetooth off');
  await page.clock.install();
  async function keep(id) {
    await page.goto(`/send/${id}`);
    await sendTo(page, 1);
    await expect(page.getByText('Connecting to the camera…')).toBeVisible();
    await page.clock.runFor(21_000);
    await button(page, 'Keep for later').click();
  }
  await keep('dusk');
  await expect.poll(() => readRecords(page, 'keptSend')).toHaveLength(1);
  await keep('dawn');
  await expect(page.getByText('It takes the place of “Dusk”, kept for C1.')).toBeVisible();
  await button(page, 'Keep this one').click();
  await expect.poll(() => readRecords(page, 'keptSend')).toMatchObject([{ request: { title: 'Dawn' } }]);
});

test('a restore that needs the cable asks for it', async ({ page }) => {
  await pairDemoCamera(page, 'X-H2');
  await flipDemoSwitches(page, 'Cable plugged in');
  await send(page, 'dusk', 1);
  await page.goto('/camera');
  await flipDemoSwitches(page, 'Cable plugged in');
  await expect(button(page, /^Undo the last change/)).toBeDisabled();
  await button(page, /^Backups/).click();
  await button(page, /^C1 · Everyday/).click();
  await expect(button(page, 'Restore…')).toBeDisabled();
  await button(page, 'Plug in the demo camera').click();
  await expect(button(page, 'Restore…')).toBeEnabled();
});

test('a run shows on the Camera tab, and Remote keeps its set-up', async ({ page }) => {
  await pairDemoCamera(page);
  await button(page, /^Remote/).click();
  await page.getByRole('radio', { name: 'Intervalometer' }).click();
  await page.getByRole('textbox', { name: 'Frames' }).fill('500');
  await button(page, 'Start intervalometer').click();
  await button(page, 'Back').click();
  await openTab(page, 'Camera');
  await transferBar(page)
    .getByText(/of 500 frames taken/)
    .click();
  await button(page, 'Stop').click();
  await expect(page.getByRole('textbox', { name: 'Frames' })).toHaveValue('500');
});

test('a second tab waits for a load, shows the same camera, and can undo it', async ({ page, context }) => {
  await pairDemoCamera(page);
  const before = await demoSlotNames(page);
  const other = await context.newPage();
  await other.goto('/camera');
  await page.goto('/load?recipeIds=dawn,dawn,dawn,dawn,dawn,dawn,dawn');
  await page.getByRole('checkbox', { name: /^One slot at a time/ }).click();
  await button(page, 'Send to the camera').click();
  await expect(transferBar(other)).toContainText('Waiting for the camera');
  await expect(headline(page, 'Loaded')).toBeVisible();
  await expect(transferBar(other)).toBeHidden();
  await expect(button(other, 'C7 Dawn')).toBeVisible();

  await button(other, /^Undo the last change/).click();
  await expect(headline(other, 'Restored')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await onDemoPanel(page, () =>
    expect(page.getByRole('group', { name: 'The demo camera’s slots' })).toContainText('Landscape'),
  );
  expect(await demoSlotNames(page)).toEqual(before);
});

test('a send behind an intervalometer says what it waits for', async ({ page }) => {
  await pairDemoCamera(page);
  await button(page, /^Remote/).click();
  await page.getByRole('radio', { name: 'Intervalometer' }).click();
  await button(page, 'Start intervalometer').click();
  await button(page, 'Back').click();
  await button(page, 'C2 Landscape').click();
  await button(page, 'Replace…').click();
  await button(page, /Dawn/).click();
  await button(page, 'Send to C2').click();
  await expect(page.getByText('It starts once “Intervalometer” has ended.')).toBeVisible();
});
