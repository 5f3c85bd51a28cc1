// Pages that Chromium draws, read by the browser's engine.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { recipesOnPages } from './pages.js';
import { startEngine } from './testing/engine.js';
import { settingsRead } from './testing/results.js';
import { startScreenshots } from './testing/screenshots.js';
import { LAYOUTS, comparison, heading, phonePage, prose, sideBySide } from './testing/webPages.js';

const ROWS = Object.entries({
  'Film Simulation': 'Nostalgic Negative',
  'Grain Effect': 'Weak, Large',
  'Color Chrome FX Blue': 'Strong',
  'White Balance': 'Incandescent, -3 Red & +6 Blue',
  Highlight: '+1.5',
  Shadow: '-2',
  Color: '+4',
  Clarity: '-1',
});
const VALUES = {
  baseSim: 'nostalgicNeg',
  grainStrength: 'weak',
  grainSize: 'large',
  colorChromeBlue: 'strong',
  wbMode: 'incandescent',
  wbShiftR: -3,
  wbShiftB: 6,
  highlight: 1.5,
  shadow: -2,
  color: 4,
  clarity: -1,
};

let engine;
let screenshots;
before(async () => ([engine, screenshots] = await Promise.all([startEngine(), startScreenshots()])));
after(() => Promise.all([engine.close(), screenshots.close()]));

const draw = (content, design) => screenshots.take(phonePage(content, design));
const recognise = async (content, design) => engine.read(await draw(content, design));
const recipeIn = (layout) => heading('Harbour') + LAYOUTS[layout](ROWS, {});

function assertWhole(page) {
  const results = recipesOnPages([page]);
  assert.deepEqual(results.map(settingsRead), [VALUES]);
  assert.deepEqual(results[0].unread, []);
}

for (const layout of ['tiles', 'twoColumns', 'twoTables', 'settingsPanel']) {
  test(`values that wrap in ${layout} are read whole`, async () => assertWhole(await recognise(recipeIn(layout))));
}

test('labels that are spaced out in a typewriter’s face stay whole', async () => {
  assertWhole(await recognise(recipeIn('tiles'), { font: 'Liberation Mono', size: 16 }));
});

test('two recipes side by side are both read', async () => {
  const other = heading('Dunes') + LAYOUTS.list(ROWS.with(6, ['Color', '-3']), {});
  const results = recipesOnPages([await recognise(sideBySide([recipeIn('list'), other]), { size: 12 })]);
  assert.deepEqual(results.map(settingsRead), [VALUES, { ...VALUES, color: -3 }]);
  assert.deepEqual([results[0].values.name, results[1].values.name], ['Harbour', 'Dunes']);
});

test('a table with a column for each recipe gives each', async () => {
  const rows = ROWS.with(6, ['Color', '-3']);
  const page = await recognise(
    comparison([
      { title: 'Harbour', rows: ROWS },
      { title: 'Dunes', rows },
    ]),
  );
  assert.deepEqual(recipesOnPages([page]).map(settingsRead), [VALUES, { ...VALUES, color: -3 }]);
});

for (const [ground, photo, top] of [
  ['sunlit planks', 'sunlit-jetty.jpg', 330],
  ['a pale sky with cables', 'bridge-cables.jpg', 380],
  ['bright seed heads', 'dandelions.jpg', 150],
]) {
  test(`white text over ${ground} is read whole`, async () => {
    assertWhole(await recognise(recipeIn('list'), { photo, top, shadow: 'soft', size: 16 }));
  });
}

const SCRIBBLE = `<svg width="120" height="20" style="display:block;margin:1px 0">
  <path d="M0 16${' l3 -12 l3 12'.repeat(18)}" fill="none" stroke="#111" stroke-width="1.2"/></svg>`;

for (const [place, at] of [
  ['inside', 5],
  ['at the end of', 7],
]) {
  test(`ink that gives no words ${place} a list is unread, with its place`, async () => {
    const part = (rows) => `<div>${LAYOUTS.list(rows, {})}</div>`;
    const page = await recognise(part(ROWS.slice(0, at)) + SCRIBBLE + part(ROWS.slice(at + 1)));
    const [{ unread, unreadLines, evidence }] = recipesOnPages([page]);
    assert.equal(unread.length, 1);
    const rowAbove = evidence[at === 5 ? 'highlight' : 'color'].frame;
    const drop = unreadLines[0].frame.top - rowAbove.top;
    assert.ok(drop > 0.5 * rowAbove.height && drop < 3 * rowAbove.height);
  });
}

test('a script that the engine cannot read gives no recipe, and says so', async () => {
  const rows = Object.entries({
    'ფირის სიმულაცია': 'Classic Chrome',
    'დინამიური დიაპაზონი': 'DR400',
    'თეთრის ბალანსი': '5500K',
    ჩრდილები: '+1',
    სიმკვეთრე: '-2',
  });
  const page = await recognise(heading('საღამოს ნავსადგური') + LAYOUTS.list(rows, {}), { font: 'DejaVu Sans' });
  assert.equal(page.hasForeignScript, true);
  assert.deepEqual(recipesOnPages([page]), []);
});

test('plain prose beside a list is passed over, but is read when the recipe is in it', async () => {
  const page = await recognise(prose(5) + recipeIn('list') + prose(5), { size: 16 });
  assertWhole(page);
  assert.ok(page.lines.length < 22);
  const sentence = '<p>All of these were made with Classic Chrome and weak grain, straight out of the camera.</p>';
  const { lines } = await recognise(prose(3) + sentence + prose(3), { size: 16 });
  assert.ok(lines.some(({ text }) => text.includes('Classic Chrome')));
});

test('dark text on a white card over a photograph is not taken for white text', async () => {
  const card = `<div style="background:#fff;color:#000;padding:16px;margin-top:200px">${LAYOUTS.bullets(ROWS, {})}</div>`;
  const file = await draw(card, { photo: 'forest-path.jpg', weight: 700 });
  assertWhole(await engine.read(await sharp(file).resize(1080).jpeg({ quality: 70 }).toBuffer()));
});
