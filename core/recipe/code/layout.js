// Version 1, frozen: codes that people have shared depend on every number and order here. A change is a new version.
// Index 0 means that the field was missing and 1 that it was null; its values follow.
const column = (id, bits, values) => ({ id, bits, states: [undefined, null, ...values] });
const words = (text) => text.split(/\s+/);
const range = (min, max, step = 1) => Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);

const STRENGTHS = words('off weak strong');
const SIMULATIONS = words(`provia velvia astia classicChrome realaAce proNegHi proNegStd classicNeg nostalgicNeg eterna
  eternaBleachBypass acros acrosYe acrosR acrosG monochrome monochromeYe monochromeR monochromeG sepia`);
const WHITE_BALANCES = words(`auto autoWhite autoAmbience daylight shade fluorescent1 fluorescent2 fluorescent3
  incandescent underwater kelvin custom1 custom2 custom3`);

const SETTING_COLUMNS = [
  column('baseSim', 6, SIMULATIONS),
  column('monoWC', 6, range(-18, 18)),
  column('monoMG', 6, range(-18, 18)),
  column('grainStrength', 3, STRENGTHS),
  column('grainSize', 2, words('small large')),
  column('colorChromeEffect', 3, STRENGTHS),
  column('colorChromeBlue', 3, STRENGTHS),
  column('wbMode', 5, WHITE_BALANCES),
  column('wbKelvin', 10, range(2500, 10000, 10)),
  column('wbShiftR', 5, range(-9, 9)),
  column('wbShiftB', 5, range(-9, 9)),
  column('dynamicRange', 3, words('DR100 DR200 DR400 auto')),
  column('dRangePriority', 3, [...STRENGTHS, 'auto']),
  column('highlight', 4, range(-2, 4, 0.5)),
  column('shadow', 4, range(-2, 4, 0.5)),
  column('color', 4, range(-4, 4)),
  column('sharpness', 4, range(-4, 4)),
  column('highIsoNR', 4, range(-4, 4)),
  column('clarity', 4, range(-5, 5)),
];

/** The state of a text whose bytes come after the columns. */
export const FOLLOWS = Symbol('follows');
export const TEXT_COLUMNS = words('name maker isoAdvice exposureAdvice').map((id) => column(id, 2, ['', FOLLOWS]));

export const COLUMNS = [...SETTING_COLUMNS, ...TEXT_COLUMNS];
export const COLUMN_BYTES = 12;
export const PALETTE_POSITIONS = 7;
