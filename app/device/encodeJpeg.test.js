// Against a stand-in for expo-image-manipulator's Android half, whose JPEG encoder keeps only the premultiplied colours.
import UPNG from 'upng-js';
import { encodeJpeg } from './encodeJpeg';

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      create: () => mockFiles.set(uri, new Uint8Array()),
      write: (bytes) => mockFiles.set(uri, bytes),
      bytes: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (source) => mockContextOf(source) },
}));

const draw = (width, height, pixelAt) => ({
  width,
  height,
  pixels: Array.from({ length: width * height }, (_, index) => pixelAt(index % width, Math.floor(index / width))),
});

function readBmp(bytes) {
  const [start, width, height] = [10, 18, 22].map((at) => Buffer.from(bytes).readUInt32LE(at));
  const rowSize = (bytes.length - start) / height;
  expect([Buffer.from(bytes).toString('latin1', 0, 2), rowSize % 4, bytes[28]]).toEqual(['BM', 0, 24]);
  return draw(width, height, (x, y) => {
    const at = start + (height - 1 - y) * rowSize + x * 3;
    return [bytes[at + 2], bytes[at + 1], bytes[at], 255];
  });
}

function save({ width, height, pixels }, format) {
  const uri = `file:///cache/saved.${format}`;
  const onBlack = ([red, green, blue, alpha]) => [red, green, blue].map((value) => Math.round((value * alpha) / 255));
  const png = () => new Uint8Array(UPNG.encode([Uint8Array.from(pixels.flat()).buffer], width, height, 0));
  mockFiles.set(uri, format === 'png' ? png() : pixels.map(onBlack));
  return { uri, width, height };
}

function mockContextOf(source) {
  const stored = mockFiles.get(source) ?? source;
  let bitmap = stored instanceof Uint8Array ? readBmp(stored) : stored;
  const context = {
    resize(size) {
      const { width, height, pixels } = bitmap;
      const nearest = (x, y) =>
        pixels[Math.floor((y * height) / size.height) * width + Math.floor((x * width) / size.width)];
      bitmap = draw(size.width, size.height, nearest);
      return context;
    },
    renderAsync: async () => ({ ...bitmap, saveAsync: async ({ format }) => save(bitmap, format), release() {} }),
    release() {},
  };
  return context;
}

test('what is transparent gets a white ground, and no other file is left behind', async () => {
  const rows = [
    [255, 0, 0, 255],
    [0, 0, 0, 0],
    [0, 0, 255, 128],
  ];
  mockFiles.set(
    'file:///logo.png',
    draw(5, 3, (x, y) => rows[y]),
  );
  const { uri } = await encodeJpeg('file:///logo.png', { longEdge: 1600, quality: 0.85 });
  expect(mockFiles.get(uri).filter((_, index) => index % 5 === 4)).toEqual([
    [255, 0, 0],
    [255, 255, 255],
    [127, 127, 255],
  ]);
  expect([...mockFiles.keys()]).toEqual(['file:///logo.png', uri]);
});
