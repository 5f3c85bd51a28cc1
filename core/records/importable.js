// A record in a file may be a stranger's, so it must meet the forms' limits as well as its shape.
import { FIELD } from '../recipe/fields.js';
import { validateRecipe } from '../recipe/validate.js';

const isTextOrAbsent = (value) => typeof (value ?? '') === 'string';

// The app gives these to pictures from its own server. From a file they could point it at any host.
const ADDRESS_KEYS = ['photos', 'listing', 'uri', 'thumbUrl', 'headers'];
const lacksAddresses = (record) => ADDRESS_KEYS.every((key) => !(key in record));

export const isImportableRecipe = (recipe) =>
  Object.keys(validateRecipe(recipe)).length === 0 &&
  lacksAddresses(recipe) &&
  [recipe.createdAt, recipe.updatedAt, recipe.libraryId].every(isTextOrAbsent);

export const isImportablePhoto = (photo) =>
  lacksAddresses(photo) && Object.values(photo.credit ?? {}).every(isTextOrAbsent);

export const isImportablePalette = ({ name, slots }) =>
  [...name].length <= FIELD.name.maxLength && slots.every(isTextOrAbsent);

export const isImportableBackup = ({ firmware, serial }) => [firmware, serial].every(isTextOrAbsent);
