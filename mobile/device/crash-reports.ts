import { buildFeatures } from './build-features';

// Importing Firebase throws in a build that left it out. Once loaded, it also reports uncaught errors.
const loading = buildFeatures.crashlytics
  ? import('@react-native-firebase/crashlytics').then(({ getCrashlytics, recordError }) => {
      const crashlytics = getCrashlytics();
      return (error: Error) => recordError(crashlytics, error);
    })
  : null;

export function reportError(error: unknown): void {
  console.error(error);
  loading?.then((record) => record(error instanceof Error ? error : new Error(String(error)))).catch(console.error);
}
