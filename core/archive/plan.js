// What an import adds. It replaces nothing: a duplicate only gains what it lacks, and another version is added beside.
import { KINDS, createTwinFinder, kindsThatAre } from '../records/index.js';
import { addRecipe, completeTwin } from './planRecipes.js';

/**
 * @typedef {object} ImportSummary
 * @property {Object<string, number>} counts What is new, by kind; also `version`, and the `tag`, `note` and `link` that
 *   recipes in Mine gain.
 * @property {string[]} addedNames The new recipes.
 * @property {string[]} completedNames The recipes in Mine that gain something.
 * @property {number} duplicates
 * @property {import('./write.js').LeftOut[]} leftOut
 */

const OTHER_KINDS = kindsThatAre('exported').filter((kind) => kind !== 'recipe' && !KINDS[kind].attached);

/** The changes so far, over what the device holds. */
function createPlan(database, incoming) {
  const changes = new Map();
  const paths = new Set();
  const summary = { counts: {}, addedNames: [], completedNames: [], duplicates: 0, leftOut: [...incoming.refused] };
  const plan = {
    ...incoming,
    database,
    changes,
    paths,
    summary,
    gains: 0,
    /** What each `kind/id` of the archive is called on this device. */
    localIds: new Map(),
    get: (kind, id) => changes.get(`${kind}/${id}`)?.[1] ?? database.collections[kind].get(id),
    put: (kind, record) => changes.set(`${kind}/${record.id}`, [kind, record]),
    isFree: (kind, id) => !plan.get(kind, id) && database.collections[kind].isReadable(id),
    leaveOut: (kind, name, reason) => void summary.leftOut.push({ kind, ...(name && { name }), reason }),
    count(what, number = 1) {
      plan.gains += number;
      if (number > 0) summary.counts[what] = (summary.counts[what] ?? 0) + number;
    },
    hasFile: (path) => incoming.deviceFiles.has(path) || paths.has(path),
    /** Whether the file is on the device, or now will be. */
    wantFile(path) {
      if (!plan.hasFile(path) && incoming.canCopy(path)) paths.add(path);
      return plan.hasFile(path);
    },
  };
  return plan;
}

/** The record, pointing at the ids that the others have on this device. */
function relink(plan, kind, record) {
  const links = Object.entries(KINDS[kind].references).map(([field, target]) => {
    const localId = (id) => plan.localIds.get(`${target}/${id}`) ?? id;
    return [field, Array.isArray(record[field]) ? record[field].map(localId) : localId(record[field])];
  });
  const linked = { ...record, ...Object.fromEntries(links) };
  // Two recipes of the archive can be one here, and a plan lists each once.
  return linked.recipeIds ? { ...linked, recipeIds: [...new Set(linked.recipeIds)] } : linked;
}

/** A record with a file is named after its id, so it can only be added under that id, or have its file put back. */
function addWithFiles(plan, kind, record, twin) {
  const paths = KINDS[kind].files.pathsOf(record);
  if (twin && paths.every(plan.hasFile)) return void plan.summary.duplicates++;
  const canStore = twin || plan.isFree(kind, record.id);
  if (!canStore || !paths.every(plan.wantFile)) return plan.leaveOut(kind, undefined, 'unreadable');
  if (!twin) plan.put(kind, record);
  plan.count(kind);
}

function addOther(plan, kind, record, twin) {
  if (twin) {
    plan.summary.duplicates++;
    return twin.id;
  }
  const id = plan.isFree(kind, record.id) ? record.id : plan.database.newId();
  plan.put(kind, { ...record, id });
  plan.count(kind);
  return id;
}

/**
 * `changes` are `[kind, record]` to store, and `paths` the files to copy first.
 * @param {object} database
 * @param {object} incoming
 * @param {Object<string, Map<string, object>>} incoming.records The archive's sound records by kind and id.
 * @param {import('./write.js').LeftOut[]} incoming.refused
 * @param {boolean} incoming.isShared
 * @param {Set<string>} incoming.repeatedPhotos
 * @param {Set<string>} incoming.deviceFiles
 * @param {(path: string) => boolean} incoming.canCopy
 * @returns {{ changes: [string, object][], paths: string[], summary: ImportSummary }}
 */
export function planImport(database, incoming) {
  const plan = createPlan(database, incoming);
  const findRecipeTwin = createTwinFinder(database.collections.recipe);
  for (const given of incoming.records.recipe.values()) {
    const twin = findRecipeTwin(given);
    const id = twin ? completeTwin(plan, plan.get('recipe', twin.id), given) : addRecipe(plan, given);
    plan.localIds.set(`recipe/${given.id}`, id);
  }
  for (const kind of OTHER_KINDS) {
    const findTwin = createTwinFinder(database.collections[kind]);
    const add = KINDS[kind].files ? addWithFiles : addOther;
    for (const given of incoming.records[kind].values()) {
      const record = relink(plan, kind, given);
      plan.localIds.set(`${kind}/${given.id}`, add(plan, kind, record, findTwin(record)));
    }
  }
  return { changes: [...plan.changes.values()], paths: [...plan.paths], summary: plan.summary };
}
