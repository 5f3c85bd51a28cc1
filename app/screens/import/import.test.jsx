import AsyncStorage from '@react-native-async-storage/async-storage';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Image, Linking, Platform } from 'react-native';
import { writeRecipesCsv } from '../../../core/recipe';
import { disk } from '../../device/testing/nativeFileSystem';
import { nativeSharing, shareToApp } from '../../device/testing/nativeSharing';
import { useRecipes } from '../../stores/recipes';
import { phoneFaults } from '../../testing/phoneFaults';
import { renderApp, resetApp } from '../../testing/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../../device/testing/nativeFileSystem'));
jest.mock('expo-sharing', () => require('../../device/testing/nativeSharing').nativeSharing);
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('../../device/encodeJpeg', () => ({ encodeJpeg: async (uri) => ({ uri, width: 1170, height: 2532 }) }));

const NIGHT = 'Film Simulation: Eterna\nDynamic Range: DR400\nHighlight: +2\nShadow: +3';
const CSV = writeRecipesCsv([
  { name: 'Quay', baseSim: 'astia', notes: 'At dusk' },
  { name: 'Dusk', baseSim: 'velvia', maker: 'Ana' },
]);
const SHARE_LINK = 'camerafilmrecipe://expo-sharing';

const bytesOf = (text) => new TextEncoder().encode(text);
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function choose(texts) {
  const assets = Object.entries(texts).map(([name, text]) => {
    disk.set(`file:///cache/${name}`, bytesOf(text));
    return { uri: `file:///cache/${name}`, name };
  });
  getDocumentAsync.mockResolvedValue({ assets });
  await press('Choose files');
}

/** A share that reaches the running app. */
async function share(content) {
  shareToApp(content);
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener({ url: SHARE_LINK })));
}

beforeEach(async () => {
  await resetApp();
  disk.clear();
  jest
    .spyOn(Linking, 'addEventListener')
    .mockClear()
    .mockReturnValue({ remove() {} });
});

test('files make a checklist, whose ready recipes are saved with the batch’s maker and can be taken back', async () => {
  await renderApp('import');
  await choose({ 'mine.csv': CSV, 'night.txt': `${NIGHT}\nPunch: +2` });
  fireEvent.changeText(await screen.findByLabelText('Maker'), 'Bo');
  expect(screen.getByText('1 unread line')).toBeOnTheScreen();
  expect(phoneFaults(screen.toJSON())).toEqual([]);
  expect(disk.size).toBe(0);

  await press('Save 2');
  await screen.findByText('Saved 2 recipes to Mine');
  expect(useRecipes.all()).toMatchObject([{ name: 'Quay', maker: 'Bo', notes: 'At dusk' }, { maker: 'Ana' }]);
  await press('Undo');
  await screen.findByRole('button', { name: 'Save 2' });
  expect(useRecipes.all()).toEqual([]);
});

test('a save that fails says so, and keeps the list', async () => {
  await renderApp('import');
  await choose({ 'mine.csv': CSV });
  await screen.findByLabelText('Maker');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save 2');
  await screen.findByText('Nothing was saved');
  await press('Save 2');
  await screen.findByText('Saved 2 recipes to Mine');
  expect(useRecipes.all()).toHaveLength(2);
});

test('a file shared to the closed app opens its checklist, from a copy of the app’s own', async () => {
  shareToApp({ files: [{ name: 'mine.csv', mimeType: 'text/csv', bytes: bytesOf(CSV) }] });
  await renderApp('expo-sharing');
  expect(await screen.findByRole('button', { name: 'Save 2' })).toBeEnabled();
  expect(nativeSharing.getSharedPayloads()).toEqual([]);
});

test('a shared link is kept, unfetched, as the source of the text that is shared next', async () => {
  await renderApp();
  await share({ text: 'https://example.com/night' });
  await screen.findByText('Link kept as the source');
  await share({ text: NIGHT });
  expect(await screen.findByLabelText('Source link')).toHaveDisplayValue('https://example.com/night');
  expect(global.fetch.mock.calls.filter(([url]) => String(url).includes('example.com'))).toEqual([]);
});

test('a shared screenshot is recognised', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_, onSize) => onSize(1170, 2532));
  const lines = NIGHT.split('\n').map((text, row) => ({
    text,
    frame: { left: 60, top: 70 * row, width: 600, height: 40 },
  }));
  TextRecognition.recognize.mockResolvedValue({ blocks: [{ lines }] });
  await renderApp();
  await share({ files: [{ name: 'IMG_1.PNG', mimeType: 'image/png', bytes: Uint8Array.of(0x89, ...bytesOf('PNG')) }] });
  expect(await screen.findByTestId('setting-baseSim')).toHaveTextContent(/Eterna/);
});

test('a lone .txt file is read on iOS; Android drops it, and the app says that nothing arrived', async () => {
  await renderApp();
  await share({ files: [{ name: 'night.txt', mimeType: 'text/plain', bytes: bytesOf(NIGHT) }] });
  expect(await screen.findByText(Platform.OS === 'ios' ? 'From night.txt' : 'Nothing arrived')).toBeOnTheScreen();
});
