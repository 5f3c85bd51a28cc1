import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { storedPlan } from '../../core/light/testing/plans';
import { completeRecipe } from '../../core/recipe';
import { createStandInServer } from '../../core/testing/stand-in-server';
import { writeRecord } from '../data/records';
import { savePalette } from '../stores/palettes';
import { usePlans } from '../stores/plans';
import { saveRecipe } from '../stores/recipes';
import { endSession, signIn } from '../stores/session';
import { phoneFaults } from '../testing/phoneFaults';
import { renderApp, resetApp } from '../testing/renderApp';
import { PAGES, TABS } from './routes';

// The recipe, the palette and the plan share it, so that every route with an id finds a record.
const ID = '0b0e7a52-6c1d-4a57-9d43-3f1f4f1c2a10';

async function fillApp() {
  global.fetch = createStandInServer().fetch;
  const recipe = completeRecipe({ name: 'Harbour', baseSim: 'classicChrome' });
  await saveRecipe(recipe, { id: ID });
  await savePalette({ id: ID, name: 'Coast', slots: [ID] });
  await usePlans.save(storedPlan({ id: ID, paletteId: ID, shots: [{ text: 'Pier', done: false }] }));
  await writeRecord('receipt', { id: 'pro-year', expiresAt: '2999-01-01', onDevice: true });
  const camera = { id: 'demo', model: 'X-T50', firmware: '1.32', serial: 'DEMO-X-T50', demo: true, pairing: null };
  const now = new Date().toISOString();
  await writeRecord('camera', { ...camera, slots: Array(7).fill(recipe), lastSeen: now, readAt: now });
  await signIn({ email: 'curator@example.com', password: 'a long password' });
}

beforeEach(resetApp);
afterEach(async () => {
  await act(endSession);
  jest.restoreAllMocks();
});

describe.each([
  ['empty and offline', () => {}],
  ['in use', fillApp],
])('with the app %s', (_, prepare) => {
  test.each([...TABS, ...PAGES])(
    '$name opens from its link with nothing that a phone refuses',
    async ({ name, path }) => {
      const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
      await prepare();
      await renderApp(`${path.replace(/:\w+\??|\*/g, ID)}?id=${ID}&paletteId=${ID}`);
      await act(() => new Promise((resolve) => setTimeout(resolve, 20)));

      expect(screen.queryAllByText('There is no page at this address').length).toBe(name === 'NotFound' ? 1 : 0);
      expect(phoneFaults(screen.toJSON())).toEqual([]);
      expect(logged.mock.calls.filter(([message]) => !/not wrapped in act/.test(message))).toEqual([]);
    },
  );
});

test('the check notices what only a browser accepts', () => {
  render(
    <View role="paragraph" gap={4} style={{ cursorColor: 'red', width: '3rem' }}>
      0<Text style={{ fontFamily: 'body', fontSize: 15, lineHeight: 1.4 }} />
    </View>,
  );
  expect(phoneFaults(screen.toJSON())).toHaveLength(7);
});
