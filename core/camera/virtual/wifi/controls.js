// Exposure as the virtual camera spells it over Wi-Fi, from tables written out apart from the link's.
import { joinBytes, u16, u32 } from '../../bytes.js';

const AUTO = 0x80000000;
const EXTENDED = 0x40000000;
const ISO = 0xd02a;
const APERTURE = 0x5007;
const COMPENSATION = 0x5010;

// prettier-ignore
const VALUES = {
  [ISO]: [
    AUTO + 800, AUTO + 3200, AUTO + 6400, EXTENDED + 64, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1600, 3200, 6400,
    12800, EXTENDED + 25600,
  ],
  [APERTURE]: [200, 220, 250, 280, 320, 360, 400, 450, 500, 560, 640, 710, 800, 900, 1000, 1100, 1300, 1400, 1600],
  [COMPENSATION]: [
    -3000, -2667, -2333, -2000, -1667, -1333, -1000, -667, -333, 0, 333, 667, 1000, 1333, 1667, 2000, 2333, 2667, 3000,
  ],
};
const DATA_TYPES = { [ISO]: [6, u32], [APERTURE]: [4, u16], [COMPENSATION]: [3, u16] };

// Settings that the app has no use for, and which a real status carries all the same.
// prettier-ignore
const OTHER_READINGS = [
  [0xd21b, 0], [0x500c, 0x800a], [0x5012, 0], [0xd229, 900], [0x500e, 3], [0xd018, 4], [0xd240, 0xffffffff], [0xd028, 0],
  [0x5005, 2], [0xd001, 1], [0x500a, 0x8001], [0xd209, 0],
];

export function createExposure(body) {
  const held = { [ISO]: 400, [APERTURE]: 560, [COMPENSATION]: 0 };

  function descriptor(code) {
    const [type, encode] = DATA_TYPES[code];
    const list = [u16(VALUES[code].length), ...VALUES[code].map(encode)];
    const head = [u16(code), u16(type), Uint8Array.of(1), encode(VALUES[code][0]), encode(held[code])];
    const bytes = joinBytes([...head, Uint8Array.of(2), ...list]);
    return joinBytes([u32(bytes.length + 4), bytes]);
  }

  // A dial that is not at A wins, and the camera does not say so.
  function change(code, value) {
    if (value !== undefined && !body.switches.dialsSet) held[code] = value;
  }
  const step = (code, up) => change(code, VALUES[code][VALUES[code].indexOf(held[code]) + (up ? 1 : -1)]);

  return {
    held,
    /** Pairs of code and value. Compensation fills only the low 16 bits. */
    readings: () => [
      ...OTHER_READINGS,
      [ISO, held[ISO]],
      [APERTURE, held[APERTURE]],
      [COMPENSATION, held[COMPENSATION] & 0xffff],
    ],
    /** The older style leaves the aperture out. */
    propertyList(style) {
      const codes = style === 'xapp' ? [APERTURE, COMPENSATION, ISO] : [COMPENSATION, ISO];
      return joinBytes([u32(codes.length), ...codes.map(descriptor)]);
    },
    offersIso: (code) => VALUES[ISO].includes(code),
    setIso: (code) => change(ISO, code),
    stepAperture: (up) => step(APERTURE, up),
    stepCompensation: (up) => step(COMPENSATION, up),
  };
}
