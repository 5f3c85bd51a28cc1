import { useState } from 'react';
import { Button, Caption, Grow, Notice, Row, Tap } from '../../components';
import { TARGET } from '../../theme';
import { FIELD_ORDER } from './sections';

/** Save, and one control that steps through whatever it waits for. */
export default function SaveBar({ editor: { errors, unchecked, isPreparingPhotos }, saving, onShow, onSave }) {
  const [shown, setShown] = useState(null);
  const faulty = FIELD_ORDER.find((id) => errors[id]);

  function showNext() {
    const next = unchecked.find((id) => FIELD_ORDER.indexOf(id) > FIELD_ORDER.indexOf(shown)) ?? unchecked[0];
    setShown(next);
    onShow(next);
  }

  return (
    <>
      {saving.error && <Notice tone="danger" text={saving.error.message} />}
      <Row>
        {unchecked.length > 0 && (
          <Button flexShrink={1} icon="arrow-down" label={`Next to check (${unchecked.length})`} onPress={showNext} />
        )}
        {unchecked.length === 0 && faulty && (
          <Tap flex={1} minHeight={TARGET} justifyContent="center" onPress={() => onShow(faulty)}>
            <Caption>Show what needs a fix</Caption>
          </Tap>
        )}
        <Grow minWidth={88}>
          <Button
            kind="primary"
            label="Save"
            busy={saving.busy || isPreparingPhotos}
            disabled={Boolean(faulty) || unchecked.length > 0}
            onPress={onSave}
          />
        </Grow>
      </Row>
    </>
  );
}
