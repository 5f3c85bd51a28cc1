// Lists that are really groups, and groups that are really tables.
import { keyOf } from '../text/vocabulary/index.js';
import { isHeader } from './grid/headers.js';
import { meaningOfKey } from './keys.js';
import { memoise } from './memoise.js';

const PAIR_KEYS = 'label name key setting title field param parameter property type id k'.split(' ');
const PAIR_VALUES = ['value', 'val', 'values', 'displayvalue', 'display', 'text', 'content', 'items', 'v', ''];

const nameOf = memoise(keyOf);
export const isList = Array.isArray;
export const isText = (node) => typeof node === 'string';
export const isGroup = (node) => node instanceof Map;
const isRow = (node) => isList(node) && node.every(isText);
export const isGrid = (node) => isList(node) && node.length > 0 && node.every(isRow);

/** `{ label: 'Highlight', value: 1 }`, `['Highlight', 1]` or `{ Highlight: 1 }`, as a key and its value. */
function asPair(item) {
  if (isList(item)) return item.length === 2 && isText(item[0]) ? item : undefined;
  if (!isGroup(item) || item.size > 6) return undefined;
  const entries = [...item];
  if (item.size === 1) return entries[0];
  const byName = new Map(entries.map(([key, value]) => [nameOf(key), value]));
  const find = (names) => byName.get(names.find((name) => byName.has(name)));
  const [key, value] = [find(PAIR_KEYS), find(PAIR_VALUES)];
  return isText(key) && value !== undefined && !entries.some(([other]) => meaningOfKey(other).isSetting)
    ? [key, value]
    : undefined;
}

/** A list of settings, each a pair, is the same as a group. */
export function foldPairs(items) {
  if (items.length === 0 || !asPair(items[0])) return items;
  const pairs = items.map(asPair);
  if (pairs.includes(undefined) || !pairs.some(([key]) => meaningOfKey(key).isSetting)) return items;
  const group = new Map(pairs);
  return group.size === pairs.length ? group : items;
}

/** `{ columns: ['name', …], data: [['Harbour', …]] }` */
function rowsUnderHeader(values) {
  const header = values.find((value) => isRow(value) && isHeader(value));
  const rows = header && values.find(isGrid);
  return rows && [header, ...rows];
}

/** `{ name: ['Harbour', 'Dunes'], film: ['Astia', 'Velvia'] }`, or the same with numbered keys in place of lists. */
function rowsOfColumns(group) {
  const keys = [...group.keys()];
  const isColumn = (node) => isList(node) || (isGroup(node) && node.has('0'));
  if (![...group.values()].every(isColumn) || !isHeader(keys)) return undefined;
  const columns = [...group.values()].map((column) => [...column.values()]);
  const isEven = columns.every((column) => isRow(column) && column.length === columns[0].length);
  const hasNames = keys.some((key) => meaningOfKey(key).label === 'name');
  return isEven && hasNames ? [keys, ...columns[0].map((_, row) => columns.map((column) => column[row]))] : undefined;
}

/** A group that holds a table, as data frames are saved, is that table's rows. */
export const foldTable = (group) => rowsUnderHeader([...group.values()]) ?? rowsOfColumns(group) ?? group;
