import { withValue } from '../../../../core/import';
import { FIELD, formatValue } from '../../../../core/recipe';
import { Body, Button, Caption, Column, Pill, Wrap } from '../../../components';
import GestureRoot from '../../../device/GestureRoot';
import FieldControl from '../FieldControl';
import Excerpt from './Excerpt';
import { absenceOf } from './wording';

// On Android a sheet is a window of its own, so its dial needs a root for gestures, which would fill it by default.
const UNSTRETCHED = { flexGrow: 0 };

/** The values that one tap can give a number: those that the source allows for, or zero where it gave none. */
function shortcutsOf(id, { stated, evidence, doubts }) {
  const { kind, unit } = FIELD[id];
  const { alternatives = [] } = evidence[id] ?? {};
  if (!doubts[id]) return [];
  if (alternatives.length > 0) return [...new Set([stated[id] ?? [], alternatives].flat())];
  return kind === 'number' && !unit && !(id in stated) ? [0] : [];
}

/** One setting: where it was read, why it is in doubt, and its control. */
export default function FieldQuestion({ id, draft, review }) {
  const { form, stated, errors, doubts, evidence, answers } = review;
  const isOpen = review.isUnanswered(id);
  const isDefault = FIELD[id].kind !== 'text' && !(id in stated || id in doubts || id in answers.values);
  const choose = (value) => review.answer(withValue(answers, id, value), { goesOn: id in doubts });
  const finish = () => (isOpen ? choose(form[id]) : review.answer(answers, { goesOn: id in doubts }));
  const shortcuts = shortcutsOf(id, review);
  return (
    <Column testID={`field-${id}`}>
      <Excerpt found={evidence[id]} pages={draft.pages} review={review} label={`Where ${FIELD[id].label} was read`} />
      {doubts[id] && (
        <Body fontSize={14} tone={isOpen ? 'accent' : 'quiet'}>
          {doubts[id]}
        </Body>
      )}
      {isDefault && <Caption>{`${absenceOf(draft, review)}: this is the default.`}</Caption>}
      {shortcuts.length > 0 && (
        <Wrap rowGap={0}>
          {shortcuts.map((value) => (
            <Pill key={value} role="button" label={`Use ${formatValue(id, value)}`} onPress={() => choose(value)} />
          ))}
        </Wrap>
      )}
      <GestureRoot style={UNSTRETCHED}>
        <FieldControl id={id} editor={review} onChoose={choose} />
      </GestureRoot>
      {form[id] !== null && (
        <Button
          kind="primary"
          label={isOpen ? 'Looks right' : 'Done'}
          disabled={Boolean(errors[id])}
          onPress={finish}
        />
      )}
    </Column>
  );
}
