import { hasErrorCode, type ResolvedAccount } from "@canji/api-client";
import { useEffect } from "react";
import { ActivityIndicator, Keyboard } from "react-native";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { VerifiedName } from "@/components/VerifiedName";
import { useColors } from "@/theme";

type AccountLookupStatusProps = {
  account: ResolvedAccount | undefined;
  error: unknown;
  isFetching: boolean;
  onRetry: () => unknown;
};

export function AccountLookupStatus({
  account,
  error,
  isFetching,
  onRetry,
}: AccountLookupStatusProps) {
  const colors = useColors();
  const retryAction = { label: "Try again", onPress: onRetry };
  const hasResult = !isFetching && Boolean(account ?? error);

  // On a small phone, the keyboard and the Save button above it would cover the result.
  useEffect(() => {
    if (hasResult) {
      Keyboard.dismiss();
    }
  }, [hasResult]);

  if (account) {
    return (
      <VerifiedName
        label="Account found"
        name={account.accountName.toUpperCase()}
      />
    );
  }
  if (isFetching) {
    return (
      <Card>
        <HStack gap="sm">
          <ActivityIndicator aria-hidden color={colors.textMuted} />
          <Text color="textMuted">Checking with the bank…</Text>
        </HStack>
      </Card>
    );
  }
  if (!error) {
    return (
      <Text variant="caption" color="textMuted">
        We’ll show you the name on the account before you go on.
      </Text>
    );
  }
  if (hasErrorCode(error, "provider_unavailable")) {
    return (
      <Banner
        tone="warning"
        title="We can’t reach this bank."
        message="Your number may be right, but we can’t check the name yet."
        action={retryAction}
      />
    );
  }
  const isNotFound = hasErrorCode(error, "bank_account_not_found");
  return (
    <ErrorBanner error={error} action={isNotFound ? undefined : retryAction} />
  );
}
