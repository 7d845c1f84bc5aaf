import { useState } from "react";

import { AssetField } from "@/components/AssetField";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountRow } from "@/components/DetailList";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { FormTextField } from "@/components/FormTextField";
import { PortfolioGate } from "@/components/PortfolioGate";
import { Screen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { OverLimitBanner } from "@/features/payments/OverLimitBanner";
import { NoFeeRow } from "@/features/payments/PaymentSummary";
import { AmountField } from "@/features/send/AmountField";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/navigation/routes";
import { MAX_LABEL_LENGTH } from "@/utils/inputLimits";

import { ConfirmTransferSheet } from "./ConfirmTransferSheet";
import { RecipientField } from "./RecipientField";
import { useTransferForm, type TransferFormOptions } from "./useTransferForm";

export function TransferScreen({ route }: ScreenProps<"Transfer">) {
  return (
    <PortfolioGate title="Send to a Canji user">
      {(portfolio) => (
        <TransferContent portfolio={portfolio} {...route.params} />
      )}
    </PortfolioGate>
  );
}

function TransferContent(options: TransferFormOptions) {
  const isOnline = useIsOnline();
  const form = useTransferForm(options);
  const [isReviewing, setIsReviewing] = useState(false);
  const { entry, limit, lookup } = form;
  const { assetCode, asset, available } = entry.balance;

  return (
    <Screen
      title="Send to a Canji user"
      footer={
        <Button
          label="Review payment"
          disabled={!isOnline || !form.isValid}
          onPress={() => setIsReviewing(true)}
        />
      }
    >
      <OfflineBanner />
      <RecipientField form={form} />
      <AssetField
        label="Pay with"
        sheetTitle="Pay with"
        text={asset.name}
        balances={options.portfolio.balances}
        value={assetCode}
        onSelect={form.setAssetCode}
      />
      <AmountField entry={entry} error={entry.error} />
      {limit && form.exceedsLimit && (
        <OverLimitBanner limit={limit} verb="send" />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What’s it for?"
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <Column gap="sm">
        <AmountRow label="Available" amount={available} code={assetCode} />
        {limit && (
          <AmountRow
            label="Daily limit left"
            amount={limit.remainingNgn}
            code="NGN"
            isAlwaysVisible
          />
        )}
        <NoFeeRow />
      </Column>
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
