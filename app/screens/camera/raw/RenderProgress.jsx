import { describeJob } from '../../../../core/camera';
import { Notice, ProgressBar } from '../../../components';
import { isRendering } from '../../../stores/raw';

export default function RenderProgress({ job }) {
  if (job.state === 'failed') return <Notice tone="danger" text={job.error} />;
  return isRendering(job) ? <ProgressBar label={describeJob(job)} value={job.progress} /> : null;
}
