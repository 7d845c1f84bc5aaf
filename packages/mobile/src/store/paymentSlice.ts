import type { PaymentRequest } from "@canji/api-client";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Payment = PaymentRequest & {
  /** Names the payment to the user if its reply is lost: "₦45,000.00 to Adaeze Okafor". */
  description: string;
};

export type SentPayment = Payment & { idempotencyKey: string };

const initialState: { unresolvedPayment: SentPayment | null } = {
  unresolvedPayment: null,
};

/** The payment that the server has neither accepted nor rejected. It never holds a credential. */
export const paymentSlice = createSlice({
  name: "payment",
  initialState,
  reducers: {
    paymentSent: (_state, action: PayloadAction<SentPayment>) => ({
      unresolvedPayment: action.payload,
    }),
    paymentAccepted: () => initialState,
    paymentDiscarded: () => initialState,
  },
  selectors: {
    selectHasUnresolvedPayment: (state) => state.unresolvedPayment !== null,
  },
});

export const { paymentAccepted, paymentDiscarded, paymentSent } =
  paymentSlice.actions;
export const { selectHasUnresolvedPayment } = paymentSlice.selectors;
