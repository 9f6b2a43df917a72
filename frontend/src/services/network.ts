import NetInfo from '@react-native-community/netinfo';

/** Calls back whenever the server comes within reach again. Returns the way to stop. */
export function onReconnect(server: string, listener: () => void): () => void {
  // The default probe is a third party's, and a server on the local network needs no internet.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  let wasReachable = true;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isReachable = isConnected === true && isInternetReachable !== false;
    if (isReachable && !wasReachable) listener();
    wasReachable = isReachable;
  });
}
