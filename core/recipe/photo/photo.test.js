import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { SEEDED } from '../../testing/arbitraries.js';
import { anyDamage } from '../../testing/damage.js';
import { needsReference, referencePath } from '../../testing/reference.js';
import { SETTINGS, completeRecipe, validateRecipe } from '../index.js';
import { PHOTO_HEAD_BYTES, readRecipeFromPhoto, stripMetadata } from './index.js';
import { rafPreviewOf } from './jpeg.js';
import { TAG_READERS } from './tags.js';
import * as build from './testing/camera-jpeg.js';

const { CLASSIC_NEG_TAGS, SERIAL_NUMBER, byte, exifSegment, rafAround, s32, u16, withSegments } = build;
const picture = await build.plainJpeg();
const jpegWith = (changes, order) => withSegments(picture, exifSegment({ ...CLASSIC_NEG_TAGS, ...changes }, order));
const read = (changes) => readRecipeFromPhoto(jpegWith(changes));

const CLASSIC_NEG = {
  baseSim: 'classicNeg',
  grainStrength: 'strong',
  grainSize: 'large',
  colorChromeEffect: 'weak',
  colorChromeBlue: 'off',
  wbMode: 'daylight',
  wbShiftR: 3,
  wbShiftB: -5,
  dynamicRange: 'DR400',
  highlight: -0.5,
  shadow: 2,
  color: 2,
  sharpness: -1,
  highIsoNR: -4,
};

test('every setting has a tag reader', () => {
  assert.deepEqual(
    Object.keys(TAG_READERS),
    SETTINGS.map(({ id }) => id),
  );
});

test('files from real cameras give their expected values and no others', needsReference, () => {
  const cases = readFileSync(referencePath('jpeg/expected.jsonl'), 'utf8').trim().split('\n').map(JSON.parse);
  assert.ok(cases.length > 0);
  for (const { file, expect, flagged = [] } of cases) {
    const result = readRecipeFromPhoto(readFileSync(referencePath('jpeg/files', file)));
    assert.deepEqual(result?.values ?? null, expect, file);
    if (result) assert.deepEqual([result.clamped, result.uncertain], [flagged, []], file);
  }
});

test('both byte orders, a RAF and other leading segments give the same recipe', () => {
  const xmp = Buffer.from('\xff\xe1\0\x09http://', 'latin1');
  const padded = withSegments(picture, xmp, Buffer.of(0xff), exifSegment(CLASSIC_NEG_TAGS));
  for (const file of [jpegWith({}), jpegWith({}, 'BE'), rafAround(jpegWith({})), padded]) {
    assert.deepEqual(readRecipeFromPhoto(file), { values: CLASSIC_NEG, uncertain: [], clamped: [], evidence: {} });
  }
  assert.deepEqual(rafPreviewOf(rafAround(picture)), { offset: 148, length: picture.length });
});

test('a file with no film simulation has no recipe', () => {
  for (const file of [picture, new Uint8Array(), jpegWith({ 0x1401: null })])
    assert.equal(readRecipeFromPhoto(file), null);
});

test('an unknown code is reported and nothing takes its place', () => {
  const { values, uncertain, evidence } = read({ 0x1401: u16(0xc00), 0x1047: s32(48), 0x1403: u16(800) });
  assert.deepEqual(uncertain, ['baseSim', 'grainStrength', 'dynamicRange']);
  assert.ok(uncertain.every((id) => !(id in values)));
  assert.match(evidence.baseSim.reason, /0xC00/);
  assert.ok(read({ 0x1401: null, 0x1003: u16(0x600) }).uncertain.includes('baseSim'));
});

test('mono comes from the colour tag, and its colour is clamped and flagged', () => {
  const { values, clamped, evidence } = read({ 0x1401: null, 0x1003: u16(0x501), 0x1049: byte(14), 0x104b: byte(-3) });
  assert.deepEqual([values.baseSim, values.monoWC, values.monoMG, values.color], ['acrosR', 9, -3, undefined]);
  assert.deepEqual([clamped, evidence.monoWC], [['monoWC'], { original: 14 }]);
});

test('a temperature counts only in Kelvin mode, and a shift between steps is doubted', () => {
  assert.equal(read({ 0x1005: u16(6300) }).values.wbKelvin, undefined);
  assert.equal(read({ 0x1005: u16(6300), 0x1002: u16(0xff0) }).values.wbKelvin, 6300);
  assert.deepEqual(read({ 0x100a: s32(3, 0) }).uncertain, ['wbShiftR']);
});

test('D-Range Priority is auto, or fixed with its strength in either tag', () => {
  const priority = (tags) => read({ 0x1402: null, 0x1403: null, ...tags }).values.dRangePriority;
  assert.equal(priority({ 0x1443: u16(0), 0x1444: u16(2) }), 'auto');
  assert.equal(priority({ 0x1443: u16(1), 0x1444: u16(1) }), 'weak');
  assert.equal(priority({ 0x1443: u16(1), 0x1445: u16(2) }), 'strong');
});

test('nothing past the head is parsed', () => {
  const filler = Buffer.alloc(PHOTO_HEAD_BYTES, 0xff);
  assert.equal(readRecipeFromPhoto(withSegments(picture, filler, exifSegment(CLASSIC_NEG_TAGS))), null);
  assert.deepEqual(readRecipeFromPhoto(Buffer.concat([jpegWith({}), Buffer.alloc(30e6)])).values, CLASSIC_NEG);
});

test('a truncated file gives the whole recipe or none', () => {
  const file = rafAround(jpegWith({}));
  for (let length = 0; length < file.length; length++) {
    const result = readRecipeFromPhoto(file.subarray(0, length));
    if (result) assert.deepEqual(result.values, CLASSIC_NEG);
  }
});

test('directories and previews that point at themselves hold no recipe', () => {
  const looped = jpegWith({});
  const exifPointerAt = 2 + 10 + 8 + 2 + 8;
  looped.writeUInt32LE(8, exifPointerAt);
  assert.equal(readRecipeFromPhoto(looped), null);
  assert.equal(readRecipeFromPhoto(rafAround(jpegWith({})).fill(0, 84, 88)), null);
});

test('a damaged file never throws, and gives only valid values', () => {
  const head = withSegments(picture.subarray(0, 2), exifSegment(CLASSIC_NEG_TAGS));
  const property = fc.property(anyDamage(head), (file) => {
    const values = readRecipeFromPhoto(file)?.values;
    assert.deepEqual(validateRecipe(completeRecipe({ ...values, name: 'Read' })), {});
    stripMetadata(file);
  });
  fc.assert(property, { ...SEEDED, numRuns: 3000 });
});

test('stripping drops the serial number and the place, and leaves the pixels', async () => {
  const located = await sharp(picture)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withIccProfile('p3')
    .toBuffer();
  const stripped = Buffer.from(stripMetadata(withSegments(located, exifSegment(CLASSIC_NEG_TAGS))));
  const { exif, icc } = await sharp(stripped).metadata();
  assert.deepEqual([stripped.includes(SERIAL_NUMBER), exif, Boolean(icc)], [false, undefined, true]);
  assert.deepEqual(await sharp(stripped).raw().toBuffer(), await sharp(located).raw().toBuffer());
  assert.equal(stripMetadata(Buffer.from('not a picture')), null);
});
