// Runs a set-up on a hidden body, and judges every byte that it writes by the body's own menu.
import assert from 'node:assert/strict';
import { applies } from '../../recipe/index.js';
import { sameBytes } from '../bytes.js';
import { learnLayout } from '../learning/learn.js';
import { findBody, simulationsOf } from '../profiles/bodies.js';
import { mappedFields, uncodedField } from '../profiles/layout.js';
import { openSettingsFile } from '../routes/settings-file/file.js';
import { createVirtualBody } from '../virtual/body.js';
import { createHiddenBody, createRandom, hiddenShape, randomRecipe } from './hidden-bodies.js';
import { createFileLink, createMenuOwner, setInMenu } from './owner.js';

export const seeds = (count, first = 1) => Array.from({ length: count }, (_, index) => first + index);

export const recordIn = (file, { first, stride }, slot) =>
  file.slice(first + (slot - 1) * stride, first + slot * stride);

/** A file less what moves by itself, and less the checksum, which the body checks for itself. */
function settingsIn(file, { first, gap = 192, checksum, counter }) {
  const copy = file.slice().fill(0, first - gap, first);
  for (const at of [checksum, counter ?? checksum]) copy.fill(0, at, at + 4);
  return copy;
}

function twinOf({ model, shape }, file) {
  const twin = createVirtualBody({ model, shape: { ...shape, prepare: undefined } });
  assert.ok(twin.setFile(file), 'the camera takes the checksum');
  return twin;
}

/** Each upload holds the camera's own settings, and in the lent slot its own bytes or bytes that its menu would make. */
export function assertUploadsRight({ body, slot, original }, uploads) {
  const { shape } = body;
  const lent = recordIn(original, shape, slot);
  uploads.forEach(({ before, file }, index) => {
    const sent = recordIn(file, shape, slot);
    const expected = before.slice();
    expected.set(sent, shape.first + (slot - 1) * shape.stride);
    assert.deepEqual(settingsIn(file, shape), settingsIn(expected, shape), 'only the lent slot changes');
    if (index === 0 || sameBytes(sent, lent)) return assert.deepEqual(sent, lent, 'the slot’s own bytes go first');
    const twin = twinOf(body, file);
    const values = twin.getSlot(slot);
    assert.ok(simulationsOf(findBody(body.model, body.firmware)).includes(values.baseSim), 'the body has that film');
    twin.editFile((bytes) => bytes.set(lent, shape.first + (slot - 1) * shape.stride));
    const changed = Object.entries(values).filter(
      ([id, value]) => value !== twin.getSlot(slot)[id] || id.startsWith('wbShift'),
    );
    setInMenu(twin, slot, Object.fromEntries(changed));
    return assertSameRecord(sent, recordIn(twin.getFile(), shape, slot), shape);
  });
}

function assertSameRecord(actual, expected, { recordCounter }) {
  const masked = (record) => record.map((byte, at) => (at === recordCounter ? 0 : byte));
  assert.deepEqual(masked(actual), masked(expected), 'the bytes that the menu would make');
}

/** Random recipes, patched through the layout, give the very bytes that the menu would. */
export function assertWritesAsMenu({ body, random }, layout, count = 4) {
  const written = ['name', ...mappedFields(layout)];
  for (let left = count; left > 0; left -= 1) {
    const recipe = randomRecipe(random, body);
    if (uncodedField(layout, recipe)) continue;
    const slot = random.between(1, body.slotCount);
    const patched = openSettingsFile(body.getFile(), layout).patch({ [slot]: { recipe } });
    // A setting is sent only where the recipe uses it, whatever is left unwritten beside it.
    const inUse = written.filter((id) => applies(id, recipe));
    body.setSlot(slot, Object.fromEntries(inUse.map((id) => [id, recipe[id]])));
    assertSameRecord(recordIn(patched, body.shape, slot), recordIn(body.getFile(), body.shape, slot), body.shape);
    assert.ok(body.setFile(patched), 'the camera takes the checksum');
  }
}

/**
 * A hidden body, a slot to lend, and an owner. `like` is a body whose layout it shares, `alter(shape, random)` makes it
 * an odd one, and `slip({ body, random })` makes the owner's slips.
 */
export function createLesson(seed, { like, alter = (shape) => shape, slip, prepare } = {}) {
  const random = createRandom(seed);
  const { model, shape } = like ?? hiddenShape(random);
  const body = createHiddenBody(random, { model, shape: alter(shape, random) });
  const slot = random.between(1, body.slotCount);
  prepare?.({ body, slot, random });
  const owner = createMenuOwner(body, slip?.({ body, random }));
  return { random, body, slot, owner, link: createFileLink(body), original: body.getFile() };
}

/** Resolves to `{ layout }` or `{ error }`, having checked that no wrong byte was or will be written. */
export async function runLesson(lesson, options) {
  const { body, slot, owner, link, original } = lesson;
  const outcome = await learnLayout({ link, slot, owner, ...options }).then(
    (layout) => ({ layout }),
    (error) => ({ error }),
  );
  if (outcome.error && !outcome.error.kind) throw outcome.error;
  assert.notEqual(outcome.error?.kind, 'trialDiffers', 'a wrong layout was uploaded');
  assertUploadsRight(lesson, link.uploads);
  if (outcome.error) assert.equal(link.uploads.length, 0, outcome.error.message);
  if (outcome.layout) {
    assert.deepEqual(recordIn(body.getFile(), body.shape, slot), recordIn(original, body.shape, slot));
    assertWritesAsMenu(lesson, outcome.layout);
  }
  return outcome;
}

/** Runs `check(seed)` for each seed, and names the one that fails. */
export async function forSeeds(list, check) {
  for (const seed of list) {
    await check(seed).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
  }
}
