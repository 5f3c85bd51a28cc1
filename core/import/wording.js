import { FIELD } from '../recipe/index.js';

export const counted = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

const MOST_NAMED = 2;

/** A recipe's questions in one line, such as "1 unread line · Clarity". */
export function describeQuestions(questions) {
  const ofKind = (kind) => questions.filter((question) => question.kind === kind);
  const [lines, fields] = [ofKind('line'), ofKind('field')];
  return [
    ofKind('cut').length > 0 && 'Start and end guessed',
    lines.length > 0 && counted(lines.length, 'unread line'),
    fields.length > MOST_NAMED ? counted(fields.length, 'setting') : fields.map(({ id }) => FIELD[id].label).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}
