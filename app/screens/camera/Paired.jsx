import { cameraName, slotCountOf } from '../../../core/camera';
import { Body, CameraDrawing, Card, Column, Heading, Notice } from '../../components';
import LinkSupport from './LinkSupport';
import { SetupButton } from './setup/SetupEntry';
import useSetupOffer from './setup/useSetupOffer';
import StandbyOption from './StandbyOption';

export default function Paired({ camera }) {
  const offer = useSetupOffer(camera);
  const facts = [
    cameraName(camera),
    camera.firmware && `firmware ${camera.firmware}`,
    camera.supported && `${slotCountOf(camera)} slots`,
  ];
  return (
    <>
      <Column alignItems="center" gap={2} paddingTop={8}>
        <CameraDrawing width={180} lit />
        <Heading fontSize={24} marginTop={16} aria-live="polite">
          {camera.pairing ? 'Paired' : 'Connected'}
        </Heading>
        <Body tone="quiet" textAlign="center">
          {facts.filter(Boolean).join(' · ')}
        </Body>
      </Column>
      {camera.demo && (
        <Notice text="This camera is simulated inside the app. Nothing that you send to it reaches a real one." />
      )}
      {!camera.supported && (
        <Notice
          tone="warning"
          title="This model is not supported"
          text="The app can try to back it up and release its shutter."
        />
      )}
      <Card>
        <LinkSupport camera={camera} />
        {offer?.isNeeded && <SetupButton camera={camera} />}
      </Card>
      <StandbyOption camera={camera} />
    </>
  );
}
