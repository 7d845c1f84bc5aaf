import { useController, type FieldValues } from "react-hook-form";

import {
  FormTextField,
  type FormTextFieldProps,
} from "@/components/FormTextField";
import { VStack } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";

import { suggestEmail } from "./suggestEmail";

/** Takes an e-mail address, and offers to correct a mistyped domain. */
export function EmailField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const {
    field: { value, onChange },
  } = useController({ control: props.control, name: props.name });
  const suggestion = suggestEmail(value);

  return (
    <VStack gap="sm">
      <FormTextField
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      {suggestion !== undefined && (
        <VStack align="flex-start">
          <TextButton
            label={`Did you mean ${suggestion}?`}
            onPress={() => onChange(suggestion)}
          />
        </VStack>
      )}
    </VStack>
  );
}
