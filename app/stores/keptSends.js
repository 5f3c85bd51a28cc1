import { createCollection } from './collection';

/** Sends that wait for their camera: `{ id, cameraId, request }`. */
export const useKeptSends = createCollection('keptSend');

// A later send to the same slots takes the place of an earlier one. A retry has fewer slots, so it carries its id.
const idOf = ({ cameraId, request }) => request.keptId ?? `${cameraId}-${Object.keys(request.recipes).join('')}`;

export function keepSend({ cameraId, request }) {
  const id = idOf({ cameraId, request });
  return useKeptSends.save({ id, cameraId, request: { ...request, keptId: id } });
}

/** Drops the kept send that a finished job has made needless, if there is one. */
export async function settleKeptSend(job) {
  if (job.request.recipes && useKeptSends.get(idOf(job))) await useKeptSends.remove(idOf(job));
}
