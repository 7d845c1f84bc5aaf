import {
  api,
  hasErrorCode,
  type PaymentRequest,
  type PaymentResponse,
} from "@canji/api-client";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { WalletCache } from "./walletCacheSlice";

export type Payment = PaymentRequest & {
  /** Names the payment to the user if its reply is lost: "₦45,000.00 to Adaeze Okafor". */
  description: string;
};

export type SentPayment = Payment & {
  userId: string;
  idempotencyKey: string;
  /** A lookup sets this when it finds the payment whose reply was lost. */
  outcome?: PaymentResponse;
  /** A payment whose quote expired unused can no longer be accepted. */
  isQuoteExpired?: boolean;
};

export type PaymentState = { sentPayments: SentPayment[] };

const { getPayment, getQuote } = api.endpoints;

const initialState: PaymentState = { sentPayments: [] };

/**
 * Holds, for each user, the one payment whose outcome they have not seen. It never holds a
 * credential, and it outlives the session, so that signing in again cannot repeat the payment.
 */
export const paymentSlice = createSlice({
  name: "payment",
  initialState,
  reducers: {
    paymentSent(state, action: PayloadAction<SentPayment>) {
      removePayment(state, action);
      state.sentPayments.push(action.payload);
    },
    paymentAccepted: removePayment,
    paymentDiscarded: removePayment,
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(getPayment.matchFulfilled, (state, { meta, payload }) => {
        const payment = state.sentPayments.find(
          ({ idempotencyKey }) =>
            idempotencyKey === meta.arg.originalArgs.idempotencyKey,
        );
        if (payment) {
          payment.outcome = payload;
        }
      })
      .addMatcher(getQuote.matchFulfilled, (state, { payload }) => {
        if (payload.status === "expired") {
          markQuoteExpired(state, payload.id);
        }
      })
      // The server deletes a quote some time after it has expired unused.
      .addMatcher(getQuote.matchRejected, (state, { meta, payload }) => {
        if (hasErrorCode(payload, "not_found")) {
          markQuoteExpired(state, meta.arg.originalArgs.quoteId);
        }
      }),
});

export const { paymentAccepted, paymentDiscarded, paymentSent } =
  paymentSlice.actions;

export function selectSentPayment(state: {
  payment: PaymentState;
  walletCache: WalletCache;
}): SentPayment | undefined {
  return state.payment.sentPayments.find(
    ({ userId }) => userId === state.walletCache.profile?.id,
  );
}

/** True while it is unknown whether the server has accepted `payment`, or still will. */
export function isUnresolved(payment: SentPayment | undefined): boolean {
  return payment !== undefined && !payment.outcome && !payment.isQuoteExpired;
}

export function getQuoteId({ path, body }: PaymentRequest): string | undefined {
  return "quoteId" in body
    ? (body.quoteId ?? undefined)
    : /^\/v1\/quotes\/(.+)\/confirm$/.exec(path)?.[1];
}

function removePayment(
  state: PaymentState,
  action: PayloadAction<SentPayment>,
) {
  state.sentPayments = state.sentPayments.filter(
    ({ userId }) => userId !== action.payload.userId,
  );
}

function markQuoteExpired(state: PaymentState, quoteId: string) {
  const payment = state.sentPayments.find(
    (candidate) => getQuoteId(candidate) === quoteId,
  );
  if (payment) {
    payment.isQuoteExpired = true;
  }
}
