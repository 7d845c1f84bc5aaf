import { api, type ApiThunkExtra } from "@canji/api-client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";

import type { Services } from "@/services/Services";

import { loadSessionAction } from "./loadSessionAction";
import { migrateState, STATE_VERSION } from "./migrations";
import { reloadOnTransactionChange } from "./reloadOnTransactionChange";
import {
  isAccountChange,
  reduceRootState,
  type RootState,
} from "./rootReducer";
import { sessionRevoked } from "./sessionSlice";

type ThunkExtra = ApiThunkExtra & { flushStorage: () => Promise<unknown> };

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

const PERSIST_CONFIG = {
  key: "canji",
  version: STATE_VERSION,
  migrate: migrateState,
  storage: AsyncStorage,
  whitelist: ["offlineCache", "payment", "preferences", "push", "walletCache"],
  // After the default timeout, a slow read would be overwritten with the initial state.
  timeout: 0,
};

/** `restoration` resolves once the persisted state and the access token are in the store. */
export function createStore({ httpClient, tokenStorage }: Services) {
  const listeners = createListenerMiddleware<RootState>();
  listeners.startListening({
    matcher: isAccountChange,
    async effect(_action, listenerApi) {
      listenerApi.dispatch(api.util.resetApiState());
      const { accessToken } = listenerApi.getState().session;
      await (accessToken
        ? tokenStorage.saveToken(accessToken)
        : tokenStorage.deleteToken());
    },
  });
  reloadOnTransactionChange(listeners.startListening);

  const extraArgument: ThunkExtra = {
    httpClient,
    getAccessToken: () => store.getState().session.accessToken,
    onUnauthenticated: () => store.dispatch(sessionRevoked()),
    flushStorage: () => persistor.flush(),
  };

  const store = configureStore({
    reducer: persistReducer<RootState>(PERSIST_CONFIG, reduceRootState),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // redux-persist's actions carry functions, and uploads carry FormData.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store);
  const rehydration = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  const restoration = Promise.all([
    loadSessionAction(tokenStorage),
    rehydration,
  ]).then(([sessionAction]) => void store.dispatch(sessionAction));

  return { store, persistor, restoration };
}
