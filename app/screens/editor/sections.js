export const SECTIONS = [
  { title: 'About', ids: ['name', 'maker', 'tags'] },
  {
    title: 'Film',
    ids: ['baseSim', 'monoWC', 'monoMG', 'grainStrength', 'grainSize', 'colorChromeEffect', 'colorChromeBlue'],
  },
  { title: 'White balance', ids: ['wbMode', 'wbKelvin', 'wbShiftR', 'wbShiftB'] },
  { title: 'Tone curve', ids: ['dynamicRange', 'dRangePriority', 'highlight', 'shadow'] },
  { title: 'Color and detail', ids: ['color', 'sharpness', 'highIsoNR', 'clarity'] },
  { title: 'Set by hand on the camera', ids: ['isoAdvice', 'exposureAdvice'] },
  { title: 'Only for you', ids: ['notes', 'sourceUrl'] },
];

export const FIELD_ORDER = SECTIONS.flatMap(({ ids }) => ids);
