import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";

export type Network = {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
};

export const nativeNetwork: Network = {
  watchConnection(listener) {
    const reportState = (state: NetworkState) =>
      listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
