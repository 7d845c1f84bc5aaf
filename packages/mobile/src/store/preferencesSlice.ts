import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ReceiveMethod } from "@/routes/coins";

export type Preferences = {
  appearance: "system" | "light" | "dark";
  areBalancesHidden: boolean;
  areBiometricsEnabled: boolean;
  receiveMethod?: ReceiveMethod;
};

const initialState: Preferences = {
  appearance: "system",
  areBalancesHidden: false,
  areBiometricsEnabled: true,
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...action.payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
