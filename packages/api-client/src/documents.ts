import { TRANSFER_TIMEOUT_MS } from "./baseApi";
import {
  api,
  type DocumentResponse,
  type GainsReportRequest,
  type StatementRequest,
  type StatementResponse,
} from "./generated";

export type DocumentRequest =
  | { path: "/v1/statements" | "/v1/statements/pdf"; body: StatementRequest }
  | {
      path: "/v1/gains-reports" | "/v1/gains-reports/pdf";
      body: GainsReportRequest;
    }
  | { path: `/v1/transactions/${string}/shared-receipt`; body?: undefined };

/** The generated endpoints would time out while a large file is made or downloaded. */
export const { useCreateDocumentMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    createDocument: build.mutation<
      DocumentResponse | StatementResponse,
      DocumentRequest
    >({
      query: ({ path, body }) => ({
        url: path,
        method: "POST",
        body,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    }),
  }),
});
