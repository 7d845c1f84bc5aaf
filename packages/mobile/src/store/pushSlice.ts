import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PushPermission } from "@/services/pushNotifications";

import { paymentAccepted } from "./paymentSlice";

type PushState = {
  permission: PushPermission | null;
  hasMadePayment: boolean;
  wasPermissionRequested: boolean;
};

const initialState: PushState = {
  permission: null,
  hasMadePayment: false,
  wasPermissionRequested: false,
};

export const pushSlice = createSlice({
  name: "push",
  initialState,
  reducers: {
    pushPermissionRequested(state) {
      state.wasPermissionRequested = true;
    },
    pushPermissionLoaded(state, action: PayloadAction<PushPermission>) {
      state.permission = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(paymentAccepted, (state) => {
      state.hasMadePayment = true;
    }),
});

export const { pushPermissionLoaded, pushPermissionRequested } =
  pushSlice.actions;
