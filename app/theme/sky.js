import { colors } from './tokens';

/** The phases of the light timeline, and the sun itself. */
export const SKY = {
  dark: '#0d1020',
  twilight: '#1d2550',
  blue: '#3f6fe0',
  golden: colors.accent,
  day: '#a9cbe3',
  sun: colors.paper,
};
