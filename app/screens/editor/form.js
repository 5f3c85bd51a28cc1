import { FIELD, annotationsOf, applies, completeRecipe, validateRecipe } from '../../../core/recipe';

export const UNTITLED = 'Untitled';
const FORM_FIELDS = Object.values(FIELD);

const readTags = (text) => [
  ...new Set(
    text
      .split(/[,;#，、]/)
      .map((tag) => tag.trim().replace(/\s+/g, ' ').toLowerCase())
      .filter(Boolean),
  ),
];

/** The fields of a reading that the user must look at. With no simulation stated, any default would be a guess at the whole look. */
export function doubtsOf({ values, uncertain, clamped }) {
  return [...new Set([...uncertain, ...clamped, ...(values.baseSim ? [] : ['baseSim'])])];
}

/** What the form starts with. Hidden fields keep a value, so that switching back and forth loses nothing. */
export function formOf(given, doubts = []) {
  const values = { ...given, name: given.name || UNTITLED };
  const start = ({ id, kind, default: fallback }) =>
    values[id] ?? (doubts.includes(id) && kind !== 'text' ? null : fallback);
  return {
    ...Object.fromEntries(FORM_FIELDS.map((field) => [field.id, start(field)])),
    tags: (values.tags ?? []).join(', '),
  };
}

/** The recipe that the form holds, and its errors by field. A hidden field's fault is dropped with its value. */
export function readForm(form) {
  const entered = Object.fromEntries(
    FORM_FIELDS.map(({ id, kind }) => [id, kind === 'text' ? form[id].trim() : form[id]]),
  );
  const tags = readTags(form.tags);
  const faults = validateRecipe({ ...entered, tags });
  const errors = Object.fromEntries(Object.entries(faults).filter(([id]) => id === 'tags' || applies(id, entered)));
  for (const id of Object.keys(faults)) if (!errors[id]) delete entered[id];
  return { recipe: { ...completeRecipe(entered), ...annotationsOf(entered), tags }, errors };
}
