import { Caption, Column, Evidence, Notice } from '../../../components';
import { bodyOf } from '../../../stores/cameras';
import CableHelp from './CableHelp';
import Substitute from './Substitute';
import { changesOf } from './useWritePlan';
import { describeChange, describeLeftOut } from './wording';

const linesOf = (entry) => [
  ...changesOf(entry).map(describeChange),
  ...entry.leftOut.map(describeLeftOut),
  ...(entry.renamed
    ? [entry.recipe.name ? `The slot will be named “${entry.recipe.name}”.` : 'The slot will have no name.']
    : []),
];

export const hasAdjustments = (plan) => plan.slots.some((entry) => linesOf(entry).length > 0);

function Obstacles({ camera, plan }) {
  if (plan.support.status === 'unavailable')
    return <Notice tone="danger" title="This link cannot reach the slots" text={plan.support.message} />;
  return plan.slots.map((entry) => {
    const { slot, original, blocked } = entry;
    if (blocked) {
      const onChoose = (changes) => plan.substitute(original.id, changes);
      return (
        <Substitute key={slot} body={bodyOf(camera)} recipe={plan.recipes[slot]} reason={blocked} onChoose={onChoose} />
      );
    }
    const lines = linesOf(entry);
    const title = plan.slots.length > 1 ? `C${slot}, ${original.name}` : `Adjusted for the ${camera.model}`;
    return lines.length > 0 && <Notice key={slot} tone="warning" title={title} text={lines.join('\n')} />;
  });
}

/** Whatever stops a write plan, and every way in which the camera will differ from the recipes. */
export function PlanWarnings({ camera, plan }) {
  return (
    <>
      <Obstacles camera={camera} plan={plan} />
      <CableHelp camera={camera} />
    </>
  );
}

export function PlanEvidence({ plan: { transport, support, notes } }) {
  if (support.status === 'unavailable') return null;
  return (
    <Column gap={6}>
      <Evidence transport={transport} {...support} />
      {notes
        .filter((note) => note !== support.message)
        .map((note) => (
          <Caption key={note} paddingLeft={30}>
            {note}
          </Caption>
        ))}
    </Column>
  );
}
