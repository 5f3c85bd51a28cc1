// The app's sync engine against the real server.
import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { KINDS, createPrinter, noteDeletion, synchronise } from '../../core/sync/index.js';
import { SEEDED } from '../../core/testing/arbitraries.js';
import { memoryCollection } from '../../core/testing/memory-collection.js';
import { startTestServer } from '../testing/servers.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

class Offline extends Error {}

function createDevice() {
  const shelves = Object.fromEntries(KINDS.map((kind) => [kind, memoryCollection()]));
  const ledger = memoryCollection();
  const cursors = new Map();
  const print = createPrinter((text) => createHash('sha256').update(text).digest('hex'));
  return {
    shelves,
    notes: () =>
      shelves.recipe
        .all()
        .map(({ note }) => note)
        .sort(),
    edit: (id, note, photoIds = []) => shelves.recipe.byId.set(id, { id, ownerId: null, name: 'Look', note, photoIds }),
    async remove(kind, id) {
      if (shelves[kind].byId.delete(id)) await noteDeletion(ledger, kind, id);
    },
    /** `link` is up, down, or deaf: the request arrives and its answer does not. */
    sync: (client, { link = 'up', meanwhile } = {}) =>
      synchronise({
        accountId: client.account.id,
        shelves,
        ledger,
        print,
        newId: randomUUID,
        cursor: { get: () => cursors.get(client) ?? 0, save: (value) => cursors.set(client, value) },
        uploadPhoto: async ({ id }) => {
          const { url } = await client.upload();
          return shelves.photo.update(id, (photo) => ({ ...photo, remoteUrl: url }));
        },
        async post(body) {
          if (link === 'down') throw new Offline();
          const answer = await client.ok('POST /sync', body);
          meanwhile?.();
          meanwhile = null;
          if (link === 'deaf') throw new Offline();
          return answer;
        },
      }).catch((error) => assert.ok(error instanceof Offline, error)),
  };
}

async function pairOfDevices() {
  const devices = [createDevice(), createDevice()];
  const client = await server.stranger.register();
  async function converge() {
    for (const device of [...devices, ...devices, ...devices]) await device.sync(client);
  }
  return { devices, client, converge };
}

const anyStep = fc.record({
  device: fc.nat(1),
  action: fc.constantFrom('create', 'edit', 'edit', 'remove', 'up', 'up', 'down', 'deaf', 'editWhileSyncing'),
  pick: fc.nat(5),
});

test('two devices that edit, delete and go offline in any order converge with no edit lost', async () => {
  async function play(steps) {
    const { devices, client, converge } = await pairOfDevices();
    // An edit may go only when someone who had it before them changed or deleted it.
    const owed = new Set();
    for (const [index, { device: which, action, pick }] of steps.entries()) {
      const device = devices[which];
      const choose = () => device.shelves.recipe.all().at(pick % device.shelves.recipe.all().length);
      const write = (old) => {
        owed.delete(old?.note);
        owed.add(`edit ${index}`);
        device.edit(old?.id ?? `recipe-${index}`, `edit ${index}`);
      };
      if (action === 'create' || action === 'edit') write(action === 'edit' ? choose() : undefined);
      else if (action === 'editWhileSyncing') await device.sync(client, { meanwhile: () => write(choose()) });
      else if (action !== 'remove') await device.sync(client, { link: action });
      else if (choose()) {
        owed.delete(choose().note);
        await device.remove('recipe', choose().id);
      }
    }
    await converge();
    const [first, second] = devices.map(({ shelves }) =>
      Object.fromEntries(shelves.recipe.all().map(({ id, note }) => [id, note])),
    );
    assert.deepEqual(first, second);
    assert.deepEqual(
      [...owed].filter((note) => !devices[0].notes().includes(note)),
      [],
    );
  }
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 15, maxLength: 40 }), play), {
    ...SEEDED,
    numRuns: 30,
  });
});

test('edits on both devices are both kept, and an edit beats a deletion, photos included', async () => {
  const {
    devices: [phone, tablet],
    converge,
  } = await pairOfDevices();
  phone.edit('a', 'first');
  phone.edit('b', 'second', ['p']);
  phone.shelves.photo.byId.set('p', { id: 'p', recipeId: 'b', localUri: 'photos/p.jpg', remoteUrl: null });
  await converge();
  assert.equal(tablet.shelves.photo.get('p').localUri, null);

  phone.edit('a', 'from the phone');
  tablet.edit('a', 'from the tablet');
  await phone.remove('recipe', 'b');
  await phone.remove('photo', 'p');
  tablet.edit('b', 'rescued', ['p']);
  await converge();
  assert.deepEqual(phone.notes(), ['from the phone', 'from the tablet', 'rescued']);
  assert.equal(phone.shelves.recipe.all().filter(({ name }) => name === 'Look (conflict)').length, 1);
  assert.match(phone.shelves.photo.get('p').remoteUrl, /^\/media\//);
});

test('retrying after lost answers duplicates nothing, and a deletion then still arrives', async () => {
  const {
    devices: [phone, tablet],
    client,
    converge,
  } = await pairOfDevices();
  for (const note of ['one', 'two', 'three']) {
    phone.edit('a', note);
    phone.edit('b', note);
    await phone.sync(client, { link: 'deaf' });
  }
  await phone.remove('recipe', 'b');
  await converge();
  assert.deepEqual([phone.notes(), tablet.notes()], [['three'], ['three']]);
});

test('a record that was lost from storage is fetched again, not deleted everywhere', async () => {
  const {
    devices: [phone, tablet],
    converge,
  } = await pairOfDevices();
  phone.edit('a', 'precious');
  await converge();
  phone.shelves.recipe.byId.clear();
  await converge();
  assert.deepEqual([phone.notes(), tablet.notes()], [['precious'], ['precious']]);
});

test('a second account on the device gets none of the first one’s work, sent or not', async () => {
  const {
    devices: [phone],
    client,
  } = await pairOfDevices();
  const other = await server.stranger.register();
  phone.edit('a', 'private');
  await phone.sync(client, { link: 'down' });
  phone.edit('b', 'new');
  await phone.sync(other);
  await phone.sync(client);
  const idsOf = async ({ ok }) => (await ok('POST /sync', {})).records.map(({ id }) => id);
  assert.deepEqual([await idsOf(client), await idsOf(other), phone.notes()], [['a'], ['b'], ['new', 'private']]);
});

test('a record that this release cannot open is left on the server, and arrives after an update', async () => {
  const {
    devices: [phone, tablet],
    client,
  } = await pairOfDevices();
  phone.shelves.recipe.byId.set('a', { id: 'a', note: 'later', photoIds: [], fromLaterRelease: true });
  await phone.sync(client);
  assert.equal(await tablet.sync(client), false);
  tablet.shelves.recipe.isWhole = () => true;
  assert.equal(await tablet.sync(client), true);
  assert.deepEqual(tablet.notes(), ['later']);
});

test('more records than a page holds all arrive', async () => {
  const {
    devices: [phone, tablet],
    converge,
  } = await pairOfDevices();
  for (let index = 0; index < 450; index++) phone.edit(`recipe-${index}`, `note ${index}`);
  await converge();
  assert.deepEqual(tablet.notes(), phone.notes());
  assert.equal(tablet.notes().length, 450);
});
