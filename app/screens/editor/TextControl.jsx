import { FIELD } from '../../../core/recipe';
import { TextField } from '../../components';
import { UNTITLED } from './form';

const PROMPTS = {
  tags: {
    label: 'Tags',
    placeholder: 'street, warm, evening',
    autoCapitalize: 'none',
    hint: 'Separate them with commas.',
  },
  isoAdvice: { placeholder: 'Auto, up to 6400' },
  exposureAdvice: { placeholder: '0 to +2/3' },
  notes: { multiline: true, hint: 'Search finds them. They are never shared or published.' },
  sourceUrl: { placeholder: 'https://', inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
};

function makerPrompt(stored, source) {
  if (stored?.maker && ['library', 'code'].includes(stored.source))
    return { readOnly: true, hint: 'A copy keeps its maker’s credit.' };
  if (source === 'scan') return { placeholder: 'Who made this recipe?', hint: 'Their credit stays with every copy.' };
  return { placeholder: 'You' };
}

export default function TextControl({ id, value, error, stored, source, onChange }) {
  const prompt = id === 'maker' ? makerPrompt(stored, source) : PROMPTS[id];
  return (
    <TextField
      label={FIELD[id]?.label}
      value={value}
      error={error}
      onChangeText={onChange}
      selectTextOnFocus={value === UNTITLED}
      {...prompt}
    />
  );
}
