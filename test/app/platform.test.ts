/** What the app asks of the phone itself, which a browser cannot show. */
import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, StatusBar } from 'react-native';

import { themes } from '@/lib/theme/colors';

import { serve } from './support/network';
import { keepSaved, launch, loadEntry, settle } from './support/phone';
import { GUEST_START } from './support/replies';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
const App = loadEntry();

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

async function launchAsGuest() {
  serve(GUEST_START);
  await keepSaved('preferences', { browsesAsGuest: true });
  await launch(App);
}

test('the chosen theme reaches the system, the status bar and the root view', async () => {
  await launchAsGuest();
  await press('tab', 'Account');
  for (const [choice, scheme, barStyle, theme] of [
    ['Dark', 'dark', 'light-content', themes.dark],
    ['Automatic', 'unspecified', 'dark-content', themes.light],
  ]) {
    await press('radio', choice);
    expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(theme.colors.canvas);
  }
});

test('the view that a sheet hides from screen readers is never flattened', async () => {
  await launchAsGuest();
  let view = await screen.findByRole('button', { name: 'Filters' });
  await press('button', 'Filters');
  while (!view.props['aria-hidden']) view = view.parent;
  expect(view.props.collapsable).toBe(false);
});

test('errors and toasts are read out, since iOS says nothing for their role', async () => {
  const { announceForAccessibility } = AccessibilityInfo;
  await launch(App);
  await press('button', /Sign in/);
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  await press('button', 'Sign in');
  await settle();
  expect(announceForAccessibility).toHaveBeenLastCalledWith('Password: Fill this in.');

  globalThis.fetch = async () => ({ status: 503, headers: new Map(), text: async () => '' });
  fireEvent.changeText(screen.getByLabelText('Password'), randomUUID());
  await settle();
  await press('button', 'Sign in');
  const [said] = announceForAccessibility.mock.lastCall;
  expect(screen.getByText(said)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
