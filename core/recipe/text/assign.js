import { FIELD, clampToField } from '../fields.js';
import { pairPage } from './index.js';
import { labelOfField, readValues } from './labels.js';
import { MOST_VALUES } from './pairing/pairs.js';

const LONGEST_LINE = 1000;

/** Every run of neighbouring tokens, the longest first. */
function runsIn(tokens) {
  const runs = [];
  for (let length = Math.min(MOST_VALUES, tokens.length); length > 0; length--) {
    for (let first = 0; first + length <= tokens.length; first++) runs.push(tokens.slice(first, first + length));
  }
  return runs;
}

/**
 * An unread line as the setting that the user says it is: `{ values, uncertain, clamped }`. Grain and white balance may
 * give several fields, and `values` is empty when the line holds nothing that the setting can take.
 */
export function readLineAs(line, fieldId) {
  const label = { label: labelOfField(fieldId) };
  const values = pairPage(line.slice(0, LONGEST_LINE)).tokens.filter(({ kind }) => kind === 'value');
  const loose = values.filter(({ pair }) => !pair);
  const readings = [...runsIn(loose), ...runsIn(values)]
    .map((run) => readValues(label, run))
    .find((each) => each?.some(({ field }) => labelOfField(field) === label.label));
  const result = { values: {}, uncertain: [], clamped: [] };
  for (const { field, value, token } of readings ?? []) {
    result.values[field] = FIELD[field].kind === 'number' ? clampToField(field, value) : value;
    if (result.values[field] !== value) result.clamped.push(field);
    if (token.doubt) result.uncertain.push(field);
  }
  if ('wbKelvin' in result.values) result.values.wbMode = 'kelvin';
  return result;
}
