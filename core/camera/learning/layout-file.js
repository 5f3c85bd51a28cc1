// A learned layout as a file to pass on: offsets and code tables, and nothing of the camera that it came from.
import { findBody } from '../profiles/bodies.js';
import { layoutProblem } from '../profiles/layout.js';

/** A layout takes under 4 kB. */
export const MAX_LAYOUT_FILE_BYTES = 64 * 1024;

// "3.30"
const FIRMWARE_VERSION = /^[\w. -]{1,16}$/;

const pick = (object, keys) => Object.fromEntries(keys.filter((key) => key in object).map((key) => [key, object[key]]));

function offsetsOnly(layout) {
  const fields = Object.entries(layout.fields).map(([id, field]) => [
    id,
    pick(field, ['at', 'codes', 'width', 'partial']),
  ]);
  return {
    ...pick(layout, ['format', 'model', 'firmware', 'size', 'slotCount', 'stride', 'checksum']),
    names: layout.names.map((name) => pick(name, ['at', 'length', 'tag', 'whenEqual'])),
    fields: Object.fromEntries(fields),
    ...pick(layout, ['shifts', 'variants', 'inferred', 'doubted']),
  };
}

/** `{ name, bytes }`. The demo camera's layouts are invented, and their files say so. */
export function writeLayoutFile({ layout, demo }) {
  const name = [demo && 'demo', layout.model, layout.firmware].filter(Boolean).join('-');
  const json = { ...(demo && { demo }), ...offsetsOnly(layout) };
  return {
    name: `${name.toLowerCase().replace(/[^a-z0-9.]+/g, '-')}.json`,
    bytes: new TextEncoder().encode(`${JSON.stringify(json, null, 2)}\n`),
  };
}

function parse(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new Error('That is not a layout file: it is not JSON in UTF-8, or it was cut off.', { cause });
  }
}

/** The layout in a file, for `camera` to prove. It throws, saying why, when the file cannot be one for that camera. */
export function readLayoutFile(bytes, camera) {
  if (bytes.length > MAX_LAYOUT_FILE_BYTES) throw new Error('That is not a layout file: it is over 64 kB.');
  const json = parse(bytes);
  const problem =
    layoutProblem(json) ?? (FIRMWARE_VERSION.test(json.firmware ?? 'none') ? null : 'its firmware is not a version');
  if (problem) throw new Error(`That is not a usable layout file: ${problem}.`);
  const model = findBody(json.model)?.model;
  if (model !== camera.model)
    throw new Error(`That layout is for ${model ? `the ${model}` : 'another camera'}, not the ${camera.model}.`);
  if (json.demo && !camera.demo)
    throw new Error('That layout is the demo camera’s. It is invented, and fits no real one.');
  return offsetsOnly({ ...json, model });
}
