import type { VirtualAccountDetails } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FittedText } from "@/components/FittedText";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { groupAccountNumber } from "@/features/money/bankAccounts/accountNumber";
import { useCopyText } from "@/hooks/useCopyText";
import { useServices } from "@/hooks/useServices";
import { sizes, spacing } from "@/theme";

import { formatAccountDetails } from "./useVirtualAccount";

export function VirtualAccountCard({
  account,
}: {
  account: VirtualAccountDetails;
}) {
  const copyText = useCopyText();
  const { sharing } = useServices();
  const { accountNumber, bankName, accountName } = account;

  return (
    <>
      <Card background="header" hasMotif gap="xl" style={styles.card}>
        <VStack gap="xs">
          <Text variant="caption" color="onHeaderMuted">
            Account number
          </Text>
          <FittedText
            text={groupAccountNumber(accountNumber)}
            accessibilityLabel={Array.from(accountNumber).join(" ")}
            variant="display"
            color="white"
          />
        </VStack>
        <HStack align="flex-start" wraps style={styles.fields}>
          <CardField label="Bank" value={bankName} />
          <CardField label="Name" value={accountName} />
        </HStack>
      </Card>
      <HStack gap="sm" align="stretch">
        <Button
          label="Copy"
          icon="copy"
          variant="secondary"
          fillsRow
          onPress={() => copyText("Account number", accountNumber)}
        />
        <Button
          label="Share"
          icon="share"
          variant="secondary"
          fillsRow
          onPress={() => sharing.shareText(formatAccountDetails(account))}
        />
      </HStack>
    </>
  );
}

export function VirtualAccountSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton height={176} />
      <Skeleton height={sizes.control} />
    </SkeletonGroup>
  );
}

function CardField({ label, value }: { label: string; value: string }) {
  return (
    <VStack style={styles.field}>
      <Text variant="caption" color="onHeaderMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" color="white">
        {value}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.edge },
  fields: { columnGap: spacing.edge, rowGap: spacing.md },
  field: { flexShrink: 1 },
});
