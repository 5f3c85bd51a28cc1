// From settled findings to a layout, and the checks that it has to pass before anything is uploaded.
import { FIELD } from '../../recipe/model.js';
import { CameraError } from '../errors.js';
import { simulationsOf } from '../profiles/bodies.js';
import { layoutProblem } from '../profiles/layout.js';
import { builtInLayout } from '../profiles/layouts/index.js';
import { undecodable, writeRecord } from '../routes/settings-file/record.js';
import { range } from './assess.js';
import { distinctValues } from './evidence.js';
import { changedOffsets, recordOf, slotNumbers } from './geometry.js';
import { BLUE_AFTER_RED, NAME_LENGTHS, SHIFT_TABLE_SIZE, entryOffset, tableOf } from './known.js';
import { assumedVariant } from './requests.js';
import { SHIFT_FIELDS, governorOf } from './rounds.js';
import { offsetsOfFit } from './search.js';

const LONGEST_NAME_FIELD = 26;
// An X-T5 keeps these after the name, and refuses a file in which they are stale.
const NAME_TAG_SIZE = 4;

export const unknownRecord = (found) => new CameraError('unknownRecord', { found });

/** A name field is as long as its family's, or as the longest name in it, and ends before any byte that a rename left. */
function describeName(at, { records, geometry, values }, allRecords) {
  const [original, latest] = [records[0], records.at(-1)];
  const lengthIn = (record) => record.indexOf(0, at) - at + 1;
  const longestHeld = Math.max(...allRecords.map(lengthIn).filter((length) => length <= LONGEST_NAME_FIELD));
  const room = Math.max(NAME_LENGTHS[geometry.stride], longestHeld);
  const isOther = (index) => index >= Math.max(values.name.length, lengthIn(original)) && latest[at + index] !== 0;
  const length = range(0, room).find(isOther) ?? room;
  const tag = range(at + length, NAME_TAG_SIZE);
  const wasTagCleared = tag.every((one) => latest[one] === 0) && tag.some((one) => original[one] !== 0);
  return { at, length, ...(wasTagCleared && { tag: NAME_TAG_SIZE }) };
}

/** A known table is borrowed whole only if every slot's film is in it. Otherwise only the films seen are written. */
function describeFilm({ verdicts, observations, context }, allRecords) {
  const { at, coding } = verdicts.baseSim.fit;
  const table = tableOf(coding);
  const lacksFilms = (codes) => simulationsOf(context.body).some((film) => !(film in codes));
  const holdsOtherCodes = allRecords.some((record) => !Object.values(table).includes(record[at]));
  if (typeof coding.codes === 'string' && (lacksFilms(table) || !holdsOtherCodes))
    return { at, codes: coding.codes, ...(lacksFilms(table) && { partial: true }) };
  const seen = distinctValues(observations.baseSim);
  return { at, codes: Object.fromEntries(seen.map((film) => [film, table[film]])), partial: true };
}

/** The choices whose codes come from another body's table. */
function borrowedChoices(fields, { observations, context }) {
  const borrowed = ['baseSim', 'wbMode', 'dynamicRange', 'dRangePriority']
    .filter((id) => fields[id])
    .map((id) => {
      const offered = id === 'baseSim' ? simulationsOf(context.body) : FIELD[id].options.map(({ value }) => value);
      const seen = distinctValues(observations[id]);
      return [id, offered.filter((value) => value in tableOf(fields[id]) && !seen.includes(value))];
    });
  return Object.fromEntries(borrowed);
}

/** What others measured on this model still counts wherever the camera has borne their layout out. */
function withPublishedFacts(layout) {
  const builtIn = builtInLayout(layout.model);
  if (!builtIn) return layout;
  const isSame = (id) =>
    builtIn.fields[id]?.at === layout.fields[id].at && builtIn.fields[id].codes === layout.fields[id].codes;
  const wasMeasured = (id, value) =>
    isSame(id) && !builtIn.inferred?.includes(id) && !builtIn.doubted?.[id]?.includes(value);
  const doubted = Object.entries(layout.doubted).map(([id, values]) => [
    id,
    values.filter((one) => !wasMeasured(id, one)),
  ]);
  const { at, tag } = builtIn.names[0];
  const hasRoomForTag = tag && layout.names.length === 1 && layout.names[0].at === at;
  return {
    ...layout,
    doubted: Object.fromEntries(doubted),
    names: hasRoomForTag ? [{ ...layout.names[0], tag }] : layout.names,
  };
}

function buildLayout(session, findings, allRecords) {
  const { verdicts, geometry, families, names } = findings;
  const isPlaced = (id) => verdicts[id]?.fit && (governorOf(id) !== 'wbMode' || verdicts.wbMode.fit);
  const placed = Object.keys(verdicts).filter((id) => isPlaced(id) && !SHIFT_FIELDS.includes(id));
  const describe = ({ at, coding: { codes, width } }) => (width ? { at, width } : { at, codes });
  const fields = Object.fromEntries(placed.map((id) => [id, describe(verdicts[id].fit)]));
  fields.baseSim = describeFilm(findings, allRecords);

  const [red, blue] = SHIFT_FIELDS.map((id) => (isPlaced(id) ? verdicts[id].fit.at : NaN));
  const variantOf = (family) =>
    families[family].moved.length === 1 ? families[family].moved[0] : assumedVariant(findings, family);
  const remembered = Object.keys(families).filter((family) => variantOf(family) !== undefined);
  return withPublishedFacts({
    format: 1,
    model: session.model,
    firmware: session.firmware,
    size: session.size,
    slotCount: geometry.slotCount,
    stride: geometry.stride,
    checksum: geometry.checksums[0].at,
    names: names.map((at) => describeName(at, findings, allRecords)),
    fields,
    ...(blue === red + BLUE_AFTER_RED && { shifts: red }),
    variants: Object.fromEntries(remembered.map((family) => [family, variantOf(family)])),
    inferred: [
      ...placed.filter((id) => verdicts[id].status === 'assumed'),
      ...remembered.filter((family) => families[family].films.length === 0),
    ],
    doubted: borrowedChoices(fields, findings),
  });
}

