import { FIELD, SETTINGS, applies, completeRecipe } from './fields.js';

export const formatSigned = (value) => (value > 0 ? `+${value}` : String(value).replace('-', '−'));

/** One value as the camera's menu shows it. */
export function formatValue(id, value) {
  const { kind, options, unit } = FIELD[id];
  if (value === null || value === undefined) return '–';
  if (kind === 'choice') return options.find((option) => option.value === value)?.label ?? String(value);
  if (kind === 'number') return unit ? `${value} ${unit}` : formatSigned(value);
  return value;
}

/** The settings that apply, in menu order, as `{ id, label, text }`. */
export function describeSettings(values) {
  const recipe = completeRecipe(values);
  return SETTINGS.filter(({ id }) => applies(id, recipe)).map(({ id, label }) => ({
    id,
    label,
    text: formatValue(id, recipe[id]),
  }));
}
