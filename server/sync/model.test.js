// Households of three devices and two accounts do random things against the real server, which is restored midway.
// The first device has two tabs, and the third changes hands. MODEL_SEED and MODEL_HOUSEHOLDS try other runs.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { deleteRecipes, holdFiles, restoreRecipes, sweep } from '../../core/records/index.js';
import { openTab, unreachable } from '../../core/sync/testing/syncingDevice.js';
import { freshPicture } from '../testing/client.js';
import { startRestorableServer } from '../testing/restorable.js';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const HOUSEHOLDS = Number(process.env.MODEL_HOUSEHOLDS ?? 6);
const STEPS_IN_A_PHASE = 40;

const server = await startRestorableServer();
after(server.close);

const picture = async () => ({ uri: await freshPicture(8, 8).jpeg().toBuffer(), width: 8, height: 8 });
const choose = (list, pick) => list[pick % list.length];
const byId = (records) => Object.fromEntries(records.map(({ ownerId, ...record }) => [record.id, record]));
const photosOf = (tab, recipe) => recipe.photoIds.map((id) => tab.collections.photo.get(id)).filter(Boolean);

async function readServer(client) {
  const records = [];
  for (let page = { cursor: 0, more: true }; page.more; records.push(...page.records))
    page = await client.ok('POST /sync', { since: page.cursor });
  const ofKind = (kind) => byId(records.flatMap((record) => (record.kind === kind && record.data) || []));
  return { recipes: ofKind('recipe'), photos: ofKind('photo') };
}

/** What "Up to date" says: the same recipes on both sides, and the file of each of their photos. */
async function assertUpToDate(tab, client) {
  const { recipes, photos } = await readServer(client);
  assert.deepEqual(byId(tab.collections.recipe.all()), recipes);
  const photoIds = Object.values(recipes).flatMap((recipe) => recipe.photoIds);
  for (const id of photoIds) assert.ok(tab.collections.photo.get(id) && tab.device.files.has(`photos/${id}.jpg`));
  const urls = photoIds.map((id) => photos[id].remoteUrl);
  assert.deepEqual(await client.ok('POST /sync/photos', { urls }), { missing: [] });
}

async function createHousehold() {
  const accounts = [await server.register(), await server.register()];
  const first = await openTab();
  const tabs = [first, await openTab(first.device), await openTab(), await openTab()];
  for (const tab of tabs) await tab.signIn(accounts[0]);
  return {
    accounts,
    tabs,
    signedIn: new Map(tabs.map((tab) => [tab, accounts[0]])),
    editors: new Map(),
    /** Each note's account. A note may go only when someone who had it before them changed or deleted it. */
    written: new Map(),
    owed: new Set(),
  };
}

function writeNote(household, tab, replaced) {
  const notes = `note ${household.written.size}`;
  household.written.set(notes, household.signedIn.get(tab));
  household.owed.delete(replaced?.notes);
  household.owed.add(notes);
  return notes;
}

async function sync(household, tab, intercept) {
  const client = household.signedIn.get(tab);
  const waiting = await tab.sync(client, { ...(intercept && { intercept }) }).catch((error) => {
    assert.equal(error.kind, 'unreachable', error);
  });
  if (waiting?.length === 0) await assertUpToDate(tab, client);
  return waiting;
}

/** Puts `interfere(send)` in the place of one of a sync's requests. */
function atRequest(count, interfere) {
  let made = 0;
  return (path, options, request) =>
    made++ === count ? interfere(() => request(path, options)) : request(path, options);
}

async function changeHands(household, tab, client) {
  await tab.signOut(household.signedIn.get(tab));
  await tab.signIn(client);
  household.signedIn.set(tab, client);
}

