import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TAGS, completeRecipe, validateRecipe } from '../recipe/index.js';
import { makeReading } from '../recipe/reading.js';
import {
  findSharedAnswer,
  groupEntries,
  indexBySettings,
  makeEntry,
  validateBatch,
  withBatch,
  withReview,
  withSharedAnswer,
} from './checklist.js';
import { NO_ANSWERS, withLineAnswer, withValue } from './review.js';

const QUAY = { name: 'Quay', baseSim: 'astia', shadow: 2 };
const DUSK = { name: 'Dusk', baseSim: 'velvia' };

const entriesOf = (...readings) => readings.map((reading, at) => makeEntry({ result: makeReading(reading) }, at));
const mineOf = (...recipes) =>
  indexBySettings(recipes.map((values) => ({ id: values.name, ...completeRecipe(values) })));

function summary(entries, mine = mineOf()) {
  const describe = ({ entry, isTicked }) => `${isTicked ? '+' : '-'}${entry.recipe.name}`;
  return Object.values(groupEntries(entries, mine)).map((rows) => rows.map(describe).join(' '));
}

test('entries are ready, to check or already in Mine, and only the ready ones are ticked', () => {
  const entries = entriesOf(
    { values: DUSK },
    { values: { name: 'Bare', shadow: 1 } },
    { values: { ...QUAY, name: 'Pier' } },
  );
  assert.deepEqual(summary(entries, mineOf(QUAY)), ['+Dusk', '-Bare', '-Pier']);
  assert.equal(entries[1].toCheck, 'Film simulation');
});

test('one with an unread line is no duplicate, and cannot be ticked', () => {
  const [entry] = entriesOf({ values: QUAY, unreadLines: [{ text: 'Punch: +2' }] });
  assert.deepEqual(summary([{ ...entry, isTicked: true }], mineOf(QUAY)), ['', '-Quay', '']);
  const reviewed = withReview(entry, { recipe: { ...entry.recipe, color: 2 }, answers: NO_ANSWERS });
  assert.deepEqual(summary([reviewed], mineOf(QUAY)), ['+Quay', '', '']);
});

test('within a batch only an exact repeat is unticked: another name or note is kept', () => {
  const values = [QUAY, QUAY, { ...QUAY, name: 'Pier' }, { ...QUAY, notes: 'At dusk' }];
  assert.equal(summary(entriesOf(...values.map((each) => ({ values: each }))))[0], '+Quay -Quay +Pier +Quay');
});

test('saving part of a batch makes no duplicate of the rest', () => {
  const [first, second] = entriesOf({ values: QUAY }, { values: { ...QUAY, name: 'Pier' } });
  assert.deepEqual(summary([{ ...first, saved: { id: 'Quay' } }, second], mineOf(QUAY)), ['+Pier', '', '']);
});

test('a nameless recipe is numbered, and one that could not be saved is not ready', () => {
  const entries = entriesOf({ values: { baseSim: 'astia' } }, { values: { ...DUSK, maker: 'x'.repeat(61) } });
  assert.deepEqual(summary(entries), ['+Untitled 1', '-Dusk', '']);
});

test('the batch’s maker replaces none or a guess, and never one that was stated or confirmed', () => {
  const values = { ...QUAY, maker: 'Ana' };
  const [none, stated, guessed] = entriesOf({ values: QUAY }, { values }, { values, guessed: ['maker'] });
  const confirmed = withReview(guessed, { recipe: guessed.recipe, answers: withValue(NO_ANSWERS, 'maker', 'Ana') });
  const makers = [none, stated, guessed, confirmed].map((entry) => withBatch(entry, { maker: 'Bo', tags: [] }).maker);
  assert.deepEqual(makers, ['Bo', 'Ana', 'Bo', 'Ana']);
});

test('the batch’s tag fits a recipe that is full of them, whose last goes to the notes', () => {
  const tags = Array.from({ length: MAX_TAGS }, (_, at) => `tag ${at}`);
  const recipe = withBatch(entriesOf({ values: { ...QUAY, tags, notes: 'At dusk' } })[0], {
    maker: '',
    tags: ['moved'],
  });
  assert.deepEqual([recipe.tags[0], recipe.notes, validateRecipe(recipe)], ['moved', 'At dusk\nTags: tag 11', {}]);
  assert.match(validateBatch({ maker: '', tags: ['x'.repeat(25)] }).tags, /at most 24/);
});

test('an answer to one row’s column is offered for the others, each of which keeps its own value and doubts', () => {
  const rows = ['Punch: +2', 'Punch: -1', 'Punch: +9', 'Fizz: weak'].map((text, at) => ({
    values: { ...QUAY, name: `Row ${at}` },
    unreadLines: [{ text }],
  }));
  const entries = entriesOf(...rows);
  assert.equal(findSharedAnswer(entries), undefined);
  entries[0] = makeEntry(entries[0].finding, 0, withLineAnswer(NO_ANSWERS, entries[0].lines[0], 'color'));
  const shared = findSharedAnswer(entries);
  assert.deepEqual(shared, { label: 'Punch', field: 'color', indexes: [1, 2] });
  const [second, third] = shared.indexes.map((index) => withSharedAnswer(entries[index], shared));
  assert.deepEqual([second.recipe.color, second.toCheck, third.toCheck], [-1, '', 'Color']);
  assert.equal(withSharedAnswer(entries[1], { label: 'Punch', field: null }).recipe.notes, 'Punch: -1');
});
