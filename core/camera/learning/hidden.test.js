import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELD } from '../../recipe/index.js';
import { mappedFields } from '../profiles/layout.js';
import { createRandom, fieldOf, hiddenShape } from '../testing/hidden-bodies.js';
import { createLesson, forSeeds, runLesson, seeds } from '../testing/learning.js';
import { createFileLink, createMenuOwner, setInMenu } from '../testing/owner.js';
import { createVirtualBody } from '../virtual/body.js';
import { shapeOf } from '../virtual/tables.js';
import { learnLayout } from './learn.js';
import { MOST_CHANGES, ROUNDS } from './rounds.js';

// LEARNING_SEEDS=20 tries twenty times as many bodies, none of them among those of the usual run.
const SCALE = Number(process.env.LEARNING_SEEDS ?? 1);
const bodies = (count, first) => seeds(count * SCALE, first + (SCALE - 1) * 1_000_000);

function assertWhollyLearned({ body: { shape, slotCount } }, { layout, error }) {
  assert.ifError(error);
  assert.deepEqual([layout.stride, layout.slotCount, layout.checksum], [shape.stride, slotCount, shape.checksum]);
  for (const { id, at } of shape.fields) assert.equal(layout.fields[id]?.at, at, id);
  if (shape.kelvin !== undefined) assert.equal(layout.fields.wbKelvin?.at, shape.kelvin);
  assert.equal(layout.shifts, shape.shifts);
  assert.deepEqual(layout.variants, shape.variants);
  const copies = [shape.name, ...(shape.nameCopies ?? [])];
  assert.deepEqual(
    layout.names,
    copies.map((at) => ({ at, length: shape.nameLength })),
  );
  assert.deepEqual(JSON.parse(JSON.stringify(layout)), layout);
}

test('200 hidden layouts are each learned in at most 35 changes, and then written as the menu would', () =>
  forSeeds(bodies(200, 1), async (seed) => {
    const lesson = createLesson(seed);
    assertWhollyLearned(lesson, await runLesson(lesson));
    assert.ok(lesson.owner.countChanges() <= MOST_CHANGES, `${lesson.owner.countChanges()} changes`);
    assert.equal(lesson.link.uploads.length, 3);
  }));

test('a slot that already holds the values of a round still teaches the layout', () =>
  forSeeds(bodies(16, 1000), async (seed) => {
    function prepare({ body, slot }) {
      const firstOf = ([id, value]) => [id, [value].flat()[0]];
      for (const round of ROUNDS.slice(0, 1 + (seed % 3)))
        setInMenu(body, slot, Object.fromEntries(Object.entries(round).map(firstOf)));
    }
    const lesson = createLesson(seed, { prepare });
    assertWhollyLearned(lesson, await runLesson(lesson));
  }));

function otherValue({ body, random }, id, value) {
  if (id === 'name') return random.pick([`${value}S`, `X${value}`, value.slice(1), value.toLowerCase()]);
  const { min, max } = FIELD[id];
  const all = fieldOf(body.shape, id)?.values ?? (id === 'wbKelvin' ? [5000, 7110, 7700] : seeds(max - min + 1, min));
  return random.pick(all.filter((other) => other !== undefined && other !== value));
}

function canHold({ body }, id, value) {
  const values = fieldOf(body.shape, id)?.values;
  return values ? values.includes(value) : id.startsWith('wbShift') && Math.abs(value) <= 9;
}

// Each gives what is set in place of a request.
const SLIPS = {
  'a wrong value'(context, { values }) {
    const id = context.random.pick(Object.keys(values));
    return { values: { ...values, [id]: otherValue(context, id, values[id]) } };
  },
  'a value left out'({ random }, { values }) {
    const { [random.pick(Object.keys(values))]: skipped, ...rest } = values;
    return { values: rest };
  },
  'two values swapped'(context, { values }) {
    const ids = Object.keys(values);
    const pairs = ids.flatMap((a) => ids.map((b) => [a, b]));
    const possible = pairs.filter(
      ([a, b]) => values[a] !== values[b] && canHold(context, a, values[b]) && canHold(context, b, values[a]),
    );
    const [a, b] = context.random.pick(possible) ?? [];
    return a ? { values: { ...values, [a]: values[b], [b]: values[a] } } : null;
  },
  'another setting knocked'(context, { values }) {
    const id = context.random.pick(context.body.shape.fields).id;
    return { values: { ...values, [id]: otherValue(context, id, values[id]) } };
  },
  'another filter picked on the way'({ body, random }, { slot, values }) {
    const { baseSim } = body.getSlot(slot);
    body.setSlot(slot, { baseSim: random.pick(['acrosG', 'monochromeR']) });
    return { values: { baseSim, ...values } };
  },
  'the slot not saved': () => ({ values: null }),
  'the wrong slot': ({ body }, { slot }) => ({ slot: (slot % body.slotCount) + 1 }),
};

