import { hasErrorCode } from "@canji/api-client";
import { ActivityIndicator } from "react-native";

import { ErrorBanner } from "@/components/Banner";
import { FormTextField } from "@/components/FormTextField";
import { VStack } from "@/components/Stack";
import type { TextFieldProps } from "@/components/TextField";
import { VerifiedName } from "@/components/VerifiedName";
import { useColors } from "@/theme";
import { describeError } from "@/utils/describeError";

import type { BillForm } from "./useBillForm";

/** A meter or smartcard number, and the name that its provider has for it. */
export function CustomerField({
  form,
  ...fieldProps
}: TextFieldProps & { form: BillForm }) {
  const colors = useColors();
  const { customerName, error, isLoading, retryLookup } = form.lookup;
  const isNotFound = hasErrorCode(error, "bill_customer_not_found");
  const helperText = form.provider
    ? "We’ll check the name before you pay."
    : "Choose a provider, and we’ll check the name.";

  return (
    <VStack gap="sm">
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="customerRef"
        autoCapitalize="characters"
        autoCorrect={false}
        helperText={customerName || error ? undefined : helperText}
        error={isNotFound ? describeError(error) : undefined}
        trailing={
          isLoading && (
            <ActivityIndicator
              aria-label="Checking the name"
              color={colors.textMuted}
            />
          )
        }
      />
      {customerName !== null && (
        <VerifiedName label="Customer found" name={customerName} />
      )}
      {!isNotFound && <ErrorBanner error={error} onRetry={retryLookup} />}
    </VStack>
  );
}
