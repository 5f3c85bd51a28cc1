// The records in nested data, wherever they lie: JSON, YAML, XML and source code all become such a tree.
import { RecipeInputError } from '../errors.js';
import { checkCount } from '../limits.js';
import { createLookUp } from '../text/vocabulary/index.js';
import { settingsIn } from './entries.js';
import { recordsInGrid } from './grid/index.js';
import { inheritedSimulation, isSimulationName } from './grid/headers.js';
import { foldPairs, foldTable, isGrid, isGroup, isList, isText } from './groups.js';
import { SCHEMA_KEYS } from './keyWords.js';
import { meaningOfKey, meaningOfPath } from './keys.js';
import { memoise } from './memoise.js';

const DEEPEST = 24;
const TOO_DEEP = 'This data is nested or repeated too deeply to be read.';
const NODES_PER_STEP = 1000;
const FULL_RECIPE = 4;
const MOST_VARIANTS = 4;
const MOST_INHERITED = 60;
// No recipe has more, and one record is read without a pause.
const MOST_CELLS = 5000;
// "$schema", "_comment"
const PRIVATE_KEY = /^[$_]/;

const schemaKindOf = memoise(createLookUp(SCHEMA_KEYS));

/** Parsed data with a Map for each group and a string for each value. YAML's aliases can repeat a part without end. */
export function* toTree(data, mostNodes) {
  let nodes = 0;
  function* convert(node, depth) {
    if (depth > DEEPEST) throw new RecipeInputError(TOO_DEEP);
    const entries = [];
    for (const [key, value] of isList(node) || isGroup(node) ? node.entries() : Object.entries(node)) {
      if (++nodes > mostNodes) throw new RecipeInputError(TOO_DEEP);
      if (nodes % NODES_PER_STEP === 0) yield;
      const isLeaf = value === null || typeof value !== 'object';
      entries.push([key, isLeaf ? String(value ?? '').trim() : yield* convert(value, depth + 1)]);
    }
    return isList(node) ? foldPairs(entries.map(([, item]) => item)) : foldTable(new Map(entries));
  }
  return typeof data === 'string' ? data : yield* convert(data, 0);
}

/** A page that was turned into "label: value" pairs leaves its bare first line as a key with no value. */
const isBareSimulation = (key, value) => value === '' && isSimulationName(key) && meaningOfKey(key).label !== 'mono';

function cellsOf(node, path) {
  if (isBareSimulation(path.at(-1) ?? '', node)) return [{ path: ['film'], value: path.at(-1) }];
  if (isText(node)) return [{ path, value: node }];
  if (isGroup(node)) return [...node].flatMap(([key, value]) => cellsOf(value, [...path, key]));
  if (!node.every(isText)) return node.flatMap((item) => cellsOf(item, path));
  const isLines = !meaningOfKey(path.at(-1) ?? '').isSetting && node.some((item) => item.includes(' '));
  return [{ path, value: node.filter(Boolean).join(isLines ? '\n' : ', ') }];
}

const cellsUnder = (entries) => entries.flatMap(([key, value]) => cellsOf(value, [key]));
const isNameCell = ({ path }) => path.length === 1 && meaningOfKey(path[0]).label === 'name';
const hasName = ({ cells }) => cells.some(isNameCell);
const isSchema = (key) => PRIVATE_KEY.test(key) || schemaKindOf(key) === 'schema';
const isDefaults = (key) => schemaKindOf(key) === 'defaults';
const isIgnored = (key) => meaningOfKey(key).label === 'ignored';
const statesSimulation = ({ fields }) => fields.includes('baseSim');

/** The cells as a list of one record, or of none. One setting is a recipe only with a name, and only when it is the simulation. */
function asRecord(cells) {
  if (cells.length > MOST_CELLS) return [];
  const { fields, sure } = settingsIn(cells);
  if (sure.includes('baseSim') && hasName({ cells })) return [{ cells, fields }];
  // Notes on a format give ranges and lists of choices, which read as doubts.
  return fields.length >= 2 && sure.length >= fields.length / 2 ? [{ cells, fields }] : [];
}

/** A key such as "white_balance" holds part of a recipe. Any other may hold a whole one, or be its name. */
function mayHoldRecords(key, value) {
  if (isText(value) || isDefaults(key) || isSchema(key)) return false;
  const { isSetting, isExact } = meaningOfKey(key);
  return (
    !(isSetting && isExact) ||
    isList(value) ||
    [...value.keys()].some((inner) => meaningOfKey(inner).label === 'baseSim')
  );
}

