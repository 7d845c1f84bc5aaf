import {
  useCreateDocumentMutation,
  type DocumentRequest,
} from "@canji/api-client";

import { useServices } from "./useServices";
import { useSubmission } from "./useSubmission";

/** Has the server make a receipt, statement or report, then opens the phone's share sheet. */
export function useShareDocument() {
  const { sharing } = useServices();
  const [createDocument] = useCreateDocumentMutation();

  return useSubmission(async (request: DocumentRequest) => {
    const response = await createDocument(request).unwrap();
    const file =
      "csv" in response
        ? { mimeType: "text/csv", contents: response.csv }
        : {
            mimeType: response.mimeType,
            contents: decodeBase64(response.contentBase64),
          };
    await sharing.shareFile({ name: response.fileName, ...file });
  });
}

function decodeBase64(text: string) {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}
