/** The phone entry: builds the real device services and hands them to the app. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Appearance, Platform } from 'react-native';

import { Root } from '@/app/root';
import { socketRealtime } from '@/lib/alerts/socket';
import { socketPushGateway } from '@/lib/alerts/socket-push';
import { PhoneMap } from '@/lib/device/phone-map';
import { phoneNotifications } from '@/lib/device/phone-notifications';
import { phonePhotoFiles } from '@/lib/device/phone-photo-files';
import { phoneSecrets } from '@/lib/device/phone-secrets';
import { phoneSharedFiles } from '@/lib/device/phone-shared-files';
import type { DeviceServices } from '@/lib/device/types';

const { apiUrl, hasAndroidMaps } = Constants.expoConfig?.extra as {
  apiUrl: string;
  hasAndroidMaps: boolean;
};
const realtime = socketRealtime(apiUrl);

const device: DeviceServices = {
  apiUrl,
  // Without a key, Google's map crashes the app as soon as it is drawn.
  Map: Platform.OS === 'android' && !hasAndroidMaps ? undefined : PhoneMap,
  secrets: phoneSecrets,
  storage: AsyncStorage,
  notifications: phoneNotifications,
  photoFiles: phonePhotoFiles,
  sharedFiles: phoneSharedFiles,
  realtime,
  push: socketPushGateway(realtime),
  setColorScheme: Appearance.setColorScheme,
};

registerRootComponent(() => createElement(Root, { device }));
