// The app's records and sync engine against the real server.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { completeRecipe } from '../../core/recipe/index.js';
import { KINDS, deleteRecipes, eraseRecipes, restoreRecipes, saveRecipes, sweep } from '../../core/records/index.js';
import { createDevice, storedPlan } from '../../core/records/testing/device.js';
import { cancelSubmission, sendSubmissions } from '../../core/sync/index.js';
import { openTab, requestOf, unreachable } from '../../core/sync/testing/syncingDevice.js';
import { PASSWORD, freshPicture, freshRecipe } from '../testing/client.js';
import { startRestorableServer } from '../testing/restorable.js';

const server = await startRestorableServer();
after(server.close);

const picture = async () => ({ uri: await freshPicture().jpeg().toBuffer(), width: 60, height: 40 });
const pictures = (count) => Promise.all(Array.from({ length: count }, picture));
const refusal = (status, message, rest) => Object.assign(new Error(message), { kind: 'refused', status, ...rest });
const summary = (waiting) => waiting.map(({ kind, name, reason }) => [kind, name, reason]);

/** The request arrives, and the answer to its changes does not. */
async function loseAnswer(path, options, request) {
  const answer = await request(path, options);
  if (options.body.changes?.length > 0) throw unreachable();
  return answer;
}

let user;
let phone;
let tablet;

async function converge(...devices) {
  const all = devices.length > 0 ? devices : [phone, tablet];
  for (const device of [...all, ...all]) await device.sync(user);
  for (const device of all) assert.deepEqual(await device.sync(user, { isThorough: true }), []);
}

async function serverRecords(client, kind = 'recipe') {
  const { records } = await client.ok('POST /sync', { kinds: [kind] });
  return records.flatMap(({ data }) => data ?? []);
}

beforeEach(async () => {
  user = await server.register();
  [phone, tablet] = [await openTab(), await openTab()];
});

describe('merging', () => {
  test('a heart on one device and an edit on the other make one recipe', async () => {
    const { id } = await phone.save({ name: 'Quay' });
    await converge();
    await phone.edit(id, {}, { favourite: true });
    await tablet.edit(id, { name: 'Dock', shadow: 2 });
    await converge();
    for (const { collections } of [phone, tablet]) {
      assert.deepEqual(
        collections.recipe.all().map(({ name, shadow, favourite }) => [name, shadow, favourite]),
        [['Dock', 2, true]],
      );
      assert.deepEqual(collections.history.get(id).versions.at(0).settings.shadow, 0);
    }
  });

  test('ticks on different lines make one plan', async () => {
    const shots = (...ticks) => ticks.map((done, index) => ({ text: `Shot ${index}`, done }));
    const plan = await phone.collections.plan.save(storedPlan({ id: 'dawn', shots: shots(false, false) }));
    await converge();
    await phone.collections.plan.save({ ...plan, shots: shots(true, false) });
    await tablet.collections.plan.save({ ...plan, shots: shots(false, true) });
    await converge();
    assert.deepEqual(phone.collections.plan.all(), [{ ...plan, shots: shots(true, true) }]);
  });

  test('a true clash keeps both, and an edit beats a deletion, photos included', async () => {
    const quay = await phone.save({ name: 'Quay' });
    const night = await phone.save({ name: 'Night' }, { photos: await pictures(1) });
    await converge();
    await phone.edit(quay.id, { clarity: 1 });
    await tablet.edit(quay.id, { clarity: 2 });
    await deleteRecipes(phone.database, [night.id]);
    await eraseRecipes(phone.database, [night.id]);
    await sweep(phone.database);
    await tablet.edit(night.id, { clarity: 3 });
    await converge();
    assert.deepEqual([phone.names(), phone.hasFiles(night.id)], [['Night', 'Quay', 'Quay (conflict)'], [true]]);
  });

  test('a deletion from another device can be taken back here, and frees the server’s copy until then', async () => {
    const { id } = await phone.save({ name: 'Quay' }, { photos: await pictures(1) });
    await converge();
    await deleteRecipes(phone.database, [id]);
    await converge();
    assert.deepEqual([tablet.names(), await serverRecords(user, 'photo')], [[], []]);
    await restoreRecipes(tablet.database, [id]);
    const third = await openTab();
    await converge(tablet, phone, third);
    assert.deepEqual([third.hasFiles(id), phone.collections.deletedRecipe.all()], [[true], []]);
  });

  test('lost answers make no copies, even when another device has edited on top', async () => {
    const { id } = await phone.save({ name: 'One' });
    for (const name of ['Two', 'Three']) {
      await phone.edit(id, { name });
      await assert.rejects(phone.sync(user, { intercept: loseAnswer }));
    }
    await tablet.sync(user);
    await tablet.edit(id, { name: 'Four' });
    await phone.edit(id, { shadow: 1 });
    await converge(tablet, phone);
    assert.deepEqual([phone.names(), tablet.collections.recipe.get(id).shadow], [['Four'], 1]);
  });

  test('a record that was lost from storage comes back, and is not deleted everywhere', async () => {
    const { id, photoIds } = await phone.save({ name: 'Precious' }, { photos: await pictures(1) });
    await converge();
    for (const key of [`record:recipe:${id}`, `record:photo:${photoIds[0]}`]) phone.device.texts.delete(key);
    phone = await openTab(phone.device);
    await converge();
    assert.deepEqual(
      [phone.names(), tablet.names(), phone.collections.photo.all().length],
      [['Precious'], ['Precious'], 1],
    );
  });

  test('more records than a page holds all arrive', async () => {
    await saveRecipes(
      phone.database,
      Array.from({ length: 450 }, (_, index) => ({ values: { name: `No. ${index}` } })),
    );
    await converge();
    assert.equal(tablet.names().length, 450);
  });
});

