import { Body, Button } from '../../../components';
import ReachSlots from '../ReachSlots';
import { describeOverlaps } from '../wording';
import { hasAdjustments } from './PlanNotes';

/** The last word before a write, kept in view beside the button that starts it. */
export default function SendFooter({ camera, plan, summary, label, ready = true, onSend }) {
  if (!plan.can.slots.isReady) return <ReachSlots camera={camera} />;
  const sentences = [
    summary,
    ready && plan.overlaps.length > 0 && `It takes the place of ${describeOverlaps(plan.overlaps)}.`,
    ready && hasAdjustments(plan) && 'Adjusted as noted above.',
  ];
  return (
    <>
      <Body role="status" fontSize={14} tone="quiet" textAlign="center">
        {plan.blocked && plan.slots.length > 0
          ? 'This cannot be sent as it is. See the note above.'
          : sentences.filter(Boolean).join(' ')}
      </Body>
      <Button
        kind="primary"
        icon="paper-plane-outline"
        label={label}
        disabled={!ready || Boolean(plan.blocked)}
        onPress={onSend}
      />
    </>
  );
}
