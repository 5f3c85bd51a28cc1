import { createTransferLog } from '../../core/camera';

/** The one log of every link and queue, since the app started. */
export const transferLog = createTransferLog();
