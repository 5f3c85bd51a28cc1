// What the owner is asked to set. Within a round, no two settings that are set only once store the same byte under any
// known table, and no two of the others store the same bytes in turn.
import { FIELD, SETTINGS, applies } from '../../recipe/model.js';

/** A set-up by hand asks for no more changes than this, unless something has to be asked again. */
export const MOST_CHANGES = 35;

/** Each round changes these and leaves the rest. Of a list, the first value that the body has and the slot lacks is used. */
export const ROUNDS = [
  {
    name: ['FILM', 'ROLL', 'REEL'],
    baseSim: 'eterna',
    grainStrength: 'strong',
    grainSize: 'large',
    colorChromeEffect: 'strong',
    colorChromeBlue: 'weak',
    wbMode: 'kelvin',
    wbKelvin: [7100, 3700, 4200],
    wbShiftR: -4,
    wbShiftB: -7,
    dynamicRange: 'DR400',
    dRangePriority: 'off',
    highlight: 4,
    shadow: 1,
    color: 2,
    sharpness: -3,
    highIsoNR: 4,
    clarity: 5,
  },
  // Acros+R tells the three known film tables apart. A second white balance shows that each mode keeps its own shift.
  {
    baseSim: 'acrosR',
    monoWC: 8,
    monoMG: -9,
    grainStrength: 'weak',
    grainSize: 'small',
    colorChromeEffect: 'weak',
    colorChromeBlue: 'strong',
    wbMode: 'daylight',
    wbShiftR: 6,
    dynamicRange: 'DR100',
  },
  { baseSim: 'monochromeG' },
  // The codes on which bodies or sources disagree.
  { baseSim: ['realaAce', 'classicChrome'], dRangePriority: 'weak', color: -2 },
];

/** For a setting that the rounds left in doubt, as when the slot already held the value asked for. */
export const FURTHER_VALUES = {
  monoWC: [8, -2, 4],
  monoMG: [-9, 3, -6],
  grainStrength: ['strong', 'weak'],
  grainSize: ['large', 'small'],
  colorChromeEffect: ['strong', 'weak', 'off'],
  colorChromeBlue: ['weak', 'strong', 'off'],
  wbMode: ['daylight', 'incandescent', 'shade'],
  wbKelvin: [7100, 3700, 4200],
  wbShiftR: [-4, 6, -8],
  wbShiftB: [-7, 5, -5],
  dynamicRange: ['DR400', 'DR100', 'DR200'],
  dRangePriority: ['weak', 'off'],
  highlight: [4, 3, -1],
  shadow: [1, 2, -2],
  color: [-2, 2, -4],
  sharpness: [-3, -1, 2],
  highIsoNR: [4, 2, -1],
  clarity: [5, 3, -3],
};

/** The filters of each family whose last choice a record may remember. */
export const FAMILY_FILMS = {
  acros: ['acrosR', 'acrosG', 'acrosYe'],
  monochrome: ['monochromeG', 'monochromeYe', 'monochromeR'],
};

/** The recipe of the second upload takes the first of each that the lent slot lacks. */
export const TRIAL_VALUES = {
  name: ['CHECK', 'CHECK 2'],
  baseSim: ['eterna', 'realaAce', 'classicChrome'],
  grainStrength: ['weak', 'strong'],
  grainSize: ['large', 'small'],
  colorChromeEffect: ['weak', 'off'],
  colorChromeBlue: ['strong', 'off'],
  wbMode: ['incandescent', 'shade'],
  wbShiftR: [3, 2],
  wbShiftB: [-2, -1],
  dynamicRange: ['DR200', 'DR100'],
  dRangePriority: ['off'],
  highlight: [-1, 2],
  shadow: [3, -2],
  color: [-3, 3],
  sharpness: [2, -2],
  highIsoNR: [-3, -2],
  clarity: [-4, -3],
};

/** What has to be set for the menu to offer a setting. A shift is always offered, but belongs to the mode. */
export const PREREQUISITES = {
  monoWC: { baseSim: 'acrosR' },
  monoMG: { baseSim: 'acrosR' },
  grainSize: { grainStrength: 'weak' },
  wbKelvin: { wbMode: 'kelvin' },
  wbShiftR: { wbMode: 'daylight' },
  wbShiftB: { wbMode: 'daylight' },
  dynamicRange: { dRangePriority: 'off' },
  highlight: { dRangePriority: 'off' },
  shadow: { dRangePriority: 'off' },
  color: { baseSim: 'eterna' },
};

/** The setting on which `id` depends, or undefined. */
export const governorOf = (id) => Object.keys(PREREQUISITES[id] ?? {})[0];

export const SHIFT_FIELDS = ['wbShiftR', 'wbShiftB'];

const MENU_ORDER = ['name', ...SETTINGS.map(({ id }) => id)];

export const inMenuOrder = (values) =>
  Object.fromEntries(MENU_ORDER.filter((id) => id in values).map((id) => [id, values[id]]));

/** What a slot is known to hold once `changes` are saved. A camera may reset a setting that is no longer in use. */
export function applyChanges(values, changes) {
  const next = { ...values, ...changes };
  const isLeftBehind = (id) => SHIFT_FIELDS.includes(id) && !(id in changes) && next.wbMode !== values.wbMode;
  return Object.fromEntries(Object.entries(next).filter(([id]) => applies(id, next) && !isLeftBehind(id)));
}

export const labelsOf = (ids) => ids.map((id) => FIELD[id].label).join(', ');
