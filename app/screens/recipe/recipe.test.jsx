import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { saveRecipe, useRecipes } from '../../stores/recipes';
import { phoneFaults } from '../../testing/phoneFaults';
import { renderApp, resetApp } from '../../testing/renderApp';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

beforeEach(resetApp);

test('one setting is changed from the page, in a sheet that a phone can draw', async () => {
  const { id } = await saveRecipe({ name: 'Harbour', shadow: 2, tags: ['sea'] });
  await renderApp(`recipe/${id}`);
  await press('Settings');
  await userEvent.press(screen.getByTestId('setting-shadow'));
  await press('Increase Shadow');
  expect(phoneFaults(screen.toJSON())).toEqual([]);
  await press('Save');
  expect(await screen.findByText('Shadow +2 → +2.5')).toBeOnTheScreen();
  expect(useRecipes.get(id)).toMatchObject({ shadow: 2.5, tags: ['sea'] });
});

test('the filter sheet can be drawn by a phone', async () => {
  await saveRecipe({ name: 'Harbour', tags: ['sea'] });
  await renderApp('?shelf=mine');
  await press('Sort and filter');
  expect(await screen.findByRole('checkbox', { name: 'sea' })).toBeOnTheScreen();
  expect(phoneFaults(screen.toJSON())).toEqual([]);
});

(Platform.OS === 'android' ? test : test.skip)('Back ends a selection before it leaves the library', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await saveRecipe({ name: 'Harbour' });
  await renderApp('?shelf=mine');
  await press('Select');
  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
  const [, newestListener] = listen.mock.lastCall;
  await act(async () => expect(newestListener()).toBe(true));
  expect(screen.queryByText('0 selected')).toBeNull();
});
