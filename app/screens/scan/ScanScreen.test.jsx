import TextRecognition from '@react-native-ml-kit/text-recognition';
import { screen, userEvent, within } from '@testing-library/react-native';
import { pickPictures } from '../../device/pictures';
import { renderApp, resetApp } from '../../testing/renderApp';

const PICTURE = { uri: 'file:///screenshot.png', width: 1170, height: 2532 };

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('../../device/pictures', () => ({
  pickPictures: jest.fn(),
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
  const sharpness = within(await screen.findByTestId('field-sharpness'));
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
  expect(screen.queryByTestId('field-highlight')).toBeNull();
});
