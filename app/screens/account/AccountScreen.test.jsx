import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createStandInServer } from '../../../core/testing/stand-in-server';
import { request } from '../../data/api';
import { saveRecipe } from '../../stores/recipes';
import { endSession, signIn, useSession } from '../../stores/session';
import { queueSubmission, useSubmissions } from '../../stores/submissions';
import { syncNow } from '../../stores/sync';
import { renderApp, resetApp } from '../../testing/renderApp';

const PASSWORD = 'a long password';
let server;

beforeEach(async () => {
  await resetApp();
  server = createStandInServer();
  global.fetch = server.fetch;
  await signIn({ email: 'curator@example.com', password: PASSWORD });
});

afterEach(() => act(endSession));

test('a request gives up after 15 s', async () => {
  jest.useFakeTimers();
  server.delayMs = 60_000;
  const outcome = jest.fn();
  request('/recipes').catch(outcome);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(outcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(outcome).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  jest.useRealTimers();
});

test('a 403 hides the curator’s actions', async () => {
  await renderApp('you');
  const queue = await screen.findByRole('button', { name: 'Curator queue' });
  server.refuseWith = 403;
  await userEvent.press(queue);
  expect(await screen.findByText('Only curators can open the queue')).toBeOnTheScreen();
});

test('a submission waits through a server that is down and a 401, and is sent once after signing in', async () => {
  server.isDown = true;
  const recipe = await saveRecipe(
    { name: 'Queued' },
    { photos: [{ uri: 'file:///cache/a.jpg', width: 3, height: 2 }] },
  );
  await queueSubmission(useSession.getState().account.id, recipe, {
    photos: [{ id: recipe.photoIds[0] }],
    anonymous: false,
  });
  await renderApp('you');
  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();

  Object.assign(server, { isDown: false, refuseWith: 401 });
  await act(syncNow);
  await screen.findByText('Your work is kept on this device, and is sent once you sign in again.');
  expect(useSubmissions.all()).toHaveLength(1);

  server.refuseWith = null;
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(useSubmissions.all()).toEqual([]), { timeout: 20_000 });
  expect(server.calls.filter((route) => route === 'POST /recipes')).toHaveLength(1);
});
