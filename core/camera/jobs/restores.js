// Requests to restore a backup or undo the last change, and what the user must be told first.
import { slotDifferences } from '../plan.js';
import { checkRestore, describeScope, partOfBackup } from './backups.js';

const differs = (held, other) => slotDifferences(held, other).length > 0;

/**
 * What restoring a backup, or one `slot` of it, would do to a stored camera as it was last read.
 * `replaced` lists `{ slot, held }`, where `held` is null if the slot was never read. An undo `mustAsk` only when it
 * replaces something other than what the undone change left. The request stops if it finds anything else in a slot.
 */
export function planRestore(backup, camera, { slot, isUndo = false } = {}) {
  const part = partOfBackup(backup, slot);
  const { refusal, warnings } = checkRestore(part, camera);
  const isWhole = part.scope === 'full';
  const replaced = Object.entries(part.slots)
    .map(([number, saved]) => ({ slot: Number(number), saved, held: camera.slots?.[number - 1] ?? null }))
    .filter(({ saved, held }) => !held || differs(held, saved))
    .map(({ saved, ...rest }) => rest);
  const isAsLeft = ({ slot: number, held }) => held && backup.left?.[number] && !differs(held, backup.left[number]);
  return {
    part,
    refusal,
    warnings,
    replaced,
    needs: isWhole ? 'backup' : 'slots',
    mustAsk: !isUndo || warnings.length > 0 || !replaced.every(isAsLeft),
    request: {
      kind: 'restore',
      title: slot ? `C${slot} from a backup` : describeScope(backup),
      backupId: backup.id,
      whole: isWhole,
      expected: camera.slots,
      ...(slot && { slot }),
      ...(isUndo && { undo: true }),
    },
  };
}

/** Those of a restore's `targets` that it would overwrite though they are not what the user was shown. */
export const unexpectedSlots = ({ expected }, targets) =>
  targets.filter(
    ({ slot, before, wanted }) =>
      expected?.[slot - 1] && differs(before, expected[slot - 1]) && differs(before, wanted),
  );
