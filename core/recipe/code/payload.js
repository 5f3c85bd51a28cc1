import { FIELD } from '../fields.js';
import { COLUMNS, COLUMN_BYTES, FOLLOWS, PALETTE_POSITIONS, TEXT_COLUMNS } from './layout.js';

const binary = (number, bits) => number.toString(2).padStart(bits, '0');
const cannotHold = (label) => new RangeError(`${label} has a value that a code cannot hold.`);

function packText(text, label) {
  const bytes = new TextEncoder().encode(text);
  if (bytes.length > 0xff) throw cannotHold(label);
  return [bytes.length, ...bytes];
}

export function packRecipe(recipe) {
  const texts = TEXT_COLUMNS.filter(({ id }) => typeof recipe[id] === 'string' && recipe[id] !== '');
  const bits = COLUMNS.map((column) => {
    const index = column.states.indexOf(texts.includes(column) ? FOLLOWS : recipe[column.id]);
    if (index < 0) throw cannotHold(FIELD[column.id].label);
    return binary(index, column.bits);
  });
  const bytes = bits
    .join('')
    .padEnd(COLUMN_BYTES * 8, '0')
    .match(/.{8}/g);
  return [
    ...bytes.map((byte) => parseInt(byte, 2)),
    ...texts.flatMap(({ id }) => packText(recipe[id], FIELD[id].label)),
  ];
}

export function packPalette({ name, slots }) {
  const positions = Array.from({ length: PALETTE_POSITIONS }, (_, index) => slots[index]);
  const filled = positions.reduce((mask, recipe, index) => (recipe ? mask | (1 << index) : mask), 0);
  return [...packText(name, 'Name'), filled, ...positions.filter(Boolean).flatMap(packRecipe)];
}

/** Reads without judging. Whatever is wrong with the bytes shows when the result is packed again and differs. */
export function createUnpacker(payload) {
  let at = 0;
  const take = (count = 0) => payload.subarray(at, (at += count));
  const text = () => new TextDecoder('utf-8', { ignoreBOM: true }).decode(take(take(1)[0]));

  function recipe() {
    const bits = Array.from(take(COLUMN_BYTES), (byte) => binary(byte, 8)).join('');
    const fields = {};
    let bit = 0;
    for (const column of COLUMNS) {
      const state = column.states[parseInt(bits.slice(bit, (bit += column.bits)), 2)];
      if (state !== undefined) fields[column.id] = state === FOLLOWS ? text() : state;
    }
    return fields;
  }

  function palette() {
    const name = text();
    const [filled] = take(1);
    return {
      name,
      slots: Array.from({ length: PALETTE_POSITIONS }, (_, index) => (filled & (1 << index) ? recipe() : null)),
    };
  }

  return { recipe, palette };
}
