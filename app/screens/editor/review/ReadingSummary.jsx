import { counted } from '../../../../core/counted';
import { countDefaults } from '../../../../core/import';
import { SETTINGS, applies } from '../../../../core/recipe';
import { Notice } from '../../../components';
import { absenceOf } from './wording';

/** Green only when nothing waits and nothing that recipes usually give is left to a default. */
export default function ReadingSummary({ draft, review }) {
  const read = SETTINGS.filter(({ id }) => applies(id, review.form) && id in review.stated).length;
  const defaulted = countDefaults(review);
  const waiting = review.questions.length;
  const absence = absenceOf(draft, review).toLowerCase();
  const sentences = [
    waiting > 0 && `Check ${waiting} before saving.`,
    defaulted === 1 && `1 setting was ${absence} and has its default.`,
    defaulted > 1 && `${defaulted} settings were ${absence} and have their defaults.`,
  ];
  return (
    <Notice
      tone={(waiting > 0 && 'warning') || (defaulted > 0 ? 'info' : 'success')}
      title={`Read ${counted(read, 'setting')}`}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}
