import { useState } from 'react';
import { Body, Button, Grow, Notice, Row, Section } from '../../../components';
import useTask from '../../../hooks/useTask';
import { useConnection } from '../../../stores/cameraManager';
import { useCurrentCamera } from '../../../stores/cameras';
import { pickRawFromFiles } from '../../../stores/raw';
import UsbPrompt from '../UsbPrompt';
import CardPicker from './CardPicker';
import { formatSize } from './formatSize';

/** The cable, and the choice of RAW file. */
export default function RawSource({ source, disabled }) {
  const [onCard, setOnCard] = useState(false);
  const { can } = useConnection(useCurrentCamera());
  const picking = useTask();
  return (
    <>
      {!onCard && (
        <UsbPrompt capability={can.raw} reason="The camera’s own processor develops the RAW file, over the cable." />
      )}
      <Section title="RAW file">
        <Body tone={source ? undefined : 'quiet'}>
          {source ? `${source.name}, ${formatSize(source.size)}` : 'Choose a RAF that was shot with this camera.'}
        </Body>
        <Row>
          <Grow>
            <Button label="From card" disabled={disabled} onPress={() => setOnCard(true)} />
          </Grow>
          <Grow>
            <Button
              label="From Files"
              busy={picking.busy}
              disabled={disabled}
              onPress={() => picking.run(pickRawFromFiles)}
            />
          </Grow>
        </Row>
        {picking.error && <Notice tone="danger" text={picking.error.message} />}
      </Section>
      {onCard && <CardPicker onClose={() => setOnCard(false)} />}
    </>
  );
}
