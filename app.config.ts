import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'ro.racord.app';
/** The stores want a higher one with each upload. */
const BUILD_NUMBER = 2;
const BRAND = '#6c3bff';
const DARK_CANVAS = '#101018';
const SPLASH = './assets/icons/splash.png';

// The motion text is never shown. expo-location links Core Motion, so the App Store demands one.
const PERMISSION_TEXTS = {
  ro: {
    NSCameraUsageDescription:
      'Racord folosește camera ca să adaugi fotografii la o cerere sau la profil.',
    NSPhotoLibraryUsageDescription:
      'Racord folosește fotografiile pe care le alegi pentru o cerere sau pentru profil.',
    NSLocationWhenInUseUsageDescription:
      'Racord folosește poziția ta ca să găsească instalatori și lucrări în apropiere.',
    NSMotionUsageDescription: 'Racord nu folosește datele despre mișcarea ta.',
  },
  en: {
    NSCameraUsageDescription:
      'Racord uses the camera so that you can add photos to a request or your profile.',
    NSPhotoLibraryUsageDescription:
      'Racord uses the photos that you choose for a request or your profile.',
    NSLocationWhenInUseUsageDescription:
      'Racord uses your position to find installers and jobs nearby.',
    NSMotionUsageDescription: 'Racord does not use your motion data.',
  },
};

/** What Expo's template and the libraries' manifests would add. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // For a count on the launcher icon, which expo-notifications offers.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Notifications are local, so the entitlement that their plugin adds is not needed. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (withPlist) => {
    delete withPlist.modResults['aps-environment'];
    return withPlist;
  });

/** A function, because Expo may load this file before it has read `.env` and set `NODE_ENV`. */
export default function appConfig(): ExpoConfig {
  const apiUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '');
  const androidMapsKey = process.env.ANDROID_MAPS_KEY;

  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(
      'A release build needs EXPO_PUBLIC_API_URL, the https:// address of the server.',
    );
  }

  return withoutPushEntitlement({
    name: 'Racord',
    slug: 'racord',
    version,
    scheme: 'racord',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    locales: { ro: { ios: PERMISSION_TEXTS.ro }, en: { ios: PERMISSION_TEXTS.en } },
    // Read anew by each build. Metro's cache could keep an old value that was inlined in the bundle.
    extra: { apiUrl, hasAndroidMaps: Boolean(androidMapsKey) },
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PERMISSION_TEXTS.ro, CFBundleDevelopmentRegion: 'ro' },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      // Drafts hold a home address, and a restored sign-in could not be decrypted anyway.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-icon.png',
        monochromeImage: './assets/icons/adaptive-icon.png',
        backgroundColor: BRAND,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      './plugins/with-fresh-intent',
      // iOS 27 stops an app at launch unless it has adopted the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        {
          image: SPLASH,
          imageWidth: 180,
          backgroundColor: BRAND,
          dark: { image: SPLASH, backgroundColor: DARK_CANVAS },
        },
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
  });
}
