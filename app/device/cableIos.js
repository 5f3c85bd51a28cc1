// iOS runs whole transactions, and lists the camera's card before any of ours.
import { realClock } from '../../core/camera/clock';
import { CameraError } from '../../core/camera/errors';
import { createCommandConnection } from '../../core/camera/links/usb';
import { OPERATION } from '../../core/camera/ptp/codes';
import cable from '../../modules/camera-cable';
import { failingAs } from './cableErrors';

// Listing 1,771 files took 32 s on an X100VI (Th0rgal/fuji-bridge), so this allows for a card of 15,000.
const OPEN_MS = 5 * 60_000;
const LISTING_POLL_MS = 200;
const LISTING_STALL_MS = 2000;

/** Resolves once the card is listed, so that no command's deadline runs out in the queue behind that. */
async function awaitCardListing(connection) {
  let counted = 0;
  for (let stalledMs = 0; stalledMs < LISTING_STALL_MS; stalledMs += LISTING_POLL_MS) {
    const { isComplete, itemCount } = await cable.getListing();
    if (isComplete) return;
    if (itemCount > counted) stalledMs = 0;
    counted = itemCount;
    await realClock.sleep(LISTING_POLL_MS);
  }
  // A mode with no card may never report its listing. An answer shows that the queue is free.
  await connection.exchange({ code: OPERATION.getDeviceInfo, id: 0 });
}

export const iosCable = {
  openMs: OPEN_MS,
  async requestAccess() {
    if (!(await cable.authorize())) throw new CameraError('usbDenied');
  },
  async connect() {
    const connection = createCommandConnection({
      exchange: (...request) => cable.exchange(...request).catch(failingAs('cableLost')),
      close: () => cable.close(),
    });
    await awaitCardListing(connection);
    return connection;
  },
};
