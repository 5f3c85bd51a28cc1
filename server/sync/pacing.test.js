import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTab } from '../../core/sync/testing/syncingDevice.js';
import { freshPicture } from '../testing/client.js';
import { startRestorableServer } from '../testing/restorable.js';

const picture = async () => ({ uri: await freshPicture(8, 8).jpeg().toBuffer(), width: 8, height: 8 });

test('a first sync of 400 photos waits out the server’s rate limit, and finishes in one run', async (t) => {
  const server = await startRestorableServer({ rateLimits: true });
  t.after(server.close);
  const user = await server.register();
  const [phone, tablet] = [await openTab(), await openTab()];
  for (let count = 0; count < 80; count++)
    await phone.save({ name: 'Many' }, { photos: await Promise.all(Array.from({ length: 5 }, picture)) });

  // The server's clock stands still, but for the waits.
  let now = Date.now();
  const startedAt = now;
  t.mock.method(Date, 'now', () => now);
  const wait = async (ms) => (now += ms);
  assert.deepEqual([await phone.sync(user, { wait }), await tablet.sync(user, { wait })], [[], []]);
  assert.deepEqual([tablet.device.files.size, now > startedAt], [400, true]);
});
