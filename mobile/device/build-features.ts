import Constants from 'expo-constants';

/** What `app.config.ts` found keys and files for when the app was built. */
export interface BuildFeatures {
  mapPlatforms: string[];
  mapInPdf: boolean;
  crashlytics: boolean;
}

const NONE: BuildFeatures = { mapPlatforms: [], mapInPdf: false, crashlytics: false };

export const buildFeatures: BuildFeatures = Constants.expoConfig?.extra?.features ?? NONE;
