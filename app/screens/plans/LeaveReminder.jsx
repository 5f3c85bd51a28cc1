import { Linking, Platform } from 'react-native';
import { leaveTime, shownZone, wallClock } from '../../../core/light';
import { Button, Caption, CheckRow, Column, Notice, attempt } from '../../components';
import { DELIVERY_CAVEAT } from '../../device/notifications';
import useNow from '../../hooks/useNow';
import useOnForeground from '../../hooks/useOnForeground';
import { allowReminders, refreshReminders, useReminders } from '../../stores/reminders';
import { space } from '../../theme';
import { describeClock } from './wording';

const isWeb = Platform.OS === 'web';
const BLOCKED = {
  denied: `Notifications are off for this app, so it cannot remind you. Allow them in ${isWeb ? 'the browser’s site settings' : 'Settings'}.`,
  unavailable: 'This browser cannot show notifications, so it cannot remind you. The phone app can.',
};

/** The reminder's switch, and why it will not fire if it will not. `plan` is null while the draft is incomplete. */
export default function LeaveReminder({ plan, remind, onChange }) {
  useOnForeground(refreshReminders);
  const { permission, failed } = useReminders();
  const now = useNow();
  const blocked = BLOCKED[permission];
  const isOn = remind && permission === 'granted';
  const leave = plan && leaveTime(plan);
  const hasPassed = leave && leave <= now;
  const caveat = isOn && !hasPassed && DELIVERY_CAVEAT;

  async function change(wanted) {
    if (wanted && !(await allowReminders())) throw new Error('No reminder was set: notifications were not allowed.');
    await onChange(wanted);
  }

  return (
    <Column gap={space.sm}>
      <CheckRow
        label="Remind me to leave"
        detail={leave && `Leave ${describeClock(wallClock(leave, shownZone(plan)))}`}
        checked={isOn}
        disabled={Boolean(blocked)}
        onChange={(wanted) => attempt(() => change(wanted))}
      />
      {blocked && (
        <Notice text={blocked}>
          {!isWeb && <Button label="Open Settings" onPress={() => attempt(() => Linking.openSettings())} />}
        </Notice>
      )}
      {remind && permission === 'undetermined' && (
        <Notice
          tone="warning"
          text="This plan has a reminder, but notifications are not allowed here yet. Tick the box to allow them."
        />
      )}
      {isOn && hasPassed && <Notice tone="warning" text="The time to leave has passed, so no reminder will come." />}
      {isOn && failed && (
        <Notice tone="danger" text="This device refused to set the reminder.">
          <Button label="Try again" onPress={refreshReminders} />
        </Notice>
      )}
      {caveat && <Caption>{caveat.text}</Caption>}
      {caveat?.open && <Button kind="plain" label="Open that setting" onPress={() => attempt(caveat.open)} />}
    </Column>
  );
}
