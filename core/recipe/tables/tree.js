// The records in nested data, wherever they lie: JSON, YAML, XML and source code all become such a tree.
import { RecipeInputError } from '../errors.js';
import { createLookUp, keyOf } from '../text/vocabulary/index.js';
import { recordsInGrid } from './grid.js';
import { SCHEMA_KEYS } from './keyWords.js';
import { meaningOfKey, spaceWords } from './keys.js';
import { settingsIn } from './record.js';

const DEEPEST = 24;
const FULL_RECIPE = 4;
const PAIR_KEYS = [
  'label',
  'name',
  'key',
  'setting',
  'title',
  'field',
  'param',
  'parameter',
  'property',
  'type',
  'id',
  'k',
];
const PAIR_VALUES = ['value', 'val', 'values', 'displayvalue', 'display', 'text', 'content', 'v', ''];
// "$schema", "_comment"
const PRIVATE_KEY = /^[$_]/;

const schemaKindOf = createLookUp(SCHEMA_KEYS);
const isList = Array.isArray;
const isText = (node) => typeof node === 'string';
const isGroup = (node) => node instanceof Map;

/** `{ label: 'Highlight', value: 1 }`, `['Highlight', 1]` or `{ Highlight: 1 }`, as a key and its value. */
function asPair(item) {
  if (isList(item)) return item.length === 2 && isText(item[0]) ? item : undefined;
  if (!isGroup(item) || item.size > 6) return undefined;
  const entries = [...item];
  if (item.size === 1) return entries[0];
  const find = (names) => names.map((name) => entries.find(([key]) => keyOf(key) === name)).find(Boolean)?.[1];
  const [key, value] = [find(PAIR_KEYS), find(PAIR_VALUES)];
  return isText(key) && value !== undefined && !entries.some(([other]) => meaningOfKey(other).isSetting)
    ? [key, value]
    : undefined;
}

/** A list of settings, each a pair, is the same as a group. */
function foldPairs(items) {
  if (items.length === 0 || !asPair(items[0])) return items;
  const pairs = items.map(asPair);
  if (pairs.includes(undefined) || !pairs.some(([key]) => meaningOfKey(key).isSetting)) return items;
  const group = new Map(pairs);
  return group.size === pairs.length ? group : items;
}

/** Parsed data with a Map for each group and a string for each value. YAML's aliases can repeat a part without end. */
export function toTree(data, mostNodes) {
  let nodes = 0;
  function convert(node, depth) {
    if (++nodes > mostNodes || depth > DEEPEST)
      throw new RecipeInputError('This data is nested or repeated too deeply to be read.');
    if (isList(node)) return foldPairs(node.map((item) => convert(item, depth + 1)));
    if (node === null || typeof node !== 'object') return String(node ?? '').trim();
    return new Map(
      (isGroup(node) ? [...node] : Object.entries(node)).map(([key, value]) => [key, convert(value, depth + 1)]),
    );
  }
  return convert(data, 0);
}

function cellsOf(node, path) {
  if (isText(node)) return [{ path, value: node }];
  if (isGroup(node)) return [...node].flatMap(([key, value]) => cellsOf(value, [...path, key]));
  if (!node.every(isText)) return node.flatMap((item) => cellsOf(item, path));
  const isLines = !meaningOfKey(path.at(-1) ?? '').isSetting && node.some((item) => item.includes(' '));
  return [{ path, value: node.filter(Boolean).join(isLines ? '\n' : ', ') }];
}

const cellsUnder = (entries) => entries.flatMap(([key, value]) => cellsOf(value, [key]));
const isNameCell = ({ path }) => path.length === 1 && meaningOfKey(path[0]).label === 'name';
const hasName = ({ cells }) => cells.some(isNameCell);
const isSchema = (key) => PRIVATE_KEY.test(key) || schemaKindOf(spaceWords(key)) === 'schema';
const isDefaults = (key) => schemaKindOf(spaceWords(key)) === 'defaults';

/** One setting is a recipe only with a name, and only when it is the simulation. */
function asRecord(cells) {
  const { fields, sure } = settingsIn(cells);
  // Notes on a format give ranges and lists of choices, which read as doubts.
  if (sure.length < fields.length / 2) return [];
  const isRecipe = fields.length >= 2 || (fields[0] === 'baseSim' && hasName({ cells }));
  return isRecipe ? [{ cells, fields }] : [];
}

