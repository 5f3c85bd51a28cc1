import { screen } from '@testing-library/react-native';
import { renderApp, resetApp } from '../testing/renderApp';

beforeEach(resetApp);

test('the app opens on the library', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('an unknown link says so', async () => {
  await renderApp('no-such-page');
  expect(screen.getByText('There is no page at this address')).toBeOnTheScreen();
});
