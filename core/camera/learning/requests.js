// What to ask of the owner next.
import { applies } from '../../recipe/model.js';
import { u16 } from '../bytes.js';
import { simulationsOf } from '../profiles/bodies.js';
import { CODE_TABLES } from '../profiles/codes.js';
import { isMissingFromMenu, learnableFields } from './assess.js';
import { distinctValues, nameBytesOf } from './evidence.js';
import { offsetsOf, recordOf } from './geometry.js';
import { VARIANT_DISTANCES, VARIANT_REACH, bytesOf, entryOffset } from './known.js';
import {
  FAMILY_FILMS,
  FURTHER_VALUES,
  MOST_CHANGES,
  PREREQUISITES,
  ROUNDS,
  SHIFT_FIELDS,
  applyChanges,
  governorOf,
  inMenuOrder,
} from './rounds.js';
import { placeInLayout } from './search.js';

// By then the blocks have been found, and the settings that the last round greys out can still be set.
const FIRST_ROUND_WITH_ROOM = 3;
const SHIFT_TABLE_AFTER_MODE = 2;

// Nobody knows which firmware gave the X-H2S Reala Ace, so its owner may not find it in the menu.
export const certainFilms = (body) =>
  simulationsOf(body).filter((film) => film !== 'realaAce' || body.model !== 'X-H2S');

/** ROUNDS for this body, with values that the `original` tail does not hold and films that its table, if found, has. */
export function plannedRounds(body, original, findings) {
  const codes = findings?.verdicts.baseSim.fit?.coding.codes;
  const filmTable = typeof codes === 'string' && CODE_TABLES[codes];
  const isUsable = {
    name: (name) => offsetsOf(original, nameBytesOf(name)).length === 0,
    wbKelvin: (kelvin) => offsetsOf(original, [...u16(kelvin)]).length === 0,
    baseSim: (film) => certainFilms(body).includes(film) && (!filmTable || film in filmTable),
  };
  const choose = ([id, value]) => [id, Array.isArray(value) ? (value.find(isUsable[id]) ?? value[0]) : value];
  const ids = ['name', ...learnableFields(body)].filter((id) => !findings || !isMissingFromMenu(findings, id));
  return ROUNDS.map((round) =>
    Object.fromEntries(
      Object.entries(round)
        .filter(([id]) => ids.includes(id))
        .map(choose),
    ),
  );
}

/** One round that should move every byte that it can, if the candidate is right. Acros+R leaves no room for Color. */
function proofRound(body, { original, slot, candidate }) {
  const [first, second] = plannedRounds(body, original);
  const record = recordOf(original, candidate, slot);
  function wouldMove(id, value) {
    const coding = SHIFT_FIELDS.includes(id) ? { codes: 'shift' } : candidate.fields[id];
    if (!coding) return true;
    const at = placeInLayout(candidate, id) + entryOffset(id, 'kelvin');
    const filterAt = candidate.variants?.acros;
    const mayBeFilter = (held) => (filterAt === undefined ? Math.abs(held - at) <= VARIANT_REACH : held === filterAt);
    return !offsetsOf(record, bytesOf(coding, value)).some(
      (held) => held === at || (id === 'baseSim' && mayBeFilter(held)),
    );
  }
  const fixed = ['name', 'wbMode', 'dRangePriority'];
  const choose = ([id, value]) => {
    const options = id === 'baseSim' ? FAMILY_FILMS.acros : [value, ...(FURTHER_VALUES[id] ?? [])];
    return [id, fixed.includes(id) ? value : (options.find((option) => wouldMove(id, option)) ?? options[0])];
  };
  return applyChanges({}, Object.fromEntries(Object.entries({ ...second, ...first }).map(choose)));
}

export const roundsOf = (session, body, findings) =>
  session.candidate ? [proofRound(body, session)] : plannedRounds(body, session.original, findings);

/** One round cannot tell a counter from a flag that the app should be writing, nor vouch for a table that is not known. */
const bearsOutCandidate = ({ candidate, verdicts, counters }) =>
  Boolean(candidate) && counters.length === 0 && verdicts.baseSim.fit?.coding.codes === candidate.fields.baseSim.codes;

/** The candidate's place for a family that no round chose, where the Acros byte shows the usual spacing. */
export function assumedVariant({ candidate, verdicts, families }, family) {
  const filmAt = verdicts.baseSim.fit?.at;
  const at = filmAt + VARIANT_DISTANCES[family];
  const isUsual = families.acros.moved[0] === filmAt + VARIANT_DISTANCES.acros && candidate?.variants?.[family] === at;
  return isUsual && families[family].films.length === 0 ? at : undefined;
}

