import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { cropInPixels } from '../../core/scan/cover';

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
      const size = picture.width > picture.height ? { width: longEdge } : { height: longEdge };
      picture = await render(ImageManipulator.manipulate(picture).resize(size));
    }
    const saved = await picture.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    held.forEach((object) => object.release());
  }
}
