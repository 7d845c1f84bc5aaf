import type {
  ResolvedAccount,
  ScheduledPayment,
  TriggerRequest,
} from "@canji/api-client";
import { Divider } from "@ui-kitten/components";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AmountText, type AmountTextProps } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { NarrationRow } from "@/features/money/payments/NarrationRow";
import {
  describeBillProduct,
  formatCustomerRef,
  getCustomerRefLabel,
} from "@/features/money/transactions/billLabels";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { spacing } from "@/theme";
import { getAssetName } from "@/utils/currencies";
import { joinParts } from "@/utils/formatText";
import { formatNationalPhone } from "@/utils/phone";

import { isFalling } from "./triggerPrice";

export const TERMS_ICON_SIZE = 32;

type TermsCardProps = {
  leading: ReactNode;
  label: string;
  cost?: AmountTextProps;
};

/** An instruction's subject and amount, above the `DetailRow`s in `children`. */
export function TermsCard({
  leading,
  label,
  cost,
  children,
}: PropsWithChildren<TermsCardProps>) {
  const isCompact = useIsCompactHeight();
  return (
    <Card gap={isCompact ? "sm" : "md"} style={isCompact && styles.compactCard}>
      <HStack gap="md">
        {leading}
        <Text
          color="textMuted"
          style={cost ? styles.labelBesideAmount : styles.label}
        >
          {label}
        </Text>
        {cost && (
          <VStack flex={1}>
            <AmountText variant="heading" align="right" {...cost} />
          </VStack>
        )}
      </HStack>
      <Divider />
      <VStack gap={isCompact ? "xs" : "sm"}>{children}</VStack>
    </Card>
  );
}

/** Says what the PIN below it approves. */
export function ApprovalNote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {children}
    </Text>
  );
}

export function PayeeRows({ payment }: { payment: ScheduledPayment }) {
  switch (payment.kind) {
    case "bill":
      return (
        <>
          <DetailRow
            label="For"
            value={joinParts(
              describeBillProduct(payment),
              payment.customerName,
            )}
          />
          <DetailRow
            label={getCustomerRefLabel(payment.category)}
            value={formatCustomerRef(payment)}
          />
        </>
      );
    case "withdrawal":
      return (
        <>
          <BankAccountRows account={payment.bankAccount} />
          <NarrationRow narration={payment.narration} />
        </>
      );
    case "transfer":
      return (
        <>
          <DetailRow
            label="To"
            value={joinParts(
              payment.recipientName,
              formatNationalPhone(payment.recipientPhone),
            )}
          />
          {payment.note ? (
            <DetailRow label="Note" value={payment.note} />
          ) : null}
        </>
      );
    case "buy":
    default:
      return null;
  }
}

export function BankAccountRows({ account }: { account: ResolvedAccount }) {
  return (
    <>
      <DetailRow label="To" value={account.accountName} />
      <DetailRow
        label="Account"
        value={joinParts(account.bankName, account.accountNumber)}
      />
    </>
  );
}

/** "If Bitcoin falls to" */
export function getTriggerLabel({
  assetCode,
  condition,
}: TriggerRequest): string {
  return `If ${getAssetName(assetCode)} ${isFalling(condition) ? "falls" : "rises"} to`;
}

const styles = StyleSheet.create({
  compactCard: { paddingVertical: spacing.md },
  label: { flex: 1 },
  labelBesideAmount: { maxWidth: "45%" },
});
