import TextRecognition from '@react-native-ml-kit/text-recognition';
import { screen, userEvent, within } from '@testing-library/react-native';
import { cropPicture, pickPictures } from '../../device/pictures';
import { useRecipes } from '../../stores/recipes';
import { files } from '../../testing/memoryFiles';
import { phoneFaults } from '../../testing/phoneFaults';
import { renderApp, resetApp } from '../../testing/renderApp';

const PICTURE = { uri: 'file:///screenshot.png', width: 1170, height: 2532 };

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('../../device/pictures', () => ({
  pickPictures: jest.fn(),
  cropPicture: jest.fn(async () => ({ uri: 'file:///cover.jpg', width: 1170, height: 936 })),
  shrinkPicture: async (uri) => ({ uri, width: 1170, height: 2532 }),
}));

const mlKitResult = (texts) => ({
  blocks: [
    { lines: texts.map((text, row) => ({ text, frame: { left: 60, top: 200 + 70 * row, width: 600, height: 40 } })) },
  ],
});
const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));

beforeEach(async () => {
  await resetApp();
  pickPictures.mockResolvedValue([PICTURE]);
  await renderApp('scan');
});

test('a screenshot is read in the chosen script, and a number with no sign is doubted', async () => {
  TextRecognition.recognize.mockResolvedValue(mlKitResult(['クラシックネガ', 'ハイライト -1', 'シャープネス 2']));
  await press('日本語', 'radio');
  await press('Screenshots');
  await userEvent.press(await screen.findByTestId('setting-sharpness'));
  const sharpness = within(screen.getByTestId('field-sharpness'));
  expect(TextRecognition.recognize).toHaveBeenLastCalledWith(PICTURE.uri, 'Japanese');
  expect(sharpness.getByRole('button', { name: 'Use −2' })).toBeOnTheScreen();
});

test('a cancelled reading opens nothing, and a failed one keeps the picture', async () => {
  let finish;
  TextRecognition.recognize.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await press('Screenshots');
  await screen.findByText('Reading the picture…');
  await press('Cancel');
  finish(mlKitResult(['Classic Chrome', 'Highlight -1', 'Shadow +2']));

  TextRecognition.recognize.mockRejectedValueOnce(new Error('native'));
  await press('Read recipe');
  expect(await screen.findByText(/Text recognition failed on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace' })).toBeOnTheScreen();
  expect(screen.queryByTestId('setting-highlight')).toBeNull();
});

test('a gap in a picture’s list holds Save, another page adds to the review, and a cover is cropped', async () => {
  const rows = ['Classic Chrome', 'Highlight -1', 'Shadow +2', 'Color +1', 'Sharpness -1', 'DR400', 'Grain Off'];
  const [{ lines }] = mlKitResult(rows).blocks;
  TextRecognition.recognize.mockResolvedValueOnce({ blocks: [{ lines: lines.filter((_, row) => row !== 3) }] });
  await press('Screenshots');
  await userEvent.press(await screen.findByRole('button', { name: 'Next to check (1)' }));
  // The grid behind the sheet has one too.
  await userEvent.press(screen.getAllByRole('button', { name: 'Color' }).at(-1));
  await press('Increase Color');
  await press('Done');
  expect(phoneFaults(screen.toJSON())).toEqual([]);

  TextRecognition.recognize.mockResolvedValueOnce(mlKitResult(['Noise Reduction -4', 'Clarity -2']));
  await press('Add page');
  await userEvent.press(await screen.findByRole('button', { name: 'Choose screenshots' }));
  await screen.findByRole('radio', { name: 'Page 2' });

  files.set('file:///cover.jpg', new Uint8Array(4));
  await press('Crop a cover');
  await press('Smaller');
  expect(phoneFaults(screen.toJSON())).toEqual([]);
  await press('Use as cover');
  await press('Save');
  await screen.findByRole('button', { name: 'Send to slot…' });
  expect(cropPicture).toHaveBeenCalledWith(PICTURE.uri, expect.objectContaining({ width: 0.9 }));
  expect(useRecipes.all()).toMatchObject([{ color: 1, shadow: 2, clarity: -2, photoIds: [expect.any(String)] }]);
});

test('Scan opens on the way last used', async () => {
  await press('Paste text');
  screen.unmount();
  await renderApp('scan');
  expect(screen.getByLabelText('Recipe text')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});