const ACTIONS = {
  create: async ({ household, tab, pick }) =>
    tab.save({ name: 'Recipe', notes: writeNote(household, tab) }, { photos: pick % 2 ? [await picture()] : [] }),
  note: ({ household, tab, recipe }) => recipe && tab.edit(recipe.id, { notes: writeNote(household, tab, recipe) }),
  tune: ({ tab, recipe, pick }) => recipe && tab.edit(recipe.id, { [choose(['clarity', 'shadow'], pick)]: pick % 5 }),
  heart: ({ tab, recipe }) => recipe && tab.edit(recipe.id, {}, { favourite: !recipe.favourite }),
  async changePhotos({ tab, recipe, pick }) {
    if (!recipe) return;
    const shown = photosOf(tab, recipe);
    const photos = pick % 2 && shown.length < 3 ? [...shown, await picture()] : shown.slice(1);
    await tab.save(recipe, { opened: { ...recipe, photoIds: shown.map(({ id }) => id) }, photos });
  },
  delete({ household, tab, recipe }) {
    household.owed.delete(recipe?.notes);
    return recipe && deleteRecipes(tab.database, [recipe.id]);
  },
  undelete({ tab, pick }) {
    const deleted = choose(tab.collections.deletedRecipe.all(), pick);
    return deleted && restoreRecipes(tab.database, [deleted.id]);
  },
  /** Opens the editor, or saves the one that has been open since an earlier step. */
  async useEditor({ household, tab, recipe }) {
    const { opened, photos, release } = household.editors.get(tab) ?? {};
    if (household.editors.delete(tab)) {
      await tab.save({ ...opened, notes: writeNote(household, tab, opened) }, { opened, photos });
      release();
    } else if (recipe) {
      const shown = photosOf(tab, recipe);
      const asShown = { ...recipe, photoIds: shown.map(({ id }) => id) };
      household.editors.set(tab, { opened: asShown, photos: shown, release: await holdFiles(tab.database) });
    }
  },
  sweep: ({ tab }) => sweep(tab.database),
  changeHands({ household, pick }) {
    const tab = household.tabs.at(-1);
    return household.editors.has(tab) || changeHands(household, tab, choose(household.accounts, pick));
  },
  sync: ({ household, tab }) => sync(household, tab),
  loseRequest: ({ household, tab, pick }) =>
    sync(
      household,
      tab,
      atRequest(pick % 5, () => Promise.reject(unreachable())),
    ),
  loseAnswer: ({ household, tab, pick }) =>
    sync(
      household,
      tab,
      atRequest(pick % 5, (send) => send().then(() => Promise.reject(unreachable()))),
    ),
  editWhileSyncing({ household, tab, pick }) {
    const edit = () => ACTIONS.note({ household, tab, recipe: choose(tab.collections.recipe.all(), pick) });
    return sync(
      household,
      tab,
      atRequest(pick % 3, (send) => send().finally(edit)),
    );
  },
};

const anyPhase = fc.array(
  fc.record({
    action: fc.noBias(fc.constantFrom(...Object.keys(ACTIONS), 'sync', 'sync', 'sync', 'note', 'changePhotos')),
    tabIndex: fc.noBias(fc.nat(3)),
    pick: fc.noBias(fc.nat(59)),
  }),
  { minLength: STEPS_IN_A_PHASE, maxLength: STEPS_IN_A_PHASE },
);

async function play(household, steps) {
  for (const { action, tabIndex, pick } of steps) {
    const tab = household.tabs[tabIndex];
    // What a person acts on is what the tab shows, once it has heard of the other tab's changes.
    await tab.database.catchUp();
    await ACTIONS[action]({ household, tab, pick, recipe: choose(tab.collections.recipe.all(), pick >> 1) });
  }
}

async function assertConverges(household, client) {
  const { tabs, owed, written } = household;
  await changeHands(household, tabs.at(-1), client);
  const own = tabs.filter((tab) => household.signedIn.get(tab) === client);
  for (const tab of [...own, ...own]) await sync(household, tab);
  for (const tab of own) {
    await sweep(tab.database);
    assert.deepEqual(await sync(household, tab), []);
  }
  const notes = Object.values((await readServer(client)).recipes).map((recipe) => recipe.notes);
  assert.deepEqual(
    [...owed].filter((note) => written.get(note) === client && !notes.includes(note)),
    [],
    'lost',
  );
  assert.deepEqual(
    notes.filter((note) => written.get(note) !== client),
    [],
    'from the other account',
  );
}

test('all converge, no edit or photo is lost, and "Up to date" is never false', async () => {
  const plans = fc.sample(fc.tuple(anyPhase, anyPhase, anyPhase), { seed: SEED, numRuns: HOUSEHOLDS });
  const households = await Promise.all(plans.map(createHousehold));
  const playPhase = (phase) => Promise.all(households.map((household, index) => play(household, plans[index][phase])));
  await playPhase(0);
  await server.backUp();
  await playPhase(1);
  await server.restore();
  await playPhase(2);
  for (const household of households) {
    for (const { release } of household.editors.values()) release();
    for (const client of household.accounts) await assertConverges(household, client);
  }
});
