import { SIMULATIONS, isColour, isMono } from './simulations.js';

const choices = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));
const choice = (id, label, options, rest) => ({
  id,
  label,
  kind: 'choice',
  options,
  default: options[0].value,
  ...rest,
});
const number = (id, label, min, max, rest) => ({ id, label, kind: 'number', min, max, step: 1, default: 0, ...rest });

const STRENGTHS = choices({ off: 'Off', weak: 'Weak', strong: 'Strong' });
const WHITE_BALANCES = choices({
  auto: 'Auto',
  autoWhite: 'Auto, white priority',
  autoAmbience: 'Auto, ambience priority',
  daylight: 'Daylight',
  shade: 'Shade',
  fluorescent1: 'Fluorescent 1',
  fluorescent2: 'Fluorescent 2',
  fluorescent3: 'Fluorescent 3',
  incandescent: 'Incandescent',
  underwater: 'Underwater',
  kelvin: 'Kelvin',
  custom1: 'Custom 1',
  custom2: 'Custom 2',
  custom3: 'Custom 3',
});

const mono = { dependsOn: 'baseSim', applies: (recipe) => isMono(recipe.baseSim), nullable: 'Acros and Monochrome' };
const manualTone = { dependsOn: 'dRangePriority', applies: (recipe) => (recipe.dRangePriority ?? 'off') === 'off' };

/**
 * What a camera slot holds, in the camera's menu order.
 * `applies` says when the camera uses the field, by the one that it `dependsOn`.
 * A `nullable` field must be null at other times; its text says when it is not.
 * An `optional` field may be missing, which means its default.
 */
export const SETTINGS = [
  choice('baseSim', 'Film simulation', SIMULATIONS),
  number('monoWC', 'Mono warm/cool', -9, 9, { ...mono, optional: true }),
  number('monoMG', 'Mono magenta/green', -9, 9, { ...mono, optional: true }),
  choice('grainStrength', 'Grain', STRENGTHS),
  choice('grainSize', 'Grain size', choices({ small: 'Small', large: 'Large' }), {
    dependsOn: 'grainStrength',
    applies: (recipe) => recipe.grainStrength !== 'off',
  }),
  choice('colorChromeEffect', 'Color Chrome effect', STRENGTHS),
  choice('colorChromeBlue', 'Color Chrome FX Blue', STRENGTHS),
  choice('wbMode', 'White balance', WHITE_BALANCES),
  number('wbKelvin', 'Color temperature', 2500, 10000, {
    step: 10,
    default: 5500,
    unit: 'K',
    dependsOn: 'wbMode',
    applies: (recipe) => recipe.wbMode === 'kelvin',
    nullable: 'Kelvin white balance',
  }),
  number('wbShiftR', 'WB shift red', -9, 9),
  number('wbShiftB', 'WB shift blue', -9, 9),
  choice(
    'dynamicRange',
    'Dynamic range',
    choices({ DR100: 'DR100', DR200: 'DR200', DR400: 'DR400', auto: 'Auto' }),
    manualTone,
  ),
  choice('dRangePriority', 'D-Range Priority', [...STRENGTHS, { value: 'auto', label: 'Auto' }], { optional: true }),
  number('highlight', 'Highlight', -2, 4, { step: 0.5, ...manualTone }),
  number('shadow', 'Shadow', -2, 4, { step: 0.5, ...manualTone }),
  number('color', 'Color', -4, 4, { dependsOn: 'baseSim', applies: (recipe) => isColour(recipe.baseSim) }),
  number('sharpness', 'Sharpness', -4, 4),
  number('highIsoNR', 'High ISO NR', -4, 4),
  number('clarity', 'Clarity', -5, 5),
];

const text = (id, label, maxLength, optional = true) => ({ id, label, kind: 'text', maxLength, default: '', optional });

/** The words that travel with a recipe. No camera stores the advice: the photographer sets it by hand. */
export const TEXTS = [
  text('name', 'Name', 40, false),
  text('maker', 'Maker', 60),
  text('isoAdvice', 'ISO', 60),
  text('exposureAdvice', 'Exposure', 60),
];

export const FIELDS = [...TEXTS, ...SETTINGS];

/** The owner's own records of a recipe. They are not among `FIELDS`, so no share code, card or publication carries them. */
export const ANNOTATIONS = [
  { ...text('notes', 'Notes', 20000), multiline: true },
  { ...text('sourceUrl', 'Source link', 2000), link: true },
];

export const FIELD = Object.fromEntries([...FIELDS, ...ANNOTATIONS].map((field) => [field.id, field]));

export const MAX_PHOTOS = 6;
export const MAX_TAGS = 12;
export const MAX_TAG_LENGTH = 24;

export const applies = (id, recipe) => FIELD[id].applies?.(recipe) ?? true;

/** Every field and no other key: gaps take their default, and a nullable field that does not apply is null. */
export function completeRecipe(values) {
  const recipe = Object.fromEntries(FIELDS.map((field) => [field.id, values[field.id] ?? field.default]));
  for (const { id, nullable } of SETTINGS) if (nullable && !applies(id, recipe)) recipe[id] = null;
  return recipe;
}

/** Those of `notes` and `sourceUrl` that `values` states. */
export const annotationsOf = (values) =>
  Object.fromEntries(ANNOTATIONS.flatMap(({ id }) => (typeof values[id] === 'string' ? [[id, values[id]]] : [])));

/** The nearest value that a number field can hold. */
export function clampToField(id, value) {
  const { min, max, step } = FIELD[id];
  // Adding zero turns -0 into 0.
  return Math.min(max, Math.max(min, Math.round(value / step) * step)) + 0;
}
