// How a look is spelt in Fujifilm's PTP properties. Measured on an X-T50 1.32, X100VI, X-M5 and X-S10.
export const PROPERTY = { usbMode: 0xd16e, slotCursor: 0xd18c, slotName: 0xd18d };

const keyOf = (codes, code) => Object.keys(codes).find((key) => codes[key] === code);

const coded = (field, codes, parse = String) => ({
  type: 'u16',
  field,
  encode: (recipe) => codes[recipe[field]],
  decode(code) {
    const key = keyOf(codes, code);
    return { [field]: key === undefined ? undefined : parse(key) };
  },
});

const scaled = (field, scale, type = 'i16') => ({
  type,
  field,
  encode: (recipe) => recipe[field] * scale,
  decode: (code) => ({ [field]: code / scale }),
});

// prettier-ignore
const SIMULATIONS = {
  provia: 1, velvia: 2, astia: 3, proNegHi: 4, proNegStd: 5,
  monochrome: 6, monochromeYe: 7, monochromeR: 8, monochromeG: 9, sepia: 10, classicChrome: 11,
  acros: 12, acrosYe: 13, acrosR: 14, acrosG: 15,
  eterna: 16, classicNeg: 17, eternaBleachBypass: 18, nostalgicNeg: 19, realaAce: 20,
};
// prettier-ignore
const WHITE_BALANCES = {
  auto: 0x0002, autoWhite: 0x8020, autoAmbience: 0x8021, daylight: 0x0004, shade: 0x8006,
  fluorescent1: 0x8001, fluorescent2: 0x8002, fluorescent3: 0x8003, incandescent: 0x0006, underwater: 0x0008,
  kelvin: 0x8007, custom1: 0x8008, custom2: 0x8009, custom3: 0x800a,
};
// prettier-ignore
const NOISE_REDUCTIONS = {
  '-4': 0x8000, '-3': 0x7000, '-2': 0x4000, '-1': 0x3000, 0: 0x2000, 1: 0x1000, 2: 0x0000, 3: 0x6000, 4: 0x5000,
};
const STRENGTHS = { off: 1, weak: 2, strong: 3 };
const RANGES = { DR100: 100, DR200: 200, DR400: 400, auto: 0xffff };
const PRIORITIES = { off: 0, weak: 1, strong: 2, auto: 0x8000 };

// Off is written as 1 and reads back as 6 or 7, which remember the size and cannot be written.
const GRAIN_OFF = 1;
const GRAINS = {
  'weak small': 2,
  'strong small': 3,
  'weak large': 4,
  'strong large': 5,
  'off small': 6,
  'off large': 7,
};
const grain = {
  type: 'u16',
  field: 'grainStrength',
  encode: ({ grainStrength, grainSize }) =>
    grainStrength === 'off' ? GRAIN_OFF : GRAINS[`${grainStrength} ${grainSize ?? 'small'}`],
  decode(code) {
    const [grainStrength, grainSize] = (code === GRAIN_OFF ? 'off small' : (keyOf(GRAINS, code) ?? '')).split(' ');
    return { grainStrength: grainStrength || undefined, grainSize };
  },
  holds: (held, code) => held === code || (code === GRAIN_OFF && held >= GRAINS['off small']),
  writesFor: (code) => ({ 6: [2, GRAIN_OFF], 7: [5, GRAIN_OFF] })[code] ?? [code],
};

/**
 * In the order of writing: the simulation decides what else may be written, D-Range Priority locks the range and tones,
 * each white balance has its own shift, and writing Kelvin zeroes that shift.
 * `slot` addresses the selected slot, `live` the look in use, and `cell` a RAW conversion profile.
 */
export const LOOK_PROPERTIES = [
  { slot: 0xd192, live: 0xd001, cell: 8, ...coded('baseSim', SIMULATIONS) },
  // Sources dispute how cell 7 encodes this, so a conversion leaves it as shot.
  { slot: 0xd191, live: 0xd02e, cell: null, ...coded('dRangePriority', PRIORITIES) },
  { slot: 0xd190, live: 0xd007, cell: 6, ...coded('dynamicRange', RANGES) },
  { slot: 0xd193, live: 0xd104, cell: 23, ...scaled('monoWC', 10) },
  { slot: 0xd194, live: 0xd031, cell: 26, ...scaled('monoMG', 10) },
  { slot: 0xd195, live: 0xd023, cell: 9, ...grain },
  { slot: 0xd196, live: 0xd029, cell: 10, ...coded('colorChromeEffect', STRENGTHS) },
  { slot: 0xd197, live: 0xd030, cell: 25, ...coded('colorChromeBlue', STRENGTHS) },
  { slot: 0xd199, live: 0x5005, cell: 12, ...coded('wbMode', WHITE_BALANCES) },
  { slot: 0xd19c, live: 0xd017, cell: 15, ...scaled('wbKelvin', 1, 'u16') },
  { slot: 0xd19a, live: 0xd00b, cell: 13, ...scaled('wbShiftR', 1) },
  { slot: 0xd19b, live: 0xd00c, cell: 14, ...scaled('wbShiftB', 1) },
  { slot: 0xd19d, live: 0xd320, cell: 16, ...scaled('highlight', 10) },
  { slot: 0xd19e, live: 0xd321, cell: 17, ...scaled('shadow', 10) },
  { slot: 0xd19f, live: 0xd008, cell: 18, ...scaled('color', 10) },
  { slot: 0xd1a0, live: 0x5015, cell: 19, ...scaled('sharpness', 10) },
  { slot: 0xd1a1, live: 0xd01c, cell: 20, ...coded('highIsoNR', NOISE_REDUCTIONS, Number) },
  { slot: 0xd1a2, live: 0xd032, cell: 27, ...scaled('clarity', 10) },
];

/** The fields that `codeOf(property)` spells. An absent property gives none, and an unknown code gives `undefined`. */
export const decodeLook = (codeOf) =>
  Object.assign(
    {},
    ...LOOK_PROPERTIES.map((property) => (codeOf(property) === undefined ? {} : property.decode(codeOf(property)))),
  );
