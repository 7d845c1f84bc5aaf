import { api, hasErrorCode, type CodeDelivery } from "@canji/api-client";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type SentCode = {
  /** Identifies the flow and its destination. A flow has one code at a time. */
  key: string;
  delivery: CodeDelivery;
  /** Only the SMS step of a sign-in has a suffix. */
  phoneSuffix?: string;
  /** When `delivery` arrived, in epoch ms. */
  receivedAt: number;
};

const initialState: SentCode[] = [];

const { resendCode } = api.endpoints;

/** The one-time codes that can still be entered after their screen has closed. */
export const sentCodesSlice = createSlice({
  name: "sentCodes",
  initialState,
  reducers: {
    codeSent: (state, { payload }: PayloadAction<SentCode>) => [
      ...state.filter(({ key }) => key !== payload.key),
      payload,
    ],
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(resendCode.matchFulfilled, (state, { meta, payload }) => {
        const { codeId } = meta.arg.originalArgs.codeResendRequest;
        const code = state.find(({ delivery }) => delivery.codeId === codeId);
        if (code) {
          code.delivery = payload;
          code.receivedAt = meta.fulfilledTimeStamp;
        }
      })
      .addMatcher(resendCode.matchRejected, (state, { meta, payload }) => {
        const { codeId } = meta.arg.originalArgs.codeResendRequest;
        return hasErrorCode(payload, "code_expired")
          ? state.filter(({ delivery }) => delivery.codeId !== codeId)
          : state;
      }),
});

export const { codeSent } = sentCodesSlice.actions;
