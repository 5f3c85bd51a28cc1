// What the self-check tries. Each check resolves to a note or throws, and removes whatever it made.
import { LINK_NAMES, realClock } from '../../../core/camera';
import { sameBytes } from '../../../core/camera/bytes';
import { FIELD, PHOTO_HEAD_BYTES, completeRecipe, encodeShareCode, readRecipeFromPhoto } from '../../../core/recipe';
import { recipesOnPages } from '../../../core/scan/pages';
import { SAMPLE_CARD } from '../../../core/scan/sampleCard';
import { newId } from '../../data/ids';
import { storage } from '../../data/storage';
import { deleteFile, listFiles, readFile, writeFile } from '../../device/files';
import {
  cancelReminder,
  onReminderShown,
  requestNotificationPermission,
  scheduleReminder,
} from '../../device/notifications';
import { shrinkPicture } from '../../device/pictures';
import { loadSampleCard } from '../../device/sampleCard';
import { createSink, pickFile, pickOriginalPhoto } from '../../device/scratchFiles';
import { deleteSecret, readSecret, writeSecret } from '../../device/secrets';
import { snapshot } from '../../device/snapshot';
import { recognisePicture } from '../../device/textRecognition';
import { cameraManager } from '../cameraManager';
import { CheckFailed, CheckSkipped } from './report';

export const SAMPLE_RECIPE = completeRecipe({ name: 'Self-check', ...SAMPLE_CARD.values });
export const SAMPLE_CODE = encodeShareCode(SAMPLE_RECIPE);

const NAME = 'self-check';
// Longer than iOS keeps in its index, with letters of one to four bytes.
const SAMPLE_TEXT = 'Acros é 桜 📷 '.repeat(5000);
const NOTIFICATION_MS = 20_000;

function ensure(isTrue, failure) {
  if (!isTrue) throw new CheckFailed(failure);
}

async function checkRecords() {
  const readBack = async () => (await storage.read([NAME]))[0][1];
  try {
    await storage.write([[NAME, SAMPLE_TEXT]]);
    ensure((await readBack()) === SAMPLE_TEXT, 'A record read back changed.');
  } finally {
    await storage.write([[NAME, null]]);
  }
  ensure((await readBack()) === null, 'A deleted record was still there.');
}

async function checkFiles() {
  const path = `${NAME}/sample.bin`;
  const bytes = new TextEncoder().encode(SAMPLE_TEXT);
  try {
    await writeFile(path, bytes.subarray(1));
    await writeFile(path, bytes);
    ensure(sameBytes(await readFile(path), bytes), 'A file read back changed.');
  } finally {
    await deleteFile(path);
  }
  ensure((await listFiles(NAME)).length === 0, 'A deleted file was still there.');

  const sink = createSink(newId(), 'sample.bin');
  await sink.write(bytes.subarray(0, 1000));
  await sink.write(bytes.subarray(1000));
  const file = sink.finish();
  try {
    ensure(
      sameBytes(await file.read(900, 200), bytes.subarray(900, 1100)),
      'A file written in pieces read back changed.',
    );
  } finally {
    file.discard();
  }
}

async function checkSecureStore() {
  const secret = newId();
  try {
    await writeSecret(NAME, secret);
    ensure((await readSecret(NAME)) === secret, 'A secret read back changed.');
  } finally {
    await deleteSecret(NAME);
  }
  ensure((await readSecret(NAME)) === null, 'A deleted secret was still there.');
}

function misreadLabels(page) {
  const values = recipesOnPages([page])[0]?.values ?? {};
  const wrong = Object.keys(SAMPLE_CARD.values).filter((id) => values[id] !== SAMPLE_CARD.values[id]);
  return wrong.map((id) => FIELD[id].label);
}

const recognise = (picture) => recognisePicture(picture, { script: 'Latin' });

async function checkTextRecognition() {
  const misread = misreadLabels(await recognise(await loadSampleCard()));
  ensure(misread.length === 0, `Misread: ${misread.join(', ')}.`);
}

async function checkSnapshot({ card }) {
  const picture = await shrinkPicture(await snapshot(card));
  const { shareCode } = await recognise(picture);
  const size = `${picture.width} × ${picture.height}`;
  ensure(shareCode === SAMPLE_CODE, `The QR code could not be read from a snapshot of ${size}.`);
  return `Its QR code read back, at ${size}.`;
}

async function checkNotification() {
  const permission = await requestNotificationPermission();
  if (permission === 'unavailable') throw new CheckSkipped('This browser shows none.');
  if (permission !== 'granted') throw new CheckSkipped('Notifications are not allowed for this app.');
  let stopListening;
  const shown = new Promise((resolve) => (stopListening = onReminderShown((id) => id === NAME && resolve())));
  try {
    await scheduleReminder({ id: NAME, at: new Date(), title: 'Self-check', body: 'Notifications work.' });
    await realClock.within(NOTIFICATION_MS, shown).catch(() => ensure(false, 'None arrived within 20 seconds.'));
  } finally {
    stopListening();
    await cancelReminder(NAME);
  }
}

async function checkCamera() {
  const camera = cameraManager.current();
  if (!camera) throw new CheckSkipped('No camera is paired.');
  // The settings file holds the serial number and the Wi-Fi password, so only its size leaves the job.
  async function run({ link, signal }) {
    const { file } = await link.backup({ signal });
    const { body, firmware } = link.profile;
    const name = `${camera.demo ? 'Demo ' : ''}${body?.model ?? 'Unknown body'} ${firmware}`;
    return { result: `${name}: ${file.length} bytes over ${LINK_NAMES[link.transport]}.` };
  }
  const request = { kind: 'selfCheck', title: 'Self-check', page: 'SelfCheck' };
  return cameraManager.perform(request, { cameraId: camera.id, run });
}

const checkPicker = (pick) => async () => {
  const file = await pick();
  if (!file) throw new CheckSkipped('No photo was chosen.');
  try {
    const head = await file.read(0, Math.min(file.size, PHOTO_HEAD_BYTES));
    ensure(readRecipeFromPhoto(head), 'No maker note: the picker dropped it, or that was no Fujifilm original.');
  } finally {
    file.discard();
  }
};

/** Those that need nothing from the owner but a permission. */
export const AUTOMATIC_CHECKS = [
  { id: 'records', label: 'Storage', run: checkRecords },
  { id: 'files', label: 'Files', run: checkFiles },
  { id: 'secureStore', label: 'Secure store', run: checkSecureStore },
  { id: 'textRecognition', label: 'Text recognition', run: checkTextRecognition },
  { id: 'snapshot', label: 'Card snapshot', run: checkSnapshot },
  { id: 'notification', label: 'Notification', run: checkNotification },
  { id: 'camera', label: 'Download from the camera', run: checkCamera },
];

export const PICKER_CHECKS = [
  { id: 'photoPicker', label: 'JPEG from Photos', run: checkPicker(pickOriginalPhoto) },
  { id: 'filePicker', label: 'JPEG from Files', run: checkPicker(pickFile) },
];
