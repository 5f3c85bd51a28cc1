import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { startDraft } from '../../stores/drafts';
import { useRecipes } from '../../stores/recipes';
import { renderApp, resetApp } from '../../testing/renderApp';

const button = (name) => screen.getByRole('button', { name });
const field = (id) => within(screen.getByTestId(`field-${id}`));
const review = (result) => renderApp(`edit?draft=${startDraft({ source: 'scan', result }).draft}`);

beforeEach(resetApp);

test('a value out of range shows its error and keeps Save off', async () => {
  await renderApp('edit');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Crisp');
  fireEvent.changeText(screen.getByLabelText('Clarity'), '6');
  expect(field('clarity').getByText('Clarity must be from −5 to +5.')).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Clarity'), '5');
  await userEvent.press(button('Save'));
  expect(await screen.findByText('Saved to Mine')).toBeOnTheScreen();
  expect(useRecipes.all()).toMatchObject([{ name: 'Crisp', clarity: 5 }]);
});

test('Save waits until each doubtful field is confirmed or changed', async () => {
  await review({
    values: { name: 'Read', baseSim: 'astia', highIsoNR: 4, clarity: 5 },
    uncertain: ['highIsoNR'],
    clamped: ['clarity'],
    evidence: { highIsoNR: { text: 'NR 4', alternatives: [-4] }, clarity: { text: 'Clarity 8', original: 8 } },
  });
  expect(field('clarity').getByText('It says +8; the nearest allowed value is +5.')).toBeOnTheScreen();
  expect(field('shadow').getByText('Not stated: this is the default.')).toBeOnTheScreen();
  await userEvent.press(button('Use −4'));
  expect(button('Save')).toBeDisabled();
  await userEvent.press(button('Looks right'));
  await userEvent.press(button('Save'));
  await screen.findByRole('button', { name: 'Send to slot…' });
  expect(useRecipes.all()).toMatchObject([{ highIsoNR: -4, clarity: 5, source: 'scan' }]);
});

test('a simulation that could not be read is asked for, not replaced by a default', async () => {
  await review({ values: { name: 'Unknown' }, uncertain: ['baseSim'], clamped: [] });
  expect(button('Film simulation: Choose')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Looks right' })).toBeNull();
  expect(button('Save')).toBeDisabled();
});
