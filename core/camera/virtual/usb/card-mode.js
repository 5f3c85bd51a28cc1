// USB CARD READER: a card with three RAW files and a JPEG.
import { paddedText } from '../../bytes.js';
import { encodeObjectInfo } from '../../ptp/datasets.js';
import { GENERAL_ERROR, handleList, ok } from './answers.js';
import { drawDemoPicture } from './picture.js';

const SIGNATURE = 'FUJIFILMCCD-RAW';
const NAMES = ['DEMO0001.RAF', 'DEMO0001.JPG', 'DEMO0002.RAF', 'DEMO0003.RAF'];

/** A RAW file in name only: the signature, then zeros that are made as they are read. */
export const createDemoRaw = (size = 2_000_000) => ({
  name: 'Demo frame',
  size,
  read(offset, length) {
    const bytes = new Uint8Array(length);
    bytes.set(paddedText(SIGNATURE, SIGNATURE.length).subarray(offset, offset + length));
    return bytes;
  },
});

export function createCardMode({ rawSize }) {
  const raw = createDemoRaw(rawSize);
  const onCard =
    (answer) =>
    ({ params: [handle] }) =>
      NAMES[handle - 1] ? answer(handle) : GENERAL_ERROR;
  const info = (handle) => ({
    format: 0x3000,
    size: raw.size,
    name: NAMES[handle - 1],
    capturedAt: `20260501T180${handle}00`,
  });
  return {
    properties: {},
    operations: {
      0x1004: () => handleList([0x10001]),
      0x1007: () => handleList(NAMES.map((_, index) => index + 1)),
      0x1008: onCard((handle) => ok(encodeObjectInfo(info(handle)))),
      0x1009: onCard(() => ok(raw)),
      0x100a: onCard(() => ok(drawDemoPicture({ baseSim: 'provia' }, 480))),
    },
  };
}
