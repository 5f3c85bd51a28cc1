// Which cells of a table are headers.
import { getLexicon, keyOf } from '../../text/vocabulary/index.js';
import { meaningOfKey } from '../keys.js';
import { memoise } from '../memoise.js';

export const SEARCHED_ROWS = 200;
const LONGEST_HEADER = 60;
// The "+1" of "Highlight +1" and the "400" of "DR400", but not the range of "Highlight (-2 to +4)"
const HOLDS_NUMBER = /^[^([]*\d/;
// "Monochrome (+Y" and "Grain: Weak", which a comma has cut out of a typed line
const PIECE_OF_LINE = /\([^)]*$|^[^(]*\)|: \S/;
// "-1", "https://example.com"
const STARTS_VALUE = /^(?:[+-]?\d|https?:)/;

export const isSimulationName = memoise(
  (cell) => cell.length <= LONGEST_HEADER && Boolean(getLexicon().terms.get(keyOf(cell))?.means.sim),
);

/** The cells that a heading gives to the recipes under it: its words, if they are a simulation's name. */
export const inheritedSimulation = (heading) =>
  isSimulationName(heading) ? [{ path: ['film'], value: heading, isInherited: true }] : [];

export const isFilled = (cell) => Boolean(cell);
export const countFilled = (row) => row.filter(isFilled).length;

export const headerMeaning = memoise((cell) => {
  if (!cell || cell.length > LONGEST_HEADER || HOLDS_NUMBER.test(cell) || PIECE_OF_LINE.test(cell)) return undefined;
  if (isSimulationName(cell)) return undefined;
  const meaning = meaningOfKey(cell);
  return meaning.label && meaning.isExact && meaning.label !== 'shared' ? meaning : undefined;
});

export const isSettingHeader = (cell) => Boolean(headerMeaning(cell)?.isSetting);
export const labelsIn = (cells) => new Set(cells.filter(isSettingHeader).map((cell) => meaningOfKey(cell).label));

export function isHeader(row) {
  const known = row.filter(headerMeaning).length;
  if (known < 2) return false;
  const values = row.filter((cell) => STARTS_VALUE.test(cell) || isSimulationName(cell)).length;
  return labelsIn(row).size >= 4 ? values < known / 2 : values === 0 && known >= countFilled(row) / 2;
}

/** A merged cell, such as "White balance" over "Mode, R, B", is saved as one cell and some empty ones. */
function joinHeaders(upper, lower) {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    group = upper[column] || group;
    if (!lower[column]) return [upper[column] ?? ''];
    return meaningOfKey(group).isSetting || meaningOfKey(group).label?.endsWith('Advice')
      ? [group, lower[column]]
      : [lower[column]];
  });
}

const isSubheader = (row, upper) =>
  row !== undefined &&
  row.some((cell, column) => !upper[column] && isSettingHeader(cell)) &&
  row.every((cell) => !cell || (!HOLDS_NUMBER.test(cell) && meaningOfKey(cell).isExact));

/** The keys of each column, and how many rows they take. */
export function pathsOf(header, under) {
  const paths = isSubheader(under, header) ? joinHeaders(header, under) : header.map((cell) => [cell]);
  return { paths, height: isSubheader(under, header) ? 2 : 1 };
}
