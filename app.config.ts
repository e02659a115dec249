import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'ro.racord.app';
const BRAND = '#6c3bff';

const PERMISSION_TEXTS = {
  ro: {
    NSCameraUsageDescription:
      'Racord folosește camera ca să adaugi fotografii la o cerere sau la profil.',
    NSPhotoLibraryUsageDescription:
      'Racord folosește fotografiile pe care le alegi pentru o cerere sau pentru profil.',
    NSLocationWhenInUseUsageDescription:
      'Racord folosește poziția ta ca să găsească instalatori și lucrări în apropiere.',
  },
  en: {
    NSCameraUsageDescription:
      'Racord uses the camera so that you can add photos to a request or your profile.',
    NSPhotoLibraryUsageDescription:
      'Racord uses the photos that you choose for a request or your profile.',
    NSLocationWhenInUseUsageDescription:
      'Racord uses your position to find installers and jobs nearby.',
  },
};

const apiUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '');
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

// Expo sets this whenever it makes a release bundle.
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error('A release build needs EXPO_PUBLIC_API_URL, the https:// address of the server.');
}

const config: ExpoConfig = {
  name: 'Racord',
  slug: 'racord',
  version,
  scheme: 'racord',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icons/icon.png',
  locales: { ro: { ios: PERMISSION_TEXTS.ro }, en: { ios: PERMISSION_TEXTS.en } },
  extra: { apiUrl, hasAndroidMaps: Boolean(androidMapsKey) },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.ro, CFBundleDevelopmentRegion: 'ro' },
  },
  android: {
    package: APP_ID,
    // Drafts hold a home address, and a restored sign-in could not be decrypted anyway.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: BRAND },
    ],
    ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: BRAND }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
};

// Notifications are local, so the push entitlement that their plugin adds is not needed.
export default withEntitlementsPlist(config, (withPlist) => {
  delete withPlist.modResults['aps-environment'];
  return withPlist;
});
