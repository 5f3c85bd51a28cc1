// X RAW Studio's profiles (FP1, FP2, FP3). Every element is always filled, whether or not the camera uses it.
import { SETTINGS } from '../../fields.js';
import { DOUBT } from '../../text/doubts.js';

/** The elements that a recipe holds. The others, among them the camera's serial number, are never read. */
const ELEMENTS =
  'FilmSimulation BlackImageTone MonochromaticColor_RG GrainEffect GrainEffectSize ChromeEffect ColorChromeBlue WhiteBalance WBColorTemp WBShiftR WBShiftB DynamicRange WideDRange HighlightTone ShadowTone Color Sharpness NoisReduction Clarity ExposureBias'.split(
    ' ',
  );
const SINCE_X_PRO3 = ['MonochromaticColor_RG', 'GrainEffectSize', 'ColorChromeBlue', 'Clarity'];
const LACKING = [
  { devices: ['X-T3', 'X-T30', 'GFX50S', 'GFX50R'], elements: SINCE_X_PRO3 },
  {
    devices: ['X-T2', 'X-T20', 'X-PRO2', 'X-E3', 'X-H1', 'X100F'],
    elements: [...SINCE_X_PRO3, 'BlackImageTone', 'ChromeEffect'],
  },
];
// "P0P33" is +1/3, and "M1P67" is -1 2/3.
const EXPOSURE_BIAS = /^([PM])(\d)[PM](\d\d)$/;
const THIRDS = { '00': '', 33: '1/3', 67: '2/3' };

/** The exposure of X RAW Studio in words, or the value as it is. */
export function describeExposureBias(value) {
  const [, sign, whole, part] = EXPOSURE_BIAS.exec(value) ?? [];
  if (THIRDS[part] === undefined) return value;
  return `${sign === 'P' ? '+' : '-'}${[Number(whole), THIRDS[part]].filter(Boolean).join(' ') || 0}`;
}

function recordOf({ attributes: { label = '', device = '' }, children }) {
  const values = new Map(children.map(({ name, text }) => [name, text.trim()]));
  const lacking =
    LACKING.find(({ devices }) => devices.includes(device.replace(' ', '').toUpperCase()))?.elements ?? [];
  const isUnused = (name) => name === 'WBColorTemp' && values.get('WhiteBalance')?.toLowerCase() !== 'temperature';
  const cells = ELEMENTS.filter((name) => values.has(name) && !lacking.includes(name) && !isUnused(name)).map(
    (name) => {
      const value = values.get(name);
      // A profile has no word for Auto, and recipes that are published with it leave the element empty.
      if (name === 'DynamicRange' && value === '') return { path: [name], value: 'Auto', doubt: DOUBT.incomplete };
      return { path: [name], value };
    },
  );
  return { cells: [{ path: ['label'], value: label.trim() }, ...cells], staleFields: SETTINGS.map(({ id }) => id) };
}

/** The records of the profiles among an XML document's top elements. */
export const recordsInProfiles = (root) =>
  root.children
    .flatMap((element) => (element.name === 'ConversionProfile' ? element.children : element))
    .filter(({ name }) => name === 'PropertyGroup')
    .map(recordOf);
