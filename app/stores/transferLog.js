import { createTransferLog } from '../../core/camera';
import { newId } from '../data/ids';
import { createSink } from '../device/scratchFiles';
import { shareFile } from '../device/sharing';

/** The one log of every link and queue, since the app started. */
export const transferLog = createTransferLog();

export async function exportTransferLog() {
  const sink = createSink(newId(), 'transfer-log.txt');
  sink.write(new TextEncoder().encode(transferLog.text()));
  await shareFile(sink.finish());
}
