// The jobs since start-up, oldest first, and which of their outcomes are still news.
import { isSend } from './sends.js';

export const isActive = ({ state }) => ['queued', 'connecting', 'running'].includes(state);

/** Whether a job that has just gone well makes an `earlier` outcome on the same camera old news. */
function supersedes(job, earlier) {
  if (earlier.kind === 'readSlots') return Boolean(job.report) || job.kind === 'readSlots';
  // Found by this very job, so nobody has heard of it yet; unless this job has finished its work.
  if (earlier.recovered) return job.request.continues === earlier.backupId;
  return earlier.kind === job.kind || (isSend(job) && isSend(earlier));
}

/** `jobs` with `job` put in. */
export function withJob(jobs, job) {
  const next = { ...jobs, [job.id]: job };
  if (job.state !== 'done' || job.recovered) return next;
  for (const other of Object.values(jobs)) {
    const isEarlier = other.id !== job.id && other.cameraId === job.cameraId && !isActive(other);
    if (isEarlier && !other.seen && supersedes(job, other)) next[other.id] = { ...other, seen: true };
  }
  return next;
}

export const withoutJobs = (jobs, isDropped) =>
  Object.fromEntries(Object.entries(jobs).filter(([, job]) => !isDropped(job)));

export const activeJobsOf = (jobs, cameraId) =>
  Object.values(jobs).filter((job) => job.cameraId === cameraId && isActive(job));
