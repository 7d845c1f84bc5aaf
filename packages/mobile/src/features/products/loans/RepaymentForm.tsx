import type { LoanResponse, PortfolioResponse } from "@canji/api-client";
import { useState } from "react";

import { AmountCaption } from "@/components/AmountCaption";
import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { AmountShortcuts } from "@/components/AmountShortcuts";
import { AmountText } from "@/components/AmountText";
import { IconBadge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { AmountRow } from "@/components/DetailList";
import { KeepInView } from "@/components/KeepInView";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { AmountErrorBanner } from "@/features/money/amounts/AmountErrorBanner";
import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { formatDate } from "@/utils/formatDate";

import { ConfirmRepaymentSheet } from "./ConfirmRepaymentSheet";
import {
  calculateRepaidShare,
  evaluateRepayment,
  getRepaymentRequirements,
  listRepaymentShortcuts,
  type Repayment,
} from "./loanRepayment";

export const REPAYMENT_TITLE = "Repay your loan";

type RepaymentFormProps = { loan: LoanResponse; portfolio: PortfolioResponse };

export function RepaymentForm({ loan, portfolio }: RepaymentFormProps) {
  const blocker = usePaymentBlocker(getRepaymentRequirements(loan));
  const isCompact = useIsCompactHeight();
  const entry = useAmountEntry(portfolio, "NGN");
  const { available } = entry.balance;
  const [isConfirming, setIsConfirming] = useState(false);
  const repayment = evaluateRepayment(entry, loan);

  return (
    <Screen
      title={REPAYMENT_TITLE}
      gap={isCompact ? "sm" : "xxl"}
      terms={
        blocker ? (
          <PaymentBlockerBanner blocker={blocker} />
        ) : (
          <RepaymentPreview repayment={repayment} />
        )
      }
      footer={
        <>
          <AmountShortcuts
            shortcuts={listRepaymentShortcuts(loan, available)}
            text={entry.text}
            onChangeText={entry.changeText}
          />
          <AmountKeypad
            text={entry.text}
            decimals={entry.decimals}
            onChangeText={entry.changeText}
          />
          <Button
            label="Review repayment"
            disabled={!entry.hasAmount || Boolean(blocker ?? repayment.error)}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <DebtCard loan={loan} />
      <KeepInView>
        <VStack gap="xs">
          <AmountInput
            label="Amount to repay"
            text={entry.text}
            code="NGN"
            decimals={entry.decimals}
            hasError={repayment.error !== undefined}
            onPaste={entry.changeText}
          />
          <BalanceCaption available={available} repayment={repayment} />
        </VStack>
      </KeepInView>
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

function BalanceCaption({
  available,
  repayment: { error },
}: {
  available: string;
  repayment: Repayment;
}) {
  return (
    <AmountCaption
      helperText={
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
      error={error?.code === "above_maximum" ? error.message : undefined}
    />
  );
}

function RepaymentPreview({
  repayment: { loan, outstandingAfter, error },
}: {
  repayment: Repayment;
}) {
  const { fraction } = calculateRepaidShare({
    ...loan,
    outstanding: outstandingAfter,
  });

  return error?.code === "insufficient_funds" ? (
    <AmountErrorBanner error={error} />
  ) : (
    <Card isOutlined gap="sm">
      <AmountRow label="Left after this" amount={outstandingAfter} code="NGN" />
      <ProgressBar label="Amount repaid after this" fraction={fraction} />
    </Card>
  );
}
