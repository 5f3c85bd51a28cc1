import { Body, Button } from '../../../components';
import { hasAdjustments } from './PlanNotes';

/** The last word before a write, kept in view beside the button that starts it. */
export default function SendFooter({ plan, summary, label, ready = true, onSend }) {
  const adjusted = ready && hasAdjustments(plan) ? ' Adjusted as noted above.' : '';
  return (
    <>
      <Body role="status" fontSize={14} tone="quiet" textAlign="center">
        {plan.blocked && plan.slots.length > 0
          ? 'This cannot be sent as it is. See the note above.'
          : summary + adjusted}
      </Body>
      <Button
        kind="primary"
        icon={plan.transport === 'usb' ? 'flash-outline' : 'bluetooth-outline'}
        label={label}
        disabled={!ready || Boolean(plan.blocked)}
        onPress={onSend}
      />
    </>
  );
}
