import { useState } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { EquivalentToggle } from "@/components/EquivalentToggle";
import { Field } from "@/components/Field";
import { VStack } from "@/components/Stack";
import { spacing } from "@/theme";
import { isPositive } from "@/utils/decimal";

import { AmountTextInput } from "./AmountTextInput";
import type { AmountEntry } from "./useAmountEntry";

type AmountFieldProps = {
  entry: AmountEntry;
  /** The amount that Max enters. */
  maximum: string;
  error: string | undefined;
};

/** An amount among text fields. It uses the system keyboard, as they do. */
export function AmountField({ entry, maximum, error }: AmountFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { balance, baseValue, isInBase } = entry;

  return (
    <Field label="Amount" error={error} isFocused={isFocused}>
      <VStack flex={1} style={baseValue !== undefined && styles.withEquivalent}>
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
        background={isFocused || error ? "surface" : "surfaceRaised"}
        disabled={!isPositive(maximum)}
        onPress={() => entry.setAmount(maximum)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  withEquivalent: { paddingBottom: spacing.sm },
});
