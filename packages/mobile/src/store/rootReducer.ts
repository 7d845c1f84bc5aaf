import { api } from "@canji/api-client";
import { combineSlices, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { connectionSlice } from "./connectionSlice";
import { keychainSlice } from "./keychainSlice";
import { linkSlice } from "./linkSlice";
import { offlineCacheSlice } from "./offlineCacheSlice";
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
  linkSlice,
  offlineCacheSlice,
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
 * When the account changes, only the phone's preferences, a pending link and each user's sent
 * payment remain. `createStore` resets the API cache.
 */
export function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(
    isAccountChange(action)
      ? {
          api: state?.api,
          link: state?.link,
          payment: state?.payment,
          preferences: state?.preferences,
        }
      : state,
    action,
  );
}
