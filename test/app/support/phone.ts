/** Starts the app as a phone does, and wipes the phone after each test. */
import { afterEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { deleteItemAsync, setItemAsync } from 'expo-secure-store';
import { createElement } from 'react';
import { AppRegistry, AppState } from 'react-native';

import { queryClient } from '@/lib/api/cache';
import { dismissBanner } from '@/lib/banner';
import { usePreferences } from '@/lib/preferences';
import { erasePersonalState } from '@/lib/saved-state';

import { API_URL } from './network';
import { notificationCentre } from './notification-centre';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {},
}));

// Animations, toasts and the query cache all leave timers behind.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 3000 });

/** Runs index.ts with a build's settings, and gives the component that it registers. */
export function loadEntry({ hasAndroidMaps = true } = {}) {
  Constants.expoConfig = { extra: { apiUrl: API_URL, hasAndroidMaps } };
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, provideRoot] = register.mock.calls.find(([name]) => name === 'main');
  return provideRoot();
}

/** Lets everything that is under way finish. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(200));

export async function launch(App, props) {
  render(createElement(App, props));
  await settle();
}

export async function moveApp(state) {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

export async function quit() {
  await moveApp('active');
  screen.unmount();
  queryClient.clear();
}

export const keepSignedIn = ({ token, profile: { id, role, isPublished } }) =>
  Promise.all([
    setItemAsync('account', JSON.stringify({ token, id, role, isPublished })),
    keepSaved('owner', { id }),
  ]);

export const keepSaved = (name, state) =>
  AsyncStorage.setItem(name, JSON.stringify({ state, version: 1 }));

afterEach(async () => {
  await moveApp('active');
  await act(async () => {
    queryClient.clear();
    dismissBanner();
    erasePersonalState();
    usePreferences.setState({}, true);
  });
  notificationCentre.reset();
  await Promise.all([AsyncStorage.clear(), deleteItemAsync('account')]);
});
