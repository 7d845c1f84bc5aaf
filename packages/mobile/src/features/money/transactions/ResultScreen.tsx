import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";

import { HomeButton } from "@/components/HomeButton";
import { Screen } from "@/components/Screen";
import { ReceiptPlaceholder } from "@/features/money/payments/ReceiptPlaceholder";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import type { ScreenProps } from "@/routes";

import { MakeHabitCard } from "./MakeHabitCard";
import { ReceiptActions } from "./ReceiptActions";
import { TransactionReceipt } from "./TransactionReceipt";
import { useTransaction } from "./useTransaction";

export function ResultScreen({ route }: ScreenProps<"Result">) {
  return <TransactionResult transactionId={route.params.transactionId} />;
}

export function TransactionResult({
  transactionId,
}: {
  transactionId: string;
}) {
  const isCompact = useIsCompactHeight();
  const query = useTransaction(transactionId);
  const status = query.data?.status;

  useEffect(() => {
    if (status && status !== "pending") {
      void notificationAsync(
        status === "completed"
          ? NotificationFeedbackType.Success
          : NotificationFeedbackType.Error,
      );
    }
  }, [status]);

  return (
    <Screen
      hasHeader={false}
      gap={isCompact ? "md" : "lg"}
      footer={
        <>
          {query.data && <ReceiptActions transaction={query.data} isResult />}
          <HomeButton />
        </>
      }
    >
      {query.data ? (
        <TransactionReceipt transaction={query.data} />
      ) : (
        <ReceiptPlaceholder query={query} />
      )}
      {query.data && <MakeHabitCard transaction={query.data} />}
    </Screen>
  );
}
