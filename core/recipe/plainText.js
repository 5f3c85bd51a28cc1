// A recipe as a few lines for a message, which a person can dial in and Scan reads back exactly.
import { FIELD, SETTINGS, applies, completeRecipe } from './fields.js';
import { formatValue } from './format.js';
import { makeReading } from './reading.js';
import { validateRecipe } from './validate.js';

const TEXTS_FIRST = ['name', 'maker'];
const TEXTS_LAST = ['isoAdvice', 'exposureAdvice'];
const ORDER = [...TEXTS_FIRST, ...SETTINGS.map(({ id }) => id), ...TEXTS_LAST];
const FIELD_OF_LABEL = new Map(ORDER.map((id) => [FIELD[id].label, FIELD[id]]));
// No recipe's text is longer, so a longer one is not looked at.
const LONGEST_TEXT = 1500;
// "Shadow: +2"
const LINE = /^([^:]+): ([^]+)$/;

// A plain hyphen, which every keyboard and messenger keeps.
const wordValue = (id, value) => (FIELD[id].kind === 'text' ? value.trim() : formatValue(id, value).replace('−', '-'));

/** One line for each setting that applies, and for each of the name, maker and advice that the recipe has. */
export function writeRecipeText(values) {
  const recipe = completeRecipe(values);
  return ORDER.filter((id) => applies(id, recipe) && wordValue(id, recipe[id]) !== '')
    .map((id) => `${FIELD[id].label}: ${wordValue(id, recipe[id])}`)
    .join('\n');
}

function readValue({ kind, options }, words) {
  if (kind === 'choice') return options.find(({ label }) => label === words)?.value;
  return kind === 'number' ? parseFloat(words) : words;
}

/**
 * The reading of a text that is just what `writeRecipeText` writes, or undefined. Any name comes back as it was, even one
 * such as "Velvia +2", which the general reader would take for a setting.
 */
export function readWrittenText(text) {
  if (text.length > LONGEST_TEXT) return undefined;
  // Mail and chat apps indent, pad and double-space what is pasted into them.
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const source = lines.join('\n');
  const values = {};
  const evidence = {};
  for (const line of lines) {
    const [, label, words] = LINE.exec(line) ?? [];
    const field = FIELD_OF_LABEL.get(label);
    if (!field) return undefined;
    values[field.id] = readValue(field, words);
    if (field.kind !== 'text') evidence[field.id] = { text: line };
  }
  const isValid = Object.keys(validateRecipe(completeRecipe(values))).length === 0;
  return isValid && writeRecipeText(values) === source ? makeReading({ values, evidence, source }) : undefined;
}
