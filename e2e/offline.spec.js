import { appendFile, cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { drawCard } from '../core/scan/testing/cards.js';
import { buildServiceWorker } from '../scripts/build-service-worker.js';
import { launchOptions } from './testing/browser.js';
import { button, headline, openTab, pairDemoCamera, sendTo, transferBar } from './testing/camera.js';
import { test as base, expect, storedRecipe } from './testing/index.js';
import { card, seedMine } from './testing/library.js';
import { pickFiles } from './testing/pictures.js';
import { WEB_ROOT, startThrowawayServer } from './testing/server.js';

const test = base.extend({
  // A copy of the built app, in which a test can release a new version.
  async webRoot({}, use) {
    const folder = await mkdtemp(join(tmpdir(), 'camera-film-recipe-web-'));
    await cp(WEB_ROOT, folder, { recursive: true, filter: (path) => !path.endsWith('service-worker.js.gz') });
    await use(folder);
    await rm(folder, { recursive: true });
  },
  async server({ webRoot }, use) {
    const server = await startThrowawayServer({ webRoot });
    let closing;
    const close = () => (closing ??= server.close());
    await use({ ...server, close });
    await close();
  },
});
test.use({ serviceWorkers: 'allow' });

const RECIPE = storedRecipe({ id: 'quay', name: 'Quay Light', baseSim: 'classicNeg' });
const ROWS = Object.entries({ 'Film Simulation': 'Velvia', 'Dynamic Range': 'DR200', Highlight: '+2', Shadow: '-1' });

async function visit(page) {
  await seedMine(page, { recipe: [RECIPE] });
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
}

async function release(page, webRoot) {
  await appendFile(join(webRoot, 'index.html'), '<meta name="release" content="next">');
  await rm(join(webRoot, 'service-worker.js'));
  buildServiceWorker(webRoot);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting))).toBe(true);
}

const nextRelease = (page) => page.locator('meta[name=release]');
const offer = (page) => page.getByText('A new version is ready');

test('after one visit, the library, sending and scanning work with no server', async ({
  page,
  server,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_CONNECTION_REFUSED/);
  await visit(page);
  await server.close();

  await page.reload();
  await expect(card(page, 'Quay Light')).toBeVisible();
  await pairDemoCamera(page);
  await page.goto('/send/quay');
  await sendTo(page, 3);
  await expect(headline(page, 'Sent')).toBeVisible();

  await page.goto('/scan');
  const screenshot = { name: 'card.png', mimeType: 'image/png', buffer: await drawCard({ title: '', rows: ROWS }) };
  await pickFiles(page, button(page, 'Screenshots'), [screenshot]);
  await expect(page.getByText('Velvia').first()).toBeVisible({ timeout: 60_000 });
});

test('the server’s own addresses still reach it', async ({ page }) => {
  await visit(page);
  const response = await page.goto('/openapi.json');
  expect(await response.json()).toHaveProperty('openapi');
});

test('a new version waits for an edit, a transfer and other tabs, and then for a tap', async ({ page, webRoot }) => {
  await visit(page);
  await pairDemoCamera(page);
  await page.goto('/edit/quay');
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Quay Light II');
  await release(page, webRoot);
  await expect(name).toHaveValue('Quay Light II');
  await expect(offer(page)).toBeHidden();
  await button(page, 'Save').click();

  await page.goto('/send/quay');
  await sendTo(page, 3);
  await button(page, 'Back').click();
  await expect(transferBar(page)).toContainText('Sending');
  await expect(offer(page)).toBeHidden();
  await expect(offer(page)).toBeVisible({ timeout: 60_000 });

  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await button(page, 'Restart').click();
  await expect(page.getByText(/Close the app’s other tabs/)).toBeVisible();
  await expect(nextRelease(page)).toHaveCount(0);

  await otherTab.close();
  await button(page, 'Restart').click();
  await expect(nextRelease(page)).toHaveCount(1);
  await openTab(page, 'Library');
  await expect(card(page, 'Quay Light II')).toBeVisible();
  await expect(offer(page)).toBeHidden();
});

test('Chromium finds the app installable', async ({ server }, { outputDir }) => {
  // A test's usual window is a private one, which installs nothing.
  const context = await chromium.launchPersistentContext(outputDir, launchOptions);
  const page = await context.newPage();
  await page.goto(server.url);
  const devTools = await context.newCDPSession(page);
  const { errors } = await devTools.send('Page.getAppManifest');
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  await context.close();
  expect([...errors, ...installabilityErrors]).toEqual([]);
});

test('text shared to the installed app opens its review', async ({ page, webRoot }) => {
  await visit(page);
  const { share_target: target } = JSON.parse(await readFile(join(webRoot, 'manifest.webmanifest'), 'utf8'));
  // The form that a browser makes of the manifest's entry.
  await page.evaluate(
    ([{ action, method, enctype, params }, text]) => {
      const form = Object.assign(document.createElement('form'), { action, method, enctype });
      form.append(Object.assign(document.createElement('textarea'), { name: params.text, value: text }));
      document.body.append(form);
      form.submit();
    },
    [target, ROWS.map((row) => row.join(': ')).join('\n')],
  );
  await expect(button(page, 'Save')).toBeVisible();
  await expect(page.getByText('Velvia').first()).toBeVisible();
});
