// The uploads that end a set-up: the lent slot's own bytes, a new recipe for the menu to confirm, and its own bytes again.
import { CameraError } from '../errors.js';
import { codeOf } from '../profiles/codes.js';
import { mappedFields } from '../profiles/layout.js';
import { openSettingsFile } from '../routes/settings-file/file.js';
import { readRecord } from '../routes/settings-file/record.js';
import { changedOffsets, recordOf } from './geometry.js';
import { certainFilms } from './requests.js';
import { TRIAL_VALUES, labelsOf } from './rounds.js';

const READINGS = 2;

/** Differs from `held` in every setting that it can, so that a camera which ignored it cannot pass. */
function trialRecipe(layout, body, held) {
  const isCoded = (id, value) => !layout.fields[id] || codeOf(layout, id).encode(value) !== undefined;
  // A borrowed table has codes for films that this body lacks.
  const isInMenu = (id, value) => id !== 'baseSim' || certainFilms(body).includes(value);
  const chosen = ['name', ...mappedFields(layout)]
    .filter((id) => TRIAL_VALUES[id])
    .map((id) => {
      const options = TRIAL_VALUES[id].filter((value) => isCoded(id, value) && isInMenu(id, value));
      return [id, options.find((value) => value !== held[id]) ?? options[0]];
    });
  return Object.fromEntries(chosen);
}

/** The layout, less the doubts that the menu has settled by showing `values`. */
function withConfirmed(layout, values) {
  const doubted = Object.entries(layout.doubted)
    .map(([id, choices]) => [id, choices.filter((choice) => choice !== values[id])])
    .filter(([, choices]) => choices.length > 0);
  return { ...layout, inferred: layout.inferred.filter((id) => !(id in values)), doubted: Object.fromEntries(doubted) };
}

/**
 * Resolves to the layout once the owner has seen the trial recipe in the menu and the slot is back as it was.
 * `camera` is `{ freshFile(stage), upload(file, stage), readMenu(ids, details), stopCancelling() }`. `onChecked()` is
 * awaited before the last upload, so that its failure does not cost the owner a second check.
 */
export async function runTrial({ layout, body, session, restless, camera, onChecked }) {
  const { slot } = session;
  const original = recordOf(session.original, layout, slot);
  const isSame = (a, b) => changedOffsets(a, b).every((at) => restless.includes(at));

  async function write(target, stage) {
    const before = openSettingsFile(await camera.freshFile(stage), layout);
    if (target.record && isSame(before.records[slot - 1], target.record)) return;
    const sent = openSettingsFile(before.patch({ [slot]: target }), layout);
    await camera.upload(sent.file, stage);
    const after = await camera.freshFile(stage);
    if (!sent.records.every((record, index) => isSame(record, recordOf(after, layout, index + 1))))
      throw new CameraError('mismatch');
  }

  const recipe = trialRecipe(layout, body, readRecord(layout, original));
  // Off is what a slot that missed the upload would most likely show too.
  const { name, dRangePriority, ...checked } = recipe;

  async function confirm() {
    await write({ recipe }, 'trying');
    let differing = Object.keys(checked);
    for (let reading = 0; reading < READINGS && differing.length > 0; reading += 1) {
      const shown = await camera.readMenu(differing, { purpose: 'trial', isRepeat: reading > 0, name });
      differing = differing.filter((id) => shown[id] !== checked[id]);
    }
    if (differing.length > 0) throw new CameraError('trialDiffers', { labels: labelsOf(differing) });
    await onChecked();
  }

  if (!session.isChecked) await write({ record: original }, 'proving');
  try {
    if (!session.isChecked) await confirm();
  } finally {
    camera.stopCancelling();
    await write({ record: original }, 'restoring');
  }
  return withConfirmed(layout, checked);
}
