import { pickUploadFile, type DocumentPicker } from "@/services/documentPicker";

/** A browser's FormData takes a Blob, where React Native's takes a uri. */
export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(limits) {
    const file = await pickUploadFile(limits);
    if (!file) {
      return null;
    }
    const blob = await (await fetch(file.uri)).blob();
    const formData = new FormData();
    formData.append("file", new File([blob], file.name));
    return { sizeBytes: blob.size, formData };
  },
};
