import { useState } from 'react';
import { Caption, Icon, Row, Sheet, Tap, describeEvidence } from '../../components';
import { useConnection } from '../../stores/cameraManager';
import LinkSupport from './LinkSupport';

/** How well the link in use is known to work with this body. A tap gives the whole account, for both links. */
export default function SupportChip({ camera }) {
  const { transport, support } = useConnection(camera);
  const [isOpen, setIsOpen] = useState(false);
  if (!support) return null;
  const { text, icon, color } = describeEvidence(transport, support.status);
  return (
    <>
      <Tap minHeight={44} justifyContent="center" alignSelf="flex-start" onPress={() => setIsOpen(true)}>
        <Row gap={6}>
          <Icon name={icon} size={16} color={color} />
          <Caption>{text}</Caption>
        </Row>
      </Tap>
      {isOpen && (
        <Sheet title={`Sending to the ${camera.model}`} onClose={() => setIsOpen(false)}>
          <LinkSupport camera={camera} />
        </Sheet>
      )}
    </>
  );
}
