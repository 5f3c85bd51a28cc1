// Finds where a body keeps its slots, from files that it makes while its owner sets known values. See README.md.
import { realClock, throwIfCancelled } from '../clock.js';
import { CameraError } from '../errors.js';
import { findBody } from '../profiles/bodies.js';
import { assess } from './assess.js';
import { driftOf, geometryOf, nameBytesOf } from './evidence.js';
import { changedOffsets, narrowGeometries, offsetsOf, recordOf, slotNumbers, tailOf } from './geometry.js';
import { LONG_RECORD_FIELDS, SHORT_STRIDE } from './known.js';
import { provedLayout, unknownRecord } from './proof.js';
import { nextRound, repeatedValues, roundsOf } from './requests.js';
import { governorOf, labelsOf } from './rounds.js';
import { openSession, withFile } from './session.js';
import { runTrial } from './trial.js';

const MOST_REPEATS = 3;
const MOST_STEPS = 100;
// A camera may drop an idle link while its owner works the menu, and a download changes nothing.
const WORTH_ANOTHER_DOWNLOAD = ['linkLost', 'locationDrop', 'garbled'];

/**
 * @typedef {object} Owner Whoever works the camera's menu: a person, or the cable
 * @property {(slot: number, values: object, details: object) => Promise<void>} set Resolves once they are saved.
 *   `details` is `{ round, roundCount, slip? }`, and a slip is `{ kind: 'values', fields }`, `{ kind: 'notSaved' }` or
 *   `{ kind: 'otherSlot', slot }`
 * @property {(slot: number, fieldIds: string[], details: object) => Promise<object>} read What the menu shows.
 *   `details` is `{ purpose: 'slip' | 'trial', isRepeat, name }`
 * @property {boolean} [isTireless] Then every film simulation is set, so that no code has to be borrowed
 */

/** The link and the owner, and the rule that only a file downloaded since the owner last touched the camera is patched. */
function openCamera({ link, slot, owner, onProgress, ...options }) {
  let { signal } = options;
  let fresh = null;
  const transfer = (stage) => ({ signal, onProgress: ({ fraction }) => onProgress?.({ stage, fraction }) });
  function waitFor(request) {
    throwIfCancelled(signal);
    fresh = null;
    return realClock.within(Infinity, request(), { signal });
  }
  async function download(stage) {
    const once = () => link.backup(transfer(stage));
    const { file } = await once().catch((error) =>
      WORTH_ANOTHER_DOWNLOAD.includes(error.kind) ? once() : Promise.reject(error),
    );
    fresh = file;
    return file;
  }
  return {
    download,
    freshFile: async (stage) => fresh ?? download(stage),
    upload(file, stage) {
      fresh = null;
      return link.uploadFile(file, transfer(stage));
    },
    setMenu: (values, details) => waitFor(() => owner.set(slot, values, details)),
    readMenu: async (ids, details) => (await waitFor(() => owner.read(slot, ids, details))) ?? {},
    stopCancelling: () => (signal = undefined),
  };
}

/** Every planned round changes the film, so a record that lay still was not saved, or another slot was. */
function savingSlip(before, after) {
  const geometry = geometryOf(after);
  const [earlier, tail] = [before.steps.at(-1)?.tail ?? before.original, after.steps.at(-1).tail];
  const drift = driftOf(after, geometry);
  const hasChanged = (slot) =>
    changedOffsets(recordOf(earlier, geometry, slot), recordOf(tail, geometry, slot)).some((at) => !drift.includes(at));
  if (hasChanged(after.slot)) return null;
  // Until the first round has been seen, only the name can tell a slot from the state ahead of it.
  const isNamed = (slot) =>
    offsetsOf(recordOf(tail, geometry, slot), nameBytesOf(after.steps[0].asked.name)).length > 0;
  const slot = slotNumbers(geometry).find((one) => hasChanged(one) && (before.steps.length > 0 || isNamed(one)));
  return slot ? { kind: 'otherSlot', slot } : { kind: 'notSaved' };
}

/** Asks for `values`, and resolves to the session with one more step. */
async function takeStep(camera, session, body, { values, round, repeated = [] }) {
  if (session.steps.length >= MOST_STEPS) throw unknownRecord('its answers never settled');
  const plannedCount = roundsOf(session, body).length;
  let slip = repeated.length > 0 ? { kind: 'values', fields: repeated } : undefined;
  for (let repeats = 0; repeats <= MOST_REPEATS; repeats += 1) {
    await camera.setMenu(values, { round, roundCount: Math.max(round, plannedCount), slip });
    const file = await camera.download('comparing');
    const step = { asked: values, round, repeated, shown: {}, tail: tailOf(file) };
    const next = { ...withFile(session, file), steps: [...session.steps, step] };
    slip = repeated.length === 0 && round <= plannedCount && savingSlip(session, next);
    if (!slip) return next;
  }
  throw new CameraError('slotUnchanged', { slot: session.slot });
}

