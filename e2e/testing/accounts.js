import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { doubleTap } from './camera.js';
import { box, createRecipe, newDevice, signIn, syncRow } from './devices.js';

export const button = (page, name) => page.getByRole('button', { name }).last();

export async function enter(page, { email = `${randomUUID()}@example.com`, displayName }) {
  await signIn(page, { email, displayName });
  await expect(syncRow(page)).toContainText('Up to date');
  return email;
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
  await createRecipe(page, name, { clarity });
  await submitForReview(page, { anonymous });
  await expect(button(page, `Withdraw ${name}`)).toBeVisible();
}

export async function openQueue(browser, server) {
  const page = await newDevice(browser, server.url);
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
