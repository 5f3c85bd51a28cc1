import sharp from 'sharp';
import { Refusal } from '../errors.js';

export const MAX_UPLOAD_MB = 25;
// Above the 40 megapixels of the largest X series sensor.
const MAX_MEGAPIXELS = 50;
const FULL = { width: 2048, height: 2048, fit: 'inside', withoutEnlargement: true };
// Covers a card 360 points wide on a 2x screen.
const THUMB = { width: 720, height: 540, fit: 'outside', withoutEnlargement: true };
// Checked first, so that none of the image library's other decoders ever sees an upload.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

const refuse = (status, message) => new Refusal(status, message, 'file');
const damaged = () => Promise.reject(refuse(400, 'That photo is damaged or incomplete. Choose another.'));

/** An upload as upright sRGB JPEGs with no metadata: `{ full, thumb, width, height }`. */
export async function encodePhoto(bytes) {
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('latin1', 0, 12)))
    throw refuse(415, 'A photo must be a JPEG, PNG or WebP file.');
  // Cameras and phones write files that draw harmless warnings.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw refuse(413, `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);

  const { data: full, info } = await image
    .autoOrient()
    .resize(FULL)
    .flatten({ background: 'white' })
    .jpeg({ quality: 86 })
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const thumb = await sharp(full).resize(THUMB).jpeg({ quality: 76 }).toBuffer();
  return { full, thumb, width: info.width, height: info.height };
}
