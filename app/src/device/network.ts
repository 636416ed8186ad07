import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a network. Returns the function that unsubscribes. */
export function watchNetwork(healthUrl: string, onChange: (isConnected: boolean) => void): () => void {
  // Unless configured before the first subscription, NetInfo on iOS polls a Google host.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityTest: async (response) => response.ok });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