describe('releases', () => {
  test('a record from a later release is named, holds up nothing, and opens after an update', async (t) => {
    const data = { ...(await phone.save({ name: 'Quay' })), id: 'later', name: 'Later', recordFormat: 2 };
    await user.ok('POST /sync', { changes: [{ kind: 'recipe', id: 'later', baseRevision: 0, data }] });
    await phone.sync(user);
    assert.deepEqual([summary(await tablet.sync(user)), tablet.names()], [[['recipe', 'Later', 'unopened']], ['Quay']]);
    KINDS.recipe.migrations = [(recipe) => recipe];
    t.after(() => (KINDS.recipe.migrations = []));
    assert.deepEqual([await tablet.sync(user), tablet.names()], [[], ['Later', 'Quay']]);
  });

  test('a device gets only the kinds that it knows, and the others once it knows them', async () => {
    const { id } = await phone.save({ name: 'Quay' });
    await phone.edit(id, { shadow: 1 });
    await phone.edit((await phone.save({ name: 'Last' })).id, {});
    await phone.sync(user);
    const { records } = await user.ok('POST /sync', {});
    assert.deepEqual(
      records.map(({ kind }) => kind),
      ['recipe', 'recipe'],
    );

    const place = { ...phone.collections.syncPlace.get(user.account.id), kinds: ['recipe'] };
    await tablet.collections.syncPlace.save(place);
    await tablet.sync(user);
    assert.equal(tablet.collections.history.get(id).versions.length, 1);
  });

  test('a device that release 0.1.0 synced goes on with no copies, and sends what it had changed', async () => {
    const sorted = (record) => Object.fromEntries(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));
    const recipe = (id, values) =>
      sorted({ id, ownerId: null, tags: [], photoIds: [], ...completeRecipe({ name: id, ...values }) });
    const write = (id, baseRevision, data) =>
      user.ok('POST /sync', { changes: [{ kind: 'recipe', id, baseRevision, data }] });
    const device = createDevice();
    const store = (kind, data) => device.texts.set(`record:${kind}:${data.id}`, JSON.stringify({ format: 1, data }));
    for (const [index, id] of ['same', 'editedThere', 'editedHere', 'deletedHere'].entries()) {
      await write(id, 0, recipe(id));
      const print = createHash('sha256')
        .update(JSON.stringify(recipe(id)))
        .digest('hex')
        .slice(0, 24);
      const deleted = id === 'deletedHere';
      store('mark', { id: `recipe/${id}`, owner: user.account.id, revision: index + 1, print, sent: [], deleted });
      if (!deleted) store('recipe', recipe(id, id === 'editedHere' && { clarity: 1 }));
    }
    await write('editedThere', 2, recipe('editedThere', { clarity: 2 }));
    await converge(await openTab(device), tablet);
    const clarities = Object.fromEntries(tablet.collections.recipe.all().map(({ name, clarity }) => [name, clarity]));
    assert.deepEqual(clarities, { same: 0, editedThere: 2, editedHere: 1 });
  });
});

