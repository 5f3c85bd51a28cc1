// All that a set-up has seen: how it starts, how it goes on after a break, and how it is stored.
import { base64 } from '@scure/base';
import { sameBytes } from '../bytes.js';
import { CameraError } from '../errors.js';
import { slotProblem } from '../plan.js';
import { findBody } from '../profiles/bodies.js';
import { isSameFirmware } from '../profiles/profile.js';
import { compress, expand } from '../routes/settings-file/compression.js';
import { readHeader } from '../routes/settings-file/file.js';
import { geometryOf, nameBytesOf } from './evidence.js';
import {
  bestRanked,
  findGeometries,
  hasOtherStride,
  narrowGeometries,
  offsetsOf,
  recordOf,
  tailOf,
} from './geometry.js';
import { unknownRecord } from './proof.js';
import { TRIAL_VALUES } from './rounds.js';

/**
 * @typedef {object} Session
 * @property {string} model
 * @property {string | null} firmware
 * @property {number} size
 * @property {number} slot
 * @property {import('./geometry.js').Geometry[]} geometries
 * @property {Uint8Array} original The tail of the file as it was
 * @property {Uint8Array} unchanged The same, a moment earlier
 * @property {import('./evidence.js').Step[]} steps
 * @property {object | null} candidate A layout to prove in one round
 * @property {boolean} sweepsFilms
 * @property {boolean} [isProved] Only the uploads are left
 * @property {boolean} [isChecked] The menu has shown the test recipe, and the slot has only to be put back
 */

/** The session, less the geometries and checksums that this file rules out. */
export function withFile(session, file) {
  if (file.length !== session.size || readHeader(file).model !== session.model)
    throw unknownRecord('its file changed in size or kind');
  const geometries = narrowGeometries(session.geometries, file);
  if (geometries.length === 0) throw new CameraError('unknownChecksum');
  return { ...session, geometries };
}

/** Refuses here whatever can be refused before the slot is touched. */
async function startSession(camera, first, { slot, firmware, candidate, backUp }) {
  const { model } = readHeader(first);
  const body = findBody(model);
  const unknownBody = `The ${model} is not a body that the app knows. USB may work.`;
  if (!body) throw new CameraError('unsupported', { reason: unknownBody });
  const geometries = findGeometries(first, body.slotCount);
  if (geometries.length === 0 && hasOtherStride(first, body.slotCount))
    throw unknownRecord('slots of an unknown length');
  if (geometries.length === 0) throw new CameraError('unknownChecksum');

  const second = await camera.download('reading');
  const session = withFile({ model, firmware, size: first.length, slot, geometries }, second);
  const reason = slotProblem(slot, Math.max(...bestRanked(session.geometries).map(({ slotCount }) => slotCount)));
  if (reason) throw new CameraError('blocked', { reason });
  session.geometries = session.geometries.filter(({ slotCount }) => slot <= slotCount);

  await backUp?.(second, { isOriginal: true });
  const usable = candidate?.slotCount >= slot ? candidate : null;
  return { ...session, original: tailOf(second), unchanged: tailOf(first), steps: [], candidate: usable };
}

/** Whether the lent slot still holds the set-up's work, and not something that the owner has put there since. */
function isStillLent(session, file) {
  const { slot, steps, original, isProved } = session;
  if (steps.length === 0) return true;
  const geometry = geometryOf(session);
  const lentIn = (tail) => recordOf(tail, geometry, slot);
  const isNamed = (tail) => (name) => offsetsOf(lentIn(tail), nameBytesOf(name)).length > 0;
  const { name } = steps[0].asked;
  if (!isNamed(steps.at(-1).tail)(name) || isNamed(file)(name)) return true;
  return Boolean(isProved) && (TRIAL_VALUES.name.some(isNamed(file)) || sameBytes(lentIn(file), lentIn(original)));
}

/** Goes on from `options.session` if the camera is as that left it, and otherwise starts afresh. */
export async function openSession(camera, options) {
  const { session, slot, firmware, owner, backUp } = options;
  const file = await camera.download('reading');
  const sweepsFilms = Boolean(owner.isTireless);
  const isSameFile =
    session?.slot === slot && session.size === file.length && isSameFirmware(session.firmware, firmware);
  if (!isSameFile || !isStillLent(session, file))
    return { ...(await startSession(camera, file, options)), sweepsFilms };

  const lastSeen = session.steps.at(-1)?.tail ?? session.original;
  const hasChanged = (geometry) => !sameBytes(recordOf(file, geometry, slot), recordOf(lastSeen, geometry, slot));
  if (!session.isProved && bestRanked(session.geometries).some(hasChanged)) await backUp?.(file, { isOriginal: false });
  // The owner has come back to try again, so earlier slips no longer count against them.
  const steps = session.steps.map((step) => ({ ...step, repeated: [] }));
  return { ...withFile(session, file), steps, sweepsFilms: sweepsFilms && !session.isProved };
}

const mapTails = (session, convert) => ({
  ...session,
  original: convert(session.original),
  unchanged: convert(session.unchanged),
  steps: session.steps.map((step) => ({ ...step, tail: convert(step.tail) })),
});

const packed = new WeakMap();

/** A session as plain JSON. It holds the camera's slots, so it stays on the phone. */
export const packSession = (session) =>
  mapTails(session, (tail) => {
    if (!packed.has(tail)) packed.set(tail, { size: tail.length, zlib: base64.encode(compress(tail)) });
    return packed.get(tail);
  });

export const unpackSession = (json) =>
  mapTails(json, ({ size, zlib }) => {
    const tail = expand(base64.decode(zlib), size);
    if (!tail) throw new CameraError('backupDamaged');
    return tail;
  });
