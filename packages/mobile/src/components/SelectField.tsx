import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { spacing } from "@/theme";

import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SelectFieldProps = FieldProps & {
  value: string | undefined;
  placeholder: string;
  leading?: ReactNode;
  hasChevron?: boolean;
  onPress: () => void;
};

/** A field that opens an `OptionSheet` or a picker screen. */
export function SelectField({
  value,
  placeholder,
  leading,
  hasChevron = true,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const isLargeText = useIsLargeText();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={styles.control}
      >
        {leading}
        <Text
          color={value ? "text" : "textMuted"}
          numberOfLines={isLargeText ? undefined : 1}
          style={styles.value}
        >
          {value ?? placeholder}
        </Text>
        {hasChevron && <Icon name="chevronDown" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
