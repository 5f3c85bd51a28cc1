import { STARTERS } from './catalogue.js';

const palette = (name, recipeNames) => ({
  name,
  slots: recipeNames.map((wanted) => STARTERS.find(({ recipe }) => recipe.name === wanted).id),
});

/** Each holds the entry ids for C1 to C7. */
export const STARTER_PALETTES = [
  palette('City Weekend', [
    'Market Red',
    'Harbour Evening',
    'Salt Flats',
    'Folded Steel',
    'Wet Paint',
    'Silver Gallery',
    'Last Ferry',
  ]),
  palette('Hills and Woods', [
    'Larch Country',
    'Deep Pines',
    'Kite Weather',
    'Thin Air',
    'Moss After Rain',
    'Violet Midnight',
    'Fog Pier',
  ]),
  palette('Friends and Family', [
    'Porch Portrait',
    'Dandelion Hour',
    'Lamplight Supper',
    'Field Notebook',
    'Soda Fountain',
    'October Pocket',
    'Faded Boardwalk',
  ]),
];