describe('a restored server', () => {
  for (const first of ['the device that saw more', 'the device that saw less']) {
    test(`gets back all that it lost, when ${first} syncs first`, async () => {
      const quay = await phone.save({ name: 'Quay' });
      const doomed = await phone.save({ name: 'Doomed' });
      await converge();
      await server.backUp();
      await phone.edit(quay.id, { name: 'Quay, improved' });
      await deleteRecipes(phone.database, [doomed.id]);
      const lost = await phone.save({ name: 'Lost' }, { photos: await pictures(1) });
      await phone.sync(user);
      await server.restore();

      // Enough that the server's revisions pass those that the phone has seen.
      for (let count = 0; count < 6; count++) await tablet.save({ name: 'New' });
      await converge(...(first.endsWith('more') ? [phone, tablet] : [tablet, phone]));
      const expected = ['Lost', ...Array(6).fill('New'), 'Quay, improved'];
      assert.deepEqual([phone.names(), tablet.names(), tablet.hasFiles(lost.id)], [expected, expected, [true]]);
    });
  }

  test('ends with the latest of the versions that several devices bring back', async () => {
    await server.backUp();
    const { id } = await phone.save({ name: 'First' });
    await converge();
    await phone.edit(id, { name: 'Second' });
    await phone.sync(user);
    await server.restore();
    await converge(tablet, phone);
    assert.deepEqual([phone.names(), tablet.names()], [['Second'], ['Second']]);
  });
});

describe('accounts', () => {
  test('the first person’s records are out of the second’s reach, and return with the first', async () => {
    const other = await server.register();
    const quay = await phone.save({ name: 'Quay' }, { photos: await pictures(1) });
    await phone.sync(user);
    const unsent = await phone.save({ name: 'Unsent' }, { photos: await pictures(1) });
    await deleteRecipes(phone.database, [(await phone.save({ name: 'Deleted' })).id]);
    await phone.signOut(user);
    await phone.save({ name: 'Made while signed out' });
    const staleTab = await openTab(phone.device);

    await phone.signIn(other);
    await phone.sync(other);
    await assert.rejects(staleTab.sync(user), /Another account/);
    for (const days of [0, 2]) {
      phone.device.passDays(days);
      await sweep(phone.database);
    }
    const { deletedRecipe, photo } = phone.collections;
    assert.deepEqual([phone.names(), deletedRecipe.all(), photo.all()], [['Made while signed out'], [], []]);
    await assert.rejects(staleTab.save({ ...quay, name: 'Renamed' }, { opened: quay }), /another account/);
    await phone.save({ name: 'Same id' }, { id: quay.id });
    await phone.signOut(other);

    await phone.signIn(user);
    assert.deepEqual(
      [phone.hasFiles(quay.id), phone.hasFiles(unsent.id), deletedRecipe.all().length],
      [[true], [true], 1],
    );
    await converge();
    assert.deepEqual(tablet.names(), ['Quay', 'Unsent']);
    assert.deepEqual(
      (await serverRecords(other)).map(({ name }) => name),
      ['Made while signed out'],
    );
  });

  test('after the account is deleted elsewhere, a new one gets this device’s work', async () => {
    const { id } = await tablet.save({ name: 'Quay' }, { photos: await pictures(1) });
    await tablet.sync(user);
    await user.ok('POST /auth/delete-account', { password: PASSWORD });
    await tablet.signOut(user);
    user = await server.register();
    await tablet.signIn(user);
    await converge(tablet, phone);
    assert.deepEqual([phone.names(), phone.hasFiles(id)], [['Quay'], [true]]);
  });
});

