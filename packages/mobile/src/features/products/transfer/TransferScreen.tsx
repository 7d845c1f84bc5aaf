import type { ScheduledTransfer } from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { AmountRow } from "@/components/DetailList";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { FormTextField } from "@/components/FormTextField";
import { PortfolioGate } from "@/components/PortfolioGate";
import { Screen } from "@/components/Screen";
import { SourcePicker } from "@/components/SourcePicker";
import { VStack, HStack } from "@/components/Stack";
import { AmountField } from "@/features/money/amounts/AmountField";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { NoFeeRow } from "@/features/money/payments/PaymentSummary";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { ReviewRepeatButton } from "@/features/products/automation/ReviewRepeatButton";
import { WhenRow } from "@/features/products/automation/WhenRow";
import type { ScreenProps } from "@/routes";
import { MAX_LABEL_LENGTH } from "@/utils/inputLimits";

import { ConfirmTransferSheet } from "./ConfirmTransferSheet";
import { RecipientField } from "./RecipientField";
import {
  useTransferForm,
  type TransferForm,
  type TransferFormOptions,
} from "./useTransferForm";

const TITLE = "Send to a Canji user";

export function TransferScreen({ route }: ScreenProps<"Transfer">) {
  return (
    <PortfolioGate title={TITLE}>
      {(portfolio) => (
        <TransferContent portfolio={portfolio} {...route.params} />
      )}
    </PortfolioGate>
  );
}

function TransferContent(options: TransferFormOptions) {
  const form = useTransferForm(options);
  const [isReviewing, setIsReviewing] = useState(false);
  const { entry, limit, lookup } = form;
  const blocker = usePaymentBlocker({ assetCodes: [entry.assetCode] });
  const { timing } = options;

  return (
    <Screen
      title={TITLE}
      footer={
        timing?.kind === "repeat" ? (
          <ReviewRepeatButton
            recurrence={timing.recurrence}
            payment={blocker ? undefined : buildScheduledTransfer(form)}
          />
        ) : (
          <Button
            label="Review payment"
            disabled={blocker !== undefined || !form.isValid}
            onPress={() => setIsReviewing(true)}
          />
        )
      }
    >
      <PaymentBlockerBanner blocker={blocker} />
      <RecipientField form={form} />
      <VStack gap="sm">
        <AmountField
          entry={entry}
          maximum={form.maximum}
          error={form.amountError}
        />
        <HStack>
          <SourcePicker
            sheetTitle="Pay with"
            source={entry.balance}
            balances={options.portfolio.balances}
            onSelect={form.setAssetCode}
          />
        </HStack>
      </VStack>
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What’s it for?"
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <WhenRow
        returnRoute="Transfer"
        timing={timing}
        cost={{ amount: entry.amount, code: entry.assetCode }}
      />
      <VStack gap="sm">
        {limit && !timing && (
          <AmountRow
            label="Daily limit left"
            amount={limit.remainingNgn}
            code="NGN"
            isAlwaysVisible
          />
        )}
        <NoFeeRow />
      </VStack>
      {lookup.recipient && (
        <ConfirmTransferSheet
          isOpen={isReviewing}
          entry={entry}
          recipient={lookup.recipient}
          note={form.note}
          onClose={() => setIsReviewing(false)}
        />
      )}
      <DiscardChangesSheet hasChanges={form.hasChanges && !isReviewing} />
    </Screen>
  );
}

function buildScheduledTransfer({
  isValid,
  lookup: { recipient },
  entry: { assetCode, amount },
  note,
}: TransferForm): ScheduledTransfer | undefined {
  return isValid && recipient
    ? {
        kind: "transfer",
        recipientPhone: recipient.phone,
        recipientName: recipient.displayName,
        assetCode,
        amount,
        note,
      }
    : undefined;
}
