import { TRANSFER_TIMEOUT_MS } from "./baseApi";
import {
  api,
  type DownloadUploadApiArg,
  type UploadResponse,
} from "./generated";

/** The generated `createUpload` and `downloadUpload` would treat a file as JSON. */
export const { useDownloadFileMutation, useUploadFileMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      uploadFile: build.mutation<UploadResponse, FormData>({
        query: (body) => ({
          url: "/v1/uploads",
          method: "POST",
          body,
          headers: { "Content-Type": "multipart/form-data" },
          timeoutMs: TRANSFER_TIMEOUT_MS,
        }),
      }),
      // A mutation, so that the file is neither cached nor fetched again on focus.
      downloadFile: build.mutation<ArrayBuffer, DownloadUploadApiArg>({
        query: ({ uploadId }) => ({
          url: `/v1/uploads/${uploadId}`,
          responseType: "arraybuffer",
          timeoutMs: TRANSFER_TIMEOUT_MS,
        }),
      }),
    }),
  });
