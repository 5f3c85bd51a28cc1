// Where each body keeps its slots. Equal size does not mean equal layout. docs/cameras.md names the sources.
import { FIELD, applies } from '../../../recipe/index.js';
import { X_T3_CODES, X_T50_CODES, X_T5_CODES } from './codes.js';

// `fields` are offsets in a record. `variants` hold the last Acros and Monochrome filter chosen.
// `counters` are offsets in the file that move when the camera saves.
// `inferred` offsets were never measured on that body; `doubted` values were not, or their sources disagree.
const UNMEASURED_BALANCES = ['autoWhite', 'custom1', 'custom2', 'custom3'];

// prettier-ignore
const X_T3 = {
  size: 33404, stride: 256, checksum: 0xb0, codes: X_T3_CODES, name: { at: 113, length: 16 },
  fields: {
    wbMode: 12, wbKelvin: 13, highIsoNR: 38, baseSim: 46, dynamicRange: 50, color: 55, sharpness: 57, highlight: 58,
    shadow: 59, colorChromeEffect: 60, grainStrength: 61,
  },
  counters: [248, 380, 408, 3276],
  variants: {},
  inferred: [],
  doubted: {},
};

// prettier-ignore
export const LAYOUTS = {
  'X-T50': {
    size: 70524, stride: 1024, checksum: 0x108, codes: X_T50_CODES, name: { at: 622, length: 26 }, shifts: 116,
    fields: {
      wbKelvin: 16, wbMode: 114, highIsoNR: 172, clarity: 175, baseSim: 229, monoWC: 241, monoMG: 243, dynamicRange: 245,
      dRangePriority: 247, color: 248, sharpness: 250, highlight: 252, shadow: 254, colorChromeEffect: 256,
      colorChromeBlue: 257, grainStrength: 258, grainSize: 259,
    },
    variants: { acros: 232, monochrome: 235 },
    inferred: ['monoWC', 'monoMG', 'dRangePriority'],
    doubted: { dynamicRange: ['auto'], wbMode: UNMEASURED_BALANCES },
  },
  X100VI: {
    size: 70524, stride: 1024, checksum: 0x108, codes: X_T50_CODES, name: { at: 617, length: 26 }, shifts: 119,
    fields: {
      wbKelvin: 16, wbMode: 117, highIsoNR: 175, clarity: 178, baseSim: 232, monoWC: 244, monoMG: 246, dynamicRange: 248,
      dRangePriority: 250, color: 251, sharpness: 253, highlight: 255, shadow: 257, colorChromeEffect: 259,
      colorChromeBlue: 260, grainStrength: 261, grainSize: 262,
    },
    variants: { acros: 235, monochrome: 238 },
    inferred: ['monoWC', 'monoMG', 'dRangePriority', 'highIsoNR', 'acros', 'monochrome'],
    doubted: {
      dynamicRange: ['auto'],
      wbMode: [
        ...UNMEASURED_BALANCES, 'autoAmbience', 'shade', 'fluorescent1', 'fluorescent2', 'fluorescent3', 'incandescent',
        'underwater',
      ],
      baseSim: [
        'provia', 'astia', 'sepia', 'monochrome', 'monochromeR', 'monochromeYe', 'monochromeG', 'proNegHi', 'classicNeg',
        'eterna', 'eternaBleachBypass', 'acros', 'acrosG',
      ],
    },
  },
  'X-T5': {
    size: 38780, stride: 1024, checksum: 0xe8, codes: X_T5_CODES, name: { at: 595, length: 26, tag: 4 }, shifts: 110,
    fields: {
      wbKelvin: 16, wbMode: 108, highIsoNR: 166, clarity: 169, baseSim: 208, monoWC: 220, monoMG: 222, dynamicRange: 224,
      dRangePriority: 226, color: 227, sharpness: 229, highlight: 231, shadow: 233, colorChromeEffect: 235,
      colorChromeBlue: 236, grainStrength: 237, grainSize: 238,
    },
    counters: [0x584],
    variants: { acros: 211, monochrome: 214 },
    inferred: [],
    disputed: ['monoWC', 'monoMG'],
    doubted: { color: [-4, -3, -2, 0] },
  },
  'X-T3': X_T3,
  'X-T30': X_T3,
};

/** Names the settings of these recipes that nobody has confirmed in this body's file, or returns null. */
export function unconfirmedNote(model, recipes) {
  const layout = LAYOUTS[model];
  if (!layout) return null;
  const unsure = [...layout.inferred, ...(layout.disputed ?? [])];
  function isUnconfirmed(id, value) {
    if (unsure.includes(id)) return value !== undefined && value !== FIELD[id].default;
    // The remembered filter wins over the simulation byte, so where its place is a guess, so is the whole family.
    const isGuessed = (family) => unsure.includes(family) && value?.startsWith(family);
    return layout.doubted[id]?.includes(value) || (id === 'baseSim' && Object.keys(layout.variants).some(isGuessed));
  }
  const labels = Object.keys(layout.fields)
    .filter((id) => recipes.some((recipe) => applies(id, recipe) && isUnconfirmed(id, recipe[id])))
    .map((id) => FIELD[id].label);
  return labels.length > 0 ? `Not confirmed on the ${model}, so check on the camera: ${labels.join(', ')}.` : null;
}
