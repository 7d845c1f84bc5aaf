import type { UploadResponse } from "@canji/api-client";
import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { radii, sizes, spacing } from "@/theme";

type AttachmentProps = { upload: UploadResponse; onRemove?: () => void };

/** `children` follows the file name. */
export function Attachment({
  upload,
  onRemove,
  children,
}: PropsWithChildren<AttachmentProps>) {
  const isImage = upload.contentType.startsWith("image/");
  return (
    <Card isOutlined style={[styles.card, onRemove && styles.removable]}>
      <Icon name={isImage ? "image" : "fileText"} size={20} color="link" />
      <Text
        variant="label"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}
      >
        {upload.fileName}
      </Text>
      {children}
      {onRemove && (
        <IconButton
          icon="close"
          label="Remove attachment"
          color="textMuted"
          background="transparent"
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 0,
    borderRadius: radii.field,
  },
  removable: { paddingRight: 0 },
  name: { flexGrow: 1, flexShrink: 1 },
});
