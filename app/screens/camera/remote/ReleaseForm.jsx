import { RUN_LIMITS } from '../../../../core/camera/jobs/shutter-run';
import { Caption, ChoicePills, NumberField, Section } from '../../../components';

const KINDS = [
  { value: 'single', label: 'Single' },
  { value: 'timer', label: 'Self timer' },
  { value: 'interval', label: 'Intervalometer' },
];
const TIMERS = [
  { value: 2, label: '2 s' },
  { value: 10, label: '10 s' },
  { value: 'custom', label: 'Custom' },
];

/** The button's `action`, the run's `title`, the numbers that were `typed`, and the `plan` to run. */
export function describeRelease({ kind, timer, timerSeconds, ...series }) {
  if (kind === 'single') return { action: 'Take a picture', title: 'One picture', typed: {}, plan: {} };
  if (kind === 'interval')
    return { action: 'Start intervalometer', title: 'Intervalometer', typed: series, plan: series };
  const seconds = timer === 'custom' ? timerSeconds : timer;
  return {
    action: 'Start self timer',
    title: 'Self timer',
    typed: { timerSeconds: seconds },
    plan: { delaySeconds: seconds },
  };
}

export default function ReleaseForm({ value, errors, disabled, onChange }) {
  const set = (name) => (next) => onChange({ ...value, [name]: next });
  const { typed } = describeRelease(value);
  const fields = value.kind === 'timer' && value.timer !== 'custom' ? [] : Object.keys(typed);
  return (
    <Section title="Shutter" gap={4}>
      <ChoicePills label="Release" options={KINDS} value={value.kind} disabled={disabled} onChange={set('kind')} />
      {value.kind === 'timer' && (
        <ChoicePills
          label="Self timer"
          options={TIMERS}
          value={value.timer}
          disabled={disabled}
          onChange={set('timer')}
        />
      )}
      {fields.map((name) => (
        <NumberField
          key={name}
          label={name === 'frames' ? RUN_LIMITS[name].label : `${RUN_LIMITS[name].label}, seconds`}
          min={RUN_LIMITS[name].min}
          max={RUN_LIMITS[name].max}
          value={value[name]}
          error={errors[name]}
          disabled={disabled}
          onChange={set(name)}
        />
      ))}
      {value.kind !== 'single' && (
        <Caption>The app times each frame, so it must stay open. The screen stays on.</Caption>
      )}
    </Section>
  );
}
