import { FIELD, formatValue } from '../../../core/recipe';
import { Body, Button, Caption, Pill, Wrap } from '../../components';
import { Doubt } from './Editor.styles';
import PictureStrip from './PictureStrip';

function reasonOf(id, { values, clamped, evidence }) {
  const { reason, original } = evidence?.[id] ?? {};
  if (clamped.includes(id) && original !== undefined) {
    return `It says ${formatValue(id, original)}; the nearest allowed value is ${formatValue(id, values[id])}.`;
  }
  return reason ?? (id in values ? 'This may have been misread.' : 'It could not be read. Choose it yourself.');
}

/** Wraps a field of a recipe that was read: where a doubtful value came from, or that the value is only a default. */
export default function FieldReview({ id, draft, editor, children }) {
  if (!draft || !FIELD[id]) return children;
  const { result, pages } = draft;
  const isChecked = editor.checked.includes(id);

  if (!editor.doubts.includes(id)) {
    const isDefault = FIELD[id].kind !== 'text' && !(id in result.values) && !isChecked;
    return (
      <Doubt gap={0}>
        {children}
        {isDefault && <Caption>Not stated: this is the default.</Caption>}
      </Doubt>
    );
  }

  const { text, frame, alternatives = [] } = result.evidence?.[id] ?? {};
  const picture = frame && pages[frame.page ?? 0];
  const choices = alternatives.length > 0 ? [...new Set([result.values[id] ?? [], alternatives].flat())] : [];
  return (
    <Doubt state={isChecked ? 'checked' : 'open'}>
      {children}
      <Body fontSize={14} tone={isChecked ? 'quiet' : 'accent'}>
        {reasonOf(id, result)}
      </Body>
      {picture && <PictureStrip picture={picture} frame={frame} label={`Where ${FIELD[id].label} was read`} />}
      {text ? <Caption numberOfLines={3}>{`Read from “${text}”`}</Caption> : null}
      <Wrap rowGap={0}>
        {choices.map((choice) => (
          <Pill
            key={choice}
            role="button"
            label={`Use ${formatValue(id, choice)}`}
            on={isChecked && choice === editor.form[id]}
            onPress={() => editor.set(id, choice)}
          />
        ))}
        {!isChecked && editor.form[id] !== null && (
          <Button kind="plain" icon="checkmark" label="Looks right" onPress={() => editor.check(id)} />
        )}
      </Wrap>
    </Doubt>
  );
}
