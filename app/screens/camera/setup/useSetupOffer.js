import { setupOffer } from '../../../../core/camera';
import { useLayouts } from '../../../stores/layouts';

export const SETUP_LABELS = {
  learn: 'Set up wireless sending',
  reprove: 'Set up wireless sending again',
  confirm: 'Confirm wireless sending',
};

/** What a set-up can do for this camera: `setupOffer` of core/camera. */
export default function useSetupOffer(camera) {
  const layouts = useLayouts((state) => state.list);
  return setupOffer(camera, layouts);
}
