import NetInfo from '@react-native-community/netinfo';

/**
 * The `connectivity` service. It probes our own server, because the default probes of netinfo and
 * Android go to Google, which mainland China cannot reach.
 *
 * @returns {{subscribe: (listener: (isOnline: boolean) => void) => () => void}}
 */
export function createConnectivity(baseUrl) {
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return {
    // Both fields are null until measured, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
