import { useState } from 'react';
import { simulationsOf } from '../../../core/camera';
import { formatValue } from '../../../core/recipe';
import { Body, Caption, ChoicePills, Column, FieldNote, Grow, Pill, Row, Sheet } from '../../components';

const MOST_INLINE = 4;

/** A short list shows whole; a long one opens in a sheet. */
export default function ChoiceControl({ field, value, error, hint, body, disabled, onChange, onChoose }) {
  const [open, setOpen] = useState(false);
  const { id, label } = field;
  const available = id === 'baseSim' && body ? simulationsOf(body) : null;
  const lacks = (option) => Boolean(available) && !available.includes(option);
  const options = field.options.map((option) => ({
    ...option,
    disabled: lacks(option.value) && option.value !== value,
  }));
  const name = <Body tone={disabled ? 'quiet' : undefined}>{label}</Body>;
  const note = (
    <FieldNote error={error} hint={value && lacks(value) ? `The ${body.model} does not have this simulation.` : hint} />
  );

  const greyed = options.some((option) => option.disabled) && (
    <Caption>{`The ${body.model} does not have the greyed simulations.`}</Caption>
  );

  if (onChoose || options.length <= MOST_INLINE) {
    return (
      <Column gap={2}>
        {!onChoose && name}
        <ChoicePills
          label={label}
          options={options}
          value={value}
          disabled={disabled}
          onChange={onChoose ?? onChange}
        />
        {greyed}
        {note}
      </Column>
    );
  }

  const chosen = value ? formatValue(id, value) : 'Choose';
  const choose = (next) => {
    setOpen(false);
    onChange(next);
  };
  return (
    <Column gap={2}>
      <Row>
        <Grow minWidth={84}>{name}</Grow>
        <Pill
          role="button"
          flexShrink={1}
          on={Boolean(value)}
          icon="chevron-down"
          label={chosen}
          aria-label={`${label}: ${chosen}`}
          disabled={disabled}
          onPress={() => setOpen(true)}
        />
      </Row>
      {note}
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChoicePills label={label} options={options} value={value} onChange={choose} />
          {greyed}
        </Sheet>
      )}
    </Column>
  );
}
