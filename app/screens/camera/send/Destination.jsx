import { useState } from 'react';
import { cameraName } from '../../../../core/camera';
import { Button, Caption, FittedText, Grow, Heading, Row } from '../../../components';
import { useConnection } from '../../../stores/cameraManager';
import { useCameras } from '../../../stores/cameras';
import CameraList from '../CameraList';
import { formatMoment } from '../wording';

/** What is being sent, and to which camera over which link. */
export default function Destination({ name, camera }) {
  const { linkName, can } = useConnection(camera);
  const hasOthers = useCameras((state) => state.list.length > 1);
  const [isSwitching, setIsSwitching] = useState(false);
  const link = can.slots.isReady ? ` over ${linkName}` : '';
  return (
    <Row alignItems="flex-start">
      <Grow gap={2}>
        <FittedText type={Heading} text={name} largest={22} smallest={14} lines={3} />
        <Caption>{`To ${camera.demo ? '' : 'your '}${cameraName(camera)}${link}`}</Caption>
        <Caption>
          {camera.readAt ? `Slots as read on ${formatMoment(camera.readAt)}` : 'Its slots have not been read yet'}
        </Caption>
      </Grow>
      {hasOthers && (
        <Button
          kind="plain"
          icon="swap-horizontal-outline"
          label="Switch"
          aria-label="Switch camera"
          onPress={() => setIsSwitching(true)}
        />
      )}
      {isSwitching && <CameraList current={camera} onClose={() => setIsSwitching(false)} />}
    </Row>
  );
}
