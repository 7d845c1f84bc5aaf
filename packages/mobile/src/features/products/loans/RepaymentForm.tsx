import type { LoanResponse } from "@canji/api-client";
import { useState } from "react";

import { AmountHint } from "@/components/AmountHint";
import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { AmountShortcuts } from "@/components/AmountShortcuts";
import { AmountText } from "@/components/AmountText";
import { IconBadge } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { AmountRow } from "@/components/DetailList";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { InsufficientFundsBanner } from "@/features/money/payments/InsufficientFundsBanner";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { formatDate } from "@/utils/formatDate";

import { ConfirmRepaymentSheet } from "./ConfirmRepaymentSheet";
import {
  calculateRepaidShare,
  evaluateRepayment,
  listRepaymentShortcuts,
  type Repayment,
} from "./loanRepayment";

export const REPAYMENT_TITLE = "Repay your loan";

type RepaymentFormProps = { loan: LoanResponse; available: string };

export function RepaymentForm({ loan, available }: RepaymentFormProps) {
  const isOnline = useIsOnline();
  const isCompact = useIsCompactHeight();
  const [text, setText] = useState("");
  const [isConfirming, setIsConfirming] = useState(false);
  const repayment = evaluateRepayment(text, loan, available);

  return (
    <Screen
      title={REPAYMENT_TITLE}
      gap={isCompact ? "sm" : "xxl"}
      footer={
        <>
          <AmountShortcuts
            shortcuts={listRepaymentShortcuts(loan, available)}
            text={text}
            onChangeText={setText}
          />
          <AmountKeypad
            text={text}
            decimals={FIAT_DECIMALS}
            onChangeText={setText}
          />
          <Button
            label="Review repayment"
            disabled={!isOnline || !repayment.isValid}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <DebtCard loan={loan} />
      <VStack gap="xs">
        <AmountInput
          label="Amount to repay"
          text={text}
          code="NGN"
          decimals={FIAT_DECIMALS}
          hasError={repayment.exceedsOutstanding || repayment.exceedsAvailable}
          onPaste={setText}
        />
        <BalanceHint available={available} repayment={repayment} />
      </VStack>
      {isOnline ? (
        <RepaymentPreview repayment={repayment} />
      ) : (
        <OfflineBanner />
      )}
      <ConfirmRepaymentSheet
        repayment={repayment}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function DebtCard({
  loan: { status, outstanding, dueAt },
}: {
  loan: LoanResponse;
}) {
  const isOverdue = status === "overdue";
  return (
    <MenuGroup>
      <ListRow
        leading={
          <IconBadge icon="creditCard" tone={isOverdue ? "danger" : "info"} />
        }
        title="You owe"
        subtitle={
          dueAt && `${isOverdue ? "Was due" : "Due"} ${formatDate(dueAt)}`
        }
        trailing={<AmountText amount={outstanding} code="NGN" />}
      />
    </MenuGroup>
  );
}

function BalanceHint({
  available,
  repayment: { exceedsOutstanding },
}: {
  available: string;
  repayment: Repayment;
}) {
  return (
    <AmountHint
      hint={
        <>
          <AmountText
            amount={available}
            code="NGN"
            variant="caption"
            color="textMuted"
          />{" "}
          available
        </>
      }
      error={exceedsOutstanding ? "That’s more than you owe." : undefined}
    />
  );
}

function RepaymentPreview({
  repayment: { loan, outstandingAfter, exceedsAvailable },
}: {
  repayment: Repayment;
}) {
  const { fraction } = calculateRepaidShare({
    ...loan,
    outstanding: outstandingAfter,
  });

  return exceedsAvailable ? (
    <InsufficientFundsBanner assetCode="NGN" />
  ) : (
    <Card isOutlined gap="sm">
      <AmountRow label="Left after this" amount={outstandingAfter} code="NGN" />
      <ProgressBar label="Amount repaid after this" fraction={fraction} />
    </Card>
  );
}
