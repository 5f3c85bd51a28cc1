import { WHOLE_PICTURE, cropInPixels } from '../../core/scan/cover';

// On the web expo-image-manipulator resamples in JavaScript, which takes seconds on a camera's 40 megapixels.
export async function encodeJpeg(uri, { longEdge, quality, crop = WHOLE_PICTURE }) {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  const part = cropInPixels(crop, picture);
  const scale = Math.min(1, longEdge / Math.max(part.width, part.height));
  const [width, height] = [part.width, part.height].map((side) => Math.max(1, Math.round(side * scale)));
  const canvas = new OffscreenCanvas(width, height);
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  // JPEG has no transparency, and what was transparent would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, part.left, part.top, part.width, part.height, 0, 0, width, height);
  picture.close();
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality })), width, height };
}
