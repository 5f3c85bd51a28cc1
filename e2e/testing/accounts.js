import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { doubleTap } from './camera.js';
import { jpegFile, pickFiles } from './pictures.js';
import { skipOnboarding } from './records.js';

export const PASSWORD = 'a long password';
export const button = (page, name) => page.getByRole('button', { name }).last();
export const box = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function enter(page, { email = `${randomUUID()}@example.com`, displayName }) {
  await page.goto('/you');
  await button(page, 'Sign in').click();
  if (displayName) {
    await button(page, 'I am new here').click();
    await box(page, 'Display name').fill(displayName);
  }
  await box(page, 'E-mail').fill(email);
  await box(page, 'Password').fill(PASSWORD);
  await box(page, 'Password').press('Enter');
  await expect(button(page, 'Sync now')).toContainText('Up to date');
  return email;
}

export async function secondDevice(browser, baseURL) {
  const page = await (await browser.newContext({ baseURL })).newPage();
  await skipOnboarding(page);
  return page;
}

export async function createRecipe(page, name, clarity) {
  await page.goto('/edit');
  await box(page, 'Name').fill(name);
  await box(page, 'Clarity').fill(String(clarity));
  await pickFiles(page, button(page, 'Add photos'), await jpegFile('teal', { width: 900, height: 600 }));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, /^Save$/).click();
  await expect(button(page, 'Send to slot…')).toBeVisible();
}

/** From a recipe's page. */
export async function submitForReview(page, { anonymous = false } = {}) {
  await button(page, 'More').click();
  await button(page, 'Publish').click();
  await page.getByRole('checkbox', { name: 'my own' }).click();
  if (anonymous) await page.getByRole('checkbox', { name: 'Publish anonymously' }).click();
  await doubleTap(page, button(page, 'Submit for review'));
}

export async function publish(page, name, { clarity, anonymous }) {
  await createRecipe(page, name, clarity);
  await submitForReview(page, { anonymous });
  await expect(button(page, `Withdraw ${name}`)).toBeVisible();
}

export async function openQueue(browser, server) {
  const page = await secondDevice(browser, server.url);
  await server.makeCurator(await enter(page, { displayName: 'Test Curator' }));
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Curator queue').click();
  return page;
}

export async function decide(curator, name, decision, reason) {
  const entry = curator.getByRole('group', { name });
  await expect(entry.locator('img')).toHaveJSProperty('naturalWidth', 900);
  await button(entry, decision).click();
  if (reason) {
    await box(curator, 'Reason').fill(reason);
    await button(curator.getByRole('dialog'), decision).click();
  }
  await expect(entry).toHaveCount(0);
}
