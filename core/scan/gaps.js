// The places in a picture's list where a setting may have gone unread. Frames here are level.
import { FIELD } from '../recipe/index.js';
import { topicOf } from '../recipe/text/judging/recipes.js';
import { missingFields } from '../recipe/text/judging/unread.js';
import {
  bottomOf,
  frameAround,
  middleOf,
  overlaps,
  rightOf,
  sharedHeight,
  sharedWidth,
} from '../recipe/text/layout/frames.js';
import { median } from './geometry.js';

export const UNREAD_INK = 'Unread part of the picture';

// In steps from one row of the list to the next.
const REACH_PAST_LIST = 1.5;
const SMALLEST_HOLE = 1.75;
const LARGEST_HOLE = 4.5;
const REGULAR_SHARE = 0.7;
const FEWEST_ROWS = 4;
const TITLE_SIZE = 1.3;
const LABEL_LIKENESS = 0.5;
// The ": -2" of "Clarity: -2"
const NOT_LETTERS = /\P{L}/gu;

const letterPairsOf = (text) => {
  const letters = text.toLowerCase().replace(NOT_LETTERS, '');
  return [...letters.slice(1)].map((letter, at) => letters[at] + letter);
};

/** Whether a line starts much like a setting's label, as "Clanty U" does: the engine can be sure of a misreading. */
function resemblesLabel(text, id) {
  const wanted = letterPairsOf(FIELD[id].label);
  const found = letterPairsOf(text).slice(0, wanted.length + 2);
  return wanted.filter((pair) => found.includes(pair)).length >= LABEL_LIKENESS * wanted.length;
}

function rowsOf(frames) {
  const rows = [];
  for (const frame of [...frames].sort((a, b) => middleOf(a) - middleOf(b))) {
    if (rows.length > 0 && sharedHeight(rows.at(-1), frame) > 0.4) rows.push(frameAround([rows.pop(), frame]));
    else rows.push(frame);
  }
  return rows;
}

const stepsBetween = (rows) => rows.slice(1).map((row, at) => middleOf(row) - middleOf(rows[at]));

/** Rows that are missing from an evenly spaced list. Only spacing can show them when the engine tells nothing of ink. */
function findHoles(rows, box) {
  const steps = stepsBetween(rows);
  const pitch = median(steps);
  const regular = steps.filter((step) => Math.abs(step - pitch) < 0.2 * pitch);
  if (regular.length < REGULAR_SHARE * steps.length) return [];
  return steps.flatMap((step, at) => {
    const isHole = step > SMALLEST_HOLE * pitch && step < LARGEST_HOLE * pitch;
    return isHole ? { ...box, top: bottomOf(rows[at]), height: rows[at + 1].top - bottomOf(rows[at]) } : [];
  });
}

/** Whether a frame starts, ends or is centred where some of the list's lines are, or spans their middle. */
function linesUpWith(listed, frame) {
  const edges = [({ left }) => left, rightOf, ({ left, width }) => left + width / 2];
  return (
    listed.filter(
      (line) =>
        sharedWidth(line, frame) > 0.7 || edges.some((edge) => Math.abs(edge(line) - edge(frame)) < line.height),
    ).length >= 2
  );
}

/**
 * What `page` shows among a result's settings that gave none, as `[{ text, frame }]`.
 * `sources` are the settings read from that page, as `[{ id, frame }]`. With every setting read, nothing can be lost.
 */
export function findGaps({ lines, unreadInk }, sources, { values, uncertain }) {
  // Most recipes never name D-Range Priority, and one that does has no dynamic range or tones.
  const missing = missingFields(values).filter((id) => id !== 'dRangePriority');
  const sourcesOn = ({ frame }) => sources.filter((source) => overlaps(source.frame, frame));
  const listed = lines.filter((line) => sourcesOn(line).length > 0).map(({ frame }) => frame);
  const rows = rowsOf(listed);
  if (missing.length === 0 || rows.length < 2) return [];

  const box = frameAround(listed);
  const reach = REACH_PAST_LIST * median(stepsBetween(rows));
  const isInList = (frame) =>
    sharedWidth(frame, box) > 0.5 &&
    middleOf(frame) > middleOf(rows[0]) - reach &&
    middleOf(frame) < middleOf(rows.at(-1)) + reach;
  const isBesideLine = (ink, { frame }) =>
    sharedHeight(ink, frame) > 0.4 &&
    ink.left < rightOf(frame) + frame.height &&
    rightOf(ink) > frame.left - frame.height;
  const lacksItsRest = (line) =>
    sourcesOn(line).some(({ id }) => missing.some((other) => topicOf(other) === topicOf(id)));
  const isSpoilt = (line) => line.isGarbled || unreadInk?.some((ink) => isBesideLine(ink, line));

  const inList = lines.filter(({ frame }) => isInList(frame));
  const lineHeight = median(listed.map(({ height }) => height));
  const isTitle = ({ frame }) => frame.top < box.top && frame.height > TITLE_SIZE * lineHeight;
  const mayBeEntry = (line) =>
    (isSpoilt(line) && !isTitle(line)) ||
    missing.some((id) => !uncertain.includes(id) && resemblesLabel(line.text, id));
  const garbled = inList.filter((line) =>
    sourcesOn(line).length === 0
      ? mayBeEntry(line) && linesUpWith(listed, line.frame)
      : isSpoilt(line) && lacksItsRest(line),
  );
  const isAlone = (ink) => !inList.some((line) => isBesideLine(ink, line));
  const allRows = rowsOf(inList.map(({ frame }) => frame));
  const holes = allRows.length >= FEWEST_ROWS && !unreadInk ? findHoles(allRows, box) : [];
  const ink = rowsOf(
    (unreadInk ?? []).filter((frame) => isInList(frame) && isAlone(frame) && linesUpWith(listed, frame)),
  );
  // No more rows can have been lost than there are settings to find, and the widest ink is the likeliest to be one.
  const likeliest = [...holes, ...ink].sort((a, b) => b.width - a.width).slice(0, missing.length);
  return [
    ...garbled.map(({ text, frame }) => ({ text, frame })),
    ...likeliest.map((frame) => ({ text: UNREAD_INK, frame })),
  ];
}
