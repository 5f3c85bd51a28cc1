import Papa from 'papaparse';
import { ANNOTATIONS, FIELD, SETTINGS, applies, completeRecipe } from '../fields.js';
import { formatValue } from '../format.js';
import { escapeFormulas } from './formats/formulas.js';

// Excel takes a file without it for the local code page.
const BYTE_ORDER_MARK = '\ufeff';
// What would part a tag, or be trimmed from it, in "night, rain"
const PARTS_TAGS = /[,;|#、"'[\]]|^.$|^n\/?a$/iu;
const COLUMNS = [FIELD.name, FIELD.maker, ...SETTINGS, FIELD.isoAdvice, FIELD.exposureAdvice, ...ANNOTATIONS];

function cellOf({ id, kind }, recipe) {
  if (!applies(id, recipe)) return '';
  // A number is left as one: "-2" is no formula, and a spreadsheet can sort by it.
  return kind === 'choice' ? formatValue(id, recipe[id]) : (recipe[id] ?? '');
}

const tagsCell = (tags = []) => (tags.some((tag) => PARTS_TAGS.test(tag)) ? JSON.stringify(tags) : tags.join(', '));

const asText = (cell) => (typeof cell === 'string' ? escapeFormulas(cell.trim()) : cell);

/** A row for each recipe. A setting that the camera would ignore is left empty. */
export function writeRecipesCsv(recipes) {
  const data = recipes.map((stored) => {
    const recipe = { ...stored, ...completeRecipe(stored) };
    return [...COLUMNS.map((field) => cellOf(field, recipe)), tagsCell(recipe.tags)].map(asText);
  });
  const fields = [...COLUMNS.map(({ label }) => label), 'Tags'];
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data })}\r\n`;
}
