import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRecipeText } from '../recipe/index.js';
import { makeReading } from '../recipe/reading.js';
import { UNREAD_INK } from '../scan/gaps.js';
import { NO_ANSWERS, countDefaults, reviewOf, withDismissedLines, withLineAnswer, withValue } from './review.js';

const LIST = 'Astia\nHighlight: -1\nShadow: +1';
const FRAME = { left: 0, top: 100, width: 300, height: 20, page: 0 };

const asked = (reading, answers) => reviewOf(reading, answers).questions.map(({ kind, id }) => id ?? kind);
const giveFirstLine = (reading, field, answers = NO_ANSWERS) =>
  withLineAnswer(answers, reviewOf(reading).lines[0], field);

test('a clean reading asks nothing, and counts what it leaves to defaults', () => {
  const review = reviewOf(parseRecipeText(LIST));
  assert.deepEqual(review.questions, []);
  assert.equal(countDefaults(review), 12);
});

test('a guessed cut, an unread line, a lone shift and a clamped value each wait', () => {
  const reading = { ...parseRecipeText(`${LIST}\nPunch: +2\nWB: Auto, +2 Red\nClarity: 9`), isCutGuessed: true };
  assert.deepEqual(asked(reading), ['cut', 'line', 'wbShiftB', 'clarity']);
  const confirmed = withValue(withValue({ ...NO_ANSWERS, isCutConfirmed: true }, 'wbShiftB', 0), 'clarity', 5);
  assert.deepEqual(asked(reading, giveFirstLine(reading, null, confirmed)), []);
});

test('no default stands in for a simulation or a colour temperature', () => {
  assert.deepEqual(asked(makeReading({ values: { wbMode: 'kelvin' } })), ['baseSim', 'wbKelvin']);
});

test('a doubt about a setting that the camera would ignore waits only once it applies', () => {
  const reading = makeReading({ values: { baseSim: 'acros', color: 2 }, uncertain: ['color'] });
  assert.deepEqual(asked(reading), []);
  assert.deepEqual(asked(reading, withValue(NO_ANSWERS, 'baseSim', 'astia')), ['color']);
});

test('an assigned line gives its value, over an earlier change, until that is undone', () => {
  const reading = parseRecipeText(`${LIST}\nPunch: +2`);
  const answers = giveFirstLine(reading, 'color', withValue(NO_ANSWERS, 'color', -1));
  assert.deepEqual([reviewOf(reading, answers).values.color, asked(reading, answers)], [2, []]);
  const undone = giveFirstLine(reading, undefined, answers);
  assert.deepEqual([reviewOf(reading, undone).values.color, asked(reading, undone)], [undefined, ['line']]);
});

test('an assigned line is asked about when it gives no value, too much, a second value or half a shift', () => {
  for (const [text, field, expected] of [
    ['Punch: strong', 'grainSize', ['grainSize']],
    ['Punch: +7', 'color', ['color']],
    ['Punch: +2', 'shadow', ['shadow']],
    ['Punch: +2', 'wbShiftR', ['wbShiftB']],
  ]) {
    const reading = parseRecipeText(`${LIST}\nGrain: Weak\nDR200\n${text}`);
    assert.deepEqual(asked(reading, giveFirstLine(reading, field)), expected, `${text} as ${field}`);
  }
});

test('a value from a picture’s unread line or gap is never taken unseen', () => {
  for (const text of ['Punch +2', UNREAD_INK]) {
    const reading = makeReading({ values: { baseSim: 'astia' }, unreadLines: [{ text, frame: FRAME }] });
    const { questions, evidence } = reviewOf(reading, giveFirstLine(reading, 'color'));
    assert.deepEqual([questions, evidence.color.frame], [[{ kind: 'field', id: 'color' }], FRAME]);
  }
});

test('dismissed words go to the notes, and a dismissed gap does not', () => {
  const reading = makeReading({ unreadLines: [{ text: 'Fizz: strong' }, { text: UNREAD_INK, frame: FRAME }] });
  const answers = reviewOf(reading).lines.reduce((given, line) => withLineAnswer(given, line, null), NO_ANSWERS);
  assert.equal(withDismissedLines('At dusk', reviewOf(reading, answers).lines), 'At dusk\nFizz: strong');
  assert.equal(withDismissedLines('strong', reviewOf(reading, answers).lines), 'strong', 'a note is kept once');
});