for (const [index, [name, makeSlip]] of Object.entries(SLIPS).entries()) {
  test(`with ${name} in any round, the layout is still learned`, () =>
    forSeeds(bodies(24, 2000 + 100_000 * index), async (seed) => {
      let count = 0;
      const slip = (context) => (request) => (count++ === seed % 4 ? makeSlip(context, request) : null);
      const lesson = createLesson(seed, { slip });
      assertWhollyLearned(lesson, await runLesson(lesson));
    }));
}

test('an owner who slips in every other request never causes a wrong byte', () =>
  forSeeds(bodies(30, 3000), async (seed) => {
    const slip = (context) => (request) =>
      context.random.chance(0.5) ? context.random.pick(Object.values(SLIPS))(context, request) : null;
    await runLesson(createLesson(seed, { slip }));
  }));

const replaceField = (shape, id, change) => ({
  ...shape,
  fields: shape.fields.map((field) => (field.id === id ? { ...field, ...change(field) } : field)),
});

function freeOffset(shape, random) {
  const near = (at, from, length) => from !== undefined && at >= from - 1 && at <= from + length + 4;
  const isUsed = (at) =>
    shape.fields.some((field) => field.at === at) ||
    Object.values(shape.variants).includes(at) ||
    near(at, shape.shifts, 56) ||
    near(at, shape.kelvin, 2) ||
    [shape.name, ...(shape.nameCopies ?? [])].some((name) => near(at, name, shape.nameLength));
  return random.pick(seeds(shape.stride - 1, 0).filter((at) => !isUsed(at) && !isUsed(at + 1)));
}

const alsoOnSave = (shape, act) => ({
  ...shape,
  onSave(file, record) {
    shape.onSave(file, record);
    act(record, file);
  },
});

const ALL_FILMS = FIELD.baseSim.options.map(({ value }) => value);
const SOME_FIELDS = ['sharpness', 'highlight', 'colorChromeEffect', 'highIsoNR', 'dynamicRange', 'color', 'wbMode'];
const assertRefused =
  (kind) =>
  (lesson, { error }) =>
    assert.equal(error?.kind, kind, error?.message);
const assertLeftOut = ({ body }, { layout, error }) => {
  assert.ifError(error);
  assert.ok(!mappedFields(layout).includes(body.shape.oddField));
  assert.ok(mappedFields(layout).includes('grainStrength'));
};

