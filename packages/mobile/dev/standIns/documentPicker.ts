import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "@/services/documentPicker";

/** A browser's FormData takes a File, where React Native's takes a uri. */
export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(contentTypes) {
    const { assets } = await getDocumentAsync({ type: contentTypes });
    const file = assets?.[0]?.file;
    if (!file) {
      return null;
    }
    const formData = new FormData();
    formData.append("file", file);
    return { sizeBytes: file.size, formData };
  },
};
