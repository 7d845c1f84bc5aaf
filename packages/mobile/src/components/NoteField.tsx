import { MAX_LABEL_LENGTH } from "@/utils/inputLimits";

import { Icon } from "./Icon";
import { TextField } from "./TextField";

type NoteFieldProps = { value: string; onChangeText: (text: string) => void };

export function NoteField(props: NoteFieldProps) {
  return (
    <TextField
      {...props}
      label="Note (optional)"
      isLabelHidden
      leading={<Icon name="messageCircle" size={20} color="textMuted" />}
      placeholder="What’s it for? (optional)"
      maxLength={MAX_LABEL_LENGTH}
      enterKeyHint="done"
    />
  );
}
