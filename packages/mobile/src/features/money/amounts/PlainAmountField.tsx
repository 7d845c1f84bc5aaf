import { useState } from "react";

import { Field, type FieldProps } from "@/components/Field";
import { VStack } from "@/components/Stack";

import { AmountTextInput } from "./AmountTextInput";
import type { AmountEntry } from "./useAmountEntry";

type PlainAmountFieldProps = FieldProps & {
  entry: AmountEntry;
  accessibilityLabel?: string;
};

/** An `AmountField` without Max or a second unit. */
export function PlainAmountField({
  entry,
  accessibilityLabel,
  ...fieldProps
}: PlainAmountFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field {...fieldProps} isFocused={isFocused}>
      <VStack flex={1}>
        <AmountTextInput
          text={entry.text}
          code={entry.code}
          accessibilityLabel={accessibilityLabel}
          onChangeText={entry.changeText}
          onFocusChange={setIsFocused}
        />
      </VStack>
    </Field>
  );
}
