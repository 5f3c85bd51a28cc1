import { useNavigation } from '@react-navigation/native';
import { LINK_NAMES } from '../../../../core/camera';
import { Body, Button, Caption, Grow, Icon, Notice, Row } from '../../../components';
import useTask from '../../../hooks/useTask';
import { cameraManager, useCameraState } from '../../../stores/cameraManager';
import { useWifiState, wifiRemote } from '../../../stores/wifiRemote';
import { colors } from '../../../theme';
import UsbPrompt from '../UsbPrompt';

const LINK_ICONS = {
  [LINK_NAMES.bluetooth]: 'bluetooth',
  [LINK_NAMES.usb]: 'flash-outline',
  [LINK_NAMES.wifi]: 'wifi',
};

function Disconnected({ camera }) {
  const navigation = useNavigation();
  const connection = useTask();
  const usb = useCameraState((state) => state.cable);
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
          onPress={() => connection.run(() => cameraManager.connect(camera.id))}
        />
      ) : (
        <Button label="Pair a camera" onPress={() => navigation.navigate('Pair')} />
      )}
      <Button kind="plain" label="Find camera on USB" busy={usb.isConnecting} onPress={cameraManager.findOnCable} />
    </Notice>
  );
}

export default function LinkStatus({ link: { camera, can, isConnected, remoteLinkName }, isShooting }) {
  const isWifiOn = useWifiState(({ phase }) => phase === 'on');
  if (!isConnected) return <Disconnected camera={camera} />;
  return (
    <>
      <Row>
        <Icon name={LINK_ICONS[remoteLinkName]} size={18} color={colors.accent} />
        <Grow>
          <Body>{camera.demo ? 'Demo camera' : camera.model}</Body>
          <Caption>{`Connected over ${remoteLinkName}`}</Caption>
        </Grow>
        {isWifiOn && <Button kind="plain" label="End Wi-Fi" disabled={isShooting} onPress={wifiRemote.end} />}
      </Row>
      {can.shutter.reason && <Notice text={can.shutter.reason} />}
      <UsbPrompt capability={can.shutter} reason="The shutter and exposure need the tether mode." />
    </>
  );
}
