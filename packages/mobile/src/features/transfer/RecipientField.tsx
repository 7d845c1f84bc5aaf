import { hasErrorCode, useListRecentRecipientsQuery } from "@canji/api-client";
import { ScrollView } from "react-native";

import { Monogram } from "@/components/Badge";
import { ErrorBanner } from "@/components/Banner";
import { Chip } from "@/components/Chip";
import { FormTextField } from "@/components/FormTextField";
import { Column, Row } from "@/components/Stack";
import { VerifiedName } from "@/components/VerifiedName";
import { describeError } from "@/utils/describeError";

import type { TransferForm } from "./useTransferForm";

export function RecipientField({ form }: { form: TransferForm }) {
  const { recipient, error, isLoading, retryLookup } = form.lookup;
  const isRefused = hasErrorCode(
    error,
    "own_phone",
    "recipient_not_found",
    "validation_failed",
  );

  return (
    <Column gap="sm">
      <FormTextField
        control={form.control}
        name="phoneText"
        label="Their phone number"
        placeholder="0803 123 4567"
        inputMode="tel"
        autoComplete="off"
        hint={isLoading ? "Checking this number…" : undefined}
        error={isRefused ? describeError(error) : undefined}
      />
      {!isRefused && (
        <ErrorBanner
          error={error}
          action={{ label: "Try again", onPress: retryLookup }}
        />
      )}
      {recipient && (
        <VerifiedName
          label={
            recipient.hasVerifiedName
              ? "On Canji as"
              : "On Canji, with no verified name yet"
          }
          name={recipient.displayName}
        />
      )}
      {form.phoneText === "" && (
        <RecentRecipientChips onSelect={form.selectPhone} />
      )}
    </Column>
  );
}

function RecentRecipientChips({
  onSelect,
}: {
  onSelect: (phone: string) => void;
}) {
  const recipients = useListRecentRecipientsQuery().data?.items ?? [];
  if (recipients.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row gap="sm">
        {recipients.map(({ phone, displayName }) => (
          <Chip
            key={phone}
            label={displayName}
            leading={<Monogram name={displayName} size={34} />}
            onPress={() => onSelect(phone)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
