import { api } from "@canji/api-client";
import { combineSlices, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { connectionSlice } from "./connectionSlice";
import { keychainSlice } from "./keychainSlice";
import { paymentSlice } from "./paymentSlice";
import { preferencesSlice } from "./preferencesSlice";
import { pushSlice } from "./pushSlice";
import { sentCodesSlice } from "./sentCodesSlice";
import {
  sessionRevoked,
  sessionSlice,
  signedIn,
  signedOut,
} from "./sessionSlice";
import { walletCacheSlice } from "./walletCacheSlice";

const combinedReducer = combineSlices(
  api,
  connectionSlice,
  keychainSlice,
  paymentSlice,
  preferencesSlice,
  pushSlice,
  sentCodesSlice,
  sessionSlice,
  walletCacheSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const isAccountChange = isAnyOf(signedIn, signedOut, sessionRevoked);

/**
 * When the account changes, only the phone's preferences and each user's sent payment remain.
 * `createStore` resets the API cache.
 */
export function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(
    isAccountChange(action)
      ? {
          api: state?.api,
          payment: state?.payment,
          preferences: state?.preferences,
        }
      : state,
    action,
  );
}
