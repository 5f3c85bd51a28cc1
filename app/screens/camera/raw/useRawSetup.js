import useEntitled from '../../../hooks/useEntitled';
import { isRendering, sourceFor, useRaw } from '../../../stores/raw';
import { useUsb } from '../../../stores/usb';

/** What both screens need before they can render. */
export default function useRawSetup() {
  const entitled = useEntitled();
  const camera = useUsb((state) => state.camera);
  const source = useRaw((state) => sourceFor(state.source, camera));
  const busy = useRaw((state) => isRendering(state.rawPreview) || isRendering(state.bracket));
  return { entitled, source, busy, canRender: Boolean(entitled && source && !busy && camera?.mode === 'conversion') };
}
