import { Button, Caption, Grow, Notice, Row, Tap } from '../../components';
import { TARGET } from '../../theme';
import { FIELD_ORDER } from './sections';

/** Save, and one control that leads to whatever it waits for: a review's `questions` first, then a faulty field. */
export default function SaveBar({ editor, saving, label = 'Save', onAsk, onShow, onSave }) {
  const { errors, questions = [], isPreparingPhotos } = editor;
  const faulty = FIELD_ORDER.find((id) => errors[id]);
  const isWaiting = questions.length > 0;
  return (
    <>
      {saving.error && <Notice tone="danger" text={saving.error.message} />}
      <Row>
        {isWaiting && (
          <Button
            kind="primary"
            flexGrow={2}
            flexShrink={1}
            label={`Next to check (${questions.length})`}
            onPress={onAsk}
          />
        )}
        {!isWaiting && faulty && (
          <Tap flex={1} minHeight={TARGET} justifyContent="center" onPress={() => onShow(faulty)}>
            <Caption>Show what needs a fix</Caption>
          </Tap>
        )}
        <Grow minWidth={88}>
          <Button
            kind={isWaiting ? 'outline' : 'primary'}
            label={label}
            busy={saving.busy || isPreparingPhotos}
            disabled={Boolean(faulty) || isWaiting}
            onPress={onSave}
          />
        </Grow>
      </Row>
    </>
  );
}
