import { useState } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { EquivalentToggle } from "@/components/EquivalentToggle";
import { Field } from "@/components/Field";
import { VStack } from "@/components/Stack";
import { spacing } from "@/theme";
import { isPositive } from "@/utils/decimal";

import { AmountErrorBanner } from "./AmountErrorBanner";
import { AmountTextInput } from "./AmountTextInput";
import type { AmountEntry } from "./useAmountEntry";
import type { AmountError } from "./validateAmount";

type AmountFieldProps = {
  entry: AmountEntry;
  /** The amount that Max enters. */
  maximum: string;
  error: AmountError | undefined;
};

/** An amount among text fields. It uses the system keyboard, as they do. */
export function AmountField({ entry, maximum, error }: AmountFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { balance, baseValue, isInBase } = entry;
  const isOverLimit = error?.code === "daily_limit_exceeded";
  const fieldError = isOverLimit ? undefined : error?.message;

  return (
    <VStack gap="sm">
      <Field label="Amount" error={fieldError} isFocused={isFocused}>
        <VStack
          flex={1}
          style={baseValue !== undefined && styles.withEquivalent}
        >
          <AmountTextInput
            text={entry.text}
            code={entry.code}
            onChangeText={entry.changeText}
            onFocusChange={setIsFocused}
          />
          {baseValue !== undefined && (
            <EquivalentToggle
              amount={isInBase ? entry.amount : baseValue}
              code={isInBase ? balance.assetCode : entry.baseCurrency}
              onPress={entry.toggleUnit}
            />
          )}
        </VStack>
        <Chip
          label="Max"
          background={isFocused || fieldError ? "surface" : "surfaceRaised"}
          disabled={!isPositive(maximum)}
          onPress={() => entry.setAmount(maximum)}
        />
      </Field>
      {isOverLimit && <AmountErrorBanner error={error} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  withEquivalent: { paddingBottom: spacing.sm },
});
