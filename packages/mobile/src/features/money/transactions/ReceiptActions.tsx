import type { TransactionResponse } from "@canji/api-client";

import { Button } from "@/components/Button";
import { HStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";

import { isReturnedByBank } from "./describeBankOutcome";
import { formatReceipt } from "./formatReceipt";

type ReceiptActionsProps = {
  transaction: TransactionResponse;
  offersWithdrawal?: boolean;
};

export function ReceiptActions({
  transaction,
  offersWithdrawal,
}: ReceiptActionsProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  return (
    <HStack gap="sm" align="stretch">
      <OutcomeButton transaction={transaction} />
      {offersWithdrawal ? (
        <Button
          label="Withdraw"
          variant="secondary"
          fillsRow
          disabled={!isOnline}
          onPress={() => navigation.replace("Withdraw")}
        />
      ) : (
        <Button
          label="Get help"
          variant="secondary"
          fillsRow
          onPress={() =>
            navigation.navigate("NewTicket", { transactionId: transaction.id })
          }
        />
      )}
    </HStack>
  );
}

/** Offers another attempt after a bank's failure, or else a receipt if money has moved. */
function OutcomeButton({ transaction }: { transaction: TransactionResponse }) {
  const isOnline = useIsOnline();
  const { sharing } = useServices();
  const retryPayment = useRetry(transaction);
  const { status, isCredit } = transaction;

  if (retryPayment) {
    return (
      <Button
        label="Try again"
        variant="secondary"
        fillsRow
        disabled={!isOnline}
        onPress={retryPayment}
      />
    );
  }
  if (status === "failed" || (isCredit && status === "pending")) {
    return null;
  }
  return (
    <Button
      label="Share receipt"
      variant="secondary"
      fillsRow
      onPress={() => sharing.shareText(formatReceipt(transaction))}
    />
  );
}

function useRetry(transaction: TransactionResponse) {
  const navigation = useAppNavigation();
  const { type, status, details } = transaction;

  if (details.kind === "funding" && status === "failed") {
    return () =>
      navigation.popTo("Fund", { opensUssd: details.method === "ussd" });
  }
  return type === "withdraw" && isReturnedByBank(transaction)
    ? () => navigation.popTo("Withdraw")
    : undefined;
}