function wantedFilms(session, body, findings) {
  const { observations, families, candidate } = findings;
  const planned = plannedRounds(body, session.original, findings).map(({ baseSim }) => baseSim);
  const required = bearsOutCandidate(findings) ? [] : [...planned, ...(session.sweepsFilms ? certainFilms(body) : [])];
  function isUnsettled(family) {
    const { films, moved, unmoved } = families[family];
    if (films.length > 0) return moved.length > 1 || (moved.length === 0 && unmoved.length > 0);
    const mayExist = families.acros.moved.length > 0 || candidate?.variants?.[family] !== undefined;
    return mayExist && assumedVariant(findings, family) === undefined;
  }
  const filters = Object.keys(families)
    .filter(isUnsettled)
    .flatMap((family) => FAMILY_FILMS[family]);
  const seen = distinctValues(observations.baseSim);
  return [...required, ...filters].filter((film) => !seen.includes(film));
}

function furtherValue(id, { observations }) {
  const seen = distinctValues(observations[id]);
  const others = FURTHER_VALUES[id].filter((value) => value !== observations[id].at(-1)?.value);
  return { [id]: others.find((value) => !seen.includes(value)) ?? others[0] };
}

/** Two neighbouring entries do not show where a table of shifts starts, unless it follows the mode as usual. */
function lacksFirstShift({ verdicts, observations }) {
  const [table, mode] = [verdicts.wbShiftR?.fit, verdicts.wbMode.fit];
  if (!table || !mode || table.at === mode.at + SHIFT_TABLE_AFTER_MODE) return false;
  return !observations.wbShiftR.some(({ wbMode }) => wbMode === 'auto');
}

/** Changes that would settle something, as `{ values, isOptional }`, the most pressing first. */
function wishesOf(session, body, findings) {
  const { verdicts } = findings;
  const isReachable = (id) => verdicts[governorOf(id)]?.status !== 'abandoned' || governorOf(id) !== 'wbMode';
  const withStatus = (status) =>
    Object.keys(verdicts).filter((id) => id !== 'baseSim' && verdicts[id].status === status && isReachable(id));
  return [
    ...wantedFilms(session, body, findings).map((baseSim) => ({ values: { baseSim } })),
    ...(lacksFirstShift(findings) ? [{ values: { wbMode: 'auto', ...furtherValue('wbShiftR', findings) } }] : []),
    ...withStatus('open').map((id) => ({ values: furtherValue(id, findings) })),
    ...withStatus('assumed').map((id) => ({ values: furtherValue(id, findings), isOptional: true })),
  ];
}

const countChanges = (rounds) => rounds.reduce((count, round) => count + Object.keys(round).length, 0);

/** `request` with `changes` added, or null when the menu would not offer all of them together. */
function combine(request, changes, held) {
  if (Object.keys(changes).some((id) => id in request)) return null;
  const combined = { ...request, ...changes };
  return Object.keys(combined).every((id) => applies(id, { ...held, ...combined })) ? combined : null;
}

/** The values of the next round, or null when nothing is left to learn. */
export function nextRound(session, body, findings) {
  const roundsDone = session.steps.at(-1)?.round ?? 0;
  const coming = roundsOf(session, body, findings).slice(roundsDone);
  if (coming.length > 0 && roundsDone + 1 < FIRST_ROUND_WITH_ROOM) return inMenuOrder(coming[0]);

  const isComing = (id) => coming.some((round) => id in round);
  const reserved = countChanges([...session.steps.map(({ asked }) => asked), ...coming.slice(1)]);
  const mayNeedFilter = (family) => findings.families[family].moved.length !== 1;
  const budget = MOST_CHANGES - reserved - Object.keys(FAMILY_FILMS).filter(mayNeedFilter).length;
  let request = coming[0] ?? {};
  for (const { values, isOptional } of wishesOf(session, body, findings)) {
    const [id] = Object.keys(values);
    if (isComing(id) || (isOptional && (coming.length === 0 || countChanges([request, values]) > budget))) continue;
    const withPrerequisite =
      coming.length === 0 && combine(request, { ...PREREQUISITES[id], ...values }, findings.values);
    request = combine(request, values, findings.values) ?? (withPrerequisite || request);
  }
  return Object.keys(request).length > 0 ? inMenuOrder(request) : null;
}

/** The values to ask for again: the suspects, and those of their round that stand or fall with them in the menu. */
export function repeatedValues({ suspects, values, steps }) {
  const round = steps.filter((step) => step.round === steps.at(-1).round);
  const isOfThisRound = (id) => round.some(({ asked }) => id in asked);
  const groups = suspects.map((id) => governorOf(id) ?? id);
  const isRelated = (id) => groups.includes(governorOf(id) ?? id);
  const ids = Object.keys(values).filter((id) => suspects.includes(id) || (isOfThisRound(id) && isRelated(id)));
  return inMenuOrder(Object.fromEntries(ids.map((id) => [id, values[id]])));
}
