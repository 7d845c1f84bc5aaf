import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

type SessionState = {
  accessToken: string | null;
  /** True if the server, not the user, ended the last session. */
  wasRevoked: boolean;
};

const initialState: SessionState = { accessToken: null, wasRevoked: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<string>) {
      state.accessToken = action.payload;
    },
    signedIn: (_state, action: PayloadAction<string>) => ({
      accessToken: action.payload,
      wasRevoked: false,
    }),
    signedOut: () => initialState,
    sessionRevoked: () => ({ accessToken: null, wasRevoked: true }),
  },
});

export const { sessionRestored, sessionRevoked, signedIn, signedOut } =
  sessionSlice.actions;
