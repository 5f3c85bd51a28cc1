import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { cropInPixels } from '../../core/scan/cover';
import { hasTransparency, layOnWhite } from './whiteGround';

// "file:///cache/IMG_0042.HEIC"
const OPAQUE_FORMAT = /\.(jpe?g|hei[cf]|hif)$/i;
// Pixels are slow to read in JavaScript, so a small copy is searched for transparency first.
const PROBE_EDGE = 200;

function fitting({ width, height }, longEdge) {
  const scaled = (side) => Math.max(1, Math.round((side * longEdge) / Math.max(width, height)));
  return { width: scaled(width), height: scaled(height) };
}

async function readAsPng(picture) {
  const file = new File((await picture.saveAsync({ format: SaveFormat.PNG })).uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

async function onWhiteGround(picture, render) {
  const probe = await render(ImageManipulator.manipulate(picture).resize(fitting(picture, PROBE_EDGE)));
  if (!hasTransparency(await readAsPng(probe))) return picture;
  const file = new File(Paths.cache, `${randomUUID()}.bmp`);
  file.create();
  file.write(layOnWhite(await readAsPng(picture)));
  return render(ImageManipulator.manipulate(file.uri)).finally(() => file.delete());
}

export async function encodeJpeg(uri, { longEdge, quality, crop }) {
  // A 40 MP photo holds 160 MB outside JavaScript, which the collector may not free before the next one is opened.
  const held = [];
  async function render(context) {
    held.push(context);
    held.push(await context.renderAsync());
    return held.at(-1);
  }
  try {
    let picture = await render(ImageManipulator.manipulate(uri));
    if (crop) {
      const { left: originX, top: originY, width, height } = cropInPixels(crop, picture);
      picture = await render(ImageManipulator.manipulate(picture).crop({ originX, originY, width, height }));
    }
    if (Math.max(picture.width, picture.height) > longEdge) {
      picture = await render(ImageManipulator.manipulate(picture).resize(fitting(picture, longEdge)));
    }
    if (!OPAQUE_FORMAT.test(uri)) picture = await onWhiteGround(picture, render);
    const saved = await picture.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    held.forEach((object) => object.release());
  }
}
