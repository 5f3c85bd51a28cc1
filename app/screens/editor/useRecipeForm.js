import { useState } from 'react';
import { applies } from '../../../core/recipe';
import { doubtsOf, formOf, readForm } from './form';
import { FIELD_ORDER } from './sections';

/** The state of the editor, for a stored `recipe`, a `draft` that was read, or neither. */
export default function useRecipeForm({ recipe: stored, photos: storedPhotos, draft }) {
  const doubts = draft ? doubtsOf(draft.result) : [];
  const [start] = useState(() => ({
    form: formOf(stored ?? draft?.result.values ?? {}, doubts),
    photos: draft?.photos ?? storedPhotos,
  }));
  const [form, setForm] = useState(start.form);
  const [photos, setPhotos] = useState(start.photos);
  const [isPreparingPhotos, setIsPreparingPhotos] = useState(false);
  const [checked, setChecked] = useState([]);

  const { recipe, errors } = readForm(form);
  const check = (id) => setChecked((ids) => (ids.includes(id) ? ids : [...ids, id]));
  return {
    form,
    recipe,
    errors,
    photos,
    setPhotos,
    openedPhotos: start.photos,
    isPreparingPhotos,
    setIsPreparingPhotos,
    checked,
    check,
    doubts,
    /** Fields that Save still waits for, from the top of the form down. */
    unchecked: FIELD_ORDER.filter((id) => doubts.includes(id) && !checked.includes(id) && applies(id, form)),
    isChanged:
      Boolean(draft) ||
      isPreparingPhotos ||
      photos !== start.photos ||
      Object.keys(form).some((id) => form[id] !== start.form[id]),
    set(id, value) {
      setForm((old) => ({ ...old, [id]: value }));
      check(id);
    },
  };
}
