import { useState } from "react";
import { StyleSheet } from "react-native";

import { AmountHint } from "@/components/AmountHint";
import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { AmountRow, DetailList } from "@/components/DetailList";
import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Column, Row } from "@/components/Stack";
import { TotalRow } from "@/components/TotalRow";
import { ConfirmPaymentSheet } from "@/features/payments/ConfirmPaymentSheet";
import { InsufficientFundsBanner } from "@/features/payments/InsufficientFundsBanner";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getBalance } from "@/hooks/usePortfolio";
import type { ScreenProps } from "@/navigation/routes";
import { FIAT_DECIMALS } from "@/utils/currencies";

import {
  buildRepaymentPayment,
  evaluateRepayment,
  listRepaymentShortcuts,
  type RepaymentBounds,
} from "./loanRepayment";
import { useLoan } from "./useLoanQueries";

const TITLE = "Repay your loan";

export function RepayLoanScreen({ route }: ScreenProps<"RepayLoan">) {
  const { loanId } = route.params;
  const loan = useLoan(loanId);

  if (loan.data) {
    const { outstanding } = loan.data;
    return (
      <PortfolioGate title={TITLE}>
        {(portfolio) => (
          <RepaymentForm
            loanId={loanId}
            bounds={{
              outstanding,
              available: getBalance(portfolio, "NGN").available,
            }}
          />
        )}
      </PortfolioGate>
    );
  }
  return (
    <Screen title={TITLE}>
      <QueryView query={loan} subject="your loan" />
    </Screen>
  );
}

function RepaymentForm({
  loanId,
  bounds,
}: {
  loanId: string;
  bounds: RepaymentBounds;
}) {
  const isOnline = useIsOnline();
  const [text, setText] = useState("");
  const [isConfirming, setIsConfirming] = useState(false);
  const { amount, outstandingAfter, exceedsAvailable, isValid } =
    evaluateRepayment(text, bounds);

  return (
    <Screen
      title={TITLE}
      gap="md"
      footer={
        <>
          <AmountKeypad
            text={text}
            decimals={FIAT_DECIMALS}
            onChangeText={setText}
          />
          <Button
            label="Review repayment"
            disabled={!isOnline || !isValid}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <RepaymentField text={text} bounds={bounds} onChangeText={setText} />
      <OfflineBanner />
      {exceedsAvailable && <InsufficientFundsBanner assetCode="NGN" />}
      <DetailList>
        <AmountRow label="You owe" amount={bounds.outstanding} code="NGN" />
        <AmountRow label="Naira balance" amount={bounds.available} code="NGN" />
      </DetailList>
      <ConfirmPaymentSheet
        title="Confirm repayment"
        isOpen={isConfirming}
        payment={buildRepaymentPayment(loanId, amount)}
        onClose={() => setIsConfirming(false)}
      >
        <DetailList>
          <AmountRow
            label="You owe now"
            amount={bounds.outstanding}
            code="NGN"
          />
          <AmountRow
            label="Left after this"
            amount={outstandingAfter}
            code="NGN"
          />
          <TotalRow
            label="You pay"
            amount={amount}
            code="NGN"
            isAlwaysVisible
          />
        </DetailList>
      </ConfirmPaymentSheet>
    </Screen>
  );
}

type RepaymentFieldProps = {
  text: string;
  bounds: RepaymentBounds;
  onChangeText: (text: string) => void;
};

function RepaymentField({ text, bounds, onChangeText }: RepaymentFieldProps) {
  const { exceedsOutstanding, exceedsAvailable } = evaluateRepayment(
    text,
    bounds,
  );

  return (
    <Column justify="center" gap="sm" style={styles.field}>
      <AmountInput
        label="Amount to repay"
        text={text}
        code="NGN"
        decimals={FIAT_DECIMALS}
        hasError={exceedsOutstanding || exceedsAvailable}
        onPaste={onChangeText}
      />
      <AmountHint
        hint="Pay any part, at no extra cost"
        error={exceedsOutstanding ? "That’s more than you owe." : undefined}
      />
      <Row justify="center" gap="sm" wraps>
        {listRepaymentShortcuts(bounds).map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            isSelected={text === shortcut.text}
            onPress={() => onChangeText(shortcut.text)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
