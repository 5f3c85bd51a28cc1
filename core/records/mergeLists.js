// Three-way merges of single fields. Each takes (base, ours, theirs); `base` is undefined when no common version is known.
import { dequal } from 'dequal/lite';

/** What a merge gives when both sides changed the same thing in different ways. */
export const CLASH = Symbol('clash');

export function mergeValues(base, ours, theirs) {
  if (dequal(ours, theirs) || dequal(base, ours)) return theirs;
  return dequal(base, theirs) ? ours : CLASH;
}

/** Key by key, known or not. `mergers` has the merge of each key that needs its own. */
export function mergeObjects(base, ours, theirs, mergers = {}) {
  const entries = [...new Set([...Object.keys(theirs), ...Object.keys(ours)])].map((key) => {
    const merge = Object.hasOwn(mergers, key) ? mergers[key] : mergeValues;
    return [key, merge(base?.[key], ours[key], theirs[key])];
  });
  if (entries.some(([, value]) => value === CLASH)) return CLASH;
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

export function mergePositions(base, ours, theirs) {
  const merged = theirs.map((value, index) => mergeValues(base?.[index], ours[index], value));
  return merged.includes(CLASH) ? CLASH : merged;
}

/** The members of both, in the order of the side that moved any. The other side's own follow what they followed there. */
function mergeOrder(base, ours, theirs) {
  const shared = (list, other) => list.filter((member) => other.includes(member));
  const oursMoved = !dequal(shared(ours, base), shared(base, ours));
  const [order, other] = oursMoved ? [[...ours], theirs] : [[...theirs], ours];
  for (const [index, member] of other.entries()) {
    if (order.includes(member)) continue;
    const isAppended = !other.slice(index).some((later) => base.includes(later));
    order.splice(isAppended ? order.length : order.indexOf(other[index - 1]) + 1, 0, member);
  }
  return order;
}

/** Ids or tags: what either side added is there, and what either removed is gone. */
export function mergeSets(base = [], ours, theirs) {
  const isKept = (member) => !base.includes(member) || (ours.includes(member) && theirs.includes(member));
  return mergeOrder(base, ours, theirs).filter(isKept);
}

/** Whether half of the longer text, counted from both ends, is in the other. */
function isRewording(a, b) {
  const shorter = Math.min(a.length, b.length);
  let start = 0;
  let end = 0;
  while (start < shorter && a[start] === b[start]) start++;
  while (start + end < shorter && a.at(-1 - end) === b.at(-1 - end)) end++;
  return (start + end) * 2 >= Math.max(a.length, b.length);
}

/** Lines have no ids, so each is known by its text and, for a repeated text, its turn. */
function keyLines(lines) {
  const turns = new Map();
  return lines.map((line) => {
    turns.set(line.text, (turns.get(line.text) ?? 0) + 1);
    return [`${turns.get(line.text)} ${line.text}`, line];
  });
}

/** A side's lines by key. One that was reworded where it stood keeps the key that it has in `base`. */
function matchLines(base, lines) {
  const keyed = keyLines(lines);
  const present = new Set(keyed.map(([key]) => key));
  const baseKeys = [...base.keys()];
  const matched = new Map();
  let next = 0;
  for (const [ownKey, line] of keyed) {
    const candidate = baseKeys[next];
    const isFree = !base.has(ownKey) && candidate && !present.has(candidate) && !matched.has(candidate);
    const key = isFree && isRewording(base.get(candidate).text, line.text) ? candidate : ownKey;
    matched.set(key, line);
    if (base.has(key)) next = baseKeys.indexOf(key) + 1;
  }
  return matched;
}

// Of a line that both sides added, a tick on either counts.
const mergeAddedLine = (ours, theirs) => ({
  ...theirs,
  ...Object.fromEntries(Object.entries(ours).filter(([, value]) => value === true)),
});

function mergeLine(base, ours, theirs) {
  if (ours && theirs) return base ? mergeObjects(base, ours, theirs) : mergeAddedLine(ours, theirs);
  // An edit beats a deletion.
  return dequal(ours ?? theirs, base) ? null : (ours ?? theirs);
}

/** A plan's checklist, line by line. */
export function mergeLines(baseLines = [], ourLines, theirLines) {
  const base = new Map(keyLines(baseLines));
  const [ours, theirs] = [matchLines(base, ourLines), matchLines(base, theirLines)];
  const order = mergeOrder([...base.keys()], [...ours.keys()], [...theirs.keys()]);
  const lines = order.map((key) => mergeLine(base.get(key), ours.get(key), theirs.get(key))).filter(Boolean);
  return lines.includes(CLASH) ? CLASH : lines;
}
