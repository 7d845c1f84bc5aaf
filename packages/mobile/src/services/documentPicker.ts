import type { UploadLimitsResponse } from "@canji/api-client";
import { getDocumentAsync } from "expo-document-picker";

import { convertPhotoIfNeeded } from "./photoConversion";

type PickedDocument = {
  sizeBytes: number | undefined;
  /** A multipart body with the document in its `file` field. */
  formData: FormData;
};

export type DocumentPicker = {
  /** Converts a photo that `limits` exclude. Resolves to null if the user cancels. */
  pickDocument: (
    limits: UploadLimitsResponse,
  ) => Promise<PickedDocument | null>;
};

export async function pickUploadFile(limits: UploadLimitsResponse) {
  const { assets } = await getDocumentAsync({
    type: ["image/*", ...limits.contentTypes],
  });
  return assets?.[0] ? convertPhotoIfNeeded(assets[0], limits) : null;
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(limits) {
    const file = await pickUploadFile(limits);
    if (!file) {
      return null;
    }
    const { uri, name, mimeType = "application/octet-stream" } = file;
    const formData = new FormData();
    formData.append("file", { uri, name, type: mimeType } as unknown as Blob); // React Native streams a part from its uri, which the DOM types do not declare.
    return { sizeBytes: file.size, formData };
  },
};
