import type { TransactionResponse } from "@canji/api-client";

import { Button, type ButtonProps } from "@/components/Button";
import { HStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";

import { useRetry } from "./useRetry";
import { useShareAction } from "./useShareAction";

const MAX_ACTION_COUNT = 2;

type ReceiptActionsProps = {
  transaction: TransactionResponse;
  /** The result of a payment that was just made also offers the likely next step. */
  isResult?: boolean;
};

export function ReceiptActions({ transaction, isResult }: ReceiptActionsProps) {
  const navigation = useAppNavigation();
  const outcomeAction = useOutcomeAction(transaction);
  const nextAction = useNextAction(transaction);
  const helpAction = {
    label: "Get help",
    onPress: () =>
      navigation.navigate("NewTicket", { transactionId: transaction.id }),
  };
  const actions = [outcomeAction, isResult ? nextAction : undefined, helpAction]
    .filter((action) => action !== undefined)
    .slice(0, MAX_ACTION_COUNT);

  return (
    <HStack gap="sm" align="stretch">
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" fillsRow {...action} />
      ))}
    </HStack>
  );
}

/** Offers another attempt after a provider's failure, or else a receipt if money has moved. */
function useOutcomeAction(
  transaction: TransactionResponse,
): ButtonProps | undefined {
  const isOnline = useIsOnline();
  const shareAction = useShareAction(transaction.id);
  const retryPayment = useRetry(transaction);
  const { status, isCredit } = transaction;

  if (retryPayment) {
    return { label: "Try again", disabled: !isOnline, onPress: retryPayment };
  }
  if (status === "failed" || (isCredit && status === "pending")) {
    return undefined;
  }
  return shareAction;
}

function useNextAction({
  type,
  status,
  toAssetCode,
}: TransactionResponse): ButtonProps | undefined {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  if (type === "bill" && status === "completed") {
    return {
      label: "Back to bills",
      onPress: () => navigation.popTo("Tabs", { screen: "Bills" }),
    };
  }
  if (type === "buy" && toAssetCode) {
    return {
      label: "Buy again",
      disabled: !isOnline,
      onPress: () =>
        navigation.replace("Trade", { type, assetCode: toAssetCode }),
    };
  }
  if (toAssetCode === "NGN") {
    return {
      label: "Withdraw",
      disabled: !isOnline,
      onPress: () => navigation.replace("Withdraw", { sourceAsset: "NGN" }),
    };
  }
}
