// The virtual camera's own account of the settings file, written out byte by byte. It shares nothing with the encoder,
// so that a slip in one shows up against the other. In each list, the position is the stored byte.
const _ = undefined;

// prettier-ignore
const X_T50_VALUES = {
  baseSim: [
    _, 'provia', 'astia', _, 'velvia', _, 'sepia', _, _, 'monochrome', 'monochromeR', 'monochromeYe', 'monochromeG',
    'proNegStd', 'proNegHi', 'classicChrome', 'classicNeg', 'nostalgicNeg', 'realaAce', 'eterna', 'eternaBleachBypass', _,
    'acros', 'acrosR', 'acrosYe', 'acrosG',
  ],
  wbMode: [
    'auto', 'autoWhite', 'autoAmbience', 'daylight', 'shade', 'fluorescent1', 'fluorescent2', 'fluorescent3',
    'incandescent', 'underwater', 'kelvin', 'custom1', 'custom2', 'custom3',
  ],
  dynamicRange: ['auto', 'DR100', 'DR200', 'DR400'],
  dRangePriority: ['auto', _, 'strong', 'weak', 'off'],
  tone: [-2, -1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4],
  color: [0, _, _, 4, 3, 2, 1, -2, -1, -3, -4],
  sharpness: [4, 3, 2, 1, 0, -1, -2, -3, -4],
  highIsoNR: [-4, -3, -2, -1, 0, 1, 2, 3, 4],
  clarity: [_, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5],
  chrome: ['off', 'weak', 'strong'],
  grainStrength: ['strong', 'weak', 'off'],
  grainSize: ['small', 'large'],
  toning: [
    18, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0,
    -1, -2, -3, -4, -5, -6, -7, -8, -9, -10, -11, -12, -13, -14, -15, -16, -17, -18,
  ],
};

// prettier-ignore
const X_T5_VALUES = {
  ...X_T50_VALUES,
  baseSim: [
    _, 'provia', 'astia', _, 'velvia', _, 'sepia', _, _, 'monochrome', 'monochromeR', 'monochromeYe', 'monochromeG',
    'proNegStd', 'proNegHi', 'classicChrome', 'classicNeg', 'nostalgicNeg', 'eterna', 'eternaBleachBypass', _,
    'acros', 'acrosR', 'acrosYe', 'acrosG', 'realaAce',
  ],
};

// prettier-ignore
const X_T3_VALUES = {
  ...X_T50_VALUES,
  baseSim: [
    'provia', 'astia', _, 'velvia', _, 'sepia', _, 'monochrome', 'monochromeR', 'monochromeYe', 'monochromeG',
    'proNegStd', 'proNegHi', 'classicChrome', 'acros', 'acrosR', 'acrosYe', 'acrosG', 'eterna',
  ],
  wbMode: [
    'auto', 'daylight', 'shade', 'fluorescent1', 'fluorescent2', 'fluorescent3', 'incandescent', 'underwater', 'kelvin',
  ],
  wbKelvin: [
    2500, 2550, 2650, 2700, 2800, 2850, 2950, 3000, 3100, 3200, 3300, 3400, 3600, 3700, 3800, 4000, 4200, 4300, 4500,
    4800, 5000, 5300, 5600, 5900, 6300, 6700, 7100, 7700, 8300, 9100, 10000,
  ].reverse(),
  tone: [4, 3, 2, 1, 0, -1, -2],
};

// prettier-ignore
export const SHIFT_ENTRY = {
  auto: 0, autoWhite: 1, autoAmbience: 2, custom1: 3, custom2: 4, custom3: 5, kelvin: 6, daylight: 7, shade: 8,
  fluorescent1: 9, fluorescent2: 10, fluorescent3: 11, incandescent: 12, underwater: 13,
};

