import { MAX_PAGES } from '../../../core/scan/limits';
import { Button, Column, Grow, ProgressBar, Row } from '../../components';

export default function ReviewActions({
  scan: { pictures, progress, problem, read, cancel },
  picture,
  onRetake,
  onAdd,
}) {
  if (progress) {
    return (
      <Column minHeight={104} justifyContent="space-between">
        <ProgressBar label={progress.label} value={progress.value} />
        <Button label="Cancel" onPress={cancel} />
      </Column>
    );
  }
  const retake = { label: picture.taken ? 'Retake' : 'Replace', icon: 'refresh-outline', onPress: onRetake };
  const readAll = {
    label: pictures.length > 1 ? `Read ${pictures.length} pictures` : 'Read recipe',
    onPress: () => read(),
  };
  // Reading the same picture again helps only after a change of script.
  const [main, other] = problem?.tone === 'warning' ? [retake, { ...readAll, label: 'Read again' }] : [readAll, retake];
  return (
    <>
      <Row>
        <Grow>
          <Button {...other} />
        </Grow>
        <Grow>
          <Button icon="add-outline" label="Add page" disabled={pictures.length >= MAX_PAGES} onPress={onAdd} />
        </Grow>
      </Row>
      <Button kind="primary" {...main} />
    </>
  );
}
