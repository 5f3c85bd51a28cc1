import { Notice, ProgressBar } from '../../../components';
import { isRendering } from '../../../stores/raw';

function describe({ state, step, results, recipes }) {
  if (state === 'queued') return 'Waiting for the camera…';
  if (step === 'uploading') return 'Sending the RAW file to the camera…';
  return `Rendering ${Math.min(results.length + 1, recipes.length)} of ${recipes.length}…`;
}

export default function RenderProgress({ job }) {
  if (job.error) return <Notice tone="danger" text={job.error} />;
  return isRendering(job) ? <ProgressBar label={describe(job)} value={job.progress} /> : null;
}
