import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

type SessionState = {
  accessToken: string | null;
  /** True if the server, not the user, ended the last session. */
  wasRevoked: boolean;
  /** True if the token came from storage at launch, not from a sign-in. */
  wasRestored: boolean;
  /** True if the user left sign-up in order to sign in. */
  isSignInRequested: boolean;
};

const initialState: SessionState = {
  accessToken: null,
  wasRevoked: false,
  wasRestored: false,
  isSignInRequested: false,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<string>) {
      state.accessToken = action.payload;
      state.wasRestored = true;
    },
    signInRequested(state) {
      state.isSignInRequested = true;
    },
    signedIn: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      accessToken: action.payload,
    }),
    signedOut: () => initialState,
    sessionRevoked: () => ({ ...initialState, wasRevoked: true }),
  },
});

export const {
  sessionRestored,
  sessionRevoked,
  signedIn,
  signedOut,
  signInRequested,
} = sessionSlice.actions;
