import { useNavigation } from '@react-navigation/native';
import { Body, Button, Icon, Notice, Row } from '../../../components';
import useTask from '../../../hooks/useTask';
import { cameraName } from '../../../stores/cameras';
import { connectCamera } from '../../../stores/links';
import { connectUsb, useUsb } from '../../../stores/usb';
import { colors } from '../../../theme';
import UsbPrompt from './UsbPrompt';

function Disconnected({ camera }) {
  const navigation = useNavigation();
  const connection = useTask();
  const usb = useUsb();
  const failure = connection.error?.message ?? usb.error;
  return (
    <Notice
      tone={failure ? 'danger' : 'info'}
      title="No camera connected"
      text={failure ?? 'Connect one to use these controls.'}
    >
      {camera?.pairing ? (
        <Button
          label="Connect"
          icon="bluetooth"
          busy={connection.busy}
          onPress={() => connection.run(() => connectCamera(camera))}
        />
      ) : (
        <Button label="Pair a camera" onPress={() => navigation.navigate('Pair')} />
      )}
      <Button kind="plain" label="Find camera on USB" busy={usb.connecting} onPress={connectUsb} />
    </Notice>
  );
}

export default function LinkStatus({ link: { camera, transport, noTether } }) {
  if (!transport) return <Disconnected camera={camera} />;
  const isUsb = transport === 'usb';
  return (
    <>
      <Row>
        <Icon name={isUsb ? 'flash-outline' : 'bluetooth'} size={18} color={colors.accent} />
        <Body>{`${cameraName(camera)} over ${isUsb ? 'USB' : 'Bluetooth'}`}</Body>
      </Row>
      {isUsb && noTether && <Notice text="Unplug the cable to release the shutter over Bluetooth." />}
      {isUsb && !noTether && <UsbPrompt mode="tether" reason="The shutter and exposure need the tether mode." />}
    </>
  );
}
