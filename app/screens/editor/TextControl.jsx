import { FIELD } from '../../../core/recipe';
import { TextField } from '../../components';
import { UNTITLED } from './form';

const PROMPTS = {
  maker: { placeholder: 'You' },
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

const CREDITED = { readOnly: true, hint: 'A copy keeps its maker’s credit.' };

/** Other props go to the field. */
export default function TextControl({ id, value, stored, onChange, ...rest }) {
  const isCredited = id === 'maker' && stored?.maker && ['library', 'code'].includes(stored.source);
  return (
    <TextField
      label={FIELD[id]?.label}
      value={value}
      onChangeText={onChange}
      selectTextOnFocus={value === UNTITLED}
      {...PROMPTS[id]}
      {...rest}
      {...(isCredited && CREDITED)}
    />
  );
}
