import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { completeRecipe } from '../../../core/recipe';
import { shareFile } from '../../device/sharing';
import { deleteRecipes, saveRecipe, useRecipes } from '../../stores/recipes';
import { renderApp, resetApp } from '../../testing/renderApp';

jest.mock('../../device/sharing', () => ({ ...jest.requireActual('../../device/sharing'), shareFile: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/card.jpg' }));

const press = (role, name) => userEvent.press(screen.getByRole(role, { name }));

beforeEach(resetApp);

test('a card and a code go to the system’s sheet, and the code saves as the original', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const recipe = await saveRecipe({ name: 'Café 港', baseSim: 'acros', monoWC: -4 });
  await renderApp(`share?id=${recipe.id}`);
  await press('button', 'Share card');
  expect(shareFile).toHaveBeenCalledWith({ uri: 'file:///tmp/card.jpg', name: expect.stringMatching(/^cafe.*\.jpg$/) });
  await press('radio', 'Link');
  await press('button', 'Share link');
  expect(share).toHaveBeenLastCalledWith({ message: expect.stringMatching(/^https:\/\/server\.test\/open#CFR1/) });
  await press('radio', 'Code');
  await press('button', 'Share code');
  const [{ message }] = share.mock.lastCall;

  screen.unmount();
  await deleteRecipes([recipe.id]);
  await renderApp('paste-code');
  fireEvent.changeText(screen.getByLabelText('Code'), message.slice(0, -1));
  expect(screen.getByText('Code damaged or incomplete.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Code'), message);
  await press('button', 'Save');
  expect(await screen.findByText('Saved to Mine')).toBeOnTheScreen();
  expect(useRecipes.all()).toMatchObject([{ ...completeRecipe(recipe), source: 'code' }]);
});
