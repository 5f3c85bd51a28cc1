import { Segment, Track } from './Segments.styles';
import { Strong } from './Type.styles';

const ROLES = {
  radio: { group: 'radiogroup', state: 'aria-checked' },
  tab: { group: 'tablist', state: 'aria-selected' },
};

/** One choice among a few short `options`, each `{ value, label }`, on one line. `role` is radio or tab. */
export default function Segments({ label, options, value, onChange, role = 'radio' }) {
  const { group, state } = ROLES[role];
  return (
    <Track role={group} aria-label={label}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Segment key={option.value} role={role} {...{ [state]: on }} on={on} onPress={() => onChange(option.value)}>
            <Strong fontSize={14} maxFontSizeMultiplier={1.15} tone={on ? 'accent' : 'quiet'}>
              {option.label}
            </Strong>
          </Segment>
        );
      })}
    </Track>
  );
}
