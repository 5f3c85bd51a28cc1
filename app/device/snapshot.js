import { captureRef } from 'react-native-view-shot';

/** The address of a temporary JPEG of a view, at the screen's own resolution. */
export async function snapshot(view) {
  const path = await captureRef(view, { format: 'jpg', quality: 0.92 });
  // iOS answers with a bare path.
  return path.startsWith('/') ? `file://${path}` : path;
}
