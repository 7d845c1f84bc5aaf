import { api } from "@canji/api-client";
import { setupListeners } from "@reduxjs/toolkit/query";
import { useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { Provider } from "react-redux";

import { useServices } from "@/hooks/useServices";
import { createStore } from "@/store/createStore";

export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [{ store, persistor, restoration }] = useState(() =>
    createStore(services),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    persistor.persist();
    void restoration.then(() => setIsRestored(true));
    // An unmounted store must neither write to storage nor keep requests and timers alive.
    return () => {
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    };
  }, [persistor, restoration, store]);

  useEffect(
    () =>
      setupListeners(store.dispatch, (dispatch, actions) => {
        const appStateSubscription = AppState.addEventListener(
          "change",
          (state) => {
            // iOS passes through "inactive" for each system prompt, which must not reload every query.
            const isFocused = state !== "background";
            if (isFocused !== store.getState().api.config.focused) {
              dispatch(isFocused ? actions.onFocus() : actions.onFocusLost());
            }
          },
        );
        const unwatchConnection = services.network.watchConnection(
          (isOnline) => {
            if (isOnline !== store.getState().api.config.online) {
              dispatch(isOnline ? actions.onOnline() : actions.onOffline());
            }
          },
        );
        return () => {
          appStateSubscription.remove();
          unwatchConnection();
        };
      }),
    [services, store],
  );

  return <Provider store={store}>{isRestored && children}</Provider>;
}
