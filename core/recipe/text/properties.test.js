import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../../testing/arbitraries.js';
import { completeRecipe, parseRecipeText, parseRecipeTexts, validateRecipe } from '../index.js';
import { WRITTEN_CASES } from './testing/cases.js';
import { LAYOUTS, WORDINGS, entriesOf, settingsIn, statedBy } from './testing/writing.js';

for (const [layout, write] of Object.entries(LAYOUTS)) {
  test(`any recipe in any language parses back from the layout "${layout}"`, () => {
    const property = fc.property(anyRecipe, fc.constantFrom(...Object.values(WORDINGS)), (recipe, wording) => {
      const input = write(entriesOf(recipe, wording));
      assert.deepEqual(settingsIn(parseRecipeText(input)), statedBy(recipe), JSON.stringify(input));
    });
    fc.assert(property, { ...SEEDED, numRuns: 80 });
  });
}

test('a plain list, in any order, raises no doubt', () => {
  const shuffled = anyRecipe.chain((recipe) => {
    const entries = entriesOf(recipe, WORDINGS.english);
    return fc.tuple(fc.constant(recipe), fc.shuffledSubarray(entries, { minLength: entries.length }));
  });
  const layouts = fc.constantFrom('label: value', 'spaces', 'commas', 'one line', 'label above', 'framed tiles');
  const property = fc.property(shuffled, layouts, ([recipe, entries], layout) => {
    const input = LAYOUTS[layout](entries);
    const result = parseRecipeText(input);
    assert.deepEqual([settingsIn(result), result.uncertain], [statedBy(recipe), []], JSON.stringify(input));
  });
  fc.assert(property, SEEDED);
});

test('a lost value never makes another one wrong without a doubt', () => {
  const layouts = fc.constantFrom(
    'two columns',
    'tiles',
    'label above',
    'value above',
    'framed tiles',
    'framed columns',
  );
  const property = fc.property(anyRecipe, layouts, fc.nat(), (recipe, layout, lost) => {
    const entries = entriesOf(recipe, WORDINGS.english);
    entries[lost % entries.length][1] = '';
    const input = LAYOUTS[layout](entries);
    const result = parseRecipeText(input);
    const sure = Object.entries(settingsIn(result)).filter(([field]) => !result.uncertain.includes(field));
    for (const [field, value] of sure)
      assert.equal(value, statedBy(recipe)[field], `${field} in ${JSON.stringify(input)}`);
  });
  fc.assert(property, SEEDED);
});

test('two recipes on a page come out apart', () => {
  const property = fc.property(anyRecipe, anyRecipe, (...recipes) => {
    const text = recipes.map((recipe) => `Harbour\n${LAYOUTS['label: value'](entriesOf(recipe, WORDINGS.english))}`);
    fc.pre(recipes[0].baseSim !== recipes[1].baseSim);
    assert.deepEqual(parseRecipeTexts(text.join('\n\n')).map(settingsIn), recipes.map(statedBy));
  });
  fc.assert(property, SEEDED);
});

test('random text never throws or leaves a range', () => {
  const pieces = WRITTEN_CASES.flatMap(({ text }) => text.split(/(?=[\s:,+-])/));
  const piece = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...pieces) },
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
  );
  const text = fc.array(piece, { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));
  const side = fc.integer({ min: 0, max: 200 });
  const frame = fc.record({ left: side, top: side, width: side, height: side });
  const lines = fc.array(fc.record({ text: fc.oneof(piece, text), frame, page: fc.nat(1) }), { maxLength: 12 });
  const property = fc.property(fc.oneof(text, lines), (input) => {
    for (const { values, uncertain, clamped, evidence } of parseRecipeTexts(input)) {
      assert.deepEqual(validateRecipe(completeRecipe({ name: 'Scan', ...values })), {});
      for (const field of uncertain) assert.ok(evidence[field].reason);
      for (const field of clamped) assert.notEqual(evidence[field].original, values[field]);
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 1500 });
});

const HARMLESS = {
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'old Mac line ends': (text) => text.replaceAll('\n', '\r'),
  'non-breaking spaces': (text) => text.replaceAll(' ', '\u00a0'),
  'a byte-order mark': (text) => `\ufeff${text}`,
  'decomposed accents': (text) => text.normalize('NFD'),
  'spaces around each line': (text) => text.replace(/^|$/gm, '  '),
  'empty lines': (text) => `\n${text.replaceAll('\n', '\n\n')}\n`,
};

for (const [name, change] of Object.entries(HARMLESS)) {
  test(`${name} changes nothing`, () => {
    const outcome = (text) => {
      const result = parseRecipeText(text);
      return [settingsIn(result), result.uncertain, result.clamped];
    };
    for (const { id, text } of WRITTEN_CASES) assert.deepEqual(outcome(change(text)), outcome(text), id);
  });
}
