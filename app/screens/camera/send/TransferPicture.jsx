import { SLOT_STATUS, bodyOf, fitRecipe, isActive, partOfBackup } from '../../../../core/camera';
import { CameraDrawing, Column, SlotGrid } from '../../../components';
import useCoverOf from '../../../hooks/useCoverOf';
import useLookFinder from '../../../hooks/useLookFinder';
import { useBackups } from '../../../stores/backups';
import { colors } from '../../../theme';

const UNDEVELOPED = 0.75;

export const MARKS = {
  written: { icon: 'checkmark-circle', color: colors.success },
  already: { icon: 'checkmark-circle', color: colors.success },
  untouched: { icon: 'close-circle', color: colors.danger },
  partial: { icon: 'alert-circle', color: colors.danger },
  unknown: { icon: 'help-circle', color: colors.accent },
};

function veilOf(job, status) {
  if (isActive(job)) return UNDEVELOPED * (1 - job.progress * 0.8);
  return status === 'written' || status === 'already' ? 0 : UNDEVELOPED;
}

/** The recipes on their way, as prints that develop fully only once they have been read back. */
export default function TransferPicture({ job, camera }) {
  const findLook = useLookFinder(camera);
  const coverOf = useCoverOf();
  const backup = useBackups((state) => state.byId.get(job.request.backupId));
  const restored = backup && partOfBackup(backup, job.request.slot).slots;
  const sent = Object.entries(job.request.recipes ?? restored ?? {}).map(([slot, recipe]) => ({
    slot: Number(slot),
    label: `C${slot}`,
    name: recipe.name || 'No name',
    baseSim: recipe.baseSim,
    photo: coverOf(findLook(fitRecipe(bodyOf(camera), recipe).recipe)),
  }));
  if (sent.length === 0) {
    return (
      <Column alignItems="center" paddingTop={24}>
        <CameraDrawing lit={job.state === 'running' || job.state === 'done'} />
      </Column>
    );
  }
  const tiles = sent.map((tile) => {
    const status = job.report?.slots.find(({ slot }) => slot === tile.slot)?.status;
    return {
      ...tile,
      chosen: isActive(job) && sent.length > 1 && job.slot === tile.slot,
      veil: veilOf(job, status),
      badge: status && { ...MARKS[status], label: SLOT_STATUS[status] },
    };
  });
  return <SlotGrid label="Slots in this transfer" tiles={tiles} tileWidth={tiles.length === 1 ? '52%' : undefined} />;
}
