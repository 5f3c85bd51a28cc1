import { expect } from '@playwright/test';
import { createVirtualBody } from '../../core/camera/index.js';
import { readRecords } from './records.js';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const transferBar = (page) => page.getByRole('region', { name: 'Transfers' });

/** Pairs the demo camera as a user would, and ends on the Camera tab with its slots read where Bluetooth can read them. */
export async function pairDemoCamera(page, model = 'X-T50') {
  await page.goto('/camera');
  await button(page, 'Pair a camera').click();
  await button(page, 'Try the demo camera').click();
  await button(page, 'Done').click();
  await expect(button(page, 'C1 Everyday')).toBeVisible();
  if (model !== 'X-T50') {
    await onDemoPanel(page, async () => {
      await page.getByRole('radio', { name: model, exact: true }).click();
      await expect(page.getByRole('radio', { name: model, exact: true })).toBeChecked();
    });
  }
  await expect(transferBar(page)).toBeHidden();
}

/** From any tab, opens the demo camera's panel for `work`, and comes back to the Camera tab. */
export async function onDemoPanel(page, work) {
  await openTab(page, 'Camera');
  await button(page, /^Demo camera panel/).click();
  const result = await work();
  await button(page, 'Back').click();
  return result;
}

/** Flips checkboxes and radio buttons of the demo camera's panel, by the start of their labels. */
export const flipDemoSwitches = (page, ...labels) =>
  onDemoPanel(page, async () => {
    for (const label of labels) {
      const name = new RegExp(`^${label}`);
      await page.getByRole('checkbox', { name }).or(page.getByRole('radio', { name })).click();
    }
  });

/** The virtual body as the app last stored it, read apart from the app's own idea of the slots. */
export async function storedDemoBody(page, model = 'X-T50') {
  const { saved } = (await readRecords(page, 'demo')).find(({ id }) => id === model);
  return createVirtualBody({ saved });
}

export const demoSlotNames = async (page, model) =>
  (await storedDemoBody(page, model)).getSlots().map(({ name }) => name);

export const headline = (page, name) => page.getByRole('heading', { name, exact: true, level: 2 });

/** From the Send screen. */
export async function sendTo(page, slot) {
  await page.getByRole('radio', { name: new RegExp(`^C${slot}`) }).click();
  await button(page, `Send to C${slot}`).click();
}

/** Two taps on the spot where a control is, whatever has taken its place by the second. */
export async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 20 });
}

/** Renames a slot and gives it a film simulation in the demo camera's own menu. */
export const editOnDemoCamera = (page, slot, { name, simulation }) =>
  onDemoPanel(page, async () => {
    await page.getByRole('group', { name: 'The demo camera’s slots' }).getByText(`C${slot}`).click();
    await button(page, 'Edit in the camera’s menu').click();
    await page.getByRole('textbox', { name: 'Slot name' }).fill(name);
    await page.getByRole('radio', { name: simulation, exact: true }).click();
    await button(page, 'Save on the camera').click();
  });
