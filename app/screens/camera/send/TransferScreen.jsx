import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { activeJobsOf, cameraName, describeJob, isActive } from '../../../../core/camera';
import { Body, Button, Caption, Column, EmptyState, Heading, ProgressBar, Screen } from '../../../components';
import { useJournal } from '../../../stores/backups';
import { cameraManager, useCameraState, useJob } from '../../../stores/cameraManager';
import { useCameras } from '../../../stores/cameras';
import CutShort from './CutShort';
import Remedies from './Remedies';
import TransferActions from './TransferActions';
import TransferOutcome from './TransferOutcome';
import TransferPicture from './TransferPicture';
import { headlineOf, titleOf } from '../wording';

function adviceWhileActive({ state }, ahead) {
  if (state === 'queued')
    return `It starts once ${ahead ? `“${ahead.request.title}” has ended` : 'the camera is free'}.`;
  if (state === 'connecting') return 'Keep the camera close. The app looks for it for up to 20 seconds.';
  return 'You can leave this screen. Keep the app open until the transfer ends.';
}

function Progress({ job }) {
  const ahead = useCameraState(({ jobs }) => activeJobsOf(jobs, job.cameraId).find(({ state }) => state !== 'queued'));
  return (
    <Column aria-live="polite">
      <ProgressBar label={describeJob(job)} value={job.progress} />
      <Caption>{adviceWhileActive(job, ahead)}</Caption>
    </Column>
  );
}

/** Jobs last only while the app runs, so after a restart all that remains of one is its journal entry, if any. */
function PastTransfer({ id, onLeave }) {
  const entry = useJournal(({ list }) => list.find(({ jobId }) => jobId === id));
  const camera = useCameras((state) => state.byId.get(entry?.id));
  return (
    <Screen title="Transfer">
      {camera ? (
        <CutShort entry={entry} camera={camera} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title="This transfer is no longer running"
          text="The Camera tab shows what each slot holds."
        >
          <Button label="Done" onPress={onLeave} />
        </EmptyState>
      )}
    </Screen>
  );
}

export default function TransferScreen({ navigation, route }) {
  const { id } = route.params;
  const job = useJob(id);
  const camera = useCameras((state) => state.byId.get(job?.cameraId));
  const isOnShow = useIsFocused() && job && !isActive(job) && !job.seen;
  useEffect(() => {
    if (isOnShow) cameraManager.markSeen(id);
  }, [id, isOnShow]);

  if (!job) return <PastTransfer id={id} onLeave={navigation.goBack} />;
  return (
    <Screen title={titleOf(job)} footer={<TransferActions job={job} camera={camera} onLeave={navigation.goBack} />}>
      <TransferPicture job={job} camera={camera} />
      <Column gap={2}>
        <Heading fontSize={24} textAlign="center" aria-live="polite">
          {headlineOf(job)}
        </Heading>
        <Body tone="quiet" textAlign="center">
          {[job.request.title, camera && cameraName(camera)].filter(Boolean).join(' · ')}
        </Body>
      </Column>
      {isActive(job) ? <Progress job={job} /> : <TransferOutcome job={job} camera={camera} />}
      {job.state === 'failed' && job.errorKind !== 'changedOnCamera' && (
        <Remedies errorKind={job.errorKind} camera={camera} />
      )}
    </Screen>
  );
}
