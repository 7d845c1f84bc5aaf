import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

type SearchFieldProps = {
  label: string;
  value: string;
  /** Takes the place of the clear button while the field is empty. */
  emptyAction?: ReactNode;
  onChangeText: (text: string) => void;
};

export function SearchField({
  label,
  value,
  emptyAction,
  onChangeText,
}: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} color="textMuted" />}
      trailing={
        value === "" ? (
          emptyAction
        ) : (
          <IconButton
            icon="closeCircleFilled"
            label="Clear search"
            color="textMuted"
            background="transparent"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
