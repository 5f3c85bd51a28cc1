import { SETTINGS } from '../../recipe/index.js';

/** The settings of a reading, without its name and other words. */
export const settingsRead = ({ values }) =>
  Object.fromEntries(SETTINGS.filter(({ id }) => id in values).map(({ id }) => [id, values[id]]));
