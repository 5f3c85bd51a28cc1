import { Caption, Column, Heading } from '../../../components';
import useConnection from '../../../hooks/useConnection';
import { cameraName } from '../../../stores/cameras';
import { formatMoment } from './wording';

/** What is being sent, and to which camera over which link. */
export default function Destination({ name, camera }) {
  const { transport } = useConnection(camera);
  return (
    <Column gap={2}>
      <Heading fontSize={22}>{name}</Heading>
      <Caption>{`To ${camera.demo ? '' : 'your '}${cameraName(camera)} over ${transport === 'usb' ? 'USB' : 'Bluetooth'}`}</Caption>
      <Caption>
        {camera.readAt ? `Slots as read on ${formatMoment(camera.readAt)}` : 'Its slots have not been read yet'}
      </Caption>
    </Column>
  );
}
