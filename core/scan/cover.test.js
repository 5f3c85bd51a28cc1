import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { coverCrop, cropInPixels, likelyCover } from './cover.js';

test('a cover lies inside any picture, wherever it is dragged', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const anywhere = fc.double({ min: -2, max: 3, noNaN: true });
  const place = fc.record({ x: anywhere, y: anywhere, size: anywhere });
  const isInside = (picture, dragged) => {
    const { left, top, width, height } = cropInPixels(coverCrop(picture, dragged), picture);
    return Math.min(left, top, width - 1, height - 1, picture.width - left - width, picture.height - top - height) >= 0;
  };
  fc.assert(fc.property(fc.record({ width: side, height: side }), place, isInside), { seed: 1 });
});

test('the cover starts on the part of a screenshot that has no text', () => {
  const picture = { width: 1000, height: 2000 };
  const frames = [50, 1000, 1100, 1500, 1900].map((top) => ({ top, height: 50 }));
  const crop = cropInPixels(coverCrop(picture, likelyCover(picture, frames)), picture);
  assert.deepEqual(crop, { left: 0, top: 150, width: 1000, height: 800 });
});

test('the cover shrinks to fit above text that lies over a photograph', () => {
  const picture = { width: 1000, height: 1500 };
  const crop = cropInPixels(coverCrop(picture, likelyCover(picture, [{ top: 600, height: 500 }])), picture);
  assert.deepEqual(crop, { left: 125, top: 0, width: 750, height: 600 });
});
