// The card that the app carries to check a phone's text recognition. scripts/make-sample-card.js draws its lines.
export const SAMPLE_CARD = {
  width: 900,
  height: 800,
  lines: [
    'Film Simulation: Classic Chrome',
    'Dynamic Range: DR200',
    'Highlight: -1',
    'Shadow: +2',
    'Color: +3',
    'Sharpness: -2',
    'Grain Effect: Weak, Small',
  ],
  values: {
    baseSim: 'classicChrome',
    dynamicRange: 'DR200',
    highlight: -1,
    shadow: 2,
    color: 3,
    sharpness: -2,
    grainStrength: 'weak',
    grainSize: 'small',
  },
};
