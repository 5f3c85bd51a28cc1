import { useConnection } from '../../../stores/cameraManager';
import { useCurrentCamera } from '../../../stores/cameras';

/** The current camera and its Connection. */
export default function useRemoteLink() {
  const camera = useCurrentCamera();
  return { camera, ...useConnection(camera) };
}
