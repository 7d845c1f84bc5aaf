import {
  api,
  getPinLockedUntil,
  type PortfolioResponse,
  type RateResponse,
  type TransactionSummary,
  type UserResponse,
} from "@canji/api-client";
import {
  createSlice,
  current,
  isAnyOf,
  isRejectedWithValue,
} from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { shallowEqual } from "react-redux";

export const RECENT_TRANSACTIONS_QUERY = { limit: 5, excludeDust: true };

export type WalletCache = {
  profile?: UserResponse;
  portfolio?: PortfolioResponse;
  portfolioUpdatedAt?: number;
  rates?: RateResponse[];
  recentTransactions?: TransactionSummary[];
};

const initialState: WalletCache = {};

const { getPortfolio, listRates, listTransactions } = api.endpoints;

const isProfileReply = isAnyOf(
  api.endpoints.acceptTerms.matchFulfilled,
  api.endpoints.changeSignUpContacts.matchFulfilled,
  api.endpoints.createPin.matchFulfilled,
  api.endpoints.getProfile.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
  api.endpoints.verifyEmail.matchFulfilled,
  api.endpoints.verifyNewPhone.matchFulfilled,
  api.endpoints.verifyPhone.matchFulfilled,
);

/** The latest replies that Home needs. It is persisted, so Home draws before any request. */
export const walletCacheSlice = createSlice({
  name: "walletCache",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(isProfileReply, (state, action) => {
        state.profile = action.payload;
      })
      .addMatcher(isRejectedWithValue, (state, action) => {
        const lockedUntil = getPinLockedUntil(action.payload);
        if (state.profile && lockedUntil) {
          state.profile.pinLockedUntil = lockedUntil;
        }
      })
      .addMatcher(getPortfolio.matchFulfilled, (state, action) => {
        state.portfolio = action.payload;
        state.portfolioUpdatedAt = action.meta.fulfilledTimeStamp;
      })
      .addMatcher(listRates.matchFulfilled, (state, action) => {
        state.rates = action.payload.items;
      })
      .addMatcher(listTransactions.matchFulfilled, (state, action) => {
        if (
          shallowEqual(action.meta.arg.originalArgs, RECENT_TRANSACTIONS_QUERY)
        ) {
          // An unchanged transaction keeps its identity, so its row does not re-render.
          state.recentTransactions = copyWithStructuralSharing(
            current(state).recentTransactions,
            action.payload.items,
          );
        }
      }),
});
