const ACROS = { box: '#1c1c1e', band: '#d9d9d6' };
const MONOCHROME = { box: '#3a3a3c', band: '#ececec' };
const YELLOW = '#e8c53a';
const RED = '#d6483c';
const GREEN = '#4c9a58';

/** The colours of the label drawn for a recipe that has no photo. */
export const FILM_BOXES = {
  provia: { box: '#17457a', band: '#5fb0e8', stripe: '#e9e4d4' },
  velvia: { box: '#7a1538', band: '#f2542d', stripe: '#2fae66' },
  astia: { box: '#6b3f63', band: '#f0b5a8', stripe: '#9ecbe8' },
  classicChrome: { box: '#34494d', band: '#c9a66b', stripe: '#a5482f' },
  realaAce: { box: '#14573f', band: '#e9d9a0', stripe: '#d1603d' },
  proNegHi: { box: '#4a3a6b', band: '#e6a57e', stripe: '#f0e6d2' },
  proNegStd: { box: '#564d61', band: '#d9bfae', stripe: '#9fb2b0' },
  classicNeg: { box: '#1d4f4a', band: '#e0573e', stripe: '#ecd9b0' },
  nostalgicNeg: { box: '#74431a', band: '#f0b24a', stripe: '#b5412c' },
  eterna: { box: '#263b45', band: '#8fb0a8', stripe: '#d6c3a1' },
  eternaBleachBypass: { box: '#33383a', band: '#aab4b0', stripe: '#6f8088' },
  acros: { ...ACROS, stripe: '#77777a' },
  acrosYe: { ...ACROS, stripe: YELLOW },
  acrosR: { ...ACROS, stripe: RED },
  acrosG: { ...ACROS, stripe: GREEN },
  monochrome: { ...MONOCHROME, stripe: '#8e8e90' },
  monochromeYe: { ...MONOCHROME, stripe: YELLOW },
  monochromeR: { ...MONOCHROME, stripe: RED },
  monochromeG: { ...MONOCHROME, stripe: GREEN },
  sepia: { box: '#4d3620', band: '#d2ae7c', stripe: '#96703f' },
};
