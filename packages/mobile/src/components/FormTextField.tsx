import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

export type FormTextFieldProps<
  Values extends FieldValues,
  Output,
> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text on each edit. */
  formatText?: (text: string) => string;
};

/** A `TextField` bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  formatText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(formatText?.(text) ?? text)}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
