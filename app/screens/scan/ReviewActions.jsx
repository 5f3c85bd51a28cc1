import { MAX_PAGES } from '../../../core/scan/limits';
import { Button, Column, Grow, ProgressBar, Row } from '../../components';

export default function ReviewActions({ scan: { pictures, progress, read, cancel }, onRetake, onAdd }) {
  if (progress) {
    return (
      <Column minHeight={104} justifyContent="space-between">
        <ProgressBar label={progress.label} value={progress.value} />
        <Button label="Cancel" onPress={cancel} />
      </Column>
    );
  }
  return (
    <>
      <Row>
        <Grow>
          <Button icon="refresh-outline" label="Retake" onPress={onRetake} />
        </Grow>
        <Grow>
          <Button icon="add-outline" label="Add page" disabled={pictures.length >= MAX_PAGES} onPress={onAdd} />
        </Grow>
      </Row>
      <Button
        kind="primary"
        label={pictures.length > 1 ? `Read ${pictures.length} pictures` : 'Read recipe'}
        onPress={() => read()}
      />
    </>
  );
}
