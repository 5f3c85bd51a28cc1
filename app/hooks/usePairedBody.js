import { findBody } from '../../core/camera';
import { useCurrentCamera } from '../stores/cameras';

/** The profile of the camera in use, or null when none is paired. */
export default function usePairedBody() {
  const { model, firmware } = useCurrentCamera() ?? {};
  return model ? findBody(model, firmware) : null;
}
