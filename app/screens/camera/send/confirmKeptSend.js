import { confirm } from '../../../components';
import { startJob } from '../../../stores/jobs';
import { describeKept, nameHeld } from './wording';

/** Time has passed since the send was kept, so it says again what will be replaced. Resolves to the job, if started. */
export default async function confirmKeptSend(kept, camera) {
  const replaced = Object.keys(kept.request.recipes).map((slot) => {
    const held = camera.slots?.[slot - 1];
    return `${held ? nameHeld(held) : 'whatever is'} in C${slot}`;
  });
  const question = {
    title: `Send ${describeKept(kept)}?`,
    message: `It replaces ${replaced.join(', ')}.`,
    action: 'Send',
  };
  return (await confirm(question)) ? startJob(kept.request, camera.id) : null;
}