const offsetsOfField = ({ at, width = 1 }) => range(at, width);

/** The bytes of settings that stay unwritten: those that moved only when one was asked for, and twins that moved as one. */
function unwrittenOffsets(layout, { verdicts, explanations, observations, steps, records }) {
  const changes = steps.map((_, index) => changedOffsets(records[index], records[index + 1]));
  const movesOf = (at) => steps.filter((_, index) => changes[index].includes(at));
  const patternOf = (at) => changes.map((offsets) => offsets.includes(at)).join();

  function offsetsOfSetting(id) {
    const explained = explanations[id].flatMap((fit) => offsetsOfFit(id, fit, observations));
    const hasTwin = (at) => explained.some((other) => other !== at && patternOf(other) === patternOf(at));
    // The first round moves nearly everything, so it ties a byte to no one setting. A shift has a byte for each mode.
    const isTied = (at) =>
      explained.includes(at) || SHIFT_FIELDS.includes(id) || movesOf(at).some(({ round }) => round > 1);
    const isOwn = (at) => movesOf(at).every(({ asked }) => id in asked) && isTied(at);
    return [...changes.flat().filter(isOwn), ...explained.filter(hasTwin)];
  }
  const isUnwritten = (id) => (SHIFT_FIELDS.includes(id) ? !layout.shifts : !layout.fields[id]);
  return Object.keys(verdicts).filter(isUnwritten).flatMap(offsetsOfSetting);
}

const mappedOffsets = ({ fields, names, variants, shifts }) => [
  ...Object.values(fields).flatMap(offsetsOfField),
  ...names.flatMap(({ at, length, tag = 0 }) => range(at, length + tag)),
  ...Object.values(variants),
  ...(shifts ? range(shifts, SHIFT_TABLE_SIZE) : []),
];

/** A byte that moved and is no known setting may be a flag that has to move with one. It may lie in a neighbouring record. */
function requireAllAccountedFor(session, layout, excused) {
  const accounted = new Set([...mappedOffsets(layout), ...excused]);
  const tails = [session.original, ...session.steps.map(({ tail }) => tail)];
  for (const slot of slotNumbers(layout).filter((one) => Math.abs(one - session.slot) <= 1)) {
    const records = tails.map((tail) => recordOf(tail, layout, slot));
    const changed = records.slice(1).flatMap((record, index) => changedOffsets(records[index], record));
    if (changed.some((at) => !accounted.has(at)))
      throw unknownRecord(`C${slot} changed in a way that no value explains`);
  }
}

/** Our patcher has to make the camera's own last record from the one before it. */
function requirePrediction(layout, { records, values }, excused) {
  const predicted = writeRecord(layout, records.at(-2), values);
  // Nothing was asked of settings that are not in use, nor of the other shifts and filters.
  const idle = Object.keys(layout.fields).filter((id) => !(id in values));
  const shiftsInUse = SHIFT_FIELDS.flatMap((id, index) =>
    id in values ? [layout.shifts + entryOffset(id, values.wbMode) + index * BLUE_AFTER_RED] : [],
  );
  const idleShifts = layout.shifts
    ? range(layout.shifts, SHIFT_TABLE_SIZE).filter((at) => !shiftsInUse.includes(at))
    : [];
  const idleFilters = Object.entries(layout.variants).flatMap(([family, at]) =>
    values.baseSim.startsWith(family) ? [] : [at],
  );
  const idleFields = idle.flatMap((id) => offsetsOfField(layout.fields[id]));
  const ignored = new Set([...excused, ...idleShifts, ...idleFilters, ...idleFields]);
  if (changedOffsets(predicted, records.at(-1)).some((at) => !ignored.has(at)))
    throw unknownRecord('the app could not predict its last slot');
}

/** A wrong stride or count can suit the lent slot, but not every other. */
function requireEverySlotReadable(layout, slots) {
  for (const { slot, record } of slots) {
    const [fault] = record.some(Boolean) ? undecodable(layout, record) : ['baseSim'];
    if (fault) throw unknownRecord(`an unknown value for ${(FIELD[fault] ?? FIELD.baseSim).label} in C${slot}`);
  }
}

/** The layout that the findings show, once it has passed every check that needs no upload. Otherwise it throws. */
export function provedLayout(session, findings) {
  const { geometry, verdicts, restless } = findings;
  if (geometry.checksums.length !== 1) throw new CameraError('unknownChecksum');
  if (!verdicts.baseSim.fit) throw unknownRecord('no single place for the film simulation');
  const slots = [session.original, session.steps.at(-1).tail].flatMap((tail) =>
    slotNumbers(geometry).map((slot) => ({ slot, record: recordOf(tail, geometry, slot) })),
  );
  const allRecords = slots.map(({ record }) => record);
  const layout = buildLayout(session, findings, allRecords);
  const problem = layoutProblem(layout);
  if (problem) throw unknownRecord(problem);

  const mapped = mappedOffsets(layout);
  const excused = [...restless, ...unwrittenOffsets(layout, findings)].filter((at) => !mapped.includes(at));
  requireEverySlotReadable(layout, slots);
  requireAllAccountedFor(session, layout, excused);
  requirePrediction(layout, findings, excused);
  return layout;
}
