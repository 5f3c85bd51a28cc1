import { slotSupport } from '../../core/camera';
import { useIsConnected } from '../stores/links';

/** The link that a camera's next job would take, whether it is up, and the `support` for slots over it. */
export default function useConnection(camera) {
  const isConnected = useIsConnected(camera);
  const transport = 'bluetooth';
  return { transport, isConnected, support: camera && slotSupport(camera, transport) };
}
