import type { FieldValues } from "react-hook-form";

import { insertDateSeparator } from "@/utils/dateInput";

import { FormTextField, type FormTextFieldProps } from "./FormTextField";

/** Takes a day-first date as text. Its schema reads the text with `parseDateText`. */
export function FormDateField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      placeholder="DD/MM/YYYY"
      // Autofill can put the month first, which would be read as another date.
      autoComplete="off"
      inputMode="numeric"
      formatText={insertDateSeparator}
      {...props}
    />
  );
}
