import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isSocketOpen: false, isPaymentInFlight: false },
  reducers: {
    socketStateChanged(state, action: PayloadAction<boolean>) {
      state.isSocketOpen = action.payload;
    },
    paymentRequestStateChanged(state, action: PayloadAction<boolean>) {
      state.isPaymentInFlight = action.payload;
    },
  },
});

export const { paymentRequestStateChanged, socketStateChanged } =
  connectionSlice.actions;