/** A key such as "white_balance" holds part of a recipe, and "images" none. Any other may be a recipe's name. */
function mayHoldRecords(key, value) {
  if (isText(value) || isDefaults(key) || isSchema(key)) return false;
  const { isSetting, isExact, label } = meaningOfKey(key);
  const isPart = isExact && (isSetting || label === 'ignored');
  return !isPart || isList(value) || [...value.keys()].some((inner) => meaningOfKey(inner).label === 'baseSim');
}

/** What a group says beside its records is said of each of them. */
function handDown(own, children) {
  const shared = cellsUnder(own.filter(([key]) => !isSchema(key) || key.toLowerCase() === 'notes'));
  const isForAll = ({ path }) => isDefaults(path[0]) || ['maker', 'sourceUrl'].includes(meaningOfKey(path[0]).label);
  const inherit = (cells) => cells.map((cell) => ({ ...cell, isInherited: true }));
  const [forNamed, forUnnamed] = [inherit(shared.filter(isForAll)), inherit(shared)];
  return children.flatMap(({ key, records }) => {
    const { label, isExact } = meaningOfKey(key);
    const title = records.length === 1 && (label || !isExact) && label !== 'name' ? key : undefined;
    return records.map((record) => ({
      ...record,
      title: record.title ?? title,
      isListed: true,
      cells: [
        ...record.cells,
        ...(hasName(record) || !shared.some(isNameCell) || records.length > FULL_RECIPE ? forNamed : forUnnamed),
      ],
    }));
  });
}

function* recordsInGroup(group) {
  const entries = [...group];
  let children = [];
  for (const [key, value] of entries) {
    const records = mayHoldRecords(key, value) ? yield* findRecords(value) : [];
    if (records.length > 0) children.push({ key, records });
  }
  // Beside a list of recipes, a lone group with no simulation of its own only describes them.
  if (children.some(({ records }) => records.length > 1)) {
    children = children.filter(({ records: [first, second] }) => second || first.fields.includes('baseSim'));
  }
  const taken = new Set(children.map(({ key }) => key));
  const own = entries.filter(([key]) => !taken.has(key));
  const inner = children.flatMap(({ records }) => records);
  const fields = inner.flatMap((record) => record.fields);
  const areParts =
    new Set(fields).size === fields.length &&
    !inner.some((record) => hasName(record) && record.fields.includes('baseSim'));
  if (areParts) {
    const [record] = asRecord(
      cellsUnder(entries.filter(([key, value]) => isText(value) || !isSchema(key) || meaningOfKey(key).label)),
    );
    const isFiledUnderName = children.length === 1 && own.length === 0 && !meaningOfKey(children[0].key).isExact;
    return record ? [{ ...record, title: inner[0]?.title ?? (isFiledUnderName ? children[0].key : undefined) }] : [];
  }
  const [whole] = asRecord(cellsUnder(own.filter(([key]) => !isSchema(key) && !isDefaults(key))));
  if (!(whole?.fields.length >= FULL_RECIPE && whole.fields.includes('baseSim'))) return handDown(own, children);
  // A whole recipe with variations: they are kept in its notes.
  const variations = cellsUnder(entries.filter(([key]) => taken.has(key))).map((cell) => ({
    ...cell,
    path: ['notes', ...cell.path],
  }));
  return [{ ...whole, cells: [...whole.cells, ...variations] }];
}

function* findRecords(node) {
  if (isGroup(node)) return yield* recordsInGroup(node);
  if (isText(node)) return [];
  const isGrid = node.length > 1 && node.every((row) => isList(row) && row.every(isText));
  if (isGrid) return (recordsInGrid(node)?.records ?? []).map((record) => ({ ...record, fields: ['baseSim'] }));
  const records = [];
  for (const item of node) {
    for (const record of yield* findRecords(item)) records.push(record);
    yield;
  }
  return records;
}

/** Returns the tree's records. It yields often, so that a long search can be spread out. */
export function* recordsInTree(tree) {
  return (yield* findRecords(tree)).map(({ fields, isListed, ...record }) => record);
}
