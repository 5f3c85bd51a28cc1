import { createCollection } from './collection';

const preferences = createCollection('preference');

export const usePreference = (id, fallback) => preferences((state) => state.byId.get(id)?.value) ?? fallback;
export const getPreference = (id) => preferences.get(id)?.value;
export const setPreference = (id, value) => preferences.save({ id, value });
export const watchPreferences = preferences.subscribe;
