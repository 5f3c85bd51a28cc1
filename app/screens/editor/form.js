import { FIELD, annotationsOf, applies, completeRecipe, readTags, validateRecipe } from '../../../core/recipe';

export const UNTITLED = 'Untitled';
const FORM_FIELDS = Object.values(FIELD);

/** What the form starts with. Hidden fields keep a value, so that switching back and forth loses nothing; a doubtful one gets no default. */
export function formOf(given, doubts = {}) {
  const values = { ...given, name: given.name || UNTITLED };
  const start = ({ id, kind, default: fallback }) => values[id] ?? (id in doubts && kind !== 'text' ? null : fallback);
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
