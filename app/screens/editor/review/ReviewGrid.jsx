import { SETTINGS, formatValue } from '../../../../core/recipe';
import { SettingsGrid } from '../../../components';
import { space } from '../../../theme';
import { absenceOf } from './wording';

const NO_ADVICE = '–';

function markOf(id, draft, review) {
  const { form, stated, errors, answers } = review;
  const text = form[id] === null || Number.isNaN(form[id]) ? 'Choose' : formatValue(id, form[id]);
  if (errors[id]) return { text, tone: 'danger', note: errors[id] };
  if (review.isUnanswered(id)) return { text, tone: 'accent', note: 'To check', isFlagged: true };
  if (id in stated) return stated[id] === form[id] ? {} : { note: `Read as ${formatValue(id, stated[id])}` };
  return id in answers.values
    ? { note: 'Set by you' }
    : { tone: 'quiet', text: `${text} · ${absenceOf(draft, review)}` };
}

function adviceMarkOf(id, { form, errors, isUnanswered }) {
  if (errors[id]) return { tone: 'danger', note: errors[id] };
  if (isUnanswered(id)) return { tone: 'accent', note: 'To check', isFlagged: true };
  return form[id] ? {} : { tone: 'quiet' };
}

const ADVICE = ['isoAdvice', 'exposureAdvice'];

/** Every setting with how it came by its value. Each opens its control. */
export default function ReviewGrid({ draft, review }) {
  const marks = Object.fromEntries([
    ...SETTINGS.map(({ id }) => [id, markOf(id, draft, review)]),
    ...ADVICE.map((id) => [id, adviceMarkOf(id, review)]),
  ]);
  const advice = Object.fromEntries(ADVICE.map((id) => [id, review.form[id] || NO_ADVICE]));
  return (
    <SettingsGrid
      recipe={{ ...review.form, ...advice }}
      marks={marks}
      rowGap={space.md}
      onPressSetting={(id) => review.ask({ kind: 'field', id })}
    />
  );
}