/** What a group says beside its records is said of each. The variants of one recipe take its name and all else too. */
function handDown(own, children) {
  const shared = cellsUnder(own.filter(([key]) => !isSchema(key))).map((cell) => ({ ...cell, isInherited: true }));
  const isForAll = ({ path }) => isDefaults(path[0]) || ['maker', 'sourceUrl'].includes(meaningOfPath(path).label);
  const forAll = shared.filter(isForAll).slice(0, MOST_INHERITED);
  const areVariants = shared.some(isNameCell) && children.flatMap(({ records }) => records).length <= MOST_VARIANTS;
  return children.flatMap(({ key, records, isGroup: isFiledAlone }) =>
    records.map((record) => {
      const title = record.title ?? (isFiledAlone && records.length === 1 ? key : undefined);
      const isVariant = areVariants && !hasName(record) && !title;
      const filedUnder = isFiledAlone ? [] : inheritedSimulation(key);
      return { ...record, title, cells: [...record.cells, ...(isVariant ? shared : forAll), ...filedUnder] };
    }),
  );
}

/** The keys of a group that hold records, as `[{ key, records, isGroup }]`. */
function* findChildren(group) {
  const children = [];
  for (const [key, value] of group) {
    const records = mayHoldRecords(key, value) ? yield* findRecords(value) : [];
    if (records.length > 0) children.push({ key, records, isGroup: isGroup(value) });
    if (group.size > MOST_INHERITED) yield;
  }
  // Beside a list of recipes, a lone group with no simulation only describes them; and sample photos have settings too.
  const hasList = children.some(({ key, records }) => records.length > 1 && !isIgnored(key));
  const hasOthers =
    children.some(({ key }) => !isIgnored(key)) || [...group.keys()].some((key) => meaningOfKey(key).isSetting);
  return children.filter(({ key, records }) => {
    if (isIgnored(key) && !isGroup(group.get(key))) return !hasOthers;
    return (
      !hasList || records.length > 1 || statesSimulation(records[0]) || (isList(group.get(key)) && hasName(records[0]))
    );
  });
}

/** Whether the records under a group are the parts of one recipe, or its settings said twice, as under "settings" and "raw". */
function areOneRecipe(children) {
  const inner = children.flatMap(({ records }) => records);
  const fields = inner.flatMap((record) => record.fields);
  const areDisjoint = new Set(fields).size === fields.length;
  if (inner.some((record) => hasName(record) && statesSimulation(record))) return areDisjoint && inner.length > 1;
  const isPlainGroup = ({ key, records }) => records.length === 1 && meaningOfKey(key).isExact;
  return areDisjoint || children.every(isPlainGroup);
}

function* recordsInGroup(group) {
  const children = yield* findChildren(group);
  const taken = new Set(children.map(({ key }) => key));
  const entries = [...group].filter(
    ([key, value]) => isText(value) || !isSchema(key) || meaningOfKey(key).label === 'notes',
  );
  const own = entries.filter(([key]) => !taken.has(key));
  if (areOneRecipe(children)) {
    const isFiledUnderName = children.length === 1 && own.length === 0 && !meaningOfKey(children[0].key).isExact;
    const title = children[0]?.records[0].title ?? (isFiledUnderName ? children[0].key : undefined);
    return asRecord(cellsUnder(entries)).map((record) => ({ ...record, title }));
  }
  const [whole] = asRecord(cellsUnder(own.filter(([key]) => !isDefaults(key))));
  if (!(whole?.fields.length >= FULL_RECIPE && statesSimulation(whole))) return handDown(own, children);
  // A whole recipe with variations: they are kept in its notes.
  const variations = cellsUnder(entries.filter(([key]) => taken.has(key)));
  return [
    { ...whole, cells: [...whole.cells, ...variations.map((cell) => ({ ...cell, path: ['notes', ...cell.path] }))] },
  ];
}

function* findRecords(node) {
  if (isGroup(node)) return yield* recordsInGroup(node);
  if (isText(node)) return [];
  if (node.length > 1 && isGrid(node))
    return (recordsInGrid(node)?.records ?? []).map((record) => ({ ...record, fields: ['baseSim'] }));
  const records = [];
  for (const item of node) {
    for (const record of yield* findRecords(item)) records.push(record);
    checkCount(records.length);
    yield;
  }
  return records;
}

/** Returns the tree's records. It yields often, so that a long search can be spread out. */
export function* recordsInTree(tree) {
  return (yield* findRecords(tree)).map(({ fields, ...record }) => record);
}
