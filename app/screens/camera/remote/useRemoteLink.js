import { tetherProblem } from '../../../../core/camera/links/usb';
import { profileOf, useCurrentCamera } from '../../../stores/cameras';
import { useIsConnected } from '../../../stores/links';
import { useUsb } from '../../../stores/usb';

/** How the camera can be reached now. A camera on a cable stops serving Bluetooth, so the cable decides. */
export default function useRemoteLink() {
  const camera = useCurrentCamera();
  const cabled = useUsb((state) => state.camera);
  const isWireless = useIsConnected(camera);
  const noTether = camera && tetherProblem(profileOf(camera));
  const tethered = Boolean(camera) && cabled?.mode === 'tether' && !noTether;
  const transport = camera && (cabled ? 'usb' : isWireless ? 'bluetooth' : null);
  return {
    camera,
    transport,
    usbMode: cabled?.mode,
    noTether,
    tethered,
    canShoot: tethered || transport === 'bluetooth',
  };
}
