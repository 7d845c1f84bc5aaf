import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { MAX_LABEL_LENGTH } from "@/utils/inputLimits";

import { Icon } from "./Icon";
import { TextField } from "./TextField";

type NoteFieldProps = { value: string; onChangeText: (text: string) => void };

export function NoteField(props: NoteFieldProps) {
  const isCompact = useIsCompactHeight();
  return (
    <TextField
      {...props}
      label="Note (optional)"
      isLabelHidden
      isDense={isCompact}
      leading={<Icon name="messageCircle" size={20} color="textMuted" />}
      placeholder="What’s it for? (optional)"
      maxLength={MAX_LABEL_LENGTH}
      enterKeyHint="done"
    />
  );
}
