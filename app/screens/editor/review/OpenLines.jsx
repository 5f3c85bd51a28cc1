import { hasWords, withLineAnswer } from '../../../../core/import';
import { FIELD } from '../../../../core/recipe';
import { Button, Column, Grow, Icon, ListRow, Row } from '../../../components';
import { colors } from '../../../theme';

const WAITING = <Icon name="alert-circle-outline" color={colors.accent} />;
const SETTLED = <Icon name="checkmark-circle-outline" color={colors.caption} />;

function describeAnswer(line) {
  if (!line.answer) return 'Not understood. Is it a setting?';
  if (line.answer.field) return `Taken as ${FIELD[line.answer.field].label}`;
  return hasWords(line) ? 'Not a setting. Kept in the notes' : 'Not a setting';
}

/** What the grid cannot show: the lines that were not understood, and a guess at where the recipe starts and ends. */
export default function OpenLines({ review }) {
  const { lines, questions, answers, ask, answer } = review;
  const cut = questions.find(({ kind }) => kind === 'cut');
  if (!cut && lines.length === 0) return null;
  return (
    <Column gap={0}>
      {cut && (
        <ListRow
          leading={WAITING}
          label="Start and end guessed"
          detail="Is this one recipe?"
          onPress={() => ask(cut)}
        />
      )}
      {lines.map((line) => (
        <Row key={line.key} testID="unread-line" gap={0}>
          <Grow>
            <ListRow
              leading={line.answer ? SETTLED : WAITING}
              label={hasWords(line) ? `“${line.text}”` : line.text}
              detail={describeAnswer(line)}
              trailing={line.answer ? false : undefined}
              onPress={() => ask({ kind: 'line', line })}
            />
          </Grow>
          {line.answer && (
            <Button
              kind="plain"
              label="Undo"
              onPress={() => answer(withLineAnswer(answers, line), { goesOn: false })}
            />
          )}
        </Row>
      ))}
    </Column>
  );
}
