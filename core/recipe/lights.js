import { searchWords } from './search.js';

/** The kinds of light that a recipe can suit, with the tag words and the white balances that point to each. */
export const LIGHTS = [
  {
    value: 'sun',
    label: 'Sun',
    words: ['sun', 'sunny', 'sunlight', 'sunshine', 'sunrise', 'sunset', 'daylight', 'midday', 'golden', 'summer'],
    wbModes: ['daylight'],
    kelvin: { from: 4800, to: 5990 },
  },
  {
    value: 'overcast',
    label: 'Overcast',
    words: ['overcast', 'cloud', 'clouds', 'cloudy', 'rain', 'rainy', 'fog', 'foggy', 'mist', 'misty', 'shade'],
    wbModes: ['shade'],
    kelvin: { from: 6000, to: 10000 },
  },
  {
    value: 'night',
    label: 'Night',
    words: ['night', 'nighttime', 'midnight', 'nightlife', 'neon', 'dusk', 'twilight', 'astro', 'lowlight'],
    wbModes: ['incandescent'],
    kelvin: { from: 2500, to: 3990 },
  },
  {
    value: 'indoor',
    label: 'Indoor',
    words: ['indoor', 'indoors', 'interior', 'interiors', 'tungsten', 'studio', 'candlelight'],
    wbModes: ['incandescent', 'fluorescent1', 'fluorescent2', 'fluorescent3', 'autoWhite', 'autoAmbience'],
    kelvin: { from: 2500, to: 4790 },
  },
];

const LIGHT_OF_WORD = new Map(LIGHTS.flatMap(({ value, words }) => words.map((word) => [word, value])));

const suitsWhiteBalance = ({ wbModes, kelvin }, { wbMode, wbKelvin }) =>
  wbMode === 'kelvin' ? wbKelvin >= kelvin.from && wbKelvin <= kelvin.to : wbModes.includes(wbMode);

/** The `LIGHTS` values that a recipe suits. Tags decide where they name a light, since white balance is often set for effect. */
export function lightsOf(recipe) {
  const tagged = searchWords(recipe.tags.join(' ')).map((word) => LIGHT_OF_WORD.get(word));
  const suits = tagged.some(Boolean)
    ? (light) => tagged.includes(light.value)
    : (light) => suitsWhiteBalance(light, recipe);
  return LIGHTS.filter(suits).map(({ value }) => value);
}
