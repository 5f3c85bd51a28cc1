// Layout alone, on lines as ML Kit gives them: no engine runs here.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodePaletteCode, encodeShareCode } from '../recipe/index.js';
import { SEEDED } from '../testing/arbitraries.js';
import { UNREAD_INK } from './gaps.js';
import { linesFromMlKit } from './mlkit.js';
import { recipesOnPages } from './pages.js';
import { wordCard } from './testing/cardText.js';
import { settingsRead } from './testing/results.js';
import { seededChoices, seededRecipe } from './testing/seeded.js';

const [LETTER, HEIGHT, PITCH] = [14, 28, 40];
const frameAt = (text, left, top) => ({ left, top, width: LETTER * text.length, height: HEIGHT });
const line = (text, left, row) => ({ text, frame: frameAt(text, left, 100 + PITCH * row) });
const column = (texts, left = 40, firstRow = 0) => texts.map((text, row) => line(text, left, firstRow + row));
const pageOf = (lines) => linesFromMlKit({ blocks: [{ lines }] }, { width: 1170, height: 2532 });
const read = (...pages) => recipesOnPages(pages.map(pageOf));
const listOf = (rows) => rows.map(([label, value]) => `${label}: ${value}`);

function wrap(text, width) {
  const lines = [];
  for (const word of text.split(' ')) {
    if (lines.length > 0 && lines.at(-1).length + word.length < width) lines.push(`${lines.pop()} ${word}`);
    else lines.push(word);
  }
  return lines;
}

function tableOf(rows, left, width) {
  let top = 0;
  return rows.flatMap((cells) => {
    const wrapped = cells.map((text) => wrap(text, width));
    const lines = wrapped.flatMap((texts, at) => column(texts, left + at * LETTER * (width + 3), top));
    top += 0.3 + Math.max(...wrapped.map(({ length }) => length));
    return lines;
  });
}

const worded = (seed) => wordCard(seededRecipe(seed), seededChoices(seed));
const SEEDS_AND_WIDTHS = [fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 14, max: 30 })];
const QUICK = { ...SEEDED, numRuns: 30 };

test('a list in two columns reads the same however it wraps', () => {
  const property = fc.property(...SEEDS_AND_WIDTHS, (seed, width) => {
    const { rows, expect } = worded(seed);
    const halves = [rows.slice(0, 6), rows.slice(6)].map((half) => listOf(half).flatMap((text) => wrap(text, width)));
    assert.deepEqual(read([...column(halves[0]), ...column(halves[1], 520)]).map(settingsRead), [expect]);
  });
  fc.assert(property, QUICK);
});

test('a table reads the same however its labels and values wrap', () => {
  const property = fc.property(...SEEDS_AND_WIDTHS, (seed, width) => {
    const { rows, expect } = worded(seed);
    assert.deepEqual(read(tableOf(rows, 40, width)).map(settingsRead), [expect]);
  });
  fc.assert(property, QUICK);
});

test('recipes side by side are parted, each with its own title', () => {
  const property = fc.property(...SEEDS_AND_WIDTHS, (seed, width) => {
    const recipes = [worded(seed), worded(seed + 1)];
    const titles = ['Harbour', 'Dunes'];
    const columns = recipes.map(({ rows }, at) =>
      column([titles[at], ...listOf(rows).flatMap((text) => wrap(text, width))], 40 + 500 * at),
    );
    const results = read(columns.flat());
    assert.deepEqual(results.map(settingsRead), [recipes[0].expect, recipes[1].expect]);
    assert.deepEqual([results[0].values.name, results[1].values.name], titles);
  });
  fc.assert(property, QUICK);
});

const DAY = [
  'Film Simulation: Astia',
  'Dynamic Range: DR200',
  'Highlight: -1',
  'Shadow: +1',
  'Color: +2',
  'Sharpness: -2',
  'Clarity: +3',
];
const DAY_VALUES = {
  baseSim: 'astia',
  dynamicRange: 'DR200',
  highlight: -1,
  shadow: 1,
  color: 2,
  sharpness: -2,
  clarity: 3,
};
const DUSK = DAY.with(3, 'Shadow: +3');
const DUSK_VALUES = { ...DAY_VALUES, shadow: 3 };

test('one column of labels serves a column of values for each recipe', () => {
  const rows = DAY.map((text, at) => [...text.split(': '), DUSK[at].split(': ')[1]]);
  const results = read(tableOf([['Setting', 'Harbour', 'Dunes'], ...rows], 40, 18));
  assert.deepEqual(results.map(settingsRead), [DAY_VALUES, DUSK_VALUES]);
  assert.deepEqual([results[0].values.name, results[1].values.name], ['Harbour', 'Dunes']);
});

