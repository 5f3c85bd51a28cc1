import { diff } from './diff.js';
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

/** What changed from one recipe to another, as in "Shadow +2 → +3". A setting that stopped applying is left out. */
export function describeChanges(before, after) {
  return diff(before, after)
    .filter(({ to }) => to !== null)
    .map(({ field, from, to }) => {
      const values = from === null ? [to] : [from, to];
      return `${FIELD[field].label} ${values.map((value) => formatValue(field, value)).join(' → ')}`;
    });
}
