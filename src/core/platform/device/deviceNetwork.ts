import {
  addEventListener,
  configure,
  fetch as fetchNetworkState,
} from "@react-native-community/netinfo";

import type { NetworkService } from "../NetworkService";

let isConfigured = false;

/** An unknown state counts as online, so that the request itself decides. */
export const deviceNetwork: NetworkService = {
  async isOnline() {
    disableReachabilityRequests();
    return (await fetchNetworkState()).isConnected !== false;
  },
  onConnectivityChange(listener) {
    disableReachabilityRequests();
    return addEventListener((state) => listener(state.isConnected !== false));
  },
};

/** On iOS, NetInfo otherwise requests a Google URL every minute. */
function disableReachabilityRequests(): void {
  // A second `configure` would remove every listener.
  if (isConfigured) return;
  isConfigured = true;
  configure({ reachabilityShouldRun: () => false });
}
