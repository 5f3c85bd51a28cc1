import { bodyOf } from '../../core/camera/cameras';
import { useCurrentCamera } from '../stores/cameras';

/** The body of the camera in use, or null when none is paired. */
export default function usePairedBody() {
  return bodyOf(useCurrentCamera());
}
