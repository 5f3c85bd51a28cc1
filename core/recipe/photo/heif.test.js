import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { SEEDED } from '../../testing/arbitraries.js';
import { readHeifItems, tiffInExifItem } from './heif.js';
import { PHOTO_HEAD_BYTES, readPhotoFile, readRecipeFromPhoto } from './index.js';
import {
  CLASSIC_NEG_TAGS,
  cameraJpeg,
  exifItem,
  heifOf,
  plainJpeg,
  rafAround,
  withSegments,
} from './testing/camera-jpeg.js';

const jpeg = await cameraJpeg();
const EXPECTED = readRecipeFromPhoto(jpeg);
const EXIF = ['Exif', exifItem(CLASSIC_NEG_TAGS)];

function fileOf(bytes) {
  const file = { size: bytes.length, bytesRead: 0 };
  file.read = async (offset, length) => {
    assert.ok(offset >= 0 && offset + length <= bytes.length);
    file.bytesRead += length;
    return bytes.subarray(offset, offset + length);
  };
  return file;
}

test('a HEIF gives the same recipe as a JPEG, however its boxes and its item table are laid out', () => {
  const sizes = fc.array(fc.integer({ min: 3, max: 90_000 }), { maxLength: 6 });
  const table = fc.record({
    version: fc.constantFrom(0, 1, 2),
    offsetSize: fc.constantFrom(4, 8),
    extents: fc.constantFrom(1, 3),
    isLarge: fc.boolean(),
    isMetaLast: fc.boolean(),
  });
  const property = fc.property(sizes, sizes, table, (before, after, options) => {
    const tiles = (lengths) => lengths.map((length) => ['hvc1', Buffer.alloc(length, 7)]);
    assert.deepEqual(readRecipeFromPhoto(heifOf([...tiles(before), EXIF, ...tiles(after)], options)), EXPECTED);
  });
  fc.assert(property, SEEDED);
});

test('the Exif item is found in a file that libheif wrote', async () => {
  const file = await sharp(await plainJpeg())
    .withExif({ IFD0: { Make: 'FUJIFILM' } })
    .heif({ compression: 'av1', effort: 0 })
    .toBuffer();
  const reader = readHeifItems(file.length);
  let step = reader.next();
  while (!step.done) step = reader.next(file.subarray(step.value.offset).subarray(0, step.value.length));
  const [{ offset, length }] = step.value.find(({ type }) => type === 'Exif').extents;
  assert.match(tiffInExifItem(file.subarray(offset, offset + length)).toString('latin1'), /^(II\*|MM\0\*)[^]*FUJIFILM/);
  assert.equal(readRecipeFromPhoto(file), null);
});

test('of a large file only the head and the Exif data are read, and the largest inner JPEG is its picture', async () => {
  const bytes = heifOf([['hvc1', Buffer.alloc(3e6)], ['jpeg', await plainJpeg()], ['jpeg', jpeg], EXIF]);
  const file = fileOf(bytes);
  const { result, preview } = await readPhotoFile(file);
  assert.deepEqual(result, EXPECTED);
  assert.deepEqual(bytes.subarray(preview.offset, preview.offset + preview.length), jpeg);
  assert.ok(file.bytesRead < PHOTO_HEAD_BYTES);
});

test('a JPEG and a RAF read the same from a file', async () => {
  assert.deepEqual(await readPhotoFile(fileOf(jpeg)), { result: EXPECTED, preview: null, isRaw: false });
  assert.deepEqual((await readPhotoFile(fileOf(rafAround(jpeg)))).result, EXPECTED);
  const comment = Buffer.concat([Buffer.of(0xff, 0xfe, 0xff, 0xff), Buffer.alloc(0xfffd)]);
  assert.deepEqual((await readPhotoFile(fileOf(withSegments(jpeg, comment, comment)))).result, EXPECTED);
  assert.equal((await readPhotoFile(fileOf(Buffer.alloc(0)))).result, null);
});

test('a cut or damaged HEIF never throws, and a damaged table gives the recipe or none', async () => {
  const whole = heifOf([['hvc1', Buffer.alloc(40)], EXIF]);
  const tableEnd = whole.indexOf('mdat');
  for (let length = 0; length < whole.length; length++) await readPhotoFile(fileOf(whole.subarray(0, length)));
  for (let at = 0; at < tableEnd; at++) {
    for (const value of [0, 1, 2, 0x7f, 0xff]) {
      const { result } = await readPhotoFile(fileOf(whole.with(at, value)));
      if (result?.uncertain.length === 0) assert.deepEqual(result, EXPECTED);
    }
  }
});
