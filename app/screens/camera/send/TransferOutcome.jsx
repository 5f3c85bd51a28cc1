import { describeJob } from '../../../../core/camera';
import { Column, Notice } from '../../../components';
import SetByHand from './SetByHand';
import SlotReport from './SlotReport';

const STANDBY_TIP =
  'To reach the camera while it is switched off, switch it on once and turn on “Connect while power off” in the Camera tab.';

/** How a job ended: the cause of any failure, what the camera holds now, and what to do on the camera. */
export default function TransferOutcome({ job, camera }) {
  const { state, error, errorKind, report, recovered } = job;
  const advice = [
    ...(report?.advice ?? []),
    ...(errorKind === 'notReachable' && camera?.connectWhileOff === false ? [STANDBY_TIP] : []),
  ];
  const untouched = job.kind === 'backup' || job.kind === 'readSlots' ? null : 'No slot changed.';
  const isQuestion = errorKind === 'changedOnCamera';
  return (
    <Column>
      {state === 'done' && (
        <Notice
          tone="success"
          title={describeJob(job)}
          text={recovered ? 'The transfer was cut short, but the camera had already taken it.' : null}
        />
      )}
      {isQuestion && <Notice tone="warning" title={report?.summary ?? 'Nothing was sent.'} text={error} />}
      {state === 'failed' && !isQuestion && <Notice tone="danger" title={report?.summary ?? untouched} text={error} />}
      {state === 'cancelled' && <Notice title={report?.summary ?? untouched} text="You cancelled this transfer." />}
      {report && <SetByHand slots={report.slots} />}
      {advice.length > 0 && <Notice text={advice.join(' ')} />}
      {report && <SlotReport slots={report.slots} />}
    </Column>
  );
}
