import { SETTINGS, applies, formatValue } from '../../recipe/index.js';

const LABELS = {
  baseSim: ['Film Simulation', 'Film Sim', 'Simulation'],
  monoWC: ['Monochromatic Color', 'Mono Colour'],
  grainStrength: ['Grain Effect', 'Grain'],
  colorChromeEffect: ['Color Chrome Effect', 'Color Chrome', 'Colour Chrome'],
  colorChromeBlue: ['Color Chrome FX Blue', 'Chrome FX Blue', 'Color Chrome Blue'],
  wbMode: ['White Balance', 'WB'],
  wbShiftR: ['WB Shift', 'White Balance Shift'],
  dynamicRange: ['Dynamic Range'],
  highlight: ['Highlight', 'Highlights', 'Highlight Tone'],
  shadow: ['Shadow', 'Shadows', 'Shadow Tone'],
  color: ['Color', 'Colour'],
  sharpness: ['Sharpness', 'Sharpening'],
  highIsoNR: ['High ISO NR', 'Noise Reduction'],
  clarity: ['Clarity'],
};

/** A recipe as `rows` of `[label, value]` in one author's wording, and the fields that they state as `expect`. */
export function wordCard(recipe, { pick }) {
  const [minus, plus] = [pick(['-', '-', '−']), pick(['+', '+', '+', ''])];
  const signed = (value) => (value > 0 ? `${plus}${value}` : String(value).replace('-', minus));
  const shown = (id) => (typeof recipe[id] === 'number' ? signed(recipe[id]) : formatValue(id, recipe[id]));
  const [red, blue] = [shown('wbShiftR'), shown('wbShiftB')];
  const joint = {
    monoWC: `WC ${shown('monoWC')}, MG ${shown('monoMG')}`,
    grainStrength: recipe.grainStrength === 'off' ? 'Off' : `${shown('grainStrength')}, ${shown('grainSize')}`,
    wbMode: recipe.wbMode === 'kelvin' ? `${recipe.wbKelvin}K` : shown('wbMode'),
    wbShiftR: pick([
      `R ${red}, B ${blue}`,
      `${red} Red & ${blue} Blue`,
      `R:${red} B:${blue}`,
      `Red ${red}, Blue ${blue}`,
    ]),
  };
  const stated = SETTINGS.map(({ id }) => id).filter((id) => id !== 'dRangePriority' && applies(id, recipe));
  return {
    rows: stated.filter((id) => LABELS[id]).map((id) => [pick(LABELS[id]), joint[id] ?? shown(id)]),
    expect: Object.fromEntries(stated.map((id) => [id, recipe[id]])),
  };
}
