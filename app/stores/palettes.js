import { createCollection } from './collection';

const isWhole = ({ name, slots }) => typeof name === 'string' && Array.isArray(slots) && slots.length === 7;

export const usePalettes = createCollection('palette', { personal: true, isWhole });

export const palettesUsing = (recipeId) => usePalettes.all().filter(({ slots }) => slots.includes(recipeId));
