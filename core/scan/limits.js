const MAX_MEGAPIXELS = 50;
export const MAX_PAGES = 30;

export const NOT_A_PICTURE = 'That file could not be opened as a picture. Choose a JPEG or PNG.';

function refusalOf({ width, height }) {
  if (!(width > 0 && height > 0)) return NOT_A_PICTURE;
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels <= MAX_MEGAPIXELS) return null;
  return `That picture has ${megapixels} megapixels, and the limit is ${MAX_MEGAPIXELS}. Crop it to the recipe and try again.`;
}

/** Why these pictures will not be read, judged by their stated sizes alone; null when they will. */
export function refusePictures(pictures) {
  if (pictures.length > MAX_PAGES)
    return `One scan reads up to ${MAX_PAGES} pictures. Choose those that hold the recipe.`;
  return pictures.map(refusalOf).find(Boolean) ?? null;
}

const scaleFor = ({ width, height }, megapixels) => Math.sqrt((megapixels * 1e6) / (width * height));
const scaled = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The size to decode a picture at. Photographs shrink and small pictures grow, and a long screenshot stays legible. */
export function readingSize(picture) {
  const shortSide = Math.min(picture.width, picture.height);
  const usual = Math.min(scaleFor(picture, 2.3), 2, Math.max(1, 1000 / shortSide));
  return scaled(picture, Math.min(scaleFor(picture, 10), Math.max(usual, Math.min(1, 800 / shortSide))));
}

/** A reading size grown by `zoom`, as far as memory allows. */
export const zoomedSize = (size, zoom) => scaled(size, Math.min(zoom, scaleFor(size, 12)));
