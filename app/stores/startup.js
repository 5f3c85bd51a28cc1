import { sweep } from '../../core/records';
import { database } from '../data/records';
import { requestPersistence } from '../data/storage';
import { clearScratch } from '../device/scratchFiles';
import { loadCollections } from './collection';
import { downloadPhotos } from './photos';
import { loadPurchases } from './purchases';
import { watchReminders } from './reminders';
import { restoreSession } from './session';
import { startSync } from './sync';
import { watchForUpdates } from './update';

// The first screens have the network to themselves for this long.
const OFFLINE_COPY_DELAY_MS = 1000;
const SWEEP_DELAY_MS = 5000;

/** Reads what is stored, then starts the work that goes on in the background. Never waits on the network. */
export async function startUp() {
  await loadCollections();
  if (database.collections.recipe.getState().byId.size > 0) requestPersistence();
  await loadPurchases();
  watchReminders();
  await restoreSession();
  downloadPhotos();
  startSync();
  clearScratch();
  setTimeout(watchForUpdates, OFFLINE_COPY_DELAY_MS);
  // Left for later, since it reads what start-up does not. One that fails is made again at the next start.
  setTimeout(() => sweep(database).catch(() => {}), SWEEP_DELAY_MS);
}
