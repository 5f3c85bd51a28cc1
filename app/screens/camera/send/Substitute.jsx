import { useState } from 'react';
import { fitRecipe, simulationsOf } from '../../../../core/camera';
import { FIELD } from '../../../../core/recipe';
import { Body, Button, ChoicePills, Notice, Sheet } from '../../../components';

/** Stops a send that the body cannot take, and lets the user pick a setting that it has. */
export default function Substitute({ body, recipe, reason, onChoose }) {
  const [open, setOpen] = useState(false);
  const simulations = simulationsOf(body);
  const field = simulations.includes(recipe.baseSim) ? 'wbMode' : 'baseSim';
  const fits = ({ value }) =>
    field === 'baseSim' ? simulations.includes(value) : !fitRecipe(body, { ...recipe, wbMode: value }).blocked;
  const { label, options } = FIELD[field];
  function choose(value) {
    setOpen(false);
    onChoose({ [field]: value });
  }
  return (
    <Notice tone="danger" title={recipe.name} text={reason}>
      <Button label={`Pick a ${label.toLowerCase()}`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Body tone="quiet">This changes only what is sent. The recipe stays as it is.</Body>
          <ChoicePills label={label} options={options.filter(fits)} onChange={choose} />
        </Sheet>
      )}
    </Notice>
  );
}
