import { useNavigation } from '@react-navigation/native';
import { Body, Button, Column, Heading, ListRow, Screen, attempt, confirm } from '../../../components';
import { useBackups } from '../../../stores/backups';
import { cameraManager } from '../../../stores/cameraManager';
import { askToRestore } from '../backups/restore';
import { formatMoment } from '../wording';
import Failure from './Failure';

function describeProgress({ slot, session, refusal }) {
  if (refusal) return `C${slot} holds the test values. Put it back from the backup.`;
  if (session?.isChecked) return `The check passed. C${slot} has only to be put back.`;
  const saved = session?.isProved ? 'Only the last check is left.' : 'The work so far is saved.';
  return `C${slot} may still hold test values. ${saved}`;
}

/** A set-up that stopped with its slot still lent. */
export default function Unfinished({ camera, job, frame, onStart }) {
  const navigation = useNavigation();
  const { slot, backupId, session, refusal } = camera.setup;
  const backup = useBackups((state) => state.byId.get(backupId));

  async function end() {
    await cameraManager.updateCamera(camera.id, (stored) => ({ ...stored, setup: null }));
    if (job) cameraManager.dismissJob(job.id);
  }
  async function putBack() {
    const restore = await askToRestore(backup, camera);
    if (!restore) return;
    navigation.navigate('Transfer', { id: restore.id });
    if ((await restore.finished).state === 'done') await end();
  }
  async function abandon() {
    const message = `C${slot} stays as it is now.${backup ? ' What it held stays in Backups.' : ''}`;
    if (await confirm({ title: 'End the set-up?', message, action: 'End it', destructive: true })) await end();
  }
  const goOn = () => onStart({ slot, candidate: session?.candidate });
  return (
    <Screen {...frame} footer={!refusal && <Button kind="primary" label="Go on" onPress={goOn} />}>
      <Column gap={4}>
        <Heading fontSize={22}>Set-up not finished</Heading>
        <Body tone="quiet">{describeProgress(camera.setup)}</Body>
      </Column>
      <Column gap={0}>
        {backup && (
          <ListRow
            icon="arrow-undo-outline"
            label="Put every setting back"
            detail={`As on ${formatMoment(backup.createdAt)}, before the set-up`}
            onPress={() => attempt(putBack)}
          />
        )}
        <ListRow
          icon="close-outline"
          label={`End it, and leave C${slot} as it is`}
          trailing={false}
          onPress={() => attempt(abandon)}
        />
      </Column>
      <Failure {...{ job, camera, refusal }} />
    </Screen>
  );
}
