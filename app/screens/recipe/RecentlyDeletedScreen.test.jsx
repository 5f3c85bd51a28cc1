import { screen, userEvent } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { deleteRecipes, saveRecipe, useDeletedRecipes, useRecipes } from '../../stores/recipes';
import { files } from '../../testing/memoryFiles';
import { renderApp, resetApp } from '../../testing/renderApp';

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));

beforeEach(resetApp);

test('one deleted recipe is restored with its photo, and the other goes for good with its own', async () => {
  const save = (name) => saveRecipe({ name }, { photos: [{ uri: name, width: 3, height: 2 }] });
  const [quay, night] = [await save('Quay'), await save('Night')];
  await deleteRecipes([quay.id, night.id]);
  await renderApp('?shelf=mine');
  await press('Recently deleted');
  await press(/Quay/, 'checkbox');
  await press('Restore 1');
  await screen.findByText('Restored “Quay” to Mine');

  jest.spyOn(Alert, 'alert').mockImplementation((title, message, buttons) => buttons[1].onPress());
  await press('Delete all');
  await screen.findByText('Deleted “Night” for good');
  expect([useRecipes.all(), useDeletedRecipes.all()]).toEqual([[quay], []]);
  expect([...files.keys()]).toEqual([`photos/${quay.photoIds[0]}.jpg`]);
});
