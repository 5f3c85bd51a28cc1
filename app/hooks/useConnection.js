import { isSameCamera, profileOf } from '../stores/cameras';
import { useIsConnected } from '../stores/links';
import { useUsb } from '../stores/usb';

/** The link that a camera's next job would take, whether it is up, and the `support` for slots over it. */
export default function useConnection(camera) {
  const onBluetooth = useIsConnected(camera);
  const onCable = useUsb((state) => isSameCamera(camera, state.camera));
  const transport = onCable || !camera?.pairing ? 'usb' : 'bluetooth';
  return { transport, isConnected: onCable || onBluetooth, support: camera && profileOf(camera).support[transport] };
}
