import { api, type UploadResponse } from "./generated";

// The largest file takes minutes on a weak connection.
const UPLOAD_TIMEOUT_MS = 180_000;

/** The generated `createUpload` would send its body as JSON. */
export const { useUploadFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadFile: build.mutation<UploadResponse, FormData>({
      query: (body) => ({
        url: "/v1/uploads",
        method: "POST",
        body,
        headers: { "Content-Type": "multipart/form-data" },
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    }),
  }),
});
