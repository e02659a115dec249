import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { spellingsByWord } from '@racord/domain/places/spelling';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { catchSockets, serve } from './support/network';
import { keepSaved, launch, loadEntry, moveApp, quit, settle } from './support/phone';
import { GUEST_START, newInstaller, newSession, startOf } from './support/replies';

// Only the search index calls it from another module, once for each place.
jest.mock('@racord/domain/places/spelling', () => {
  const actual = jest.requireActual('@racord/domain/places/spelling');
  return { ...actual, spellingsByWord: jest.fn(actual.spellingsByWord) };
});

const App = loadEntry();
const placesIndexedOnImport = spellingsByWord.mock.calls.length;
const installer = newInstaller();

async function searchAsGuest() {
  serve({ ...GUEST_START, 'GET /installers': { items: [installer], nextCursor: null } });
  await keepSaved('preferences', { browsesAsGuest: true });
  await launch(App);
}

test('the place index is built when the picker opens, not at start-up', async () => {
  await searchAsGuest();
  await screen.findByText(installer.displayName);
  expect(placesIndexedOnImport).toBe(0);
  expect(spellingsByWord).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('From your position · Cluj-Napoca'));
  await settle();
  expect(spellingsByWord.mock.calls.length).toBeGreaterThan(3000);
});

test('results become markers on react-native-maps, and a marker opens its installer', async () => {
  await searchAsGuest();
  await screen.findByText(installer.displayName);
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
  const nativeMap = screen.UNSAFE_getByType(MapView).find(({ type }) => typeof type === 'string');
  fireEvent(nativeMap, 'mapReady');

  const marker = screen.UNSAFE_getByType(Marker);
  expect(marker.props.coordinate).toEqual({
    latitude: expect.closeTo(installer.lat, 6),
    longitude: expect.closeTo(installer.lng, 6),
  });
  expect(screen.queryByText(installer.displayName)).toBeNull();
  fireEvent.press(marker);
  expect(await screen.findByRole('heading', { name: installer.displayName })).toBeOnTheScreen();
});

test('a granted position is not asked for again, and a refusal opens the picker once', async () => {
  await searchAsGuest();
  await screen.findByText(installer.displayName);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  for (const state of ['background', 'active', 'background', 'active']) await moveApp(state);
  expect(await screen.findByText(/no access to your position/)).toBeOnTheScreen();
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the token goes to the secure store alone, and signs in after a restart', async () => {
  const session = newSession('client');
  const callsTo = serve({ ...startOf(session), 'POST /auth/login': session });
  const sockets = catchSockets();
  await launch(App);
  fireEvent.press(await screen.findByRole('button', { name: /Sign in/ }));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), session.profile.email);
  fireEvent.changeText(screen.getByLabelText('Password'), randomUUID());
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Hello, Ana');

  expect(await getItemAsync('account')).toContain(session.token);
  const plainStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainStorage)).not.toContain(session.token);

  await quit();
  await launch(App);
  await screen.findByText('Hello, Ana');
  expect(callsTo('GET /me').at(-1).headers.Authorization).toBe(`Bearer ${session.token}`);
  await act(async () => sockets.at(-1).receive({ type: 'ready' }));
  await settle();
  expect(JSON.parse(callsTo('POST /devices')[0].body).platform).toBe(Platform.OS);
});
