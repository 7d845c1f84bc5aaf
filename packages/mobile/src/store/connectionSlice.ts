import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isSocketOpen: false },
  reducers: {
    socketStateChanged(state, action: PayloadAction<boolean>) {
      state.isSocketOpen = action.payload;
    },
  },
});

export const { socketStateChanged } = connectionSlice.actions;
