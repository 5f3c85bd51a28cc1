import { useState } from 'react';
import { simulationsOf } from '../../../core/camera';
import {
  SETTINGS,
  applies,
  completeRecipe,
  formatSigned,
  formatValue,
  hasSameSettings,
  validateRecipe,
} from '../../../core/recipe';
import { Body, Button, ChoicePills, Column, Notice, NumberField, Sheet, notify } from '../../components';
import usePairedBody from '../../hooks/usePairedBody';
import useTask from '../../hooks/useTask';
import { changeSettings } from '../../stores/recipeActions';
import { UpdateSlotButtons } from '../camera';

function SettingControl({ field, value, savedValue, error, onChange }) {
  const body = usePairedBody();
  const { id, kind, label, min, max, step, unit } = field;
  if (kind === 'number') {
    const format = (number) => (Number.isFinite(number) ? (unit ? String : formatSigned)(number) : '');
    const hint = `Saved: ${formatValue(id, savedValue)}`;
    return <NumberField {...{ label, value, min, max, step, format, hint, error, onChange }} />;
  }
  const isLacked = (option) =>
    id === 'baseSim' && body && option !== savedValue && !simulationsOf(body).includes(option);
  const options = field.options.map((option) => ({ ...option, disabled: Boolean(isLacked(option.value)) }));
  return (
    <Column gap={2}>
      <Body>{label}</Body>
      <ChoicePills {...{ label, options, value, onChange }} />
    </Column>
  );
}

/** Changes one setting of a recipe in Mine, with any that the change brings into use, as Kelvin does its temperature. */
export default function TuneSheet({ recipe, fieldId, onClose }) {
  // Only what was touched is held, so a change that arrives from elsewhere shows here and is not saved over.
  const [touched, setTouched] = useState({});
  const { busy, error, run } = useTask();
  const changes = Object.fromEntries(Object.entries(touched).filter(([id]) => applies(id, { ...recipe, ...touched })));
  const tuned = { ...recipe, ...completeRecipe({ ...recipe, ...changes }) };
  const errors = validateRecipe(tuned);
  const fields = SETTINGS.filter(({ id }) => applies(id, tuned) && (id === fieldId || !applies(id, recipe)));
  const canSave = !hasSameSettings(recipe, tuned) && !fields.some(({ id }) => errors[id]);

  async function save() {
    const saved = await run(() => changeSettings(recipe.id, changes));
    if (saved) onClose();
    return saved;
  }
  const footer = (
    <>
      {error && <Notice tone="danger" text={error.message} />}
      <UpdateSlotButtons recipe={recipe} edit={{ canSave: canSave && !busy, save, recipe: canSave ? tuned : recipe }} />
      <Button label="Save" busy={busy} disabled={!canSave} onPress={async () => (await save()) && notify('Saved')} />
    </>
  );
  return (
    <Sheet title={recipe.name} footer={footer} onClose={onClose}>
      {fields.map((field) => (
        <SettingControl
          key={field.id}
          field={field}
          value={tuned[field.id]}
          savedValue={recipe[field.id]}
          error={errors[field.id]}
          onChange={(value) => setTouched({ ...touched, [field.id]: value })}
        />
      ))}
    </Sheet>
  );
}
