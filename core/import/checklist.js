// Many recipes on their way into Mine: which are ready, which wait for the user, and which Mine has already.
import { counted } from '../counted.js';
import { fitCaptions } from '../recipe/captions.js';
import { FIELD, annotationsOf, completeRecipe, lookKey, validateRecipe } from '../recipe/index.js';
import { NO_ANSWERS, countDefaults, reviewOf, withDismissedLines, withLineAnswer } from './review.js';

/**
 * @typedef {object} Entry
 * @property {number} index Its place in the sources.
 * @property {object} finding See sources.js.
 * @property {object} recipe What would be saved.
 * @property {string} toCheck What it waits for, in words; empty when it waits for nothing.
 * @property {string[]} guessed Of name and maker.
 * @property {object[]} lines Its unread lines, each with any answer.
 * @property {number} defaults How many of the usual settings its source does not give.
 * @property {string} settingsKey
 * @property {string} contentKey Equal for two entries that say the same throughout.
 * @property {object} [answers] From its review.
 * @property {object[]} [photos] From its review.
 * @property {boolean} [isTicked] Set once the user has ticked or unticked it.
 * @property {{ id: string, updatedAt: string }} [saved] Its recipe in Mine.
 */

const MOST_NAMED = 2;

/** A recipe's questions in one line, such as "1 unread line · Clarity". */
function describeQuestions(questions) {
  const ofKind = (kind) => questions.filter((question) => question.kind === kind);
  const [lines, fields] = [ofKind('line'), ofKind('field')];
  return [
    ofKind('cut').length > 0 && 'Start and end guessed',
    lines.length > 0 && counted(lines.length, 'unread line'),
    fields.length > MOST_NAMED ? counted(fields.length, 'setting') : fields.map(({ id }) => FIELD[id].label).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}

const keysOf = (recipe) => {
  const settingsKey = lookKey(recipe);
  const { name, maker, isoAdvice, exposureAdvice, notes = '', sourceUrl = '', tags } = recipe;
  const words = [name, maker, isoAdvice, exposureAdvice, notes, sourceUrl, tags];
  return { settingsKey, contentKey: settingsKey + JSON.stringify(words) };
};

/** @returns {Entry} */
export function makeEntry(finding, index, answers = undefined) {
  const review = reviewOf(finding.result, answers);
  const { values, questions, lines } = review;
  const notes = withDismissedLines(values.notes, lines);
  const stated = {
    ...completeRecipe(values),
    ...annotationsOf(values),
    ...(notes && { notes }),
    tags: values.tags ?? [],
  };
  const recipe = { ...stated, name: stated.name.trim() || `Untitled ${index + 1}` };
  const toCheck = describeQuestions(questions) || (Object.values(validateRecipe(recipe))[0] ?? '');
  const guessed = finding.result.guessed.filter((id) => !(id in (answers?.values ?? {})));
  return {
    index,
    finding,
    answers,
    recipe,
    toCheck,
    guessed,
    lines,
    defaults: countDefaults(review),
    ...keysOf(stated),
  };
}

/** The entry after its review gave `recipe`. */
export const withReview = ({ finding, index, isTicked }, { recipe, answers, photos }) => ({
  ...makeEntry(finding, index, answers),
  recipe,
  photos,
  isTicked,
  toCheck: '',
  ...keysOf(recipe),
});

// The "Punch" of "Punch: +2"
const labelOf = ({ text, frame }) => (frame ? undefined : /^([^:]+):/.exec(text)?.[1]);

/**
 * An answer that the user gave to one recipe's line, and that would fit others with the same label, as a spreadsheet's column
 * gives every row: `{ label, field, indexes }`, or undefined.
 */
export function findSharedAnswer(entries) {
  const fields = new Map();
  const waiting = new Map();
  for (const { index, lines } of entries) {
    for (const line of lines.filter(labelOf)) {
      const label = labelOf(line);
      if (line.answer) fields.set(label, line.answer.field);
      else waiting.set(label, (waiting.get(label) ?? new Set()).add(index));
    }
  }
  const label = [...fields.keys()].find((each) => waiting.has(each));
  return label && { label, field: fields.get(label), indexes: [...waiting.get(label)] };
}

export function withSharedAnswer({ finding, index, lines, answers = NO_ANSWERS }, { label, field }) {
  const open = lines.filter((line) => !line.answer && labelOf(line) === label);
  return makeEntry(
    finding,
    index,
    open.reduce((given, line) => withLineAnswer(given, line, field), answers),
  );
}

/** Mine by settings, for `groupEntries`. */
export function indexBySettings(recipes) {
  const index = new Map();
  for (const recipe of recipes) {
    const key = lookKey(recipe);
    if (index.has(key)) index.get(key).push(recipe);
    else index.set(key, [recipe]);
  }
  return index;
}

/**
 * The unsaved entries as `{ ready, toCheck, inMine }`, each a list of `{ entry, isTicked, twin, isRepeat }`.
 * One that waits is never ticked, nor taken for a duplicate: its unread line may be what sets it apart.
 */
export function groupEntries(entries, mineBySettings) {
  const groups = { ready: [], toCheck: [], inMine: [] };
  const done = entries.filter(({ saved }) => saved);
  const savedIds = new Set(done.map(({ saved }) => saved.id));
  const seen = new Set(done.map(({ contentKey }) => contentKey));
  for (const entry of entries.filter(({ saved }) => !saved)) {
    if (entry.toCheck) {
      groups.toCheck.push({ entry, isTicked: false });
      continue;
    }
    const twins = mineBySettings.get(entry.settingsKey) ?? [];
    const twin = twins.find(({ name }) => name === entry.recipe.name) ?? twins.find(({ id }) => !savedIds.has(id));
    const isRepeat = seen.has(entry.contentKey);
    seen.add(entry.contentKey);
    groups[twin ? 'inMine' : 'ready'].push({ entry, twin, isRepeat, isTicked: entry.isTicked ?? !(twin || isRepeat) });
  }
  return groups;
}

/** `{ maker, tags }` faults of what was typed for the whole batch. */
export function validateBatch(batch) {
  const { maker, tags } = validateRecipe(batch);
  return { maker, tags };
}

/** An entry's recipe with the batch's tags, and its maker unless the source or the user named one. */
export function withBatch({ recipe, guessed }, { maker, tags }) {
  const keepsMaker = !maker || (recipe.maker && !guessed.includes('maker'));
  // Tags past the limit go to the notes.
  const tagged = tags.length > 0 && fitCaptions({ tags: [...tags, ...recipe.tags], notes: [recipe.notes ?? ''] });
  return { ...recipe, ...tagged, maker: keepsMaker ? recipe.maker : maker };
}
