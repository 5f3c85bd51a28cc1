// JPEG has no transparency. Android's encoder turns it black, and expo-image-manipulator can fill a ground only on the web.
import UPNG from 'upng-js';

const BMP_HEADER_SIZE = 54;

function decodePng(bytes) {
  const png = UPNG.decode(bytes.slice().buffer);
  return { width: png.width, height: png.height, rgba: new Uint8Array(UPNG.toRGBA8(png)[0]) };
}

export const hasTransparency = (pngBytes) =>
  decodePng(pngBytes).rgba.some((value, index) => index % 4 === 3 && value < 255);

/** A PNG laid on white, as a 24-bit BMP, which both phones open and which takes no time to compress. */
export function layOnWhite(pngBytes) {
  const { width, height, rgba } = decodePng(pngBytes);
  const rowSize = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_SIZE + rowSize * height);
  const header = new DataView(bmp.buffer);
  bmp.set([0x42, 0x4d]);
  // File size, start of the pixels, size of the info header, width, height, and one plane of 24 bits.
  const fields = { 2: bmp.length, 10: BMP_HEADER_SIZE, 14: 40, 18: width, 22: height, 26: 1 | (24 << 16) };
  for (const [at, value] of Object.entries(fields)) header.setUint32(Number(at), value, true);

  // Rows run from the bottom up, and colours from blue to red.
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0, to = BMP_HEADER_SIZE + (height - 1 - y) * rowSize; x < width; x++, from += 4) {
      const opacity = rgba[from + 3] / 255;
      for (let colour = 2; colour >= 0; colour--) bmp[to++] = 255.5 - (255 - rgba[from + colour]) * opacity;
    }
  }
  return bmp;
}
