import { useNavigation } from '@react-navigation/native';
import { refreshRequest } from '../../../core/camera';
import { Button, Notice, attempt } from '../../components';
import { useJournal } from '../../stores/backups';
import { useIsBusy } from '../../stores/cameraManager';
import { useKeptSends } from '../../stores/cameras';
import { useRecipes } from '../../stores/recipes';
import confirmKeptSend from './send/confirmKeptSend';
import CutShort from './send/CutShort';
import { UnfinishedSetup } from './setup/SetupEntry';
import { describeKept } from './wording';

/** What waits for this camera: a write that has not been checked, and sends kept for later. */
export default function Waiting({ camera }) {
  const navigation = useNavigation();
  const entry = useJournal((state) => state.byId.get(camera.id));
  const keptSends = useKeptSends((state) => state.list).filter(({ cameraId }) => cameraId === camera.id);
  const mine = useRecipes((state) => state.byId);
  if (useIsBusy(camera)) return null;

  async function send(kept) {
    const job = await confirmKeptSend(kept, camera);
    if (job) navigation.navigate('Transfer', { id: job.id });
  }
  return (
    <>
      <UnfinishedSetup camera={camera} />
      {entry && <CutShort entry={entry} camera={camera} />}
      {keptSends.map((kept) => (
        <Notice
          key={kept.id}
          title="Kept for later"
          text={describeKept(refreshRequest(kept.request, (id) => mine.get(id)))}
        >
          <Button label="Send now" onPress={() => send(kept)} />
          <Button kind="plain" label="Discard" onPress={() => attempt(() => useKeptSends.remove(kept.id))} />
        </Notice>
      ))}
    </>
  );
}
