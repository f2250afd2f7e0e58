// node scripts/check-phones.mjs [bundles|prebuild]: what can be checked of the phone builds with no platform SDK.
import { deepStrictEqual } from 'node:assert';
import { join } from 'node:path';
import { installPackages } from './install.mjs';
import { prebuildCopy } from './prebuild-copy.mjs';
import { announce, chosenFrom, ROOT, runExpo } from './run.mjs';

/** docs/phones.md gives the reason for each. */
const PERMISSIONS = {
  android: [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ],
  ios: [
    'NSCameraUsageDescription',
    // The dev client's. Its build step removes it from a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
  iosBackgroundModes: ['location'],
  iosEntitlements: ['com.apple.security.application-groups'],
};

/** What every build needs, to launch and to show the running timer. */
const EVERY_BUILD = {
  permissions: PERMISSIONS,
  scenes: { delegate: ['EXExpoAppSceneDelegate'], startsTwice: false },
  liveActivity: { allowed: true, inExtension: true, inPodfile: true },
  linked: {
    android: ['@react-native-documents/picker', 'expo-device', 'react-native-notify-kit'],
    ios: ['@expo/ui', 'expo-widgets'],
  },
  timerIcon: true,
};

const checks = chosenFrom({
  bundles() {
    announce('Exporting the iOS and Android bundles');
    // The Hermes compiler has no Linux build for Arm.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    runExpo([
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--output-dir',
      join(ROOT, 'dist/phones'),
      ...bytecode,
    ]);
  },
  prebuild() {
    for (const withServices of [false, true]) {
      announce(`Prebuild ${withServices ? 'with' : 'without'} Maps keys and Firebase files`);
      const has = { android: withServices, ios: withServices };
      deepStrictEqual(prebuildCopy(withServices), { ...EVERY_BUILD, maps: has, crashlytics: has });
    }
    console.log('Prebuild has what the stores need, and just the permissions that the app uses.');
  },
});

installPackages();
for (const check of checks) check();
