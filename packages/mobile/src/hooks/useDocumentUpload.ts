import {
  toApiError,
  useLazyGetUploadLimitsQuery,
  useUploadFileMutation,
  type ApiError,
  type UploadResponse,
} from "@canji/api-client";
import { useState } from "react";

import { useServices } from "./useServices";

export type DocumentUpload = ReturnType<typeof useDocumentUpload>;

/** Picks one file and uploads it. A cancelled or failed attempt keeps the previous `upload`. */
export function useDocumentUpload(initialUpload?: UploadResponse) {
  const { documentPicker } = useServices();
  const [loadLimits] = useLazyGetUploadLimitsQuery();
  const [uploadFile] = useUploadFileMutation();
  const [upload, setUpload] = useState(initialUpload);
  const [error, setError] = useState<ApiError>();
  const [isUploading, setIsUploading] = useState(false);
  const [wasCancelled, setWasCancelled] = useState(false);

  async function chooseDocument() {
    setError(undefined);
    setIsUploading(true);
    try {
      const limits = await loadLimits(undefined, true).unwrap();
      const document = await documentPicker.pickDocument(limits);
      setWasCancelled(document === null);
      if ((document?.sizeBytes ?? 0) > limits.maxBytes) {
        setError({
          code: "payload_too_large",
          details: { limit: String(limits.maxBytes) },
        });
      } else if (document) {
        setUpload(await uploadFile(document.formData).unwrap());
      }
    } catch (uploadError) {
      setError(toApiError(uploadError));
    }
    setIsUploading(false);
  }

  function clearUpload() {
    setUpload(undefined);
    setWasCancelled(false);
    setError(undefined);
  }

  return {
    upload,
    error,
    isUploading,
    wasCancelled,
    chooseDocument,
    clearUpload,
  };
}
