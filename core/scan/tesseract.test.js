import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { recipesOnPages } from './pages.js';
import { drawCard, wearCard } from './testing/cards.js';
import { startEngine } from './testing/engine.js';

const rows = Object.entries({
  'Film Simulation': 'Classic Chrome',
  Highlight: '-1.5',
  Shadow: '+1',
  Color: '0',
  Sharpness: '2',
  'Noise Reduction': '-4',
});
const card = (design) => drawCard({ title: 'Harbour', rows, ...design });
const textsOf = ({ lines }) => lines.map(({ text }) => text);
const lineOf = ({ lines }, wanted) => lines.find(({ text }) => text === wanted);

let engine;
before(async () => (engine = await startEngine()));
after(() => engine.close());

for (const theme of ['light', 'dark']) {
  test(`a ${theme} table keeps its lone zeros and signs`, async () => {
    assert.deepEqual(textsOf(await engine.read(await card({ theme }))), ['Harbour', ...rows.flat()]);
  });
}

test('a table seen at a slant comes back level, each value on the row of its label', async () => {
  const page = await engine.read(await wearCard(await card(), { tilt: 6, yaw: 15 }));
  assert.ok(Math.abs((page.slant.angle * 180) / Math.PI - 6) < 1.5);
  for (const [label, value] of rows) {
    assert.ok(Math.abs(lineOf(page, label).frame.top - lineOf(page, value).frame.top) < 8, label);
  }
});

test('slashed zeros in a dynamic range are read as zeros', async () => {
  const ranges = [['Dynamic Range', 'DR400'], ...rows];
  const page = await engine.read(await wearCard(await card({ rows: ranges, font: 'DejaVu Sans Mono' }), { blur: 1.2 }));
  assert.equal(recipesOnPages([page])[0].values.dynamicRange, 'DR400');
});

test('a screenshot is never taken for a slanted page', async () => {
  for (const layout of ['table', 'columns', 'tiles3']) {
    const { slant } = await engine.read(await card({ layout, size: 27 }));
    assert.deepEqual([slant.angle, slant.fan], [0, 0], layout);
  }
});

test('a sign is ruled out on clear ground, and not where the picture ends before it', async () => {
  const file = await card({ layout: 'tiles2' });
  const { signsChecked, frame } = lineOf(await engine.read(file), '2');
  assert.equal(signsChecked, true);
  const cropped = await sharp(file)
    .extract({ left: frame.left - 3, top: 0, width: 1000 - frame.left, height: 1350 })
    .toBuffer();
  assert.equal(lineOf(await engine.read(cropped), '2').signsChecked, false);
});

test('blank, tiny and noisy pictures give no settings and no error', async () => {
  const create = (width, height, rest) =>
    sharp({ create: { width, height, channels: 3, background: 'white', ...rest } })
      .png()
      .toBuffer();
  assert.deepEqual(textsOf(await engine.read(await create(800, 600))), []);
  assert.deepEqual(textsOf(await engine.read(await create(1, 1))), []);
  assert.deepEqual(textsOf(await engine.read(await create(3000, 2))), []);
  const noise = await engine.read(await create(600, 600, { noise: { type: 'gaussian', mean: 128, sigma: 60 } }));
  assert.deepEqual(recipesOnPages([noise]), []);
});
