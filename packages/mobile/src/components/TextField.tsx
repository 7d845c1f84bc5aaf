import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useSelectionColors } from "@/hooks/useSelectionColors";
import { maxFontScales, textVariants, useColors } from "@/theme";

import { Field, type FieldProps } from "./Field";

export type TextFieldProps = FieldProps &
  TextInputProps & {
    leading?: ReactNode;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isLabelHidden,
  isDense,
  helperText,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const selectionColors = useSelectionColors();
  const [isFocused, setIsFocused] = useState(false);
  const sharesLine =
    !inputProps.multiline && (leading ?? trailing) !== undefined;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isDense={isDense}
      helperText={helperText}
      error={error}
      isFocused={isFocused}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={
          sharesLine ? maxFontScales.inline : maxFontScales.body
        }
        placeholderTextColor={colors.textMuted}
        {...selectionColors}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        style={[
          styles.input,
          isDense && styles.denseInput,
          { color: colors.text },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 15,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    // Field draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  denseInput: { paddingVertical: 10 },
});
