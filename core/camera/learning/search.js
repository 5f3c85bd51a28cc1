// Every way of explaining the lent record's bytes by the values that were set.
import { changedOffsets, holdsBytes, offsetsOf } from './geometry.js';
import { distinctValues, nameBytesOf } from './evidence.js';
import {
  BLOCKS,
  BLUE_AFTER_RED,
  CODINGS,
  NAME_LENGTHS,
  VARIANT_REACH,
  bytesOf,
  entryOffset,
  isExpectedCoding,
} from './known.js';

/**
 * @typedef {object} Fit A place and a coding that agree with every observation of a setting
 * @property {number} at
 * @property {import('./known.js').Coding} coding
 * @property {boolean} hasMoved Whether the place held something else before. Bytes that merely match prove nothing
 */

/** The places that hold `encode(value)` throughout each observation. */
function findPlaces({ records, observations }, id, encode) {
  const wanted = observations[id].map(({ value, wbMode, before, first, last }) => ({
    before,
    first,
    last,
    bytes: encode(value),
    offset: entryOffset(id, wbMode),
  }));
  if (wanted.length === 0) return [];
  const holds = (at, { offset, bytes }, from, to) =>
    records.slice(from, to).every((record) => holdsBytes(record, at + offset, bytes));
  const latest = wanted.at(-1);
  return offsetsOf(records[latest.last], latest.bytes)
    .map((at) => at - latest.offset)
    .filter((at) => at >= 0 && wanted.every((one) => holds(at, one, one.first, one.last + 1)))
    .map((at) => ({ at, hasMoved: wanted.some((one) => !holds(at, one, one.before, one.first)) }));
}

const findFits = (evidence, id) =>
  CODINGS[id].flatMap((coding) =>
    findPlaces(evidence, id, (value) => bytesOf(coding, value)).map(({ at, hasMoved }) => ({ at, hasMoved, coding })),
  );

/** With no known table, only the menu can tell a film's code from a slip, so each must have been seen there. */
function findOwnFilmFits({ records, observations, rising }) {
  const films = observations.baseSim;
  if (films.length === 0 || !films.every(({ isConfirmed }) => isConfirmed)) return [];
  const fits = [...new Set(films.flatMap(({ before, first }) => changedOffsets(records[before], records[first])))]
    .map((at) => ({ at, codes: Object.fromEntries(films.map(({ value, first }) => [value, records[first][at]])) }))
    .filter(({ codes }) => new Set(Object.values(codes)).size === Object.keys(codes).length)
    .filter(({ at, codes }) =>
      films.every(({ value, first, last }) => records.slice(first, last + 1).every((one) => one[at] === codes[value])),
    )
    .map(({ at, codes }) => ({ at, coding: { codes }, hasMoved: true }));
  const steady = fits.filter(({ at }) => !rising.includes(at));
  return steady.length > 0 ? steady : fits;
}

const isPrintable = (byte) => byte >= 0x20 && byte <= 0x7e;

/** Where the name was written. A letter that arrived just ahead of it belongs to another name, typed by mistake. */
export function findNames(evidence) {
  const [original, latest] = [evidence.records[0], evidence.records.at(-1)];
  const followsNewLetter = (at) => isPrintable(latest[at - 1]) && latest[at - 1] !== original[at - 1];
  return findPlaces(evidence, 'name', nameBytesOf)
    .filter(({ at, hasMoved }) => hasMoved && !followsNewLetter(at))
    .map(({ at }) => at);
}

/** `{ [id]: [offset] }`: where a block puts its settings, if most of them are there and at least two moved there. */
function placeBlock(block, fits, observations) {
  const members = Object.entries(block).map(([id, distance]) => [id, [distance].flat()]);
  const votes = new Map();
  for (const [id, distances] of members) {
    for (const { at, hasMoved } of fits[id] ?? []) {
      for (const anchor of distances.map((distance) => at - distance)) {
        const { matched = 0, moved = 0 } = votes.get(anchor) ?? {};
        votes.set(anchor, { anchor, matched: matched + 1, moved: moved + Number(hasMoved) });
      }
    }
  }
  const observedCount = members.filter(([id]) => observations[id]?.length > 0).length;
  const [best, next] = [...votes.values()]
    .filter(({ matched, moved }) => moved >= 2 && 2 * matched > observedCount)
    .sort((a, b) => b.moved - a.moved || b.matched - a.matched);
  if (!best || (next?.moved === best.moved && next.matched === best.matched)) return {};
  return Object.fromEntries(members.map(([id, distances]) => [id, distances.map((one) => best.anchor + one)]));
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([id, value]) => [id, change(value, id)]));

/** The offsets that a fit's values have used. */
export const offsetsOfFit = (id, { at, coding }, observations) =>
  observations[id].flatMap(({ wbMode }) => [at + entryOffset(id, wbMode), ...(coding.width === 2 ? [at + 1] : [])]);

