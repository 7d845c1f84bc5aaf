import { StyleSheet } from "react-native";

import { IconBadge } from "@/components/Badge";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { DocumentUpload } from "@/hooks/useDocumentUpload";
import { useIsOnline } from "@/hooks/useIsOnline";
import { sizes, spacing } from "@/theme";

export function DocumentFileCard({
  upload,
  error,
  isUploading,
  chooseDocument,
}: DocumentUpload) {
  const isOnline = useIsOnline();
  useAnnouncement(upload && `${upload.fileName} is ready to send`);

  return (
    <>
      <Card isOutlined gap="md" style={styles.card}>
        <IconBadge
          icon={upload ? "check" : "fileText"}
          tone={upload ? "success" : "info"}
          size={sizes.control}
        />
        <Column style={styles.labels}>
          <Text
            variant="bodyStrong"
            align="center"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {upload?.fileName ?? "A photo or scan"}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {upload ? "Ready to send" : "JPEG, PNG or PDF"}
          </Text>
        </Column>
        <Button
          label={upload ? "Choose another file" : "Choose a file"}
          icon="attach"
          variant="secondary"
          size="small"
          disabled={!isOnline}
          isLoading={isUploading}
          onPress={chooseDocument}
        />
      </Card>
      <ErrorBanner error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.xl },
  labels: { alignSelf: "stretch" },
});
