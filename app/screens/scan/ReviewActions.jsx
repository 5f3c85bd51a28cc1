import { Button, Column, Grow, ProgressBar, Row } from '../../components';

export default function ReviewActions({ scan, picture, onAdd }) {
  const { pictures, room, progress, problem } = scan;
  if (progress) {
    return (
      <Column minHeight={104} justifyContent="space-between">
        <ProgressBar label={progress.label} value={progress.value} />
        <Button label="Cancel" onPress={scan.cancel} />
      </Column>
    );
  }
  const retake = {
    icon: 'refresh-outline',
    ...(picture.taken ? { label: 'Retake', onPress: scan.remove } : { label: 'Replace', onPress: scan.replace }),
  };
  const readAll = {
    label: pictures.length > 1 ? `Read ${pictures.length} pictures` : 'Read recipe',
    onPress: scan.read,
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
          <Button icon="add-outline" label="Add page" disabled={room <= 0} onPress={onAdd} />
        </Grow>
      </Row>
      <Button kind="primary" {...main} />
    </>
  );
}
