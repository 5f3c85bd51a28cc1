import { useNavigation } from '@react-navigation/native';
import { followUps, isActive, isSend, overlappedSends, slotsOfRequest } from '../../../../core/camera';
import { Button, Grow, Row, attempt, confirm, notify } from '../../../components';
import { cameraManager } from '../../../stores/cameraManager';
import { useKeptSends } from '../../../stores/cameras';
import useUndo from '../backups/useUndo';
import { describeOverlaps } from '../wording';

const OUT_OF_REACH = ['notReachable', 'switchOn', 'bluetoothOff'];

/** The footer of a transfer: cancel it, retry it, keep it for later, undo it or leave. */
export default function TransferActions({ job, camera, onLeave }) {
  const navigation = useNavigation();
  const undo = useUndo(camera);
  const show = (started) => started && navigation.setParams({ id: started.id });
  if (isActive(job))
    return <Button label="Cancel" disabled={job.step === 'checking'} onPress={() => cameraManager.cancelJob(job.id)} />;

  async function keep() {
    const { cameraId, request } = job;
    const overlaps = overlappedSends(useKeptSends.all(), {
      cameraId,
      slots: slotsOfRequest(request),
      keptId: request.keptId,
    });
    const question = {
      title: 'Keep this one instead?',
      message: `It takes the place of ${describeOverlaps(overlaps)}.`,
      action: 'Keep this one',
    };
    if (overlaps.length > 0 && !(await confirm(question))) return;
    await cameraManager.keepSend(job);
    notify('Kept. It will be offered when the camera is back.');
    onLeave();
  }
  const [retry, ...otherWays] = camera ? followUps(job) : [];
  const again = ({ label, request }) => ({
    label,
    onPress: () => show(cameraManager.startJob(request, { cameraId: job.cameraId })),
  });
  const canKeep = retry && isSend(job) && OUT_OF_REACH.includes(job.errorKind);
  const canUndo = job.backupId && undo?.backup.id === job.backupId && !job.request.undo;
  const done = { label: retry ? 'Close' : 'Done', onPress: onLeave };
  const others = [
    ...otherWays.map(again),
    canKeep && { label: 'Keep for later', onPress: () => attempt(keep) },
    canUndo && {
      label: 'Undo',
      icon: 'arrow-undo-outline',
      disabled: !undo.isReady,
      onPress: async () => show(await undo.start()),
    },
  ].filter(Boolean);
  return (
    <>
      <Button kind="primary" {...(retry ? again(retry) : done)} />
      {retry || others.length > 0 ? (
        <Row alignItems="stretch">
          {(others.length > 0 ? others : [done]).map((action) => (
            <Grow key={action.label}>
              <Button flexGrow={1} paddingHorizontal={8} {...action} />
            </Grow>
          ))}
        </Row>
      ) : null}
    </>
  );
}
