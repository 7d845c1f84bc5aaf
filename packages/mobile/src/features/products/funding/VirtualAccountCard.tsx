import type { VirtualAccountDetails } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FittedText } from "@/components/FittedText";
import { Skeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { groupAccountNumber } from "@/features/money/bankAccounts/accountNumber";
import { useCopyText } from "@/hooks/useCopyText";
import { useServices } from "@/hooks/useServices";
import { sizes, spacing } from "@/theme";

export function VirtualAccountCard({
  account: { accountNumber, bankName, accountName },
}: {
  account: VirtualAccountDetails;
}) {
  const copyText = useCopyText();
  const { sharing } = useServices();
  const shareMessage = `Account number: ${accountNumber}\nBank: ${bankName}\nName: ${accountName}`;

  return (
    <>
      <Card background="header" hasMotif gap="xl" style={styles.card}>
        <Column gap="xs">
          <Text variant="caption" color="onHeaderMuted">
            Account number
          </Text>
          <FittedText
            text={groupAccountNumber(accountNumber)}
            accessibilityLabel={Array.from(accountNumber).join(" ")}
            variant="display"
            color="white"
          />
        </Column>
        <Row align="flex-start" wraps style={styles.fields}>
          <CardField label="Bank" value={bankName} />
          <CardField label="Name" value={accountName} />
        </Row>
      </Card>
      <Row gap="sm" align="stretch">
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
          onPress={() => sharing.shareText(shareMessage)}
        />
      </Row>
    </>
  );
}

export function VirtualAccountSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="lg">
      <Skeleton height={176} />
      <Skeleton height={sizes.control} />
    </Column>
  );
}

function CardField({ label, value }: { label: string; value: string }) {
  return (
    <Column style={styles.field}>
      <Text variant="caption" color="onHeaderMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" color="white">
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.edge },
  fields: { columnGap: spacing.edge, rowGap: spacing.md },
  field: { flexShrink: 1 },
});
