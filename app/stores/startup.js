import { sweep } from '../../core/records';
import { database } from '../data/records';
import { followCable } from './cameraChoice';
import { clearScratch } from '../device/scratchFiles';
import { loadCollections } from './collection';
import { downloadPhotos } from './photos';
import { loadPurchases } from './purchases';
import { watchReminders } from './reminders';
import { restoreSession } from './session';
import { startSync } from './sync';
import { watchUsb } from './usb';

const SWEEP_DELAY_MS = 5000;

/** Reads what is stored, then starts the work that goes on in the background. Never waits on the network. */
export async function startUp() {
  await loadCollections();
  await loadPurchases();
  watchReminders();
  followCable();
  watchUsb();
  await restoreSession();
  downloadPhotos();
  startSync();
  clearScratch();
  // Left for later, since it reads what start-up does not. One that fails is made again at the next start.
  setTimeout(() => sweep(database).catch(() => {}), SWEEP_DELAY_MS);
}
