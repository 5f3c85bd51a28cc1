export { claimRecords, libraryOwner, openLibrary, releaseRecords } from './accounts.js';
export { SYNCED_KINDS } from './outgoing.js';
export { downloadPhotos } from './photos.js';
export { uploadPicture } from './requests.js';
export { cancelSubmission, sendSubmissions } from './submissions.js';
export { synchronise } from './synchronise.js';
