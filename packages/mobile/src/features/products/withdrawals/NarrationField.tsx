import { useState, type PropsWithChildren } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Icon } from "@/components/Icon";
import { HStack } from "@/components/Stack";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useSelectionColors } from "@/hooks/useSelectionColors";
import {
  maxFontScales,
  radii,
  sizes,
  spacing,
  textVariants,
  useColors,
} from "@/theme";
import { MAX_NARRATION_LENGTH } from "@/utils/inputLimits";

type NarrationFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
};

/** A keypad form has no room for a full field, so this shares its row with `children` until focused. */
export function NarrationField({
  children,
  ...inputProps
}: PropsWithChildren<NarrationFieldProps>) {
  const colors = useColors();
  const selectionColors = useSelectionColors();
  const minHeight = useIsCompactHeight() ? sizes.chip : sizes.touchTarget;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <HStack gap="sm">
      <View
        style={[
          styles.field,
          { minHeight, borderColor: isFocused ? colors.link : colors.border },
        ]}
      >
        <Icon name="messageCircle" size={20} color="link" />
        <TextInput
          {...inputProps}
          {...selectionColors}
          aria-label="Narration"
          placeholder={
            isFocused ? "What’s it for? They’ll see this." : "Narration"
          }
          placeholderTextColor={colors.textMuted}
          maxLength={MAX_NARRATION_LENGTH}
          maxFontSizeMultiplier={maxFontScales.inline}
          enterKeyHint="done"
          hitSlop={(sizes.touchTarget - minHeight) / 2}
          style={[styles.input, { color: colors.text }]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {children && !isFocused && (
        <View style={styles.neighbor}>{children}</View>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    // The border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  neighbor: { width: 170 },
});
