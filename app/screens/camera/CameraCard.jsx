import { CameraDrawing, Caption, Card, Grow, Heading, Row } from '../../components';
import { useConnection } from '../../stores/cameraManager';
import { Lamp } from './Camera.styles';

export default function CameraCard({ camera }) {
  const { remoteLinkName, isConnected } = useConnection(camera);
  const idle = camera.pairing ? 'Connects when you send' : 'Not plugged in';
  return (
    <Card flexDirection="row" alignItems="center" gap={16}>
      <CameraDrawing width={96} lit={isConnected} />
      <Grow gap={2}>
        <Heading fontSize={20}>{camera.demo ? 'Demo camera' : camera.model}</Heading>
        <Caption>{camera.demo ? `A simulated ${camera.model}` : `Firmware ${camera.firmware ?? 'not known'}`}</Caption>
        <Row gap={6} role="status">
          <Lamp on={isConnected} />
          <Caption>{isConnected ? `Connected by ${remoteLinkName}` : idle}</Caption>
        </Row>
      </Grow>
    </Card>
  );
}
