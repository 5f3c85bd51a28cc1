import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { describeJob, isActive, refreshRequest } from '../../../../core/camera';
import { Caption, Grow, Icon, IconButton, Strong, notify } from '../../../components';
import { cameraManager, useCameraState, useConnection, useLastJob } from '../../../stores/cameraManager';
import { useCurrentCamera, useKeptSends } from '../../../stores/cameras';
import { useRecipes } from '../../../stores/recipes';
import { colors } from '../../../theme';
import confirmKeptSend from './confirmKeptSend';
import { Dock, Fill, Opener, Strip } from './TransferBar.styles';
import { describeKept, headlineOf } from '../wording';

const isNews = (job) => !job.seen && !isActive(job) && (job.kind !== 'readSlots' || job.state === 'failed');
const captionOf = (job) => `${headlineOf(job)}: ${job.request.title}`;

/** A job that has a page of its own shows there, and any other as a transfer. */
function openJob(navigation, { id, request }) {
  if (!request?.page) return navigation.navigate('Transfer', { id });
  if (!isActive(cameraManager.getState().jobs[id] ?? {})) cameraManager.markSeen(id);
  navigation.navigate(request.page);
}

function Bar({ icon, color = colors.accent, title, text, progress, onOpen, onDismiss }) {
  return (
    <Dock role="region" aria-label="Transfers" aria-live="polite">
      <Strip>
        <Opener onPress={onOpen}>
          <Icon name={icon} color={color} />
          <Grow>
            <Strong fontSize={14} numberOfLines={1}>
              {title}
            </Strong>
            <Caption numberOfLines={2}>{text}</Caption>
          </Grow>
        </Opener>
        {onDismiss && <IconButton label="Dismiss" icon="close-outline" onPress={onDismiss} />}
        {progress > 0 && <Fill width={`${Math.round(progress * 100)}%`} />}
      </Strip>
    </Dock>
  );
}

/** Sits above the tabs: the running transfer, else an outcome that nobody has seen, else a kept send whose camera is back. */
export default function TransferBar({ page }) {
  const navigation = useNavigation();
  const camera = useCurrentCamera();
  const { isConnected } = useConnection(camera);
  const running = useCameraState(({ jobs }) => Object.values(jobs).find(isActive));
  const ended = useLastJob(isNews);
  const [declined, setDeclined] = useState([]);
  const kept = useKeptSends(({ list }) =>
    list.find((send) => send.cameraId === camera?.id && !declined.includes(send)),
  );
  const mine = useRecipes((state) => state.byId);

  const open = (job) => job && openJob(navigation, job);
  useEffect(() => {
    if (!ended) return;
    const pageNow = navigation.getState().routes.at(-1).name;
    if (pageNow === ended.request.page) cameraManager.markSeen(ended.id);
    // The bar is hidden under other pages, and the remote reports its own sends.
    else if (!['Tabs', 'Transfer', 'Remote'].includes(pageNow))
      notify(captionOf(ended), { label: 'View', onPress: () => openJob(navigation, ended) });
  }, [ended, navigation]);

  if (page !== 'Tabs') return null;
  if (running) {
    const { progress } = running;
    return (
      <Bar
        icon="sync-outline"
        title={captionOf(running)}
        text={describeJob(running)}
        {...{ progress }}
        onOpen={() => open(running)}
      />
    );
  }
  if (ended) {
    const isDone = ended.state === 'done';
    return (
      <Bar
        icon={isDone ? 'checkmark-circle-outline' : 'alert-circle-outline'}
        color={isDone ? colors.success : colors.danger}
        title={captionOf(ended)}
        text={describeJob(ended)}
        onOpen={() => open(ended)}
        onDismiss={() => cameraManager.markSeen(ended.id)}
      />
    );
  }
  if (!kept || !isConnected) return null;
  return (
    <Bar
      icon="paper-plane-outline"
      title="The camera is back"
      text={`Send ${describeKept(refreshRequest(kept.request, (id) => mine.get(id)))} now?`}
      onOpen={async () => open(await confirmKeptSend(kept, camera))}
      onDismiss={() => setDeclined([...declined, kept])}
    />
  );
}
