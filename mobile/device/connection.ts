import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './server-url';

// Left alone, iOS would probe a Google address.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/ping`,
  reachabilityMethod: 'HEAD',
  reachabilityTest: async (response) => response.ok,
});

export function onConnection(listener: () => void): () => void {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected && isInternetReachable !== false) listener();
  });
}
