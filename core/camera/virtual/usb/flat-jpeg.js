// The smallest baseline JPEG writer: each 8 by 8 block is one flat colour, so only its mean is coded.
const word = (value) => [value >> 8, value & 0xff];
const segment = (marker, body) => [0xff, marker, ...word(body.length + 2), ...body];
const huffmanTable = (id, codeLength, symbols) =>
  segment(0xc4, [
    id,
    ...Array.from({ length: 16 }, (_, index) => (index + 1 === codeLength ? symbols.length : 0)),
    ...symbols,
  ]);

const toYCbCr = ([r, g, b]) => [
  0.299 * r + 0.587 * g + 0.114 * b - 128,
  -0.1687 * r - 0.3313 * g + 0.5 * b,
  0.5 * r - 0.4187 * g - 0.0813 * b,
];

/** `colourAt(column, row)` gives a block's red, green and blue, from 0 to 255. */
export function encodeFlatJpeg(columns, rows, colourAt) {
  const bytes = [
    ...[0xff, 0xd8],
    // Dividing by 8 makes a block's first coefficient equal to its mean.
    ...segment(0xdb, [0, ...Array(64).fill(8)]),
    ...segment(0xc0, [8, ...word(rows * 8), ...word(columns * 8), 3, 1, 0x11, 0, 2, 0x11, 0, 3, 0x11, 0]),
    // A difference's bit count is its own four-bit code, and a single zero bit ends the block.
    ...huffmanTable(0x00, 4, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]),
    ...huffmanTable(0x10, 1, [0]),
    ...segment(0xda, [3, 1, 0, 2, 0, 3, 0, 0, 63, 0]),
  ];
  let pending = 0;
  let pendingBits = 0;
  function put(value, bits) {
    pending = (pending << bits) | value;
    for (pendingBits += bits; pendingBits >= 8; pendingBits -= 8) {
      const byte = (pending >> (pendingBits - 8)) & 0xff;
      bytes.push(byte);
      if (byte === 0xff) bytes.push(0);
    }
  }

  const last = [0, 0, 0];
  for (let block = 0; block < columns * rows; block += 1) {
    toYCbCr(colourAt(block % columns, Math.floor(block / columns))).forEach((mean, channel) => {
      const change = Math.round(mean) - last[channel];
      const bits = 32 - Math.clz32(Math.abs(change));
      put(bits, 4);
      put(change < 0 ? change + (1 << bits) - 1 : change, bits);
      put(0, 1);
      last[channel] += change;
    });
  }
  put(0x7f, 7);
  bytes.push(0xff, 0xd9);
  return Uint8Array.from(bytes);
}
