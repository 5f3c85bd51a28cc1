// What the steps so far have settled, setting by setting, and which values look like slips.
import { SETTINGS } from '../../recipe/model.js';
import { missingFields } from '../profiles/bodies.js';
import { distinctValues, gatherEvidence, geometryOf } from './evidence.js';
import { changedOffsets, offsetsOf } from './geometry.js';
import {
  BLUE_AFTER_RED,
  CODINGS,
  FIELD_ORDERS,
  NAME_LENGTHS,
  SHIFT_TABLE_SIZE,
  isExpectedCoding,
  tableOf,
} from './known.js';
import { FAMILY_FILMS, SHIFT_FIELDS, governorOf } from './rounds.js';
import { findNames, findVariants, offsetsOfFit, placeInLayout, searchFields } from './search.js';

const MOST_REQUESTS_FOR_A_SETTING = 8;

/**
 * @typedef {object} Verdict
 * @property {'located' | 'assumed' | 'open' | 'abandoned'} status `assumed`: it has not moved, but its block was found
 *   and has the right value there. `abandoned`: it has no explanation or several, and stays unwritten
 * @property {import('./search.js').Fit} [fit]
 */

export function learnableFields(body) {
  const missing = missingFields(body);
  return SETTINGS.map(({ id }) => id).filter((id) => !missing[id]);
}

export const range = (start, length) => Array.from({ length }, (_, index) => start + index);

/** The settings with one explanation, whose bytes explain nothing else. */
function soleExplanations({ explanations, observations }) {
  const offsets = Object.entries(explanations).map(([id, fits]) => ({
    id,
    used: fits.flatMap((fit) => offsetsOfFit(id, fit, observations)),
  }));
  const isShared = ({ id, used }) =>
    offsets.some((other) => other.id !== id && other.used.some((at) => used.includes(at)));
  const contested = offsets.filter(isShared).map(({ id }) => id);
  const sole = Object.entries(explanations).filter(([id, fits]) => fits.length === 1 && !contested.includes(id));
  return { contested, sole: Object.fromEntries(sole.map(([id, [fit]]) => [id, fit])) };
}

/** Out of order or oddly coded: far more often two swapped values, or a lost sign, than a new kind of record. */
function findSurprises(sole, context) {
  const misordered = FIELD_ORDERS.flatMap((order) => {
    const ids = order.filter((id) => sole[id]);
    return ids.filter((id, index) => ids.some((other, place) => (place - index) * (sole[other].at - sole[id].at) < 0));
  });
  const oddlyCoded = Object.keys(sole).filter((id) => !isExpectedCoding(sole[id].coding, context));
  const tonesDiffer = sole.highlight && sole.shadow && sole.highlight.coding !== sole.shadow.coding;
  const shiftsPart = sole.wbShiftR && sole.wbShiftB && sole.wbShiftB.at !== sole.wbShiftR.at + BLUE_AFTER_RED;
  return [
    ...misordered,
    ...oddlyCoded,
    ...(tonesDiffer ? ['highlight', 'shadow'] : []),
    ...(shiftsPart ? SHIFT_FIELDS : []),
  ];
}

/** Whether another byte follows this one from slot to slot, as a second copy of the setting would. */
function hasTwin(at, originals) {
  if (originals.every((record) => record[at] === originals[0][at])) return false;
  const isTwin = (other) => other !== at && originals.every((record) => record[other] === record[at]);
  return offsetsOf(originals[0], [originals[0][at]]).some(isTwin);
}

/** The fit that the setting's block gives it, with no movement to show. One that was never asked needs a candidate's word too. */
function assumedFit(id, { explanations, expected, fits, sole, observations, originals, candidate, context }) {
  const keepsSpacing = Object.entries(sole).every(([other, { at }]) => expected[other]?.includes(at) ?? true);
  if (!keepsSpacing || explanations[id].length > 0 || expected[id]?.length !== 1) return undefined;
  const [at] = expected[id];
  if (observations[id].length > 0) {
    const fit = fits[id].find((one) => one.at === at && isExpectedCoding(one.coding, context));
    return fit && (candidate || !hasTwin(offsetsOfFit(id, fit, observations)[0], originals)) ? fit : undefined;
  }
  const isCandidates = (one) => isExpectedCoding(one, context) && one.codes === candidate?.fields[id]?.codes;
  const coding = CODINGS[id].find(isCandidates);
  return coding && placeInLayout(candidate, id) === at ? { at, coding, hasMoved: false } : undefined;
}

const isVouchedFor = (observations) =>
  distinctValues(observations.filter(({ isConfirmed }) => isConfirmed)).length >= 2;

function isBeyondAsking(id, { steps, observations, explanations, contested }) {
  if (id === 'baseSim') return false;
  if (steps.filter(({ asked }) => id in asked).length >= MOST_REQUESTS_FOR_A_SETTING) return true;
  if (explanations[id].length > 1) return observations[id].length >= (contested.includes(id) ? 4 : 3);
  // Having no explanation says something of the camera only once the menu has ruled out a slip.
  return isVouchedFor(observations[id]);
}

