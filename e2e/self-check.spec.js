import { readFile } from 'node:fs/promises';
import { cameraJpeg } from '../core/recipe/photo/testing/camera-jpeg.js';
import { button, openTab, pairDemoCamera } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { fakeNotifications } from './testing/notifications.js';
import { pickFiles } from './testing/pictures.js';

const AUTOMATIC = ['records', 'files', 'secureStore', 'textRecognition', 'snapshot', 'notification', 'camera'];

test('the self-check passes in a browser, and its report holds nothing private', async ({ page }) => {
  await fakeNotifications(page, 'default');
  await pairDemoCamera(page);
  await openTab(page, 'Account');
  await button(page, /^Self-check/).click();
  await button(page, 'Run checks').click();
  for (const id of AUTOMATIC)
    await expect(page.getByTestId(`check-${id}`)).toContainText('Passed', { timeout: 90_000 });

  const photo = { name: 'Holiday.JPG', mimeType: 'image/jpeg', buffer: await cameraJpeg() };
  await pickFiles(page, button(page, 'Choose a JPEG from Photos'), [photo]);
  await expect(page.getByTestId('check-photoPicker')).toContainText('Passed');

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export report').click()]);
  const report = await readFile(await download.path(), 'utf8');
  expect(report.match(/: passed/g)).toHaveLength(8);
  expect(report).not.toMatch(/Holiday|DEMO-|TESTBODY|undefined/);
  expect(await readRecords(page, 'backup')).toEqual([]);
});
