export { createBluetoothLink } from './links/bluetooth/link.js';
export { handOverToWifi } from './links/wifi/handover.js';
export { createWifiLink } from './links/wifi/link.js';
export { fitRecipe } from './profiles/fit.js';
export { BODIES, findBody, lackedFields, missingFields, simulationsOf } from './profiles/bodies.js';
export { layoutProblem } from './profiles/layout.js';
export { LINK_NAMES, resolveProfile } from './profiles/profile.js';
export { slotName } from './profiles/slot-name.js';
export { realClock } from './clock.js';
export { CameraError, PAIRING_PATH, asCameraError } from './errors.js';
export {
  checkRestore,
  deleteBackup,
  describeScope,
  listUndoCopies,
  listedBackups,
  partOfBackup,
  undoRequest,
} from './jobs/backups.js';
export { bodyOf, cameraName, chosenCamera, profileOf, slotCountOf } from './cameras.js';
export { NO_CONNECTION } from './capabilities.js';
export { activeJobsOf, isActive } from './jobs/board.js';
export { countFrames, describeJob, followUps } from './jobs/describe.js';
export { planRestore } from './jobs/restores.js';
export { isSend, overlappedSends, refreshRequest, sendContents, sendRequest, slotsOfRequest } from './jobs/sends.js';
export { createCameraManager } from './manager.js';
export { placeRecipes } from './placement.js';
export { createSlotFinder, originOf, sourceOf, withOrigins } from './slot-origins.js';
export { createCameraQueue } from './jobs/queue.js';
export { SLOT_STATUS, describeHeld, isSettled, listSlots, nameHeld } from './jobs/report.js';
export { MAX_LAYOUT_FILE_BYTES, readLayoutFile, writeLayoutFile } from './learning/layout-file.js';
export { learnLayout } from './learning/learn.js';
export { cableProblem, layoutLimits, setupOffer } from './learning/offer.js';
export { createTransferLog } from './log.js';
export { findExactRecipe, findLook, recipeOfSlot } from './looks.js';
export { planWrite } from './plan.js';
export { createVirtualBluetooth } from './virtual/bluetooth/port.js';
export { DEMO_BODIES, createVirtualBody } from './virtual/body.js';
export { createVirtualWifi } from './virtual/wifi/port.js';
