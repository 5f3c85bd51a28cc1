import { MAX_LAYOUT_FILE_BYTES, profileOf, readLayoutFile, writeLayoutFile } from '../../core/camera';
import { newId } from '../data/ids';
import { createSink, pickFile } from '../device/scratchFiles';
import { shareFile } from '../device/sharing';
import { createCollection } from './collection';

/** Each layout ever proved on this phone: `{ id, demo, layout }`. A camera uses only those proved on itself. */
export const useLayouts = createCollection('layout');

export async function shareLayout(camera) {
  const { name, bytes } = writeLayoutFile({ layout: profileOf(camera).layout, demo: camera.demo });
  const sink = createSink(newId(), name);
  sink.write(bytes);
  await shareFile(sink.finish());
}

/** The layout in a file of the user's choice, still to be proved on `camera`; or null when none was chosen. */
export async function pickLayout(camera) {
  const file = await pickFile();
  if (!file) return null;
  try {
    return readLayoutFile(await file.read(0, Math.min(file.size, MAX_LAYOUT_FILE_BYTES + 1)), camera);
  } finally {
    await file.discard();
  }
}
