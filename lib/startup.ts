import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

import { connectApi } from './api/client';
import { expireSession, restoreSession } from './auth/lifecycle';
import { watchConnectivity } from './device/connectivity';
import type { DeviceServices } from './device/types';
import { recoverPickedPhotos } from './draft/photos';
import { startTranslations } from './i18n';
import { loadSavedState } from './saved-state';
import { useSession } from './session';
import { fontFaces } from './theme';

/** All that must be ready before the first screen. A part that fails leaves its defaults. */
export async function startApp(device: DeviceServices): Promise<void> {
  connectApi({
    url: device.apiUrl,
    token: () => useSession.getState().account?.token,
    onTokenRefused: (token) => void expireSession(device, token),
  });
  watchConnectivity();
  await Promise.allSettled([
    loadAsync({ ...fontFaces, ...MaterialCommunityIcons.font }),
    loadSavedState(device.storage),
    restoreSession(device),
  ]);
  await startTranslations();
  void recoverPickedPhotos(device.photoFiles);
}
