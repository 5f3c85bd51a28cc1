import { Notice } from '../../../components';
import Remedies from '../send/Remedies';

/** Why the last set-up stopped, and what may help. `refusal` is one remembered from an earlier run of the app. */
export default function Failure({ job, camera, refusal }) {
  const error = refusal ?? (job?.state === 'failed' && job.error);
  if (!error) return null;
  return (
    <>
      <Notice tone="danger" title="The set-up stopped" text={error} />
      <Remedies errorKind={job?.errorKind} camera={camera} />
    </>
  );
}