test('two screenshots that differ in one setting are two recipes', () => {
  const results = read(column(DAY), column(DUSK));
  assert.deepEqual(results.map(settingsRead), [DAY_VALUES, DUSK_VALUES]);
  assert.deepEqual([results[0].pages, results[1].pages], [[0], [1]]);
});

test('the same screenshot twice is one recipe', () => {
  assert.deepEqual(read(column(['Harbour', ...DAY]), column(['Harbour', ...DAY])).map(settingsRead), [DAY_VALUES]);
});

test('scrolled screenshots give the same recipes wherever they were cut', () => {
  const all = ['Harbour', ...DAY, 'Dunes', ...DUSK];
  for (let cut = 2; cut < all.length; cut++) {
    for (const overlap of [0, 1, 2, 3].filter((count) => count < cut)) {
      const results = read(column(all.slice(0, cut)), column(all.slice(cut - overlap)));
      assert.deepEqual(results.map(settingsRead), [DAY_VALUES, DUSK_VALUES], `cut at ${cut}, ${overlap} repeated`);
    }
  }
});

test('tiles whose labels take three lines are one recipe', () => {
  const tiles = [
    ['FILM SIM', 'Astia', 'COLOR', 'CHROME', 'BLUE', 'Weak', 'WHITE', 'BALANCE', 'Shade'],
    ['COLOR', 'CHROME', 'EFFECT', 'Off', 'WHITE', 'BALANCE', 'SHIFT', 'R -1 B -2'],
  ];
  assert.deepEqual(read(tiles.flatMap((texts, at) => column(texts, 40 + 400 * at))).map(settingsRead), [
    {
      baseSim: 'astia',
      colorChromeBlue: 'weak',
      wbMode: 'shade',
      colorChromeEffect: 'off',
      wbShiftR: -1,
      wbShiftB: -2,
    },
  ]);
});

test('a paragraph keeps its order where a wide space has cut a line in two', () => {
  const lines = [
    line('Highlight: 0; Color: +1; Shadow:', 40, 0),
    line('+3; Sharpness:', 40, 1),
    line('-4; Clarity:', 264, 1),
    line('+2', 40, 2),
  ];
  assert.deepEqual(read(lines).map(settingsRead), [{ highlight: 0, color: 1, shadow: 3, sharpness: -4, clarity: 2 }]);
});

test('a line that ML Kit ran across a gutter is cut again', () => {
  const lines = DAY.map((text, row) => {
    const elements = [line(text, 40, row), line(DUSK[row], 400, row)];
    return {
      text: `${text} ${DUSK[row]}`,
      frame: { ...elements[0].frame, width: 360 + elements[1].frame.width },
      elements,
    };
  });
  assert.deepEqual(read(lines).map(settingsRead), [DAY_VALUES, DUSK_VALUES]);
});

test('a row missing from an even list is unread, with its place', () => {
  const [{ unread, unreadLines }] = read(column(DAY).toSpliced(3, 1));
  assert.deepEqual(unread, [UNREAD_INK]);
  const { top, height, page } = unreadLines[0].frame;
  const lost = column(DAY)[3].frame;
  assert.ok(page === 0 && top <= lost.top && top + height >= lost.top + lost.height);
  assert.deepEqual(read(column(DAY))[0].unread, []);
});

test('a last line whose label and value were both misread is unread, and a closing remark is not', () => {
  assert.deepEqual(read(column(DAY.with(6, 'Clanty U')))[0].unread, ['Clanty U']);
  assert.deepEqual(read(column(DAY.with(6, 'Enjoy the weekend')))[0].unread, []);
});

test('an empty row is no gap when the engine saw no ink there, or when every setting was read', () => {
  const page = pageOf(column(DAY).toSpliced(3, 1));
  assert.deepEqual(recipesOnPages([{ ...page, unreadInk: [] }])[0].unread, []);
  const whole = listOf(worded(1).rows);
  assert.deepEqual(read([...column(whole.slice(0, 5)), ...column(whole.slice(5), 40, 6)])[0].unread, []);
});

test('cards and a screenshot each give their recipe, in order, and a code wins over the words beside it', () => {
  const card = (shareCode) => ({ ...pageOf(column(DAY)), shareCode });
  const [first, second] = ['Harbour', 'Dunes'].map((name, seed) => ({ ...seededRecipe(seed), name }));
  const results = recipesOnPages([card(encodeShareCode(first)), pageOf(column(DUSK)), card(encodeShareCode(second))]);
  assert.deepEqual(
    results.map(({ values, pages }) => [values.name, values.shadow, pages]),
    [
      ['Harbour', first.shadow, [0]],
      [undefined, 3, [1]],
      ['Dunes', second.shadow, [2]],
    ],
  );
  const palette = encodePaletteCode({ name: 'Coast', slots: [first, null, second, null, null, null, null] });
  assert.equal(recipesOnPages([card(palette)]).length, 2);
});
