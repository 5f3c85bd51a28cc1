import { FIELD } from '../../../core/recipe';
import { TextField } from '../../components';

const PROMPTS = {
  tags: {
    label: 'Tags',
    placeholder: 'street, warm, evening',
    autoCapitalize: 'none',
    hint: 'Separate them with commas.',
  },
  isoAdvice: { placeholder: 'Auto, up to 6400' },
  exposureAdvice: { placeholder: '0 to +2/3' },
};

function makerPrompt(stored, source) {
  if (stored?.maker && ['library', 'code'].includes(stored.source))
    return { readOnly: true, hint: 'A copy keeps its maker’s credit.' };
  if (source === 'scan') return { placeholder: 'Who made this recipe?', hint: 'Their credit stays with every copy.' };
  return { placeholder: 'You' };
}

export default function TextControl({ id, value, error, isTouched, stored, source, onChange }) {
  const prompt = id === 'maker' ? makerPrompt(stored, source) : PROMPTS[id];
  // An empty form is not yet a mistake.
  return (
    <TextField
      label={FIELD[id]?.label}
      value={value}
      error={isTouched || value ? error : undefined}
      onChangeText={onChange}
      {...prompt}
    />
  );
}