const ODD_BODIES = {
  'an unknown checksum is refused before the slot is touched': [
    (shape) => ({
      ...shape,
      checksumOf: (file) => file.subarray(shape.first).reduce((sum, byte) => (sum * 31 + byte) >>> 0, 7),
    }),
    (lesson, outcome) => {
      assertRefused('unknownChecksum')(lesson, outcome);
      assert.deepEqual(lesson.owner.requests, []);
    },
  ],
  'an unknown length of record is refused': [
    (shape) => ({ ...shape, stride: shape.stride * 2, size: shape.first + 2 * (shape.size - shape.first) }),
    (lesson, { error }) => assert.ok(error),
  ],
  'a check byte inside the record is refused': [
    (shape, random) => {
      const at = freeOffset(shape, random);
      return alsoOnSave(
        shape,
        (record) =>
          (record[at] = record.reduce((sum, byte, index) => (index === at ? sum : (sum * 7 + byte) % 251), 0)),
      );
    },
    assertRefused('unknownRecord'),
  ],
  'a flag that follows a setting is refused': [
    (shape, random) => {
      const at = freeOffset(shape, random);
      return alsoOnSave(shape, (record) => (record[at] = 100 + (record[fieldOf(shape, 'grainStrength').at] === 1)));
    },
    assertRefused('unknownRecord'),
  ],
  'another number of slots than the body is listed with is found': [
    (shape) => ({ ...shape, size: shape.first + shape.stride * (shape.size - shape.first > 4 * shape.stride ? 4 : 7) }),
    assertWhollyLearned,
  ],
  'settings that the menu turns out to lack are left unwritten': [
    (shape, random) => {
      const oddField = random.pick(['clarity', 'colorChromeBlue', 'monoMG', 'dRangePriority', 'dynamicRange']);
      return { ...shape, oddField, fields: shape.fields.filter(({ id }) => id !== oddField) };
    },
    assertLeftOut,
  ],
  'a counter in each record is no setting': [
    (shape, random) => {
      const recordCounter = freeOffset(shape, random);
      return alsoOnSave({ ...shape, recordCounter }, (record) => (record[recordCounter] += 1));
    },
    assertWhollyLearned,
  ],
  'a setting with two explanations is left unwritten': [
    (shape, random) => {
      const [oddField, at] = [random.pick(SOME_FIELDS), freeOffset(shape, random)];
      return alsoOnSave({ ...shape, oddField }, (record) => (record[at] = record[fieldOf(shape, oddField).at]));
    },
    assertLeftOut,
  ],
  'a setting with unknown codes is left unwritten': [
    (shape, random) => {
      const oddField = random.pick(SOME_FIELDS);
      return replaceField({ ...shape, oddField }, oddField, ({ values }) => ({
        values: [...new Array(130), ...values],
      }));
    },
    assertLeftOut,
  ],
  'a setting that left its block is found where it is': [
    (shape, random) => replaceField(shape, random.pick(SOME_FIELDS), () => ({ at: freeOffset(shape, random) })),
    assertWhollyLearned,
  ],
  'half-step tones that run the other way are left unwritten': [
    (shape) =>
      ['highlight', 'shadow'].reduce(
        (odd, id) => replaceField(odd, id, ({ values }) => ({ values: values.toReversed() })),
        shape,
      ),
    ({ body }, { layout, error }) => {
      assert.ifError(error);
      if (body.shape.stride === 1024)
        assert.deepEqual([layout.fields.highlight, layout.fields.shadow], [undefined, undefined]);
    },
  ],
  'a copy of the last saved slot in the state ahead of C1 is no slot': [
    (shape, random) => {
      const at = shape.first - random.between(shape.stride + 2, shape.stride + 200);
      return alsoOnSave({ ...shape, gap: 3436 }, (record, file) => file.set(record.slice(), at));
    },
    assertWhollyLearned,
  ],
  'with an unknown film table, only the films that were seen are written': [
    (shape, random) =>
      replaceField(shape, 'baseSim', () => ({ values: random.shuffle([...ALL_FILMS, ...new Array(9)]) })),
    (lesson, outcome) => {
      assertWhollyLearned(lesson, outcome);
      const asked = new Set(lesson.owner.requests.flatMap(({ values }) => values.baseSim ?? []));
      assert.deepEqual(Object.keys(outcome.layout.fields.baseSim.codes).sort(), [...asked].sort());
    },
  ],
};

for (const [index, [name, [alter, check]]] of Object.entries(ODD_BODIES).entries()) {
  test(name, () =>
    forSeeds(bodies(12, 4000 + 100_000 * index), async (seed) => {
      const lesson = createLesson(seed, { alter });
      check(lesson, await runLesson(lesson));
    }),
  );
}

test('a later body with the X-T3’s short records is learned, less the settings that those lack', () =>
  forSeeds(bodies(12, 7000), async (seed) => {
    const like = { model: seed % 2 ? 'X-Pro3' : 'X100V', shape: hiddenShape(createRandom(seed), 'X-T30').shape };
    const lesson = createLesson(seed, { like });
    assertWhollyLearned(lesson, await runLesson(lesson));
    assert.ok(
      lesson.owner.requests.every(({ slip }) => !slip),
      'the owner is not blamed for what the menu lacks',
    );
  }));

test('a remembered filter far from the film is found, though it already holds the one that is asked for', () =>
  forSeeds(bodies(12, 8000), async (seed) => {
    const alter = (shape, random) => {
      const acros = freeOffset(shape, random);
      return { ...shape, variants: { acros, monochrome: acros + 1 } };
    };
    const prepare = ({ body, slot }) => ['acrosR', 'monochromeG'].forEach((baseSim) => body.setSlot(slot, { baseSim }));
    const lesson = createLesson(seed, { alter, prepare });
    assertWhollyLearned(lesson, await runLesson(lesson));
  }));

test('the test recipe takes no film that the body lacks, though its table has a code for it', async () => {
  const like = { model: 'X-S10', shape: shapeOf('X-S20') };
  const lesson = createLesson(1, { like, prepare: ({ body, slot }) => body.setSlot(slot, { baseSim: 'eterna' }) });
  assert.ifError((await runLesson(lesson)).error);
});

test('a tag that the menu clears with each new name is cleared too', async () => {
  const published = shapeOf('X-S20');
  const tagAt = published.name + published.nameLength;
  const body = createVirtualBody({
    model: 'X-S20',
    shape: { ...published, onSave: (file, record) => record.fill(0, tagAt, tagAt + 4) },
  });
  body.editFile((file) => file.set([65, 66], published.first + tagAt));
  const layout = await learnLayout({ link: createFileLink(body), slot: 1, owner: createMenuOwner(body) });
  assert.deepEqual(layout.names, [{ at: published.name, length: 26, tag: 4 }]);
});
