import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import {
  MAX_FILE_BYTES,
  MAX_RECIPES,
  parseRecipeText,
  parseRecipeTexts,
  readLineAs,
  readRecipeFile,
  readRecipeText,
} from './index.js';
import { HARD_CASES } from './text/testing/cases.js';
import { LAYOUTS, WORDINGS, entriesOf, settingsIn, statedBy } from './text/testing/writing.js';

const bytesOf = (text) => new TextEncoder().encode(text);

for (const { kind, text, expect } of HARD_CASES) {
  test(`reads pasted and opened alike: ${kind}`, async () => {
    const readings = parseRecipeTexts(text);
    assert.deepEqual(
      readings.map(settingsIn),
      expect.map((values) => settingsIn({ values })),
    );
    expect.forEach((values, index) => {
      for (const [field, value] of Object.entries(values))
        assert.deepEqual(readings[index].values[field] ?? null, value);
      assert.deepEqual(readings[index].unread, []);
    });
    assert.deepEqual(await readRecipeFile(bytesOf(text)), readings);
  });
}

const LIST = 'Astia\nHighlight: -1\nShadow: +1\nColor: +2';

// A text, and its unread lines.
const UNREAD = [
  [`${LIST}\nCrispness: -2`, ['Crispness: -2']],
  [`Astia\nCrispness -2\nShadow +1`, ['Crispness -2']],
  [`Punch +1\n${LIST.slice(6)}`, ['Punch +1']],
  [`${LIST}\nFizz: strong`, ['Fizz: strong']],
  ['Astia\nZiarno: mocne\nShadow: +1', ['Ziarno: mocne']],
  ['Astia\nHighlight\n-1\nCrispness\n+2\nColor\n0', ['Crispness +2']],
  ['Astia\nWhite Balance: candle\nColor: 0', ['White Balance: candle']],
  ['Astia\nGrain: Weak, chunky\nColor: 0', ['Grain: Weak, chunky']],
  ['Astia, H -1, S +1, zing +2, NR -4', ['zing +2']],
  ['LCD Color: +2\nFace Detail: 2\nShadow: +1', ['Face Detail: 2']],
  ['Astia\nShadow: +1\nPunch: -1 - keeps the signs bright\nColor: 0', ['Punch: -1 - keeps the signs bright']],
  ['Astia\nShadow +1\nColor +2\nPunch 0', ['Punch 0']],
  ['Astia\nShadow\t+1\nColor\t+2\nClarity\tdreamy', ['Clarity dreamy']],
  ['Filmsimulatie: Astia\nWitbalans: Daglicht\nDynamic Range: DR200\nColor: 0', ['Witbalans: Daglicht']],
  ['Astia\nDynamic Range: DR-A\nShadow: +1', ['Dynamic Range: DR-A']],
  ['{"film":"Astia","color":1,"detail":{"sharpness":1,"smear":-4}}', ['detail smear: -4']],
  ['Astia\nDR30\nShadow: +1', ['DR30']],
  [`Summer 2\n${LIST}\nISO: Auto, up to 6400\nExposure: +1/3 to +1\nSmooth Skin: Off\nLocation: Porto\n12 likes`, []],
  [`${LIST}\nClarity: n/a\nGrain:\nNotes: strong at dusk, 2 stops over`, []],
];

for (const [text, lines] of UNREAD) {
  test(`finds what is unread in ${JSON.stringify(text)}`, () => {
    const { unread } = parseRecipeText(text);
    assert.deepEqual(unread, lines);
  });
}

test('a setting whose label is unknown is never dropped without a flag', () => {
  const layouts = fc.constantFrom(
    'label: value',
    'spaces',
    'tabs',
    'equals',
    'dashes',
    'commas',
    'pipes',
    'label above',
    'markdown',
    'numbered',
    'json',
    'framed columns',
  );
  const property = fc.property(
    anyRecipe,
    layouts,
    fc.nat(),
    fc.constantFrom('Zorp', 'Quib wex', 'Żółć'),
    (recipe, layout, at, word) => {
      const entries = entriesOf(recipe, WORDINGS.english);
      entries[at % entries.length][0] = word;
      const input = LAYOUTS[layout](entries);
      const { values, uncertain, unread } = parseRecipeText(input);
      for (const [field, value] of Object.entries(statedBy(recipe))) {
        const isFlagged = uncertain.includes(field) || (!(field in values) && unread.length > 0);
        const isUsuallyLeftOut = field === 'dRangePriority' && value === 'off';
        assert.ok(values[field] === value || isFlagged || isUsuallyLeftOut, `${field} in ${JSON.stringify(input)}`);
      }
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 600 });
});

test('an unread line is read as the setting that the user names', () => {
  assert.deepEqual(readLineAs('Crispness: -2', 'sharpness'), { values: { sharpness: -2 }, uncertain: [], clamped: [] });
  assert.deepEqual(readLineAs('Fizz: strong, large', 'grainStrength').values, {
    grainStrength: 'strong',
    grainSize: 'large',
  });
  assert.deepEqual(readLineAs('WB: Auto R +2 Q -4', 'wbShiftB').values, { wbShiftB: -4 });
  assert.deepEqual(readLineAs('Lamp 5600', 'wbKelvin').values, { wbKelvin: 5600, wbMode: 'kelvin' });
  assert.deepEqual(readLineAs('Punch +7', 'color'), { values: { color: 4 }, uncertain: [], clamped: ['color'] });
  assert.deepEqual(readLineAs('Ziarno: mocne', 'grainStrength').values, {});
});

