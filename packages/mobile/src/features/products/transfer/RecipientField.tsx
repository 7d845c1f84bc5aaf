import {
  hasErrorCode,
  useListRecentRecipientsQuery,
  type RecipientResponse,
} from "@canji/api-client";
import { ScrollView, StyleSheet } from "react-native";

import { PersonAvatar } from "@/components/Avatar";
import { ErrorBanner } from "@/components/Banner";
import { Chip } from "@/components/Chip";
import { FormTextField } from "@/components/FormTextField";
import { VStack } from "@/components/Stack";
import { VerifiedName } from "@/components/VerifiedName";
import { spacing } from "@/theme";
import { describeError } from "@/utils/describeError";
import { formatContactPhone, formatPhone } from "@/utils/phone";

import type { TransferForm } from "./useTransferForm";

export function RecipientField({ form }: { form: TransferForm }) {
  const { recipient, error, isLoading, retryLookup } = form.lookup;
  const isFieldError = hasErrorCode(
    error,
    "own_phone",
    "recipient_not_found",
    "validation_failed",
  );

  return (
    <VStack gap="sm">
      <FormTextField
        control={form.control}
        name="phoneText"
        label="Their phone number"
        placeholder="0803 123 4567"
        inputMode="tel"
        autoComplete="off"
        helperText={isLoading ? "Checking this number…" : undefined}
        error={isFieldError ? describeError(error) : undefined}
      />
      {!isFieldError && <ErrorBanner error={error} onRetry={retryLookup} />}
      {recipient && <RecipientName recipient={recipient} />}
      {form.phoneText === "" && (
        <RecentRecipientChips onSelect={form.selectPhone} />
      )}
    </VStack>
  );
}

function RecipientName({
  recipient: { phone, displayName, hasVerifiedName },
}: {
  recipient: RecipientResponse;
}) {
  return hasVerifiedName ? (
    <VerifiedName label="On Canji as" name={displayName} />
  ) : (
    <VerifiedName
      label="On Canji, with no verified name yet"
      name={formatPhone(phone)}
    />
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
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {recipients.map(({ phone, nickname, displayName, hasVerifiedName }) => {
        const name =
          nickname ??
          (hasVerifiedName ? displayName : formatContactPhone(phone));
        return (
          <Chip
            key={phone}
            label={name}
            leading={<PersonAvatar name={name} size={34} />}
            onPress={() => onSelect(phone)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen.
  chipScroller: { marginHorizontal: -spacing.edge },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.edge },
});
