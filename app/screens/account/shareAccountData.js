import { request } from '../../data/api';
import { newId } from '../../data/ids';
import { createSink } from '../../device/scratchFiles';
import { shareFile } from '../../device/sharing';

export default async function shareAccountData() {
  const bytes = await request('/creators/me/export', { bytes: true });
  const sink = createSink(newId(), 'account-data.json');
  sink.write(bytes);
  await shareFile(sink.finish());
}
