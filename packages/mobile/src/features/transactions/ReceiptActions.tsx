import type { TransactionResponse } from "@canji/api-client";

import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useServices } from "@/hooks/useServices";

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
  const { sharing } = useServices();

  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Share receipt"
        variant="secondary"
        fillsRow
        onPress={() => sharing.shareText(formatReceipt(transaction))}
      />
      {offersWithdrawal ? (
        <Button
          label="Withdraw"
          variant="secondary"
          fillsRow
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
    </Row>
  );
}
