import { buildFeatures } from './build-features';

// Loading Firebase throws in a build that left it out. Where it is in, it must load now to catch uncaught errors.
const firebase: typeof import('@react-native-firebase/crashlytics') | null = buildFeatures.crashlytics
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@react-native-firebase/crashlytics')
  : null;
const crashlytics = firebase?.getCrashlytics();

export function reportError(error: unknown): void {
  console.error(error);
  if (crashlytics) firebase?.recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
}