/** Takes from each setting the bytes that `claimedFit(id)` gives to another. Bytes claimed twice stay open. */
function removeClaimed(explanations, observations, claimedFit) {
  const claims = new Map();
  for (const id of Object.keys(explanations)) {
    const fit = claimedFit(id);
    for (const at of fit ? offsetsOfFit(id, fit, observations) : []) claims.set(at, [...(claims.get(at) ?? []), id]);
  }
  const isOpenTo = (id) => (at) => !claims.has(at) || claims.get(at).includes(id);
  return mapValues(explanations, (fits, id) =>
    fits.filter((fit) => offsetsOfFit(id, fit, observations).every(isOpenTo(id))),
  );
}

/** Red and blue shift lie side by side, so each narrows the other down. */
function pairShifts(explanations) {
  const { wbShiftR: reds = [], wbShiftB: blues = [] } = explanations;
  const wbShiftR = reds.filter((red) => blues.some(({ at }) => at === red.at + BLUE_AFTER_RED));
  const wbShiftB = blues.filter((blue) => reds.some(({ at }) => at + BLUE_AFTER_RED === blue.at));
  return wbShiftR.length > 0 ? { ...explanations, wbShiftR, wbShiftB } : explanations;
}

/** Where a layout that is to be proved has a setting, in the terms of a Fit. */
export function placeInLayout(layout, id) {
  if (id === 'wbShiftR') return layout?.shifts;
  if (id === 'wbShiftB') return layout?.shifts && layout.shifts + BLUE_AFTER_RED;
  return layout?.fields[id]?.at;
}

/** After one round of Acros, the film's byte and the one that remembers the filter look alike. The film comes first. */
function withoutRememberedFilter(fits, candidate) {
  const [filmAt, filterAt] = [placeInLayout(candidate, 'baseSim'), candidate?.variants?.acros];
  return filmAt < filterAt && fits.some(({ at }) => at === filmAt) ? fits.filter(({ at }) => at !== filterAt) : fits;
}

/**
 * By setting: its `fits`; the `expected` offsets, where its block was found; and its `explanations`, which are the fits
 * that moved and that no other setting has a better claim to. A `candidate` layout only chooses among those.
 */
export function searchFields(evidence, { fieldIds, body, stride, candidate, names }) {
  const { observations } = evidence;
  const isExpected = ({ coding }) => isExpectedCoding(coding, { stride, body });
  const fits = Object.fromEntries(fieldIds.map((id) => [id, findFits(evidence, id)]));
  if (!fits.baseSim.some(({ hasMoved }) => hasMoved)) fits.baseSim.push(...findOwnFilmFits(evidence));

  const expectedFits = mapValues(fits, (all) => all.filter(isExpected));
  const expected = Object.assign({}, ...BLOCKS[stride].map((block) => placeBlock(block, expectedFits, observations)));

  const isInName = (at) => names.some((start) => at >= start && at < start + NAME_LENGTHS[stride]);
  let explanations = pairShifts(mapValues(fits, (all) => all.filter(({ at, hasMoved }) => hasMoved && !isInName(at))));
  const claims = [
    (id) => distinctValues(observations[id]).length >= 2 && explanations[id].length === 1 && explanations[id][0],
    (id) => expected[id]?.length === 1 && expectedFits[id].find(({ at }) => at === expected[id][0]),
    (id) => explanations[id].find(({ at }) => at === placeInLayout(candidate, id)),
  ];
  for (const claimedFit of claims) explanations = removeClaimed(explanations, observations, claimedFit);
  explanations.baseSim = withoutRememberedFilter(explanations.baseSim, candidate);
  explanations = mapValues(explanations, (all) => (all.some(isExpected) ? all.filter(isExpected) : all));
  return { fits, expected, explanations };
}

/**
 * The bytes that remember the last filter of a family: they hold the film's code whenever one of `films` is chosen, and
 * move to nothing but that and the family's `codes`, which an owner may pick on the way. `unmoved` ones match as well, but
 * may only happen to. Where a candidate says what to expect, only those near the film are worth another round.
 */
export function findVariants({ records, originals, candidate }, { films, filmAt, codes }) {
  const chosen = films.map(({ first }) => records[first]);
  if (chosen.length === 0) return { moved: [], unmoved: [] };
  const matching = offsetsOf(chosen[0], [chosen[0][filmAt]]).filter(
    (at) => at !== filmAt && chosen.every((record) => record[at] === record[filmAt]),
  );
  const movesOf = (at) => records.filter((record, index) => index > 0 && record[at] !== records[index - 1][at]);
  const followsFilm = (at) => movesOf(at).every((record) => [record[filmAt], ...codes].includes(record[at]));
  const isFamilyInEverySlot = (at) => originals.every((record) => [0, ...codes].includes(record[at]));
  const isWorthAsking = (at) => Math.abs(at - filmAt) <= VARIANT_REACH || (!candidate && isFamilyInEverySlot(at));
  return {
    moved: matching.filter((at) => movesOf(at).length > 0 && followsFilm(at)),
    unmoved: matching.filter((at) => movesOf(at).length === 0 && isWorthAsking(at)),
  };
}
