import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELDS, SIMULATIONS, parseRecipeText } from '../../index.js';
import { settingsIn } from '../testing/writing.js';
import english from './english.js';
import { LANGUAGES, phrasesOf } from './index.js';

const AFTER_LABEL = {
  baseSim: ['Astia', { baseSim: 'astia' }],
  wbMode: ['Underwater', { wbMode: 'underwater' }],
  wbShift: ['+1, -2', { wbShiftR: 1, wbShiftB: -2 }],
  dynamicRange: ['200', { dynamicRange: 'DR200' }],
  tones: ['+1 / -2', { highlight: 1, shadow: -2 }],
  grain: ['Weak', { grainStrength: 'weak' }],
  grainSize: ['Large\nColor: 0', { grainSize: 'large', color: 0 }],
  chromeFx: ['Weak', { colorChromeEffect: 'weak' }],
  mono: ['+2', { monoWC: 2 }],
};

function afterLabel(label) {
  const field = FIELDS.find(({ id }) => id === label);
  if (AFTER_LABEL[label]) return AFTER_LABEL[label];
  if (field?.kind === 'number') return ['-1', { [label]: -1 }];
  return field?.kind === 'choice' ? ['Weak', { [label]: 'weak' }] : ['-1', {}];
}

/** For each kind of word: a text that uses a phrase, and what that text states. */
const USES = {
  label: (phrase, label) => [`${phrase}: ${afterLabel(label)[0]}`, afterLabel(label)[1]],
  sim: (phrase, baseSim) => [phrase, { baseSim }],
  simHint: (phrase, baseSim) => [`Film Simulation: ${phrase}`, { baseSim }],
  filter: (phrase, filter) => [`Acros + ${phrase}`, { baseSim: `acros${filter}` }],
  wb: (phrase, wb) =>
    /^(fluorescent|custom)$/.test(wb) ? [`WB: ${phrase} 2`, { wbMode: `${wb}2` }] : [`WB: ${phrase}`, { wbMode: wb }],
  auto: (phrase) => [`Dynamic Range: ${phrase}`, { dynamicRange: 'auto' }],
  strength: (phrase, grainStrength) => [`Grain: ${phrase}`, { grainStrength }],
  size: (phrase, grainSize) => [`Grain: Weak, ${phrase}`, { grainStrength: 'weak', grainSize }],
  level: (phrase, level) => [`Sharpness: ${phrase}`, { sharpness: Number(level) }],
};

for (const [name, table] of Object.entries(LANGUAGES)) {
  test(`every ${name} phrase keeps its meaning among all the languages`, () => {
    const wrong = Object.entries(USES).flatMap(([kind, use]) =>
      Object.entries(table[kind] ?? {}).flatMap(([meaning, spellings]) =>
        phrasesOf(spellings).flatMap((phrase) => {
          const [text, stated] = use(phrase, meaning);
          const read = settingsIn(parseRecipeText(text));
          return JSON.stringify(read) === JSON.stringify(stated) ? [] : `${text} → ${JSON.stringify(read)}`;
        }),
      ),
    );
    assert.deepEqual(wrong, []);
  });
}

test('every field and simulation has words', () => {
  const underAnotherLabel = { grainStrength: 'grain', wbKelvin: 'wbMode' };
  for (const { id } of FIELDS) assert.ok(english.label[underAnotherLabel[id] ?? id], id);
  for (const { value, label } of SIMULATIONS) assert.equal(parseRecipeText(label).values.baseSim, value);
});
