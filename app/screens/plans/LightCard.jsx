import { describeLight, describeZone, instantAt, shownZone } from '../../../core/light';
import { Body, Caption, Card, Grow, Row, Strong } from '../../components';
import { SKY, space } from '../../theme';
import LightTimeline from './LightTimeline';
import { PhaseButton, PhaseLine, Swatch } from './Plans.styles';

function Phase({ half, row: { phase, label, text, start }, onPick }) {
  const content = (
    <>
      <Swatch backgroundColor={SKY[phase]} />
      <Grow>
        <Caption>{label}</Caption>
        <Body figures fontSize={14} testID={`${half}-${phase}`.toLowerCase()}>
          {text}
        </Body>
      </Grow>
    </>
  );
  if (!onPick || !start) return <PhaseLine>{content}</PhaseLine>;
  return (
    <PhaseButton aria-label={`${label} ${text}. Start then`} onPress={() => onPick(start)}>
      {content}
    </PhaseButton>
  );
}

/** The light on a draft's date. With `onPick`, a phase can be tapped for the `{ date, time }` at which it begins. */
export default function LightCard({ draft, time, onPick }) {
  const { lat, lng, date } = draft;
  const timeZone = shownZone(draft);
  const day = { lat, lng, date, timeZone };
  const { note, morning, evening } = describeLight(day);
  const zone = describeZone(timeZone, instantAt({ date, time: time ?? '12:00' }, timeZone));
  return (
    <Card>
      <LightTimeline day={day} time={time} />
      {note && <Body tone="accent">{note}</Body>}
      <Row alignItems="flex-start" gap={space.sm}>
        {Object.entries({ Morning: morning, Evening: evening }).map(([half, rows]) => (
          <Grow key={half}>
            <Strong>{half}</Strong>
            {rows.map((row) => (
              <Phase key={row.phase} half={half} row={row} onPick={onPick} />
            ))}
          </Grow>
        ))}
      </Row>
      <Caption>{`Times are in ${zone}.${onPick ? ' Tap one to start then.' : ''}`}</Caption>
    </Card>
  );
}
