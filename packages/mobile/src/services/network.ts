import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";

const OFFLINE_POLL_INTERVAL_MS = 3_000;

export type Network = {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
};

export const nativeNetwork: Network = {
  watchConnection(listener) {
    let isOnline = true;

    function reportState(state: NetworkState) {
      isOnline = state.isConnected !== false;
      listener(isOnline);
    }

    const loadState = () => void getNetworkStateAsync().then(reportState);

    loadState();
    const subscription = addNetworkStateListener(reportState);
    // After Android unfreezes the app, its last event can be an outdated "offline".
    const timer = setInterval(
      () => !isOnline && loadState(),
      OFFLINE_POLL_INTERVAL_MS,
    );
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  },
};
