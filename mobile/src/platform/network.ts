import { addNetworkStateListener } from 'expo-network';

/** Android also reports each change in the signal's strength, which must not cut off a request. */
export function watchNetwork(onChange: () => void) {
  let last: string | undefined;
  addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const network = `${type} ${isConnected} ${isInternetReachable}`;
    if (network !== last) onChange();
    last = network;
  });
}
