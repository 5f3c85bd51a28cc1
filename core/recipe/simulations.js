// In the camera's menu order. `family` decides which colour settings a simulation has.
export const SIMULATIONS = [
  { value: 'provia', label: 'Provia', family: 'colour' },
  { value: 'velvia', label: 'Velvia', family: 'colour' },
  { value: 'astia', label: 'Astia', family: 'colour' },
  { value: 'classicChrome', label: 'Classic Chrome', family: 'colour' },
  { value: 'realaAce', label: 'Reala Ace', family: 'colour' },
  { value: 'proNegHi', label: 'Pro Neg. Hi', family: 'colour' },
  { value: 'proNegStd', label: 'Pro Neg. Std', family: 'colour' },
  { value: 'classicNeg', label: 'Classic Neg.', family: 'colour' },
  { value: 'nostalgicNeg', label: 'Nostalgic Neg.', family: 'colour' },
  { value: 'eterna', label: 'Eterna', family: 'colour' },
  { value: 'eternaBleachBypass', label: 'Eterna Bleach Bypass', family: 'colour' },
  { value: 'acros', label: 'Acros', family: 'mono' },
  { value: 'acrosYe', label: 'Acros +Ye', family: 'mono' },
  { value: 'acrosR', label: 'Acros +R', family: 'mono' },
  { value: 'acrosG', label: 'Acros +G', family: 'mono' },
  { value: 'monochrome', label: 'Monochrome', family: 'mono' },
  { value: 'monochromeYe', label: 'Monochrome +Ye', family: 'mono' },
  { value: 'monochromeR', label: 'Monochrome +R', family: 'mono' },
  { value: 'monochromeG', label: 'Monochrome +G', family: 'mono' },
  { value: 'sepia', label: 'Sepia', family: 'sepia' },
];

const FAMILIES = new Map(SIMULATIONS.map(({ value, family }) => [value, family]));

export const isMono = (baseSim) => FAMILIES.get(baseSim) === 'mono';
export const isColour = (baseSim) => FAMILIES.get(baseSim) === 'colour';
