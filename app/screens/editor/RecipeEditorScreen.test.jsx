import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { parseRecipeText } from '../../../core/recipe';
import { startDraft } from '../../stores/drafts';
import { useRecipes } from '../../stores/recipes';
import { phoneFaults } from '../../testing/phoneFaults';
import { renderApp, resetApp } from '../../testing/renderApp';

const button = (name) => screen.getByRole('button', { name });
const field = (id) => within(screen.getByTestId(`field-${id}`));
const setting = (id) => within(screen.getByTestId(`setting-${id}`));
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
  expect(setting('clarity').getByText('To check')).toBeOnTheScreen();
  expect(setting('shadow').getByText('0 · Not stated')).toBeOnTheScreen();
  await userEvent.press(button('Next to check (2)'));
  await userEvent.press(button('Use −4'));
  expect(field('clarity').getByText('It says +8; the nearest allowed value is +5.')).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
  expect(phoneFaults(screen.toJSON())).toEqual([]);
  await userEvent.press(button('Looks right'));
  expect(setting('highIsoNR').getByText('Read as +4')).toBeOnTheScreen();
  await userEvent.press(button('Save'));
  await screen.findByRole('button', { name: 'Send to slot…' });
  expect(useRecipes.all()).toMatchObject([{ highIsoNR: -4, clarity: 5, source: 'scan' }]);
});

test('a simulation that could not be read is asked for, not replaced by a default', async () => {
  await review({ values: { name: 'Unknown' }, uncertain: ['baseSim'], clamped: [] });
  expect(setting('baseSim').getByText('Choose')).toBeOnTheScreen();
  await userEvent.press(button('Next to check (1)'));
  expect(screen.queryByRole('button', { name: 'Looks right' })).toBeNull();
  expect(button('Save')).toBeDisabled();
});

test('Save waits on unread lines and a lone shift, and a dismissed line is kept in the notes', async () => {
  await review(parseRecipeText('Name: Quay\nAstia\nWB: Auto, +2 Red\nPunch: +2\nFizz: strong\nShadow: +1'));
  expect(screen.queryByText(/Not stated/)).toBeNull();
  await userEvent.press(button('Next to check (3)'));
  expect(phoneFaults(screen.toJSON())).toEqual([]);
  await userEvent.press(button('Color +2'));
  await userEvent.press(button('Not a setting'));
  expect(button('Save')).toBeDisabled();
  await userEvent.press(button('Use 0'));
  await userEvent.press(button('Save'));
  await screen.findByRole('button', { name: 'Send to slot…' });
  expect(useRecipes.all()).toMatchObject([{ color: 2, wbShiftR: 2, wbShiftB: 0, notes: 'Fizz: strong' }]);
});
