import { TextField, type TextFieldProps } from "@/components/TextField";
import { MAX_NICKNAME_LENGTH } from "@/utils/inputLimits";

export function NicknameField(props: Partial<TextFieldProps>) {
  return (
    <TextField
      label="Nickname"
      placeholder="Like “Mum” or “Shop”"
      helperText="Only you see it."
      maxLength={MAX_NICKNAME_LENGTH}
      autoCapitalize="sentences"
      autoComplete="off"
      enterKeyHint="done"
      {...props}
    />
  );
}
