import useEntitled from '../../../hooks/useEntitled';
import { useConnection } from '../../../stores/cameraManager';
import { isRendering, sourceFor, useRaw, useRenderJob } from '../../../stores/raw';
import { useCurrentCamera } from '../../../stores/cameras';

/** What both screens need before they can render. */
export default function useRawSetup() {
  const entitled = useEntitled();
  const camera = useCurrentCamera();
  const { can, isOnCable } = useConnection(camera);
  const source = useRaw((state) => sourceFor(state.source, isOnCable ? camera : null));
  const busy = [useRenderJob('rawPreview'), useRenderJob('bracket')].some(isRendering);
  return { entitled, source, busy, canRender: Boolean(entitled && source && !busy && can.raw.isReady) };
}
