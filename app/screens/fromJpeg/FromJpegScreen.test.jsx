import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ActionSheetIOS, Platform } from 'react-native';
import { readRecipeFromPhoto } from '../../../core/recipe';
import { cameraJpeg } from '../../../core/recipe/photo/testing/camera-jpeg';
import { saveRecipe } from '../../stores/recipes';
import { renderApp, resetApp } from '../../testing/renderApp';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('../../device/encodeJpeg', () => ({ encodeJpeg: async (uri) => ({ uri, width: 900, height: 600 }) }));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache' },
  Directory: class {},
  File: function File(uri) {
    const bytes = mockDisk.get(uri);
    const handle = { readBytes: (length) => bytes.subarray(handle.offset, handle.offset + length), close() {} };
    return { uri, size: bytes?.length, exists: Boolean(bytes), open: () => handle, delete: () => mockDisk.delete(uri) };
  },
}));

const isIos = Platform.OS === 'ios';
const NAMES = ['DSCF0001.JPG', 'DSCF0002.JPG'];

beforeEach(resetApp);

test('photos are named with one button; copies are cleared away, and originals never are', async () => {
  const jpeg = await cameraJpeg();
  const assets = NAMES.map((name) => ({
    uri: `${isIos ? 'file:///cache' : 'content://card'}/${name}`,
    name,
    fileName: name,
  }));
  for (const { uri } of assets) mockDisk.set(uri, jpeg);
  getDocumentAsync.mockResolvedValue({ assets });
  launchImageLibraryAsync.mockResolvedValue({ assets });
  if (isIos) jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation((_, choose) => choose(0));
  await saveRecipe({ name: 'Quay', ...readRecipeFromPhoto(jpeg).values });

  await renderApp('from-jpeg');
  await userEvent.press(screen.getByRole('button', { name: 'Choose photos' }));
  expect(await screen.findByRole('button', { name: 'Open Quay' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add as samples' })).toBeEnabled();
  const untouched = { quality: 1, allowsEditing: false, preferredAssetRepresentationMode: 'current' };
  if (isIos) expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining(untouched));
  else expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false, multiple: true });

  screen.unmount();
  expect(mockDisk.size).toBe(isIos ? 0 : NAMES.length);
});
