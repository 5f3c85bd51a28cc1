import { useNavigation } from '@react-navigation/native';
import { followUps } from '../../../../core/camera';
import { Button, Grow, Row, attempt, notify } from '../../../components';
import { cancelJob, isActive, startJob } from '../../../stores/jobs';
import { keepSend } from '../../../stores/keptSends';
import useUndo from '../backups/useUndo';

const OUT_OF_REACH = ['notReachable', 'switchOn', 'bluetoothOff'];

/** The footer of a transfer: cancel it, retry it, keep it for later, undo it or leave. */
export default function TransferActions({ job, camera, onLeave }) {
  const navigation = useNavigation();
  const undo = useUndo(camera);
  const show = (started) => started && navigation.setParams({ id: started.id });
  if (isActive(job)) return <Button label="Cancel" disabled={job.step === 'checking'} onPress={() => cancelJob(job)} />;

  async function keep() {
    await keepSend(job);
    notify('Kept. It will be offered when the camera is back.');
    onLeave();
  }
  const [retry, ...otherWays] = camera ? followUps(job) : [];
  const again = ({ label, request }) => ({ label, onPress: () => show(startJob(request, job.cameraId)) });
  const canKeep = retry && job.request.recipes && OUT_OF_REACH.includes(job.errorKind);
  const canUndo = job.backupId && undo?.backup.id === job.backupId && job.kind !== 'restore';
  const done = { label: retry ? 'Close' : 'Done', onPress: onLeave };
  const others = [
    ...otherWays.map(again),
    canKeep && { label: 'Keep for later', onPress: () => attempt(keep) },
    canUndo && { label: 'Undo', icon: 'arrow-undo-outline', onPress: async () => show(await undo.start()) },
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
