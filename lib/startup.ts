import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { focusManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { loadAsync } from 'expo-font';

import { connectApi } from './api/client';
import { expireSession, restoreSession } from './auth/lifecycle';
import { tick } from './clock';
import { watchAppState } from './device/connectivity';
import type { DeviceServices } from './device/types';
import { startTranslations } from './i18n';
import { loadSavedState } from './saved-state';
import { useSession } from './session';
import { fontFaces } from './theme';

/** All that must be ready before the first screen. A part that fails leaves its defaults. */
export async function startApp(device: DeviceServices): Promise<void> {
  connectApi({
    url: device.apiUrl,
    appVersion: Constants.expoConfig?.version,
    token: () => useSession.getState().account?.token,
    onTokenRefused: (token) => void expireSession(device, token),
  });
  watchAppState();
  await Promise.allSettled([
    loadAsync({ ...fontFaces, ...MaterialCommunityIcons.font }),
    loadSavedState(device.storage).then(() => restoreSession(device)),
  ]);
  tick();
  // Timers stand still while the app is suspended.
  focusManager.subscribe(tick);
  await startTranslations();
}
