import { lackedFields, missingFields } from '../../../core/camera';
import { FIELD, formatSigned } from '../../../core/recipe';
import { NumberField } from '../../components';
import usePairedBody from '../../hooks/usePairedBody';
import ChoiceControl from './ChoiceControl';
import RulerDial from './RulerDial';
import ShiftGrid from './ShiftGrid';
import TextControl from './TextControl';

const DIALLED = ['highlight', 'shadow', 'color', 'wbKelvin'];

/** In a sheet, `onChoose` takes a choice, whose options then all show at once. */
export default function FieldControl({ id, editor, stored, onChoose }) {
  const body = usePairedBody();
  const field = FIELD[id];
  const lack = body ? missingFields(body)[id] : undefined;
  // A doubtful value can be put right even where this body would not use it.
  const disabled = id in lackedFields(body) && !editor.doubts?.[id];
  const props = { value: editor.form[id], error: editor.errors[id], onChange: (value) => editor.set(id, value) };

  if (!field || field.kind === 'text') return <TextControl id={id} {...props} stored={stored} />;
  if (field.kind === 'choice')
    return <ChoiceControl field={field} {...props} body={body} hint={lack} disabled={disabled} onChoose={onChoose} />;

  const format = (value) => (Number.isFinite(value) ? (field.unit ? String : formatSigned)(value) : '');
  return (
    <NumberField
      label={field.label}
      min={field.min}
      max={field.max}
      step={field.step}
      format={format}
      hint={lack}
      disabled={disabled}
      {...props}
    >
      {DIALLED.includes(id) && !disabled && <RulerDial field={field} value={props.value} onChange={props.onChange} />}
      {id === 'wbShiftB' && !disabled && (
        <ShiftGrid red={editor.form.wbShiftR} blue={props.value} onChange={editor.set} />
      )}
    </NumberField>
  );
}
