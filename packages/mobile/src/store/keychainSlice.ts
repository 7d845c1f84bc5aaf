import { createSlice } from "@reduxjs/toolkit";

import { sessionRestored } from "./sessionSlice";

/** While the keychain is unreadable, the user is neither signed in nor signed out. */
export const keychainSlice = createSlice({
  name: "keychain",
  initialState: { isUnreadable: false },
  reducers: {
    keychainReadFailed: () => ({ isUnreadable: true }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionRestored, () => ({ isUnreadable: false })),
});

export const { keychainReadFailed } = keychainSlice.actions;
