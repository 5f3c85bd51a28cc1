import { CameraDrawing, Caption, Card, Grow, Heading, Row } from '../../components';
import useConnection from '../../hooks/useConnection';
import { Lamp } from './Camera.styles';

export default function CameraCard({ camera }) {
  const { transport, isConnected } = useConnection(camera);
  const idle = camera.pairing ? 'Connects when you send' : 'Connect USB-C';
  return (
    <Card flexDirection="row" alignItems="center" gap={16}>
      <CameraDrawing width={96} lit={isConnected} />
      <Grow gap={2}>
        <Heading fontSize={20}>{camera.demo ? 'Demo camera' : camera.model}</Heading>
        <Caption>{camera.demo ? `A simulated ${camera.model}` : `Firmware ${camera.firmware ?? 'not known'}`}</Caption>
        <Row gap={6} role="status">
          <Lamp on={isConnected} />
          <Caption>{isConnected ? `Connected by ${transport === 'usb' ? 'USB' : 'Bluetooth'}` : idle}</Caption>
        </Row>
      </Grow>
    </Card>
  );
}
