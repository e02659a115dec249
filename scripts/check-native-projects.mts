/** Checks what `expo prebuild` wrote. No phone build is compiled in CI, so this is the last look at it. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import plugins from 'expo/config-plugins.js';
import { parse } from 'plist';

const { Manifest, Scheme } = plugins.AndroidConfig;

const SCHEME = 'racord';

/** Libraries add their own when Gradle merges manifests. docs/phone-builds.md lists the result. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** expo-dev-client asks for the local network, and takes that out of release builds. */
const IOS_PERMISSIONS = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'];

const read = (path: string): Promise<string> => readFile(path, 'utf8');

async function checkAndroid(): Promise<void> {
  const document = await Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml',
  );
  const asked = (document.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), ANDROID_PERMISSIONS);
  assert(Scheme.hasScheme(SCHEME, document), 'Android does not open our links.');
  assert.equal(Manifest.getMainActivityOrThrow(document).$['android:launchMode'], 'singleTask');
  assert.equal(Manifest.getMainApplicationOrThrow(document).$['android:allowBackup'], 'false');

  const activity = await read('android/app/src/main/java/ro/racord/app/MainActivity.kt');
  assert.match(activity, /fun onNewIntent\(.*\{\s+setIntent\(intent\)\s+super\.onNewIntent/);
  assert.match(activity, /fun onCreate\([^}]*intent\.data = null[^}]*super\.onCreate/);
}

async function checkIos(): Promise<void> {
  const info = parse(await read('ios/Racord/Info.plist')) as Record<string, unknown>;
  const asked = Object.keys(info).flatMap(
    (key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [],
  );
  assert.deepEqual(asked.sort(), IOS_PERMISSIONS);
  assert.match(JSON.stringify(info.CFBundleURLTypes), new RegExp(`"${SCHEME}"`));
  assert.match(JSON.stringify(info.UIApplicationSceneManifest), /"EXExpoAppSceneDelegate"/);
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  assert.deepEqual(parse(await read('ios/Racord/Racord.entitlements')), {});

  // The scene delegate starts React Native, and needs the factory for that.
  const appDelegate = await read('ios/Racord/AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
}

await checkAndroid();
await checkIos();
console.log('The native projects have their scene manifest, link handling and permissions.');
