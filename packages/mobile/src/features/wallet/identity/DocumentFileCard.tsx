import { ActivityIndicator, StyleSheet } from "react-native";

import { IconBadge } from "@/components/Badge";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { SaveToFilesBanner } from "@/components/SaveToFilesBanner";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { DocumentUpload } from "@/hooks/useDocumentUpload";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing, useColors } from "@/theme";

export function DocumentFileCard({
  upload,
  error,
  isUploading,
  chooseDocument,
}: DocumentUpload) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const pressProps = { disabled: !isOnline, onPress: chooseDocument };
  useAnnouncement(upload && `${upload.fileName} is ready to send`);

  function renderRow() {
    if (isUploading) {
      return (
        <ListRow
          leading={<IconBadge icon="arrowUp" />}
          title="Uploading…"
          trailing={<ActivityIndicator aria-hidden color={colors.link} />}
        />
      );
    }
    return upload ? (
      <ListRow
        {...pressProps}
        leading={<IconBadge icon="check" tone="success" />}
        title={upload.fileName}
        subtitle="Ready to send"
        trailing={
          <Text variant="labelStrong" color="link">
            Change
          </Text>
        }
      />
    ) : (
      <ListRow
        {...pressProps}
        leading={
          <IconBadge icon="plus" tone={isOnline ? "accent" : "neutral"} />
        }
        title="Choose a file"
        subtitle="A photo, a scan or a PDF"
        subtitleLineCount={2}
      />
    );
  }

  return (
    <>
      <Card isOutlined style={styles.card}>
        {renderRow()}
      </Card>
      <ErrorBanner error={error} />
      {!upload && <SaveToFilesBanner />}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
