import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { LinkRoute } from "@/routes/links";

type LinkState = { pendingRoute: LinkRoute | null };

const initialState: LinkState = { pendingRoute: null };

/** Holds the latest link until the wallet can show it. It outlives a sign-in, but not a restart. */
export const linkSlice = createSlice({
  name: "link",
  initialState,
  reducers: {
    linkReceived: (_state, action: PayloadAction<LinkRoute>) => ({
      pendingRoute: action.payload,
    }),
    linkOpened: () => initialState,
  },
});

export const { linkOpened, linkReceived } = linkSlice.actions;
