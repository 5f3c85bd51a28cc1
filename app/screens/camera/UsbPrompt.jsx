import { cameraName } from '../../../core/camera';
import { modeSteps } from '../../../core/camera/links/usb';
import { Button, Notice, attempt } from '../../components';
import { cameraManager, useCameraState, useConnection } from '../../stores/cameraManager';
import { useCameras, useCurrentCamera } from '../../stores/cameras';
import { demoBody } from '../../stores/demo';

/** Leads the user to the cable, in the USB mode that a Capability needs. It shows nothing where that would not help. */
export default function UsbPrompt({ capability: { usbMode }, reason }) {
  const camera = useCurrentCamera();
  const { isOnCable } = useConnection(camera);
  const { cameraId, isConnecting, error } = useCameraState((state) => state.cable);
  const cabled = useCameras((state) => state.byId.get(cameraId));
  const setUpDemo = () => demoBody(camera?.model).setSwitches({ cable: true, usbMode, power: 'on' });

  if (!usbMode) return null;
  if (isOnCable) {
    return (
      <Notice title="Change the camera’s USB mode" text={`${reason} ${modeSteps(usbMode)}`}>
        {camera.demo && <Button label="Change it on the demo camera" onPress={setUpDemo} />}
      </Notice>
    );
  }
  return (
    <Notice
      tone={error ? 'danger' : 'info'}
      title="Connect USB-C"
      text={error ?? `${reason} ${modeSteps(usbMode, { pluggedIn: false })}`}
    >
      {camera?.demo && <Button label="Plug in the demo camera" disabled={isConnecting} onPress={setUpDemo} />}
      {cabled ? (
        <Button
          label={`Use the ${cameraName(cabled)} on the cable`}
          onPress={() => attempt(() => cameraManager.choose(cameraId))}
        />
      ) : (
        <Button
          label="Find camera on USB"
          kind={camera?.demo ? 'plain' : 'outline'}
          busy={isConnecting}
          onPress={cameraManager.findOnCable}
        />
      )}
    </Notice>
  );
}