/** Highlight and shadow share their codes, as do the tonings. If one's are unknown, one value of the other may fit by chance. */
function needsSecondValue(id, { observations, explanations }) {
  const hasUnknownCodes = (other) => explanations[other].length === 0 && isVouchedFor(observations[other]);
  const siblings = Object.keys(explanations).filter((other) => other !== id && CODINGS[other] === CODINGS[id]);
  return siblings.some(hasUnknownCodes) && distinctValues(observations[id]).length < 2;
}

export const isMissingFromMenu = ({ steps }, id) => steps.some(({ shown }) => shown[id] === null);

function judge(id, findings) {
  const { sole, surprises, observations } = findings;
  if (isMissingFromMenu(findings, id)) return { status: 'abandoned' };
  if (needsSecondValue(id, findings)) return { status: 'open' };
  if (sole[id] && (!surprises.includes(id) || isVouchedFor(observations[id])))
    return { status: 'located', fit: sole[id] };
  const fit = assumedFit(id, findings);
  if (fit) return { status: 'assumed', fit };
  return { status: isBeyondAsking(id, findings) ? 'abandoned' : 'open' };
}

function findFamilies(findings) {
  const { observations, explanations, sole } = findings;
  const filmOffsets = new Set(explanations.baseSim.map(({ at }) => at));
  const taken = Object.entries(sole).flatMap(([id, fit]) => offsetsOfFit(id, fit, observations));
  const table = sole.baseSim ? tableOf(sole.baseSim.coding) : {};
  const family = (name) => {
    const films = observations.baseSim.filter(({ value }) => value.startsWith(name));
    const codes = Object.entries(table).flatMap(([film, code]) => (film.startsWith(name) ? [code] : []));
    const { moved, unmoved } = findVariants(findings, {
      films: filmOffsets.size === 1 ? films : [],
      filmAt: [...filmOffsets][0],
      codes,
    });
    return [name, { films, moved: moved.filter((at) => !taken.includes(at)), unmoved }];
  };
  return Object.fromEntries(Object.keys(FAMILY_FILMS).map(family));
}

/** Every offset that some setting or name may account for. */
function accountedOffsets({ explanations, expected, observations, names, families, context }) {
  const shiftTables = [...(explanations.wbShiftR ?? []).map(({ at }) => at), ...(expected.wbShiftR ?? [])];
  return new Set([
    ...Object.entries(explanations).flatMap(([id, fits]) => fits.flatMap((fit) => offsetsOfFit(id, fit, observations))),
    ...shiftTables.flatMap((at) => range(at, SHIFT_TABLE_SIZE)),
    ...names.flatMap((at) => range(at, NAME_LENGTHS[context.stride])),
    ...Object.values(families).flatMap(({ moved }) => moved),
  ]);
}

/** The settings whose present value the last record does not bear out. */
function findSuspects(findings) {
  const { steps, records, observations, explanations, expected, fits, verdicts, surprises, names, context } = findings;
  const isStray = (at) => !findings.accounted.has(at) && !findings.restless.includes(at);
  const hasStrays = changedOffsets(records.at(-2), records.at(-1)).some(isStray);
  const { asked } = steps.at(-1);

  function isUnexplained(id) {
    if (explanations[id].length > 0) return false;
    const places = fits[id].filter(({ coding }) => isExpectedCoding(coding, context)).map(({ at }) => at);
    const couldHaveHeldIt = places.some((at) => expected[id]?.includes(at) ?? true);
    return !couldHaveHeldIt || (hasStrays && id in asked);
  }
  function isQuestionable(id) {
    const latest = observations[id].at(-1);
    return verdicts[id].status === 'open' && latest?.last === steps.length && !latest.isConfirmed;
  }
  const suspects = Object.keys(verdicts).filter(
    (id) => isQuestionable(id) && (isUnexplained(id) || surprises.includes(id)),
  );
  // Color cannot be set while the film is still a black-and-white one, and then the film is the slip.
  const isUnseen = (id) => explanations[id].length === 0 && !fits[id].some(({ at }) => expected[id]?.includes(at));
  const governors = suspects.map(governorOf).filter((id) => id in asked && isQuestionable(id) && isUnseen(id));
  return [...new Set([...(names.length === 0 ? ['name'] : []), ...governors, ...suspects])];
}

/** Everything that can be said after the session's last step. It depends on nothing else, so a session can be resumed. */
export function assess(session, body) {
  const { steps, candidate } = session;
  const geometry = geometryOf(session);
  const fieldIds = learnableFields(body);
  const context = { body, stride: geometry.stride };
  const evidence = gatherEvidence(session, geometry, fieldIds);
  const names = findNames(evidence);
  const search = searchFields(evidence, { fieldIds, candidate, names, ...context });

  const findings = { steps, candidate, geometry, context, names, ...evidence, ...search };
  Object.assign(findings, soleExplanations(findings));
  findings.surprises = findSurprises(findings.sole, context);
  findings.families = findFamilies(findings);
  findings.accounted = accountedOffsets(findings);
  findings.counters = evidence.rising.filter((at) => !findings.accounted.has(at));
  findings.restless = [...evidence.drifting, ...findings.counters];
  findings.verdicts = Object.fromEntries(fieldIds.map((id) => [id, judge(id, findings)]));
  findings.suspects = findSuspects(findings);
  return findings;
}
