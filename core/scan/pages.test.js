import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { cornersOf, frameAround } from './geometry.js';
import { readingSize, refusePictures } from './limits.js';
import { linesFromMlKit } from './mlkit.js';
import { recipesOnPages } from './pages.js';
import { noSlant, slanting } from './slant.js';

const PICTURE = { width: 1400, height: 1000 };
const level = (result) => linesFromMlKit(result, PICTURE);

function mlKitTable(rows, angle, fan = 0) {
  const onPicture = slanting({ ...noSlant(PICTURE), angle, fan });
  const line = (text, left, row) => {
    const cornerPoints = cornersOf({ left, top: 100 + 50 * row, width: 16 * text.length, height: 30 }).map(({ x, y }) =>
      onPicture(x, y),
    );
    return { text, cornerPoints, frame: frameAround(cornerPoints) };
  };
  // ML Kit gives a column of labels as one block and their values as another.
  return {
    blocks: [200, 900].map((left, column) => ({ lines: rows.map((cells, row) => line(cells[column], left, row)) })),
  };
}

const TONES = Object.entries({ 'Film Simulation': 'Astia', Highlight: '-1', Shadow: '+2', Color: '+3' });
const DETAIL = Object.entries({ Color: '+3', Sharpness: '-2', Clarity: '4' });

test('a table photographed at any slant pairs the same way', () => {
  fc.assert(
    fc.property(fc.integer({ min: -50, max: 50 }), fc.integer({ min: -25, max: 25 }), (turn, spread) => {
      const [{ values }] = recipesOnPages([level(mlKitTable(TONES, turn / 100, spread / 1e5))]);
      assert.deepEqual(values, { baseSim: 'astia', highlight: -1, shadow: 2, color: 3 });
    }),
    SEEDED,
  );
});

test('overlapping pages make one recipe, whose evidence points into the slanted picture', () => {
  const second = mlKitTable(DETAIL, 0.2);
  const results = recipesOnPages([mlKitTable(TONES, 0), second].map(level));
  assert.equal(results.length, 1);
  const [{ values, uncertain, evidence }] = results;
  assert.deepEqual(values, { baseSim: 'astia', highlight: -1, shadow: 2, color: 3, sharpness: -2, clarity: 4 });
  assert.deepEqual(uncertain, ['clarity']);
  const { frame } = evidence.clarity;
  const [corner] = second.blocks[1].lines[2].cornerPoints;
  assert.equal(frame.page, 1);
  assert.ok(Math.abs(corner.x - frame.left - frame.width / 2) <= frame.width / 2 + 1);
  assert.ok(Math.abs(corner.y - frame.top - frame.height / 2) <= frame.height / 2 + 1);
});

test('an empty ML Kit result holds no recipe', () => {
  assert.deepEqual(recipesOnPages([level({ blocks: [] })]), []);
});

test('pictures past a limit are refused by their size alone', () => {
  const phone = { width: 8064, height: 6048 };
  assert.equal(refusePictures(Array(6).fill(phone)), null);
  assert.match(refusePictures(Array(31).fill(phone)), /up to 30 pictures/);
  assert.match(refusePictures([phone, { width: 10_000, height: 5001 }]), /51 megapixels, and the limit is 50/);
  assert.match(refusePictures([{ width: 0, height: 0 }]), /could not be opened/);
});

test('a long screenshot stays legible while a photograph shrinks', () => {
  assert.deepEqual(readingSize({ width: 1080, height: 10_800 }), { width: 800, height: 8000 });
  assert.deepEqual(readingSize({ width: 8000, height: 6000 }), { width: 1751, height: 1313 });
});
