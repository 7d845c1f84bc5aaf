import { api } from "@canji/api-client";
import { combineSlices, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { connectionSlice } from "./connectionSlice";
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
  paymentSlice,
  preferencesSlice,
  pushSlice,
  sentCodesSlice,
  sessionSlice,
  walletCacheSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const isAccountChange = isAnyOf(signedIn, signedOut, sessionRevoked);

/** Resets every slice when the account changes. `createStore` resets the API cache. */
export function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(
    isAccountChange(action) ? { api: state?.api } : state,
    action,
  );
}
