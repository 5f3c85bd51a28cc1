import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import { FIELD, completeRecipe, diff, parseRecipeTexts, writeRecipeText } from './index.js';

const TRAPS = ['Velvia +2', 'Shadow: -1', '#1 *best*', 'a, b | c', '"Gold" by Jo', 'DR400', '港 🌧', '{x: [', '- 5500K'];
const wordsFor = (id) =>
  fc
    .oneof(
      fc.constantFrom(...TRAPS),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
      fc.string({ maxLength: 40 }),
    )
    .map((text) => text.trim())
    .filter((text) => text !== '' && !/\p{Cc}/u.test(text) && [...text].length <= FIELD[id].maxLength);
const anyWords = fc.record(
  Object.fromEntries(['name', 'maker', 'isoAdvice', 'exposureAdvice'].map((id) => [id, wordsFor(id)])),
  { requiredKeys: ['name'] },
);
const wordsOf = ({ name, maker, isoAdvice, exposureAdvice }) => [name, maker, isoAdvice, exposureAdvice];

function assertReadBack(text, recipe) {
  const [reading, ...others] = parseRecipeTexts(text);
  assert.deepEqual([others, reading.uncertain, reading.clamped, reading.unread], [[], [], [], []]);
  assert.deepEqual(diff(reading.values, recipe), []);
  assert.deepEqual(wordsOf(completeRecipe(reading.values)), wordsOf(recipe));
}

test('a recipe is written as one plain line for each setting that applies', () => {
  const lines = writeRecipeText({ name: 'Night', baseSim: 'acrosR', monoWC: -3, shadow: 1.5 }).split('\n');
  assert.deepEqual(lines.slice(0, 3), ['Name: Night', 'Film simulation: Acros +R', 'Mono warm/cool: -3']);
  assert.ok(lines.includes('Shadow: +1.5'));
  assert.ok(!lines.some((line) => /^(Color|Grain size|Maker|ISO):/.test(line)));
});

test('any recipe scans back exactly, whatever its words, and however its lines end', () => {
  const property = fc.property(
    anyRecipe,
    anyWords,
    fc.constantFrom('\n', '\r\n', '\n\n', ' \n\t'),
    (settings, words, lineEnd) => {
      const recipe = { ...settings, ...words };
      assertReadBack(`${writeRecipeText(recipe)}\n`.replaceAll('\n', lineEnd), recipe);
    },
  );
  fc.assert(property, SEEDED);
});

test('inside a message, the general reader gets every setting back with no doubt', () => {
  const advice = { name: 'Harbour', maker: 'Café Noir', isoAdvice: 'Auto, up to 6400', exposureAdvice: '+1/3 to +1' };
  const property = fc.property(anyRecipe, (settings) => {
    const recipe = { ...settings, ...advice };
    assertReadBack(`Try this one!\n\n${writeRecipeText(recipe)}\n\nSee you on Sunday`, recipe);
  });
  fc.assert(property, SEEDED);
});

test('a value that was edited out of range is clamped and flagged, as in any text', () => {
  const [reading] = parseRecipeTexts(writeRecipeText({ name: 'Night' }).replace('Clarity: 0', 'Clarity: +9'));
  assert.deepEqual([reading.values.clarity, reading.clamped], [5, ['clarity']]);
});