const countRepeats = ({ steps }, id) => steps.filter(({ repeated }) => repeated.includes(id)).length;

/**
 * Suspects that were asked for again before, and settings that a short record may well lack. Either the owner has slipped or
 * the camera is unusual: the menu can say which.
 */
function fieldsToLookUp(session, { suspects, verdicts, geometry }) {
  const { asked, shown } = session.steps.at(-1);
  const repeated = suspects.filter((id) => id !== 'name' && countRepeats(session, id) > 0);
  const isUnseen = (id) => id in asked && verdicts[id].status === 'open';
  const mayBeLacked = geometry.stride === SHORT_STRIDE ? LONG_RECORD_FIELDS.filter(isUnseen) : [];
  const isOffered = (id) => !suspects.includes(governorOf(id));
  return [...new Set([...repeated, ...mayBeLacked])].filter((id) => isOffered(id) && !(id in shown));
}

async function lookUp(camera, session, ids) {
  const menu = await camera.readMenu(ids, { purpose: 'slip' });
  const last = session.steps.at(-1);
  const shown = { ...last.shown, ...Object.fromEntries(ids.map((id) => [id, menu[id] ?? null])) };
  return { ...session, steps: [...session.steps.slice(0, -1), { ...last, shown }] };
}

function refuseIfHopeless(session, { suspects, observations, explanations }) {
  const exhausted = suspects.filter((id) => countRepeats(session, id) >= MOST_REPEATS);
  if (exhausted.includes('name')) throw unknownRecord('the slot’s name is not in it');
  if (exhausted.length > 0) throw new CameraError('valuesDiffer', { slot: session.slot, labels: labelsOf(exhausted) });
  const ids = Object.keys(explanations);
  const lost = ids.filter(
    (id) => explanations[id].length === 0 && observations[id].some(({ isConfirmed }) => isConfirmed),
  );
  if (2 * lost.length > ids.length) throw unknownRecord('most settings are not in it');
}

/** The session after one more request or look at the menu, or null when nothing is left to learn. */
function advance(camera, session, body, findings) {
  const round = session.steps.at(-1)?.round ?? 0;
  if (findings) {
    const ids = findings.suspects.includes('name') ? [] : fieldsToLookUp(session, findings);
    if (ids.length > 0) return lookUp(camera, session, ids);
    refuseIfHopeless(session, findings);
    if (findings.suspects.length > 0)
      return takeStep(camera, session, body, { values: repeatedValues(findings), round, repeated: findings.suspects });
  }
  const values = nextRound(session, body, findings);
  return values && takeStep(camera, session, body, { values, round: round + 1 });
}

/**
 * Resolves to the layout of the camera on `link`, as plain JSON, with `slot` put back as it was. Nothing is uploaded
 * until the layout is proved, so a refusal leaves the owner's last values in the slot.
 *
 * @param {object} options
 * @param {Owner} options.owner
 * @param {object} [options.candidate] A layout from elsewhere or from an earlier firmware. It shortens the rounds to one
 * @param {import('./session.js').Session} [options.session] From `onSession`, to go on from there
 * @param {(file: Uint8Array, details: { isOriginal: boolean }) => Promise<void>} [options.backUp] Awaited with the whole
 *   file before the slot changes, and on going on if it has changed unseen
 * @param {(session: object) => Promise<void>} [options.onSession] Awaited whenever there is more to remember
 * @param {(progress: { stage: string, fraction: number }) => void} [options.onProgress] The fraction is of one transfer
 */
export async function learnLayout(options) {
  const { link, signal, onSession } = options;
  const { firmware = null } = await link.connect({ signal });
  const camera = openCamera(options);
  let next = await openSession(camera, { ...options, firmware });
  const body = findBody(next.model, firmware);

  let session;
  let findings;
  while (next) {
    session = next;
    await onSession?.(session);
    findings = session.steps.length > 0 ? assess(session, body) : null;
    next = await advance(camera, session, body, findings);
  }

  const layout = provedLayout(session, findings);
  await onSession?.({ ...session, isProved: true });
  // The rule has to hold for each file that is patched, too.
  async function freshFile(stage) {
    const file = await camera.freshFile(stage);
    if (narrowGeometries([findings.geometry], file).length === 0) throw new CameraError('scrambled');
    return file;
  }
  const onChecked = () => onSession?.({ ...session, isProved: true, isChecked: true });
  return runTrial({ layout, body, session, restless: findings.restless, camera: { ...camera, freshFile }, onChecked });
}