describe('refusals', () => {
  test('the largest plan syncs, and a record that the server refuses is named while the rest syncs', async () => {
    const lines = (mark) => Array.from({ length: 100 }, () => ({ text: '夜'.repeat(200), [mark]: false }));
    await phone.collections.plan.save(storedPlan({ id: 'long', shots: lines('done'), gear: lines('packed') }));
    await phone.save({ name: 'Huge' }, { padding: 'x'.repeat(300_000) });
    await phone.save({ name: 'Quay' });
    const waiting = await phone.sync(user);
    assert.deepEqual(summary(waiting), [['recipe', 'Huge', 'failed']]);
    assert.match(waiting[0].message, /too large to sync/);
    await tablet.sync(user);
    assert.deepEqual([tablet.names(), tablet.collections.plan.all().length], [['Quay'], 1]);
  });

  test('a full photo quota names the photos on both devices, and the recipes sync', async () => {
    await phone.save({ name: 'Quay' }, { photos: await pictures(1) });
    const isFull = (path, options, request) =>
      path === '/media' ? Promise.reject(refusal(413, 'Full.')) : request(path, options);
    assert.deepEqual(summary(await phone.sync(user, { intercept: isFull })), [['photo', 'Quay', 'failed']]);
    assert.deepEqual(summary(await tablet.sync(user)), [['photo', 'Quay', 'absent']]);
    await converge();
  });

  test('a file that is no picture holds up no other photo', async () => {
    await phone.save({ name: 'Broken' }, { photos: [{ uri: 'no picture' }] });
    const { id } = await phone.save({ name: 'Quay' }, { photos: await pictures(1) });
    assert.deepEqual(summary(await phone.sync(user)), [['photo', 'Broken', 'failed']]);
    await tablet.sync(user);
    assert.deepEqual(tablet.hasFiles(id), [true]);
  });
});

describe('photo files', () => {
  let id;
  beforeEach(async () => {
    ({ id } = await phone.save({ name: 'Quay' }, { photos: await pictures(1) }));
    await phone.sync(user);
  });

  test('a download that fails is named, and is made later', async () => {
    const failing = (path, options, request) =>
      path.startsWith('/media/')
        ? Promise.reject(refusal(500, 'A problem.', { kind: 'failed' }))
        : request(path, options);
    assert.deepEqual(summary(await tablet.sync(user, { intercept: failing })), [['photo', 'Quay', 'failed']]);
    assert.deepEqual([await tablet.sync(user), tablet.hasFiles(id)], [[], [true]]);
  });

  test('a device that lost its files gets them from the server', async () => {
    phone.device.files.clear();
    assert.deepEqual([await phone.sync(user), phone.hasFiles(id)], [[], [true]]);
  });

  test('a server that lost its files gets them in a thorough run', async () => {
    await server.losePhotoFiles();
    assert.deepEqual(await phone.sync(user, { isThorough: true }), []);
    assert.deepEqual([await tablet.sync(user), tablet.hasFiles(id)], [[], [true]]);
  });

  test('a device that misses a file on the server asks the one that has it', async () => {
    await server.losePhotoFiles();
    assert.deepEqual(summary(await tablet.sync(user)), [['photo', 'Quay', 'absent']]);
    await phone.sync(user);
    assert.deepEqual([await tablet.sync(user), tablet.hasFiles(id)], [[], [true]]);
  });
});

describe('a cancelled submission', () => {
  for (const [when, path, isAnswerLost] of [
    ['while its photo goes up', '/media', false],
    ['while it is handed in', '/recipes', false],
    ['while it is handed in and the answer is lost', '/recipes', true],
  ]) {
    test(`is not left with the curators: ${when}`, async () => {
      const { photoIds } = await phone.save({ name: 'Quay' }, { photos: await pictures(1) });
      const accountId = user.account.id;
      await phone.collections.submission.save({
        id: 's',
        accountId,
        recipe: freshRecipe(),
        photoIds,
        anonymous: false,
      });
      const paths = [];
      await sendSubmissions(phone.database, accountId, async (address, options) => {
        paths.push(address);
        if (address === path) await cancelSubmission(phone.database, 's');
        const answer = await requestOf(user)(address, options);
        if (address === path && isAnswerLost) throw unreachable();
        return answer;
      });
      assert.deepEqual(
        [(await user.ok('GET /creators/me/recipes')).items, phone.collections.submission.all()],
        [[], []],
      );
      assert.equal(paths.includes('/recipes'), path === '/recipes');
    });
  }
});
