import { Caption, Notice } from '../../../components';
import { describeAdjustments } from '../wording';
import Substitute from './Substitute';

export const hasAdjustments = (plan) => plan.slots.some((entry) => describeAdjustments(entry).length > 0);

/** Whatever stops a write plan, and in one notice every way in which the camera will differ from the recipes. */
export function PlanWarnings({ camera, plan }) {
  const prefix = ({ slot }) => (plan.slots.length > 1 ? `C${slot}: ` : '');
  const lines = plan.slots
    .filter(({ blocked }) => !blocked)
    .flatMap((entry) => describeAdjustments(entry).map((line) => prefix(entry) + line));
  return (
    <>
      {plan.slots.map((entry) => entry.blocked && <Substitute key={entry.slot} plan={plan} entry={entry} />)}
      {lines.length > 0 && <Notice tone="warning" title={`Adjusted for the ${camera.model}`} text={lines.join('\n')} />}
    </>
  );
}

/** What to check on the camera afterwards. */
export function PlanDoubts({ plan }) {
  return plan.notes.map((note) => <Caption key={note}>{note}</Caption>);
}