// Each row is a field, its list of values, and its offset on the X-T50, X100VI, X-T5, X-T3, X-S20 and X-H2.
// The last two columns are invented, for the demo: nobody has published those bodies' files.
const ROWS = [
  ['wbMode', 'wbMode', 114, 117, 108, 12, 96, 131],
  ['wbKelvin', 'wbKelvin', _, _, _, 13, _, _],
  ['highIsoNR', 'highIsoNR', 172, 175, 166, 38, 154, 189],
  ['clarity', 'clarity', 175, 178, 169, _, 157, 194],
  ['baseSim', 'baseSim', 229, 232, 208, 46, 201, 262],
  ['monoWC', 'toning', 241, 244, 220, _, 213, 275],
  ['monoMG', 'toning', 243, 246, 222, _, 215, 277],
  ['dynamicRange', 'dynamicRange', 245, 248, 224, 50, 217, 279],
  ['dRangePriority', 'dRangePriority', 247, 250, 226, _, 219, 281],
  ['color', 'color', 248, 251, 227, 55, 220, 282],
  ['sharpness', 'sharpness', 250, 253, 229, 57, 222, 284],
  ['highlight', 'tone', 252, 255, 231, 58, 224, 286],
  ['shadow', 'tone', 254, 257, 233, 59, 226, 288],
  ['colorChromeEffect', 'chrome', 256, 259, 235, 60, 228, 290],
  ['colorChromeBlue', 'chrome', 257, 260, 236, _, 229, 291],
  ['grainStrength', 'grainStrength', 258, 261, 237, 61, 230, 292],
  ['grainSize', 'grainSize', 259, 262, 238, _, 231, 293],
];

const column = (index, lists) =>
  ROWS.map(([id, list, ...offsets]) => ({ id, at: offsets[index], values: lists[list] })).filter(({ at }) => at);

// prettier-ignore
const FILES = {
  'X-T50': {
    size: 70524, first: 63356, stride: 1024, checksum: 0x108, name: 622, nameLength: 26, kelvin: 16, shifts: 116,
    variants: { acros: 232, monochrome: 235 }, fields: column(0, X_T50_VALUES),
  },
  X100VI: {
    size: 70524, first: 63356, stride: 1024, checksum: 0x108, name: 617, nameLength: 26, kelvin: 16, shifts: 119,
    variants: { acros: 235, monochrome: 238 }, fields: column(1, X_T50_VALUES),
  },
  'X-T5': {
    size: 38780, first: 31612, stride: 1024, checksum: 0xe8, name: 595, nameLength: 26, kelvin: 16, shifts: 110,
    variants: { acros: 211, monochrome: 214 }, fields: column(2, X_T5_VALUES),
  },
  'X-T3': {
    size: 33404, first: 31612, stride: 256, checksum: 0xb0, name: 113, nameLength: 16,
    variants: {}, fields: column(3, X_T3_VALUES),
  },
};

// prettier-ignore
const INVENTED_FILES = {
  'X-S20': {
    size: 44156, first: 40060, stride: 1024, checksum: 0xf4, name: 571, nameLength: 26, kelvin: 16, shifts: 98,
    variants: { acros: 204, monochrome: 207 }, fields: column(4, X_T5_VALUES),
  },
  'X-H2': {
    size: 55420, first: 48252, stride: 1024, checksum: 0x114, name: 654, nameCopies: [680], nameLength: 26, kelvin: 0,
    shifts: 133, variants: { acros: 265, monochrome: 268 }, fields: column(5, X_T50_VALUES),
  },
};

/** A body whose file nobody has mapped borrows the X-T50's records under its own name. That is a stand-in, not a fact. */
export const borrowedShape = (slotCount) => ({ ...FILES['X-T50'], size: FILES['X-T50'].first + slotCount * 1024 });

export const hasInventedShape = (model) => model in INVENTED_FILES;

export const shapeOf = (model, slotCount) =>
  FILES[model === 'X-T30' ? 'X-T3' : model] ?? INVENTED_FILES[model] ?? borrowedShape(slotCount);
