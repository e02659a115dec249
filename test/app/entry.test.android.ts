import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import MapView from 'react-native-maps';

import { serve } from './support/network';
import { keepSaved, launch, loadEntry, settle } from './support/phone';
import { GUEST_START, newInstaller } from './support/replies';

const App = loadEntry({ hasAndroidMaps: false });
const installer = newInstaller();

async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

beforeEach(async () => {
  serve({
    ...GUEST_START,
    [`GET /installers/${installer.id}/reviews`]: { items: [], nextCursor: null },
    'GET /installers': { items: [installer], nextCursor: null },
    [`GET /installers/${installer.id}`]: installer,
  });
  await keepSaved('preferences', { browsesAsGuest: true });
  await launch(App);
  await screen.findByText(installer.displayName);
});

test('a build without a Maps key searches, and neither offers nor draws a map', async () => {
  expect(screen.queryByRole('radio', { name: 'Map' })).toBeNull();
  fireEvent.press(screen.getByText(installer.displayName));
  expect(await screen.findByText('Work area')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test('Back closes a sheet, and only then leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await screen.findByRole('heading', { name: 'Filters' });

  await pressBack();
  expect(screen.queryByRole('heading', { name: 'Filters' })).toBeNull();
  expect(exitApp).not.toHaveBeenCalled();

  await pressBack();
  expect(exitApp).toHaveBeenCalled();
});
