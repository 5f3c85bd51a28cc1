// Virtual bodies whose layouts the app has never seen: the published blocks, slid at random among decoys.
import { FIELD, completeRecipe } from '../../recipe/index.js';
import { findBody, simulationsOf } from '../profiles/bodies.js';
import { createVirtualBody } from '../virtual/body.js';
import { shapeOf } from '../virtual/tables.js';

const HEADER_SIZE = 0xa8;
const LONG_RECORD_BODIES = ['X-S20', 'X-H2', 'X-H2S', 'X-M5', 'X-E5', 'X-T30 III', 'X-S10', 'X-T4', 'X100V'];
const SAMPLE_NAMES = ['', 'Street', 'Sunday at the harbour 400', 'KODAK FILM', 'Portra', 'a'];

/** Mulberry32, so that a seed names one body on every machine. */
export function createRandom(seed) {
  let state = seed;
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const between = (least, most) => least + Math.floor(next() * (most - least + 1));
  const pick = (list) => list[between(0, list.length - 1)];
  const shuffle = (list) =>
    list
      .map((item) => ({ item, key: next() }))
      .sort((a, b) => a.key - b.key)
      .map(({ item }) => item);
  return { between, pick, shuffle, chance: (share) => next() < share };
}

export const fieldOf = (shape, id) => shape.fields.find((field) => field.id === id);

/** Starts for blocks of these `lengths`, in any order and apart. */
function scatter(random, lengths, room) {
  const spare = room - Object.values(lengths).reduce((sum, length) => sum + length, 0);
  const gaps = Object.keys(lengths).map(() => random.between(0, spare));
  gaps.sort((a, b) => a - b);
  let used = 0;
  const starts = random.shuffle(Object.keys(lengths)).map((block, index) => {
    used += lengths[block];
    return [block, gaps[index] + used - lengths[block]];
  });
  return Object.fromEntries(starts);
}

function longRecord(random) {
  const films = fieldOf(shapeOf(random.pick(['X-T50', 'X-T5', 'X-T3'])), 'baseSim').values;
  const published = shapeOf('X-T50');
  const hasSecondName = random.chance(0.4);
  const start = scatter(random, { kelvin: 2, shifts: 65, look: 32, name: hasSecondName ? 52 : 26 }, 1024);
  const shifts = start.shifts + 2;
  const color = start.look + 20;
  const film = color - random.pick([19, 20]);
  function placeOf({ id, at }) {
    if (id === 'baseSim') return film;
    if (id === 'clarity') return shifts + random.pick([59, 61]);
    return at < fieldOf(published, 'baseSim').at
      ? shifts + at - published.shifts
      : color + at - fieldOf(published, 'color').at;
  }
  return {
    stride: 1024,
    kelvin: start.kelvin,
    shifts,
    name: start.name,
    nameCopies: hasSecondName ? [start.name + 26] : [],
    nameLength: 26,
    variants: random.chance(0.8) ? { acros: film + 3, monochrome: film + 6 } : {},
    fields: published.fields.map((field) => ({
      ...field,
      at: placeOf(field),
      ...(field.id === 'baseSim' && { values: films }),
    })),
  };
}

/** The X-T3's order and codes, with its spacing or another. */
function shortRecord(random) {
  const published = shapeOf('X-T3');
  const keepsSpacing = random.chance(0.5);
  const slide = random.between(0, 40);
  let last = slide;
  const fields = published.fields.map((field) => {
    last = keepsSpacing ? field.at + slide : last + random.between(1, 6) + (field.id === 'dynamicRange' ? 2 : 0);
    return { ...field, at: last };
  });
  const film = fieldOf({ fields }, 'baseSim').at;
  const variants = random.chance(0.5) ? { acros: film + 1, monochrome: film + 2 } : {};
  return { stride: 256, name: random.between(last + 2, 240), nameLength: 16, variants, fields };
}

/** Small numbers, as in real records, with runs of neutral shifts and copies of the values that the rounds ask for. */
function decoyRecord(random, stride) {
  const record = Uint8Array.from({ length: stride }, () => (random.chance(0.5) ? random.between(0, 27) : 0));
  const plant = (bytes) => record.set(bytes, random.between(0, stride - bytes.length));
  plant(new Array(56).fill(9));
  plant([0xbc, 0x1b]);
  plant([10, 18, 27, 18, 3, 1, 4, 5, 0, 7, 4, 12, 4, 6, 4, 2, 1, 0, 1]);
  return record;
}

/** `{ model, shape }` for one seed. */
export function hiddenShape(random, model = random.chance(0.2) ? 'X-T30' : random.pick(LONG_RECORD_BODIES)) {
  const body = findBody(model);
  const record = body.firstGeneration ? shortRecord(random) : longRecord(random);
  const first = 4 * random.between(1500, 2500);
  const [checksum, counter] = random.shuffle(Array.from({ length: 80 }, (_, word) => HEADER_SIZE + 4 * word));
  const gap = random.pick([192, 3436, random.between(192, 4096)]);
  const isMarked = random.chance(0.7);
  const hasSharedDecoys = random.chance(0.6);

  function prepare(file) {
    const shared = decoyRecord(random, record.stride);
    for (let at = first; at < file.length; at += record.stride)
      file.set(hasSharedDecoys ? shared : decoyRecord(random, record.stride), at);
    for (let at = first - gap; at < first - 2; at += random.between(1, 90)) file[at] = random.between(0, 255);
    if (!isMarked) file[first - 2] = 0;
  }
  const shape = {
    ...record,
    size: first + body.slotCount * record.stride,
    first,
    checksum,
    counter,
    gap,
    prepare,
    onSave: (file) => (file[counter] += 1),
    onRead: (file) => (file[first - random.between(3, 192)] = random.between(0, 255)),
  };
  return { model, shape };
}

/** A recipe that this body and shape can hold as it is. */
export function randomRecipe(random, { model, firmware, shape }) {
  const body = findBody(model, firmware);
  const isOffered = {
    baseSim: (film) => simulationsOf(body).includes(film),
    wbMode: (mode) => body.autoPriorities || !['autoWhite', 'autoAmbience'].includes(mode),
    highlight: (tone) => body.halfSteps || Number.isInteger(tone),
    shadow: (tone) => body.halfSteps || Number.isInteger(tone),
    monoWC: (toning) => Math.abs(toning) <= FIELD.monoWC.max,
    monoMG: (toning) => Math.abs(toning) <= FIELD.monoMG.max,
  };
  const choose = ({ id, values }) =>
    random.pick(values.filter((value) => value !== undefined && (isOffered[id]?.(value) ?? true)));
  return completeRecipe({
    name: random.pick(SAMPLE_NAMES).slice(0, shape.nameLength - 1),
    wbKelvin: 10 * random.between(250, 1000),
    ...(shape.shifts && { wbShiftR: random.between(-9, 9), wbShiftB: random.between(-9, 9) }),
    ...Object.fromEntries(shape.fields.map((field) => [field.id, choose(field)])),
  });
}

/** A body of that model and shape, with a history of random recipes in each slot. */
export function createHiddenBody(random, { model, shape }) {
  const body = Object.assign(createVirtualBody({ model, shape, firmware: '9.00' }), { shape });
  for (let slot = 1; slot <= body.slotCount; slot += 1)
    for (let saves = random.pick([0, 1, 6]); saves > 0; saves -= 1) body.setSlot(slot, randomRecipe(random, body));
  return body;
}
