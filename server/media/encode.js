import pLimit from 'p-limit';
import sharp from 'sharp';
import { Overloaded, Refusal } from '../errors.js';

export const MAX_UPLOAD_MB = 25;
// Above the 40 megapixels of the largest X series sensor.
const MAX_MEGAPIXELS = 50;
const FULL = { width: 2048, height: 2048, fit: 'inside', withoutEnlargement: true };
// Covers a card 360 points wide on a 2x screen.
const THUMB = { width: 720, height: 540, fit: 'outside', withoutEnlargement: true };
// Checked first, so that none of the image library's other decoders ever sees an upload.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// The decoders give no codes: "out of memory", "Insufficient memory (case 4)", "unable to create thread"
const SHORT_OF_MEMORY = /memory|alloc|creat\w+ thread/i;

// An interlaced or progressive file is decoded whole, at up to 8 bytes a pixel. So large photos take turns, and small
// ones have a queue of their own. Two at once also leave half of Node's threads free to read files and hash passwords.
const LARGE_MEGAPIXELS = 8;
const queues = { large: pLimit(1), small: pLimit(1) };
const MAX_WAITING_BYTES = 200e6;
let waitingBytes = 0;

// Its cache would keep decoded uploads, which are never asked for again.
sharp.cache(false);

const refuse = (status, message) => new Refusal(status, message, 'file');

function explainFailure(error) {
  if (SHORT_OF_MEMORY.test(error.message)) throw new Overloaded(`A photo could not be decoded: ${error.message}`);
  throw refuse(400, 'That photo is damaged or incomplete. Choose another.');
}

async function waitForTurn(queue, bytes, work) {
  if (waitingBytes + bytes.length > MAX_WAITING_BYTES) throw new Overloaded('Too many uploads are waiting.');
  waitingBytes += bytes.length;
  return queue(work).finally(() => (waitingBytes -= bytes.length));
}

async function toJpegs(image) {
  const { data: full, info } = await image
    .autoOrient()
    .resize(FULL)
    .flatten({ background: 'white' })
    .jpeg({ quality: 86 })
    .toBuffer({ resolveWithObject: true });
  const thumb = await sharp(full).resize(THUMB).jpeg({ quality: 76 }).toBuffer();
  return { full, thumb, width: info.width, height: info.height };
}

/** An upload as upright sRGB JPEGs with no metadata: `{ full, thumb, width, height }`. */
export async function encodePhoto(bytes) {
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('latin1', 0, 12)))
    throw refuse(415, 'A photo must be a JPEG, PNG or WebP file.');
  // Cameras and phones write files that draw harmless warnings.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(explainFailure);
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) throw refuse(413, `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  const queue = megapixels > LARGE_MEGAPIXELS ? queues.large : queues.small;
  return waitForTurn(queue, bytes, () => toJpegs(image).catch(explainFailure));
}
