import { effectiveValue } from './diff.js';
import { SETTINGS } from './fields.js';
import { formatValue } from './format.js';
import { isMono } from './simulations.js';
import { queryWords } from './search.js';

// What photographers call a value, besides the camera's own name for it.
const OTHER_NAMES = {
  wbMode: {
    auto: 'awb',
    autoWhite: 'awb',
    autoAmbience: 'awb',
    daylight: 'fine',
    shade: 'cloudy',
    incandescent: 'tungsten',
  },
  dynamicRange: { DR100: 'dr 100', DR200: 'dr 200', DR400: 'dr 400', auto: 'dr' },
};
const MONO_NAMES = 'bw bnw monochrome black white';

function textOf(field, value) {
  const { id, kind, label } = field;
  if (id === 'baseSim') return isMono(value) ? MONO_NAMES : '';
  if (id === 'wbKelvin') return `${value}k`;
  const name = `${formatValue(id, value)} ${OTHER_NAMES[id]?.[value] ?? ''}`;
  if (id in OTHER_NAMES) return name;
  // Every recipe has every setting, so a setting's own name finds only the recipes that use it.
  if (value === field.default) return '';
  return kind === 'choice' ? `${label} ${name}` : label;
}

const wordsByValue = new Map(SETTINGS.map(({ id }) => [id, new Map()]));

/** The words that find a recipe by its settings, such as daylight, dr400, grain and strong. */
export function settingWordsOf(recipe) {
  const words = [];
  for (const field of SETTINGS) {
    const value = effectiveValue(field, recipe);
    if (value === null) continue;
    const known = wordsByValue.get(field.id);
    if (!known.has(value)) known.set(value, queryWords(textOf(field, value)));
    words.push(...known.get(value));
  }
  return words;
}
