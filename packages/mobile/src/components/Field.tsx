import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radii, sizes, spacing, useColors } from "@/theme";

import { Text } from "./Text";

export type FieldProps = {
  label: string;
  isLabelHidden?: boolean;
  /** Reduces the box to the height of a touch target. */
  isDense?: boolean;
  helperText?: string;
  error?: string;
};

/** The label, box and message around a form control. */
export function Field({
  label,
  isLabelHidden,
  isDense,
  helperText,
  error,
  isFocused,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean }>) {
  const colors = useColors();
  const message = error ?? helperText;
  const restingBorder = isFocused ? colors.link : colors.surface;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isDense && styles.denseBox,
          {
            borderColor: error ? colors.danger : restingBorder,
            backgroundColor:
              error || isFocused ? colors.background : colors.surface,
          },
        ]}
      >
        {children}
      </View>
      {message !== undefined && (
        <Text variant="caption" color={error ? "danger" : "textMuted"}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1.5,
  },
  denseBox: { minHeight: sizes.touchTarget },
});
