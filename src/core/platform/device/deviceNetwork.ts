import {
  addEventListener,
  fetch as fetchNetworkState,
} from "@react-native-community/netinfo";

import type { NetworkService } from "../NetworkService";

/** An unknown state counts as online, so that the request itself decides. */
export const deviceNetwork: NetworkService = {
  isOnline: async () => (await fetchNetworkState()).isConnected !== false,
  onConnectivityChange: (listener) =>
    addEventListener((state) => listener(state.isConnected !== false)),
};
