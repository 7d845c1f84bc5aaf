import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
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
        value !== "" && (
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
