import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { freshPicture } from '../testing/client.js';
import { encodePhoto } from './encode.js';

const describe = async (bytes) => {
  const { format, width, height, exif, xmp, icc } = await sharp(bytes).metadata();
  return { format, width, height, metadata: exif ?? xmp ?? icc };
};

test('a photo is turned upright, made smaller and stripped of its metadata', async () => {
  const upload = await freshPicture(3000, 2000)
    .withExif({ IFD0: { Artist: 'Private Name' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok(upload.includes('Private Name'));
  const { full, thumb, width, height } = await encodePhoto(upload);
  assert.deepEqual([width, height], [1365, 2048]);
  assert.deepEqual(await describe(full), { format: 'jpeg', width, height, metadata: undefined });
  assert.deepEqual(await describe(thumb), { format: 'jpeg', width: 720, height: 1080, metadata: undefined });
});

test('PNG, WebP, CMYK and a sliver all become JPEGs, and none is enlarged', async () => {
  const uploads = [
    freshPicture().ensureAlpha(0).png(),
    freshPicture().webp(),
    freshPicture().toColourspace('cmyk').jpeg(),
  ];
  for (const upload of uploads) {
    const { full } = await encodePhoto(await upload.toBuffer());
    assert.deepEqual(await describe(full), { format: 'jpeg', width: 60, height: 40, metadata: undefined });
  }
  const sliver = await encodePhoto(await freshPicture(9000, 1).png().toBuffer());
  assert.deepEqual([sliver.width, sliver.height], [2048, 1]);
});

test('other files, damaged photos and too many pixels are refused by name', async () => {
  const jpeg = await freshPicture(800, 600).jpeg().toBuffer();
  // Only the frame header is changed, so the size has to be refused before anything is decoded.
  const enormous = Buffer.from(jpeg);
  enormous.writeUInt32BE(0x2000_2000, jpeg.lastIndexOf(Buffer.from('ffc00011', 'hex')) + 5);
  const cases = [
    [Buffer.alloc(0), 415, /JPEG, PNG or WebP/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, /JPEG, PNG or WebP/],
    [jpeg.subarray(0, 30), 400, /damaged/],
    [jpeg.subarray(0, -1000), 400, /damaged/],
    [enormous, 413, /50 megapixels/],
  ];
  for (const [bytes, statusCode, message] of cases)
    await assert.rejects(encodePhoto(bytes), { statusCode, message, field: 'file' });
});
