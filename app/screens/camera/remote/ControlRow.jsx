import { Body, Caption, Grow, IconButton, ListRow, Row, Strong } from '../../../components';

const NO_CHOICE = 'The camera offers no choice now. Check its dials.';

/** One exposure control. `reading` is what `readControls` gave for it, or undefined while nothing is read. */
export default function ControlRow({ control: { label, format }, reading, isBusy, onOpen, onStep }) {
  const { value = null, values = [], canStep = false, reason = NO_CHOICE } = reading ?? {};
  const hasChoice = canStep || values.length > 0;
  const shown = (
    <Strong figures tone={hasChoice ? 'accent' : undefined}>
      {value === null ? '–' : format(value)}
    </Strong>
  );
  if (canStep) {
    return (
      <Row minHeight={52} gap={0}>
        <Grow>
          <Body>{label}</Body>
        </Grow>
        <IconButton label={`${label} down`} icon="remove" repeatable disabled={isBusy} onPress={() => onStep(-1)} />
        {shown}
        <IconButton label={`${label} up`} icon="add" repeatable disabled={isBusy} onPress={() => onStep(1)} />
      </Row>
    );
  }
  return (
    <>
      <ListRow label={label} trailing={shown} disabled={!hasChoice || isBusy} onPress={onOpen} />
      {reading && !hasChoice && <Caption>{reason}</Caption>}
    </>
  );
}
