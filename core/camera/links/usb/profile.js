// The conversion profile: the settings with which the camera develops the RAW file that it holds.
import { FIELD, applies, formatValue } from '../../../recipe/model.js';
import { CameraError } from '../../errors.js';
import { LOOK_PROPERTIES, decodeLook } from '../../routes/properties/properties.js';
import { decode, encode } from '../../ptp/wire.js';

// Fixed: the count at the start of a profile does not say where its cells begin.
export const cellOffset = (cell) => 509 + 4 * cell;
const CELL = { outputType: 2, range: 6, priority: 7, whiteBalanceSource: 11 };
const WHITE_BALANCE_SOURCE = { asShot: 1, cell: 2 };
const JPEG_OUTPUT = 7;
const SHOT_RANGES = [100, 200, 400];

const hasCell = (profile, cell) => cell !== null && cellOffset(cell + 1) <= profile.length;
const readCell = (profile, cell) => (hasCell(profile, cell) ? decode('i32', profile, cellOffset(cell)) : undefined);

/** `{ processor, cellCount, whiteBalanceAsShot, values }`. Throws unless the cells are where they are known to be. */
export function decodeProfile(profile) {
  const values = decodeLook(({ cell }) => readCell(profile, cell));
  const known = SHOT_RANGES.includes(readCell(profile, CELL.range)) && values.baseSim && 'highIsoNR' in values;
  if (!known) throw new CameraError('rawProfileUnknown');
  return {
    processor: decode('string', profile, 2),
    cellCount: decode('u16', profile),
    whiteBalanceAsShot: readCell(profile, CELL.whiteBalanceSource) === WHITE_BALANCE_SOURCE.asShot,
    values,
  };
}

// A range above the shot's is accepted, but renders green. A conversion has no Auto.
function chooseRange(recipe, shot) {
  if (!applies('dynamicRange', recipe)) {
    return { range: shot, note: `D-Range Priority cannot be set in a conversion, so this has the shot’s ${shot}.` };
  }
  const wanted = recipe.dynamicRange === 'auto' ? 'DR200' : recipe.dynamicRange;
  const range = wanted > shot ? shot : wanted;
  if (recipe.dynamicRange === 'auto')
    return { range, note: `A conversion has no Auto dynamic range, so this has ${range}.` };
  return {
    range,
    note: range !== wanted && `The frame was shot at ${shot}, so this has ${shot} in place of ${wanted}.`,
  };
}

/**
 * A copy of the as-shot profile with every cell of the look set, so that nothing of the shot's own recipe shows through.
 * `notes` say where the render cannot follow the recipe.
 */
export function patchProfile(asShot, recipe) {
  const shot = decodeProfile(asShot).values;
  const { range, note } = chooseRange(recipe, shot.dynamicRange);
  const notes = [note];
  if (readCell(asShot, CELL.priority) !== 0)
    notes.push('The frame was shot with D-Range Priority, which stays as shot.');

  const unused = Object.keys(FIELD).filter((id) => !applies(id, recipe));
  const look = { ...recipe, ...Object.fromEntries(unused.map((id) => [id, FIELD[id].default])), dynamicRange: range };
  if (!applies('wbKelvin', recipe)) look.wbKelvin = shot.wbKelvin;

  const profile = asShot.slice();
  const writeCell = (cell, value) => profile.set(encode('i32', value), cellOffset(cell));
  for (const { field, cell, encode: codeOf } of LOOK_PROPERTIES.filter((property) => property.cell !== null)) {
    if (hasCell(profile, cell)) writeCell(cell, codeOf(look));
    else if (look[field] !== FIELD[field].default) {
      notes.push(`This camera converts without ${FIELD[field].label} ${formatValue(field, look[field])}.`);
    }
  }
  writeCell(CELL.outputType, JPEG_OUTPUT);
  writeCell(CELL.whiteBalanceSource, WHITE_BALANCE_SOURCE.cell);
  return { profile, notes: notes.filter(Boolean) };
}
