import { SETTINGS, applies } from '../../../core/recipe';
import { Notice } from '../../components';

const settings = (count) => (count === 1 ? '1 setting' : `${count} settings`);

export default function ReadingSummary({ result, editor }) {
  const used = SETTINGS.filter(({ id }) => applies(id, editor.form));
  const read = used.filter(({ id }) => id in result.values).length;
  const defaulted = used.filter(
    ({ id, optional }) => !optional && !(id in result.values) && !editor.doubts.includes(id),
  ).length;
  const waiting = editor.unchecked.length;
  const sentences = [
    waiting > 0 && `${waiting} ${waiting === 1 ? 'needs' : 'need'} a look before saving.`,
    defaulted > 0 &&
      `${settings(defaulted)} ${defaulted === 1 ? 'was not stated and shows its default' : 'were not stated and show their defaults'}.`,
  ];
  return (
    <Notice
      tone={waiting > 0 ? 'warning' : 'success'}
      title={`Read ${settings(read)}`}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}
