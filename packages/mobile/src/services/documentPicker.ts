import { getDocumentAsync } from "expo-document-picker";

type PickedDocument = {
  sizeBytes: number | undefined;
  /** A multipart body with the document in its `file` field. */
  formData: FormData;
};

export type DocumentPicker = {
  /** Resolves to null if the user cancels. */
  pickDocument: (contentTypes: string[]) => Promise<PickedDocument | null>;
};

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(contentTypes) {
    const asset = (await getDocumentAsync({ type: contentTypes })).assets?.[0];
    if (!asset) {
      return null;
    }
    const { uri, name, mimeType = "application/octet-stream" } = asset;
    const formData = new FormData();
    formData.append("file", { uri, name, type: mimeType } as unknown as Blob); // React Native streams a part from its uri, which the DOM types do not declare.
    return { sizeBytes: asset.size, formData };
  },
};
