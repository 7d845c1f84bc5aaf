import {
  useDownloadFileMutation,
  type UploadResponse,
} from "@canji/api-client";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ErrorBanner } from "@/components/Banner";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/hooks/useServices";
import { useSubmission } from "@/hooks/useSubmission";
import { useColors } from "@/theme";

import { Attachment } from "./Attachment";

/** Downloads the file and opens the phone's share sheet, where the user can view or save it. */
export function SentAttachment({ upload }: { upload: UploadResponse }) {
  const colors = useColors();
  const { sharing } = useServices();
  const [downloadFile] = useDownloadFileMutation();
  const { submitAction, isSubmitting, error } = useSubmission(async () => {
    const buffer = await downloadFile({ uploadId: upload.id }).unwrap();
    await sharing.shareFile({
      name: upload.fileName,
      mimeType: upload.contentType,
      contents: new Uint8Array(buffer),
    });
  });

  return (
    <>
      <Touchable
        aria-label={`Open ${upload.fileName}`}
        aria-busy={isSubmitting}
        onPress={submitAction}
        style={styles.attachment}
      >
        <Attachment upload={upload}>
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors.textMuted} />
          ) : (
            <Icon name="download" size={20} color="textMuted" />
          )}
        </Attachment>
      </Touchable>
      {error && (
        <View style={styles.error}>
          <ErrorBanner error={error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { maxWidth: "100%" },
  error: { alignSelf: "stretch" },
});
