import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { MOBILE, ROOT, runExpo, runTool } from './run.mjs';

// Inside the checkout, so that it finds the installed packages.
const COPY = join(ROOT, 'dist/prebuild');
const NOT_COPIED = /^(\.env.*|\.expo|test|ios|android|google-services\.json|GoogleService-Info\.plist)$/;
const EMPTY_PLIST = '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>';

/** @type {(name: string) => boolean} */
const isForOnePlatform = (name) => /^(@expo\/ui|expo-widgets|expo-device)$|notify-kit|documents\/picker/.test(name);

/** @type {(path: string) => string} */
const read = (path) => readFileSync(join(COPY, path), 'utf8');

/** @type {(text: string, pattern: RegExp) => string[]} */
const captured = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, found = '']) => found))].sort();

/** @type {(command: string, platform: string) => any} */
const autolinking = (command, platform) =>
  JSON.parse(
    runTool('expo-modules-autolinking', [command, '--platform', platform, '--json'], {
      cwd: COPY,
      stdio: ['ignore', 'pipe', 'inherit'],
    }),
  );

/**
 * The app's own manifest joined with those of the linked packages, as Gradle will join them.
 * @type {(linked: Record<string, any>) => string[]}
 */
const androidPermissions = (linked) => {
  const folders = [
    join(COPY, 'android/app'),
    ...Object.values(linked).map(({ platforms }) => platforms.android.sourceDir),
    ...autolinking('resolve', 'android').modules.flatMap((/** @type {any} */ { projects }) =>
      projects.map((/** @type {any} */ { sourceDir }) => sourceDir),
    ),
  ];
  const manifests = folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync);
  const xml = manifests.map((path) => readFileSync(path, 'utf8')).join('');
  const removed = captured(xml, /<uses-permission\s[^>]*?name="[\w.]*\.(\w+)"[^>]*node="remove"/g);
  return captured(xml, /<uses-permission\s[^>]*?name="[\w.]*\.(\w+)"/g).filter((name) => !removed.includes(name));
};

/**
 * Runs `expo prebuild` on a throwaway copy of the app, and says what the native projects came out with.
 * @param {boolean} withServices whether to give it made-up Maps keys and Firebase files
 */
export function prebuildCopy(withServices) {
  rmSync(COPY, { recursive: true, force: true });
  cpSync(MOBILE, COPY, { recursive: true, filter: (path) => !NOT_COPIED.test(basename(path)) });
  if (withServices) {
    writeFileSync(join(COPY, 'google-services.json'), '{}');
    writeFileSync(join(COPY, 'GoogleService-Info.plist'), EMPTY_PLIST);
  }
  const key = withServices ? 'made-up-key' : '';
  runExpo(['prebuild', '--no-install'], { cwd: COPY, env: { GOOGLE_MAPS_ANDROID_KEY: key, GOOGLE_MAPS_IOS_KEY: key } });

  const infoPlist = read('ios/DetentionPay/Info.plist');
  const [android, ios] = ['android', 'ios'].map((name) => autolinking('react-native-config', name).dependencies);
  const appDelegate = read('ios/DetentionPay/AppDelegate.swift');
  /** @type {(platform: string, others: object) => string[]} */
  const linkedOn = (platform, others) => [
    ...Object.keys(others),
    ...autolinking('resolve', platform).modules.map((/** @type {any} */ { packageName }) => packageName),
  ];
  const [onAndroid, onIos] = [linkedOn('android', android), linkedOn('apple', ios)];
  const built = {
    scenes: {
      delegate: captured(infoPlist, /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>(.*?)</gs),
      startsTwice: appDelegate.includes('startReactNative'),
    },
    liveActivity: {
      allowed: /NSSupportsLiveActivities<\/key>\s*<true/.test(infoPlist),
      inExtension: read('ios/ExpoWidgetsTarget/index.swift').includes('WidgetLiveActivity()'),
      inPodfile: read('ios/Podfile').includes('expo_widgets_post_install(installer)'),
    },
    linked: { android: onAndroid.filter(isForOnePlatform).sort(), ios: onIos.filter(isForOnePlatform).sort() },
    timerIcon: existsSync(join(COPY, 'android/app/src/main/res/drawable-mdpi/notification_icon.png')),
    permissions: {
      android: androidPermissions(android),
      ios: captured(infoPlist, /<key>(\w+UsageDescription)</g),
      iosBackgroundModes: captured(captured(infoPlist, /UIBackgroundModes<(.*?)<\/array>/gs).join(), /<string>(.*?)</g),
      iosEntitlements: captured(read('ios/DetentionPay/DetentionPay.entitlements'), /<key>(.*?)</g),
    },
    maps: {
      android: read('android/app/src/main/AndroidManifest.xml').includes('com.google.android.geo.API_KEY'),
      ios:
        read('ios/Podfile').includes('react-native-maps/Google') && appDelegate.includes('GMSServices.provideAPIKey'),
    },
    crashlytics: {
      android: '@react-native-firebase/crashlytics' in android,
      ios: '@react-native-firebase/crashlytics' in ios && appDelegate.includes('FirebaseApp.configure()'),
    },
  };
  rmSync(COPY, { recursive: true });
  return built;
}
