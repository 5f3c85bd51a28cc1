import AsyncStorage from '@react-native-async-storage/async-storage';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { scanFromURLAsync } from 'expo-camera';
import { cameraJpeg, plainJpeg } from '../../../core/recipe/photo/testing/camera-jpeg';
import { SAMPLE_CARD } from '../../../core/scan/sampleCard';
import { pickFile, pickOriginalPhoto } from '../../device/scratchFiles';
import { shareFile } from '../../device/sharing';
import { cameraManager } from '../../stores/cameraManager';
import { AUTOMATIC_CHECKS, SAMPLE_CODE } from '../../stores/selfCheck';
import { files } from '../../testing/memoryFiles';
import { system } from '../../testing/memoryNotifications';
import { renderApp, resetApp } from '../../testing/renderApp';

const mockFileOf = (bytes) => ({
  bytes,
  size: bytes.length,
  read: (offset, length) => bytes.slice(offset, offset + length),
  discard() {},
});

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-camera', () => ({ ...jest.requireActual('expo-camera'), scanFromURLAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/card.jpg' }));
jest.mock('../../device/sharing', () => ({ shareFile: jest.fn() }));
jest.mock('../../device/sampleCard', () => ({
  loadSampleCard: async () => ({ uri: 'sample', width: 900, height: 800 }),
}));
jest.mock('../../device/pictures', () => ({ shrinkPicture: async (uri) => ({ uri, width: 900, height: 800 }) }));
jest.mock('../../device/scratchFiles', () => ({
  clearScratch() {},
  pickFile: jest.fn(),
  pickOriginalPhoto: jest.fn(),
  createSink() {
    const pieces = [];
    return { write: (bytes) => pieces.push(bytes), finish: () => mockFileOf(Buffer.concat(pieces)) };
  },
}));

const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const resultOf = (id, text) => within(screen.getByTestId(`check-${id}`)).findByText(text);
const recognised = (texts) => ({
  blocks: [{ lines: texts.map((text, row) => ({ text, frame: { left: 60, top: 90 * row, width: 600, height: 40 } })) }],
});

async function exportedReport() {
  shareFile.mockClear();
  await press('Export report');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.lastCall[0].bytes.toString();
}

beforeEach(async () => {
  await resetApp();
  system.permission = { granted: true };
  TextRecognition.recognize.mockResolvedValue(recognised(SAMPLE_CARD.lines));
  scanFromURLAsync.mockImplementation(async (uri) => (uri === 'file:///tmp/card.jpg' ? [{ data: SAMPLE_CODE }] : []));
  await renderApp('self-check');
});

test('every check passes on a working phone, and leaves nothing behind', async () => {
  await waitFor(() => cameraManager.pairDemo('X-T50'));
  await press('Run checks');
  await waitFor(() => expect(system.scheduled.has('self-check')).toBe(true));
  system.deliver('self-check');
  for (const { id } of AUTOMATIC_CHECKS) await resultOf(id, /^Passed/);

  pickOriginalPhoto.mockResolvedValue(mockFileOf(await cameraJpeg()));
  await press('Choose a JPEG from Photos');
  await resultOf('photoPicker', 'Passed');

  const report = await exportedReport();
  expect(report).toMatch(/Download from the camera: passed \(\d+ ms\)\. Demo X-T50 1\.32: \d+ bytes over Bluetooth/);
  expect(report).toMatch(/JPEG from Files: not run/);
  expect(report).not.toMatch(/DEMO-/);
  expect(
    [...files.keys(), ...(await AsyncStorage.getAllKeys())].filter((key) => /self-check|backup/.test(key)),
  ).toEqual([]);
});

test('each fault is named, stops no other check, and puts no path in the report', async () => {
  system.permission = { granted: false, canAskAgain: false };
  TextRecognition.recognize.mockResolvedValue(recognised(SAMPLE_CARD.lines.map((line) => line.replace('-1', '1'))));
  scanFromURLAsync.mockResolvedValue([]);
  await press('Run checks');
  await resultOf('textRecognition', 'Failed. Misread: Highlight.');
  await resultOf('snapshot', /^Failed\. The QR code/);
  await resultOf('notification', /^Skipped/);
  await resultOf('camera', 'Skipped. No camera is paired.');

  pickOriginalPhoto.mockResolvedValue(mockFileOf(await plainJpeg()));
  await press('Choose a JPEG from Photos');
  await resultOf('photoPicker', /^Failed\. No maker note/);
  pickFile.mockRejectedValue(Object.assign(new Error('No access to /Users/owner/Holiday.jpg'), { code: 'ERR_DENIED' }));
  await press('Choose a JPEG from Files');
  await resultOf('filePicker', /^Failed/);

  const report = await exportedReport();
  expect(report).toMatch(/JPEG from Files: failed \(\d+ ms\)\. ERR_DENIED\n/);
  expect(report).not.toMatch(/Holiday/);
});
