import { storedPlan } from '../core/light/testing/plans.js';
import { expect, readRecords, seedRecords, test } from './testing/index.js';
import { unlock } from './testing/purchases.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function answerPurchase(page, answer) {
  await button(page, 'Unlock Pro for one year').click();
  await button(page, answer).click();
}

test('every way into planning is locked, and says that nothing is charged', async ({ page }) => {
  await seedRecords(page, { plan: [storedPlan()] });
  for (const path of ['/plans', '/plan/plan-1', '/edit-plan']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Shoot planning is part of Pro' })).toBeVisible();
    await expect(page.getByText(/No store is connected.*nothing is charged/).last()).toBeVisible();
    await expect(page.getByText('Thames at dawn')).toHaveCount(0);
  }
});

test('a cancelled purchase stays locked, and a bought one unlocks and lasts', async ({ page }) => {
  await page.goto('/plans');
  await answerPurchase(page, 'Cancel');
  await expect(page.getByText(/^Purchase cancelled/)).toBeVisible();
  expect(await readRecords(page, 'receipt')).toEqual([]);

  await answerPurchase(page, 'Confirm');
  await expect(button(page, 'New plan')).toBeVisible();
  await page.reload();
  await expect(button(page, 'New plan')).toBeVisible();
});

test('a failed purchase stays locked, and says why', async ({ page }) => {
  await page.goto('/plans');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await answerPurchase(page, 'Confirm');
  await expect(page.getByRole('alert').filter({ hasText: /The purchase failed.*storage is full/ })).toBeVisible();
  await expect(button(page, 'New plan')).toHaveCount(0);
});

test('restore reports nothing to restore, and later restores what was bought', async ({ page }) => {
  await page.goto('/purchases');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('There is no purchase to restore.')).toBeVisible();

  await answerPurchase(page, 'Confirm');
  await button(page, 'Lock on this device').click();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Purchase restored').first()).toBeVisible();
  await expect(page.getByText(/^Pro is active until/)).toBeVisible();
});

test('an expired purchase says so and deletes nothing', async ({ page }) => {
  await unlock(page, { expiresAt: '2020-05-04T12:00:00.000Z' });
  await seedRecords(page, { plan: [storedPlan()] });
  await page.goto('/plans');
  await expect(page.getByText(/^Pro expired on \d May 2020/)).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('The only purchase found has expired.')).toBeVisible();
  await answerPurchase(page, 'Confirm');
  await expect(page.getByText('Thames at dawn')).toBeVisible();
});
