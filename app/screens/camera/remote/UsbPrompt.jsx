import { modeSteps } from '../../../../core/camera/links/usb';
import { Button, Notice } from '../../../components';
import { useCurrentCamera } from '../../../stores/cameras';
import { demoBody } from '../../../stores/demo';
import { connectUsb, useUsb } from '../../../stores/usb';

/** Leads the user to a camera on the cable in USB `mode`, and shows nothing once there is one. */
export default function UsbPrompt({ mode, reason }) {
  const { camera, connecting, error } = useUsb();
  const current = useCurrentCamera();
  const setUpDemo = () => demoBody(current?.model).setSwitches({ cable: true, usbMode: mode, power: 'on' });

  if (camera?.mode === mode) return null;
  if (camera) {
    return (
      <Notice title="Change the camera’s USB mode" text={`${reason} ${modeSteps(mode)}`}>
        {camera.demo && <Button label="Change it on the demo camera" onPress={setUpDemo} />}
      </Notice>
    );
  }
  return (
    <Notice
      tone={error ? 'danger' : 'info'}
      title="Connect USB-C"
      text={error ?? `${reason} ${modeSteps(mode, { pluggedIn: false })}`}
    >
      {current?.demo && <Button label="Plug in the demo camera" disabled={connecting} onPress={setUpDemo} />}
      <Button
        label="Find camera on USB"
        kind={current?.demo ? 'plain' : 'outline'}
        busy={connecting}
        onPress={connectUsb}
      />
    </Notice>
  );
}
