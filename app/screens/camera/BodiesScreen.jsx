import { BODIES } from '../../../core/camera';
import { Body, Caption, Card, Column, Evidence, Grow, Heading, Row, Screen } from '../../components';

const NEWEST_FIRST = [...BODIES].reverse();

export default function BodiesScreen() {
  return (
    <Screen title="Supported cameras">
      <Body tone="quiet">
        How each body’s slots can be written. “Confirmed by others” means that another project did it on that body, and
        “inferred” that it should work but nobody reports it. A body that “needs a set-up” can try to teach the app
        where it keeps its recipes. Neither that nor the rest of this app has yet been tried on a real camera.
      </Body>
      <Column>
        {NEWEST_FIRST.map((body) => (
          <Card key={body.model}>
            <Row>
              <Grow>
                <Heading>{body.model}</Heading>
              </Grow>
              <Caption>{`C1 to C${body.slotCount}`}</Caption>
            </Row>
            {['bluetooth', 'usb'].map((transport) => (
              <Evidence
                key={transport}
                transport={transport}
                status={body[transport].status}
                message={body[transport].note}
              />
            ))}
          </Card>
        ))}
      </Column>
    </Screen>
  );
}