test('an unknown label in a column of labels puts the column’s values in doubt', () => {
  const { uncertain } = parseRecipeText('Highlight\nPunch\nShadow\nColor\n-1\n+2\n+1');
  assert.deepEqual(uncertain, ['highlight', 'shadow', 'color']);
});

test('a loose filter, or a second strength under Color Chrome, is in doubt', () => {
  assert.deepEqual(parseRecipeText('Film: Monochrome G: -3\nShadow: +1').uncertain, ['baseSim']);
  assert.ok(parseRecipeText('Astia\nColor Chrome: Strong, Weak').uncertain.includes('colorChromeBlue'));
});

test('says which shift is missing', () => {
  const shifts = ['R +2', 'B -1', 'R +2 B -1'].map(
    (shift) => parseRecipeText(`${LIST}\nWB: Auto, ${shift}`).missingShift,
  );
  assert.deepEqual(shifts, ['wbShiftB', 'wbShiftR', null]);
});

test('a title skips page furniture and handles, and is a guess', () => {
  for (const above of [
    'Skip to content\nMenu',
    'jo.shoots',
    '@jo_shoots',
    'joshoots • Follow',
    '1,204 likes',
    'Home > Recipes > Film',
  ]) {
    const { values, guessed } = parseRecipeText(`${above}\nHarbour by Jo\n${LIST}`);
    assert.deepEqual([values.name, values.maker, guessed], ['Harbour', 'Jo', ['name', 'maker']], above);
    assert.equal(parseRecipeText(`${above}\n${LIST}`).values.name, undefined, above);
  }
  assert.deepEqual(parseRecipeText(`Name: Harbour\nAuthor: Jo\n${LIST}`).guessed, []);
});

test('advice that is too long, and settings that no recipe holds, go to the notes whole', () => {
  const advice = 'Auto, up to 6400 by day, and fixed at 3200 once the street lamps are on, for the grain';
  const { values } = parseRecipeText(`${LIST}\nISO: ${advice}\nLens filter: mist\n\nNotes\nBest at dusk.\nOr in rain.`);
  assert.deepEqual(
    [values.isoAdvice, values.notes],
    [undefined, `Lens filter: mist\nBest at dusk.\nOr in rain.\nISO: ${advice}`],
  );
});

test('each recipe of a page has its own source, and a doubtful cut is called a guess', () => {
  const parts = [`Quay\n${LIST}\n#sea`, 'Soot\nAcros\nHighlight: +2\nShadow: +3'];
  const readings = parseRecipeTexts(parts.join('\n\n'));
  assert.deepEqual(
    readings.map(({ source, isCutGuessed }) => [source, isCutGuessed]),
    parts.map((part) => [part, false]),
  );
  const vague = parseRecipeTexts(`${LIST}\n\nHighlight: +2\nShadow: +3\nColor: -1`);
  assert.deepEqual(
    vague.map(({ isCutGuessed }) => isCutGuessed),
    [true, true],
  );
});

const numbered = (count, write) => Array.from({ length: count }, (_, at) => write(`Look ${at}`, (at % 9) - 4));
const sheetOf = (count) => `Name,Film,Color\n${numbered(count, (name, color) => `${name},Astia,${color}`).join('\n')}`;

test('a text longer than one window loses no recipe at the joins', () => {
  const prose = 'We walked along the quay until the lamps came on.\n\n'.repeat(700);
  const recipes = numbered(400, (name, color) => `${name}\nVelvia\nShadow: +1\nColor: ${color}\nClarity: 0`);
  const readings = parseRecipeTexts([...recipes.slice(0, 200), prose, ...recipes.slice(200), prose].join('\n\n'));
  assert.deepEqual(
    readings.map(({ values }) => [values.name, values.color]),
    numbered(400, (name, color) => [name, color]),
  );
});

test('reads 5,000 recipes with progress, and refuses one more, or more than 5 MB', async () => {
  const shares = [];
  const readings = await readRecipeText(sheetOf(MAX_RECIPES), { onProgress: (share) => shares.push(share) });
  assert.equal(readings.length, MAX_RECIPES);
  assert.deepEqual([shares, shares.at(-1)], [[...shares].sort((a, b) => a - b), 1]);
  await assert.rejects(readRecipeText(sheetOf(MAX_RECIPES + 1)), /more than 5,000 recipes/);
  await assert.rejects(readRecipeFile(new Uint8Array(MAX_FILE_BYTES + 1), 'big.csv'), /larger than 5 MB/);
});

test('reading can be cancelled', async () => {
  await assert.rejects(readRecipeText(sheetOf(10), { signal: AbortSignal.abort() }), { name: 'AbortError' });
});
