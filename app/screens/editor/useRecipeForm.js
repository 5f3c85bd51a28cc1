import { useState } from 'react';
import { formOf, readForm } from './form';
import usePhotoList from './usePhotoList';

/** The state of the editor, for a stored `recipe` or a new one. */
export default function useRecipeForm({ recipe: stored, photos }) {
  const [start] = useState(() => formOf(stored ?? {}));
  const [form, setForm] = useState(start);
  const photoList = usePhotoList(photos);
  return {
    ...photoList,
    ...readForm(form),
    form,
    isChanged: photoList.hasNewPhotos || Object.keys(form).some((id) => form[id] !== start[id]),
    set: (id, value) => setForm((old) => ({ ...old, [id]: value })),
  };
}
