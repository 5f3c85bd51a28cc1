import { Wrap } from './Layout.styles';
import Pill from './Pill';

/** One choice among `options`, each `{ value, label, disabled? }`. */
export default function ChoicePills({ label, options, value, onChange, disabled = false }) {
  return (
    <Wrap role="radiogroup" aria-label={label} rowGap={0}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          on={option.value === value}
          disabled={disabled || option.disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Wrap>
  );
}
