import Constants from 'expo-constants';

function findServerUrl(): string {
  const given = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (given) return given.replace(/\/+$/, '');
  if (!__DEV__) throw new Error('This build has no server. Set EXPO_PUBLIC_API_URL and build it again.');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${metroHost}:8080`;
}

export const serverUrl = findServerUrl();
