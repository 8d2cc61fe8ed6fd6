import NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from '../network';

export function createNativeNetwork(serverUrl: string): NetworkService {
  const apiBaseUrl = serverUrl.replace(/\/$/, '');

  // By default NetInfo polls a Google host and expects status 204.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });

  return {
    apiBaseUrl,

    // React Native passes the Request's original string or FormData to its native network layer,
    // which gzips a string body when Content-Encoding is gzip.
    fetch: request => fetch(request),

    subscribeToConnectivity(listener) {
      let previousValue: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // Null means unknown, which must not be shown as offline.
        const isConnected = state.isConnected !== false;
        // NetInfo also emits for details such as the cellular generation.
        if (isConnected !== previousValue) {
          previousValue = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
