import { counted } from '../../../core/counted';
import { findSharedAnswer, withSharedAnswer } from '../../../core/import';
import { FIELD } from '../../../core/recipe';
import { Button, Notice } from '../../components';
import { reviseEntries } from '../../stores/checklists';

/** Offers what the user said of one recipe's unread line for the others that have its label. */
export default function SharedAnswer({ id, entries }) {
  const shared = findSharedAnswer(entries);
  if (!shared) return null;
  const { label, field, indexes } = shared;
  return (
    <Notice text={`“${label}” is also in ${counted(indexes.length, 'other recipe')}.`}>
      <Button
        label={field ? `Take as ${FIELD[field].label} in all` : 'Keep in the notes of all'}
        onPress={() => reviseEntries(id, indexes, (entry) => withSharedAnswer(entry, shared))}
      />
    </Notice>
  );
}
