import { useState } from 'react';
import { FIELD } from '../../../../core/recipe';
import { Body, Button, ChoicePills, Notice, Sheet } from '../../../components';

/** Stops a send that the body cannot take, and lets the user pick a setting that it has. */
export default function Substitute({ plan, entry: { slot, original, blocked, blockedField } }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options } = FIELD[blockedField] ?? {};
  function choose(value) {
    setIsOpen(false);
    plan.substitute(original, blockedField, value);
  }
  return (
    <Notice tone="danger" title={original.name} text={blocked}>
      {options && <Button label={`Pick a ${label.toLowerCase()}`} onPress={() => setIsOpen(true)} />}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Body tone="quiet">This changes only what is sent. The recipe stays as it is.</Body>
          <ChoicePills
            label={label}
            options={options.filter(({ value }) => plan.accepts(slot, blockedField, value))}
            onChange={choose}
          />
        </Sheet>
      )}
    </Notice>
  );
}
