import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import { firebaseFiles, hasFirebase } from './build-settings';
import type { BuildFeatures } from './device/build-features';
import { version } from './package.json';

const GREEN = '#2A6E3F';
const appId = process.env.APP_ID || 'com.detentionpay.app';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

const features: BuildFeatures = {
  mapPlatforms: [...(androidGoogleMapsApiKey ? ['android'] : []), ...(iosGoogleMapsApiKey ? ['ios'] : [])],
  mapInPdf: process.env.MAP_IN_PDF === '1',
  crashlytics: hasFirebase,
};

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  // Firebase's Swift packages refuse static frameworks, so it comes through CocoaPods.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseLinking = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

const config: ExpoConfig = {
  name: 'Detention Pay',
  slug: 'detention-pay',
  scheme: 'detentionpay',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app-icon.png',
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GREEN,
    },
    // A restored backup would give two phones one device id and one outbox. The server restores an account.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      // The timer's library asks for these two, for features that the app does not use.
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: GREEN },
  plugins: [
    'expo-dev-client',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: GREEN }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Each stamp records where you were, as proof for the broker.',
        locationAlwaysAndWhenInUsePermission:
          'Auto-detect asks you to log Arrived and Departed as you reach and leave the dock, even with the app closed.',
        locationAlwaysPermission: false,
        // Never asked for, but the library links CoreMotion, and App Store Connect then wants the text.
        motionUsagePermission:
          'Motion data belongs to the location service that stamps your stops. The app does not read it.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of the signed BOL for your invoice.',
        photosPermission: 'Attach BOL photos and ELD screenshots to your invoice.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ...(hasFirebase ? firebasePlugins : []),
    // Without scenes, an app built with the iOS 27 SDK crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true, ...(hasFirebase && firebaseLinking) } }],
    ['expo-widgets', { bundleIdentifier: `${appId}.timer`, groupIdentifier: `group.${appId}` }],
  ],
  experiments: { reactCompiler: true },
  extra: { features },
};

// expo-notifications and expo-widgets always ask for push, and expo-task-manager for background fetch. The app uses neither.
const withoutPush = withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});

export default withInfoPlist(withoutPush, (plist) => {
  plist.modResults.UIBackgroundModes = ['location'];
  return plist;
});
